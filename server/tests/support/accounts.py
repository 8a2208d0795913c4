"""Requests that administer users and set passwords."""

import re
from uuid import uuid4

from tests.support.factories import PASSWORD

NEW_PASSWORD = "a new long password"


def create_email():
    return f"{uuid4()}@example.com"


def build_user_values():
    return {"name": "Meena", "email": create_email(), "role": "auditor", "modules": ["visits"]}


def invite_user(client, *, entity_id=None, item_id=None, **overrides):
    payload = build_user_values() | overrides
    return client.send_item("user", "create", payload, entity_id=entity_id, item_id=item_id)


def edit_user(client, user, **changes):
    payload = {
        "name": user.name,
        "email": user.email,
        "role": user.role,
        "modules": user.modules,
        "baseUpdatedAt": user.updated_at,
    }
    return client.send_item("user", "update", payload | changes, entity_id=user.id)


def set_user_active(client, user, *, active):
    return client.send_item("userActivation", "update", {"active": active}, entity_id=user.id)


def request_code(client, email):
    return client.post("/auth/password-codes", json={"email": email})


def extract_code(message):
    return re.search(r"Your code: (\d+)", message.body)[1]


def reset_password(client, email, code, new_password=NEW_PASSWORD):
    body = {"email": email, "code": code, "newPassword": new_password}
    return client.post("/auth/password-reset", json=body)


def post_credentials(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})
