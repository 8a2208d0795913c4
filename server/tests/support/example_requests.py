"""A valid request for each route."""

from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from aislemark.auth.codes import issue_code
from aislemark.extensions import db
from tests.support.accounts import NEW_PASSWORD
from tests.support.api_client import build_photo_form
from tests.support.example_items import build_item
from tests.support.factories import PASSWORD
from tests.support.store_imports import build_csv


def build_password_reset(scenario):
    code = issue_code(scenario.user.id, timedelta(hours=1))
    db.session.commit()
    return {"email": scenario.user.email, "code": code, "newPassword": NEW_PASSWORD}


def build_import_form():
    return {"file": (BytesIO(build_csv("Code,Lat,Lng", "N1,9.9,78.1", "N2,,")), "stores.csv")}


PATH_PARAMETER_BUILDERS = {
    "GET /audits/{audit_id}": lambda scenario: {"audit_id": scenario.colleague_audit.id},
    "GET /photos/{photo_id}": lambda scenario: {"photo_id": scenario.photo_id},
    "GET /tickets/{ticket_id}": lambda scenario: {"ticket_id": scenario.colleague_ticket.id},
}
JSON_BUILDERS = {
    "POST /auth/login": lambda scenario: {"email": scenario.user.email, "password": PASSWORD},
    "POST /auth/password-codes": lambda scenario: {"email": scenario.user.email},
    "POST /auth/password-reset": build_password_reset,
    "POST /outbox": lambda scenario: build_item("alertPreferences/update", scenario),
    "POST /store-history": lambda scenario: {"storeIds": [scenario.store.id]},
    "PUT /me/password": lambda _scenario: {
        "currentPassword": PASSWORD,
        "newPassword": NEW_PASSWORD,
    },
    "PUT /me/push-token": lambda _scenario: {"pushToken": "installation-1"},
}
FORM_BUILDERS = {
    "POST /photos": lambda: build_photo_form(uuid4()),
    "POST /store-imports": build_import_form,
    "POST /store-imports/preview": build_import_form,
}


def build_path_parameters(route, scenario):
    return PATH_PARAMETER_BUILDERS[route](scenario) if route in PATH_PARAMETER_BUILDERS else {}


def send_example_request(client, route, scenario):
    """Call `route`, such as "GET /me", as `client` with the records of `scenario`."""
    method, path = route.split()
    return client.open(
        path.format_map(build_path_parameters(route, scenario)),
        method=method,
        json=JSON_BUILDERS[route](scenario) if route in JSON_BUILDERS else None,
        data=FORM_BUILDERS[route]() if route in FORM_BUILDERS else None,
    )
