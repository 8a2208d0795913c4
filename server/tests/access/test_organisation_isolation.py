from operator import itemgetter

import pytest
from marshmallow import fields

from aislemark.access.roles import Module
from aislemark.clock import get_current_time
from tests.access.matrix import ITEM_ACCESS, ROUTE_ACCESS
from tests.support.example_items import build_item, get_value, list_payload_fields, set_value
from tests.support.example_requests import PATH_PARAMETER_BUILDERS, send_example_request
from tests.support.scenario import Scenario, create_foreign_scenario

ADMIN = {"role": "admin", "modules": list(Module)}
UPDATE_ITEM_TYPES = [item_type for item_type in ITEM_ACCESS if item_type.endswith("/update")]
# `GET /sync` returns the server time, so test_pull_matrix.py covers it.
LIST_ROUTES = sorted(
    {route for route in ROUTE_ACCESS if route.startswith("GET")}
    - {*PATH_PARAMETER_BUILDERS, "GET /sync"}
)

# In every other ID field, another organisation's ID gives 404. An unknown ID gives the same status.
STATUSES_BY_ID_FIELD = {
    ("audit/create", "payload.checkInId"): 422,
    ("audit/create", "payload.answers.0.questionId"): 422,
    ("audit/create", "payload.answers.0.photoIds.0"): 422,
    ("audit/update", "payload.answers.0.questionId"): 422,
    ("audit/update", "payload.answers.0.photoIds.0"): 422,
    ("reviewFinish/update", "payload.decisions.0.questionId"): 422,
    ("ticket/create", "payload.photoIds.0"): 422,
    ("ticketComment/create", "payload.photoIds.0"): 422,
    ("ticketStatus/update", "payload.photoIds.0"): 422,
    ("template/update", "payload.templateId"): 409,
    ("templateDeletion/update", "payload.templateId"): 409,
    # A visit outside the plan is ignored.
    ("beatPlan/update", "payload.removedVisitIds.0"): 200,
    # These IDs are local to the template.
    ("template/create", "payload.categories.0.id"): 200,
    ("template/create", "payload.categories.0.questions.0.id"): 200,
    ("template/update", "payload.categories.0.id"): 200,
    ("template/update", "payload.categories.0.questions.0.id"): 200,
    # A ticket is sent before its audit, so the reference is authorised when it is read.
    ("ticket/create", "payload.auditId"): 200,
    ("ticket/create", "payload.questionId"): 200,
}


@pytest.fixture
def scenario():
    return Scenario(**ADMIN)


@pytest.fixture
def foreign_scenario():
    return create_foreign_scenario(**ADMIN)


def pull_sorted_records(client):
    """The order of the records within a page depends on the query plan."""
    collections = client.pull_page()["records"]
    return {name: sorted(records, key=itemgetter("id")) for name, records in collections.items()}


@pytest.mark.parametrize("route", PATH_PARAMETER_BUILDERS)
def test_foreign_id_in_a_path_returns_404(scenario, foreign_scenario, route):
    assert send_example_request(scenario.client, route, foreign_scenario).status_code == 404


@pytest.mark.parametrize("route", LIST_ROUTES)
def test_foreign_records_do_not_change_a_response(scenario, route):
    expected_body = send_example_request(scenario.client, route, scenario).text

    create_foreign_scenario(last_sync_at=get_current_time()).commit_all_records()

    assert send_example_request(scenario.client, route, scenario).text == expected_body


@pytest.mark.parametrize(
    ("path", "parameter", "record_name", "attribute"),
    [
        ("/audits", "storeId", "colleague_audit", "store_id"),
        ("/audits", "auditorId", "colleague_audit", "auditor_id"),
        ("/audits", "templateFamilyId", "colleague_audit", "template_id"),
        ("/insights/stores", "templateFamilyId", "colleague_audit", "template_id"),
        ("/insights/visits", "assigneeId", "colleague_audit", "auditor_id"),
        ("/tickets", "storeId", "ticket", "store_id"),
        ("/tickets", "assigneeId", "ticket", "assignee_id"),
        ("/tickets", "raisedBy", "ticket", "raised_by"),
    ],
)
def test_foreign_id_in_a_filter_matches_nothing(
    scenario, foreign_scenario, path, parameter, record_name, attribute
):
    query = {parameter: getattr(getattr(foreign_scenario, record_name), attribute)}

    assert foreign_scenario.client.get(path, query_string=query).json["items"] != []
    assert scenario.client.get(path, query_string=query).json["items"] == []


