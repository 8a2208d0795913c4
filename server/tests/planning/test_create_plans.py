from datetime import date, datetime, timedelta
from uuid import UUID, uuid4

import pytest

from aislemark.access.roles import Role
from aislemark.clock import get_current_time
from aislemark.planning.ids import derive_plan_id, derive_visit_id
from aislemark.visits.tasks import mark_missed_visits
from tests.support.factories import StoreFactory, TemplateFactory, UserFactory, commit_organisation
from tests.support.plans import (
    MONDAY,
    TUESDAY,
    create_plan_visits,
    read_notification_texts,
    read_planned_store_ids,
)
from tests.support.statements import record_statements
from tests.support.vectors import load_vectors


def build_payload(assignee=None, stores=None, template=None, day_count=1):
    template = template or TemplateFactory()
    return {
        "assigneeId": (assignee or UserFactory()).id,
        "dates": [MONDAY + timedelta(days=offset) for offset in range(day_count)],
        "visits": [
            {"storeId": store.id, "templateId": template.id} for store in stores or [StoreFactory()]
        ],
    }


@pytest.mark.parametrize("vector", load_vectors("planIds"))
def test_derived_ids_match_the_shared_vector(vector):
    plan_id = derive_plan_id(UUID(vector["assigneeId"]), date.fromisoformat(vector["date"]))
    visit_id = derive_visit_id(
        UUID(vector["batchId"]), plan_id, UUID(vector["storeId"]), UUID(vector["templateId"])
    )

    assert (str(plan_id), str(visit_id)) == (vector["beatPlanId"], vector["visitId"])


def test_repeated_plan_has_the_visits_in_order_on_each_date(manager_client, auditor):
    stores = StoreFactory.create_batch(3)

    manager_client.send_item("beatPlan", "create", build_payload(auditor, stores, day_count=2))

    assert read_planned_store_ids(auditor, MONDAY) == [store.id for store in stores]
    assert read_planned_store_ids(auditor, TUESDAY) == [store.id for store in stores]


def test_acknowledgement_has_the_derived_ids(manager_client, auditor):
    store, template, batch_id = StoreFactory(), TemplateFactory(), uuid4()

    response = manager_client.send_item(
        "beatPlan", "create", build_payload(auditor, [store], template), entity_id=batch_id
    )

    expected_id = derive_visit_id(
        batch_id, derive_plan_id(auditor.id, MONDAY), store.id, template.id
    )
    assert [visit["id"] for visit in response.json["records"]["visits"]] == [str(expected_id)]


@pytest.mark.parametrize(
    ("day_count", "expected_notification"),
    [
        (1, ("New beat plan", "1 visit on Mon 8 Jan")),
        (84, ("New beat plans", "84 visits on 84 days from Mon 8 Jan to Sun 1 Apr")),
    ],
)
def test_assignee_gets_one_notification(manager_client, auditor, day_count, expected_notification):
    manager_client.send_item("beatPlan", "create", build_payload(auditor, day_count=day_count))

    assert read_notification_texts(auditor) == [expected_notification]


def test_other_managers_are_signalled(manager_client, connect_socket):
    payload = build_payload()
    socket = connect_socket(UserFactory(role=Role.MANAGER))

    manager_client.send_item("beatPlan", "create", payload)

    assert len(socket.get_received()) == 1


def test_visit_bounds_follow_the_time_zone_of_the_store(manager_client):
    payload = build_payload(stores=[StoreFactory(time_zone="Pacific/Auckland")])

    [visit] = manager_client.send_item("beatPlan", "create", payload).json["records"]["visits"]

    assert datetime.fromisoformat(visit["startsAt"]).isoformat() == "2091-01-07T11:00:00+00:00"
    assert datetime.fromisoformat(visit["endsAt"]).isoformat() == "2091-01-08T11:00:00+00:00"


def test_planned_date_gets_only_the_visits_that_it_lacks(manager_client, auditor):
    first, second, third = StoreFactory.create_batch(3)
    template = TemplateFactory()
    manager_client.send_item(
        "beatPlan", "create", build_payload(auditor, [first, second], template)
    )
    next_version = TemplateFactory(family_id=template.id, version=2)

    manager_client.send_item(
        "beatPlan", "create", build_payload(auditor, [third, first], next_version)
    )

    assert read_planned_store_ids(auditor) == [first.id, second.id, third.id]


@pytest.mark.parametrize("day_offsets", [(0, 84), (84, 0), (1, 3650, 2)])
def test_dates_spanning_over_12_weeks_are_refused(manager_client, auditor, day_offsets):
    dates = [MONDAY + timedelta(days=offset) for offset in day_offsets]

    response = manager_client.send_item(
        "beatPlan", "create", {**build_payload(auditor), "dates": dates}
    )

    assert (response.status_code, response.json["code"]) == (422, "plan_repeat_limit")
    assert "the limit is 12 weeks" in response.json["message"]
    assert read_planned_store_ids(auditor, dates[0]) == []


def test_visit_planned_for_a_past_date_becomes_missed(manager_client, sign_in, auditor):
    past_date = get_current_time().date() - timedelta(days=2)
    manager_client.send_item("beatPlan", "create", {**build_payload(auditor), "dates": [past_date]})

    mark_missed_visits()

    [visit] = sign_in(auditor).pull_page()["records"]["visits"]
    assert visit["status"] == "missed"


def test_plan_beyond_100_visits_is_refused_on_every_date(manager_client, auditor):
    create_plan_visits(auditor, 1, TUESDAY)
    payload = build_payload(auditor, StoreFactory.create_batch(100), day_count=2)

    response = manager_client.send_item("beatPlan", "create", payload)

    assert (response.status_code, response.json["code"]) == (422, "plan_visit_limit")
    assert read_planned_store_ids(auditor, MONDAY) == []


@pytest.mark.parametrize(
    ("build_arguments", "expected_code"),
    [
        (lambda: {"assignee": UserFactory(active=False)}, "assignee_cannot_visit"),
        (lambda: {"assignee": UserFactory(role=Role.QC)}, "assignee_cannot_visit"),
        (lambda: {"assignee": UserFactory(organisation_id=commit_organisation())}, "not_found"),
        (lambda: {"stores": [StoreFactory(active=False)]}, "planned_store_inactive"),
        (lambda: {"stores": [StoreFactory(organisation_id=commit_organisation())]}, "not_found"),
        (lambda: {"template": TemplateFactory(published=False)}, "planned_template_unavailable"),
        (
            lambda: {"template": TemplateFactory(archived_at=get_current_time())},
            "planned_template_unavailable",
        ),
        (lambda: {"day_count": 85}, "validation_failed"),
    ],
)
def test_invalid_plan_is_refused(manager_client, build_arguments, expected_code):
    response = manager_client.send_item("beatPlan", "create", build_payload(**build_arguments()))

    assert response.json["code"] == expected_code


def test_user_without_the_module_cannot_plan(sign_in, auditor):
    response = sign_in(auditor).send_item("beatPlan", "create", build_payload(auditor))

    assert response.status_code == 403


def test_statement_count_is_independent_of_the_visit_count(manager_client):
    small_payload = build_payload()
    large_payload = build_payload(stores=StoreFactory.create_batch(20), day_count=84)

    with record_statements() as small_statements:
        manager_client.send_item("beatPlan", "create", small_payload)
    with record_statements() as large_statements:
        response = manager_client.send_item("beatPlan", "create", large_payload)

    assert len(response.json["records"]["visits"]) == 1680
    assert len(large_statements) == len(small_statements)
