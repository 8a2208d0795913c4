"""Sends template items. `latest` is the family's latest version as the phone has it."""

from uuid import uuid4

from tests.support.factories import build_category, build_question


def build_payload(**overrides):
    categories = [build_category(build_question())]
    return {"name": "Food safety", "published": False, "categories": categories, **overrides}


def send_update(client, latest, **overrides):
    template_id = uuid4() if latest.published else latest.id
    payload = build_payload(templateId=template_id, baseUpdatedAt=latest.updated_at) | overrides
    return client.send_item("template", "update", payload, entity_id=latest.family_id)


def send_deletion(client, latest):
    payload = {"templateId": latest.id, "baseUpdatedAt": latest.updated_at}
    return client.send_item("templateDeletion", "update", payload, entity_id=latest.family_id)


def send_archive(client, latest, *, archived=True):
    payload = {"archived": archived}
    return client.send_item("templateArchive", "update", payload, entity_id=latest.family_id)


def get_templates(response):
    return response.json["records"]["templates"]