def test_history_of_a_foreign_store_is_empty(scenario, foreign_scenario):
    foreign_scenario.commit_all_records()

    response = send_example_request(scenario.client, "POST /store-history", foreign_scenario)

    store_id = str(foreign_scenario.store.id)
    assert response.json["items"] == [{"storeId": store_id, "audits": [], "tickets": []}]


@pytest.mark.parametrize("item_type", UPDATE_ITEM_TYPES)
def test_update_of_a_foreign_record_returns_404(scenario, foreign_scenario, item_type):
    item = build_item(item_type, scenario)
    item["entityId"] = build_item(item_type, foreign_scenario)["entityId"]

    assert scenario.client.post("/outbox", json=item).status_code == 404


@pytest.mark.parametrize(
    ("item_type", "record_name"),
    [
        ("audit/create", "colleague_audit"),
        ("checkIn/create", "check_in"),
        ("store/create", "store"),
        ("template/create", "template"),
        ("ticket/create", "ticket"),
        ("user/create", "colleague"),
    ],
)
def test_create_with_a_foreign_id_conflicts_without_returning_the_record(
    scenario, foreign_scenario, item_type, record_name
):
    item = build_item(item_type, scenario) | {"entityId": getattr(foreign_scenario, record_name).id}

    response = scenario.client.post("/outbox", json=item)

    assert response.status_code == 409
    assert response.json["details"] == {"records": {}, "removedIds": {}}


@pytest.mark.parametrize(("item_type", "path"), list_payload_fields(fields.UUID))
def test_foreign_id_in_a_payload_does_not_reach_the_record(
    scenario, foreign_scenario, item_type, path
):
    item = build_item(item_type, scenario)
    set_value(item, path, get_value(build_item(item_type, foreign_scenario), path))
    expected_records = pull_sorted_records(foreign_scenario.client)

    response = scenario.client.post("/outbox", json=item)

    assert response.status_code == STATUSES_BY_ID_FIELD.get((item_type, path), 404)
    assert pull_sorted_records(foreign_scenario.client) == expected_records


def test_ticket_does_not_expose_the_foreign_audit_that_it_references(scenario, foreign_scenario):
    item = build_item("ticket/create", scenario)
    item["payload"]["auditId"] = foreign_scenario.colleague_audit.id
    scenario.client.post("/outbox", json=item)

    assert scenario.client.get(f"/tickets/{item['entityId']}").json["readableAudit"] is None


def test_replay_with_a_foreign_entity_id_does_not_return_the_record(scenario, foreign_scenario):
    item = build_item("store/update", scenario)
    expected_changes = scenario.client.post("/outbox", json=item).json

    response = scenario.client.post("/outbox", json=item | {"entityId": foreign_scenario.store.id})

    assert response.json == expected_changes


def test_ticket_with_the_id_of_a_foreign_audit_adds_no_evidence_flag(scenario, foreign_scenario):
    item = build_item("ticket/create", scenario) | {"entityId": foreign_scenario.colleague_audit.id}

    scenario.client.post("/outbox", json=item)

    [evidence] = foreign_scenario.client.pull_page()["records"]["auditEvidence"]
    assert evidence["flags"] == []


def test_ticket_with_the_id_of_a_foreign_plan_does_not_expose_its_date(scenario, foreign_scenario):
    raiser = Scenario()
    item = build_item("ticket/create", raiser) | {"entityId": foreign_scenario.visit.beat_plan_id}

    raiser.client.post("/outbox", json=item)

    [notification] = scenario.client.get("/notifications").json["items"]
    assert notification["planDate"] is None


def test_import_command_ignores_a_foreign_invitation_of_the_member(app):
    email = create_foreign_scenario(password_hash=None).user.email
    member = Scenario(email=email)

    app.test_cli_runner().invoke(
        args=["import-stores", "-", "--member", email, "--yes"], input="Code,Lat,Lng\nN1,9.9,78.1"
    )

    assert len(member.client.pull_ids("stores")) == 1
