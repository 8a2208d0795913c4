"""Access to a colleague's records within one organisation."""

import pytest

from aislemark.access.roles import Module
from tests.access.matrix import ROLES
from tests.support.example_items import build_item
from tests.support.example_requests import send_example_request
from tests.support.factories import TemplateFactory
from tests.support.scenario import Scenario


@pytest.mark.parametrize(
    "item_type",
    [
        "alertPreferences/update",
        "audit/create",
        "audit/update",
        "checkIn/create",
        "notification/update",
    ],
)
def test_admin_cannot_send_the_personal_item_of_a_colleague(item_type):
    client = Scenario(role="admin", modules=list(Module)).client

    assert client.post("/outbox", json=build_item(item_type, Scenario())).status_code == 403


@pytest.mark.parametrize(
    "item_type", ["ticket/update", "ticketArchive/update", "ticketStatus/update"]
)
@pytest.mark.parametrize(
    ("role", "expected_status"),
    [("auditor", 403), ("resolver", 403), ("manager", 200), ("admin", 200)],
)
def test_only_a_manager_changes_the_ticket_of_a_colleague(item_type, role, expected_status):
    scenario = Scenario(role=role)
    item = build_item(item_type, scenario) | {"entityId": scenario.colleague_ticket.id}

    response = scenario.client.post("/outbox", json=item)

    assert response.status_code == expected_status


@pytest.mark.parametrize("role", ROLES)
@pytest.mark.parametrize(
    ("item_type", "reader_roles"),
    [
        ("audit/create", ("qc", "manager", "admin")),
        ("ticket/create", ("auditor", "resolver", "manager", "admin")),
        # This item leaves the photo unattached.
        ("checkIn/create", ()),
    ],
)
def test_photo_has_the_readers_of_its_record(item_type, reader_roles, role):
    owner = Scenario()
    owner.client.post("/outbox", json=build_item(item_type, owner))

    response = Scenario(role=role).client.get(f"/photos/{owner.photo_id}")

    assert response.status_code == dict.fromkeys(reader_roles, 200).get(role, 403)


def test_photo_of_a_colleague_cannot_be_attached():
    scenario = Scenario()
    item = build_item("ticket/create", scenario)
    item["payload"]["photoIds"] = [Scenario().photo_id]

    assert scenario.client.post("/outbox", json=item).json["code"] == "unknown_photo"


def test_ticket_with_the_id_of_an_audit_cannot_take_its_photo():
    scenario = Scenario()
    audit_item = build_item("audit/create", scenario)
    scenario.client.post("/outbox", json=audit_item)
    ticket_item = build_item("ticket/create", scenario) | {"entityId": audit_item["entityId"]}

    response = scenario.client.post("/outbox", json=ticket_item)

    assert response.json.get("code") == "photo_already_attached"


def test_audit_must_use_the_template_family_of_its_visit():
    scenario = Scenario()
    item = build_item("audit/create", scenario)
    item["payload"]["templateId"] = TemplateFactory(categories=scenario.template.categories).id

    assert scenario.client.post("/outbox", json=item).status_code == 404


def test_conflict_does_not_return_the_audit_of_a_colleague():
    scenario = Scenario()
    item = build_item("audit/create", scenario) | {"entityId": scenario.colleague_audit.id}

    response = scenario.client.post("/outbox", json=item)

    assert (response.status_code, response.json["details"]["records"]) == (409, {})


def test_replay_does_not_return_the_audit_of_a_colleague():
    scenario = Scenario()
    item = build_item("audit/update", scenario)
    scenario.client.post("/outbox", json=item)

    response = scenario.client.post(
        "/outbox", json=item | {"entityId": scenario.colleague_audit.id}
    )

    [audit] = response.json["records"]["audits"]
    assert audit["id"] == str(scenario.rejected_audit.id)


@pytest.mark.parametrize("route", ["GET /sync", "POST /store-history"])
def test_auditor_gets_only_the_summary_of_the_audit_of_a_colleague(route):
    scenario = Scenario()
    previous_audit = scenario.colleague_audit

    body = send_example_request(scenario.client, route, scenario.commit_all_records()).text

    assert str(previous_audit.id) in body
    assert previous_audit.answers[0]["comment"] not in body


@pytest.mark.parametrize(
    ("modules", "expected_counts"), [([], (0, 0)), (["audits"], (2, 0)), (["tickets"], (0, 2))]
)
def test_store_history_has_only_the_records_of_the_modules(modules, expected_counts):
    scenario = Scenario(modules=modules).commit_all_records()

    [history] = send_example_request(scenario.client, "POST /store-history", scenario).json["items"]

    assert (len(history["audits"]), len(history["tickets"])) == expected_counts


def test_ticket_notification_does_not_reach_a_manager_without_the_module():
    manager, raiser = Scenario(role="manager", modules=["audits"]), Scenario()

    raiser.client.post("/outbox", json=build_item("ticket/create", raiser))

    assert manager.client.get("/notifications").json["items"] == []
