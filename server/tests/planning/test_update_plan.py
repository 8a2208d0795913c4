from aislemark.access.roles import Role
from aislemark.clock import get_current_time
from aislemark.visits.models import VisitStatus
from tests.support.factories import (
    AuditFactory,
    StoreFactory,
    TemplateFactory,
    UserFactory,
    VisitFactory,
    reload_record,
    update_record,
)
from tests.support.plans import (
    MONDAY,
    build_visit_input,
    create_plan_visits,
    read_notification_texts,
    read_planned_store_ids,
)


def send_update(client, plan_id, visits=(), removed_visits=(), base_updated_at=None):
    payload = {
        "baseUpdatedAt": base_updated_at or get_current_time(),
        "visits": list(visits),
        "removedVisitIds": [visit.id for visit in removed_visits],
    }
    return client.send_item("beatPlan", "update", payload, entity_id=plan_id)


def test_update_adds_removes_and_reorders_visits(manager_client, auditor):
    first, second, third = create_plan_visits(auditor, 3)
    added = {"storeId": StoreFactory().id, "templateId": first.template_id}

    send_update(
        manager_client,
        first.beat_plan_id,
        [build_visit_input(third), added, build_visit_input(first)],
        [second],
    )

    assert read_planned_store_ids(auditor) == [third.store_id, added["storeId"], first.store_id]
    assert read_notification_texts(auditor) == [
        ("Beat plan changed", "1 visit added and 1 visit cancelled on Mon 8 Jan")
    ]


def test_changed_template_replaces_the_visit(manager_client, auditor):
    [visit] = create_plan_visits(auditor, 1)
    template = TemplateFactory()

    changes = send_update(
        manager_client,
        visit.beat_plan_id,
        [{"storeId": visit.store_id, "templateId": template.id}],
        [visit],
    ).json

    assert changes["removedIds"]["visits"] == [str(visit.id)]
    assert [record["templateId"] for record in changes["records"]["visits"]] == [str(template.id)]


def test_unchanged_plan_notifies_nobody(manager_client, auditor):
    [visit] = create_plan_visits(auditor, 1)

    response = send_update(manager_client, visit.beat_plan_id, [build_visit_input(visit)])

    assert response.status_code == 200
    assert read_notification_texts(auditor) == []


def test_visit_that_the_edit_does_not_mention_stays_last(manager_client, auditor):
    first, second = create_plan_visits(auditor, 2)

    send_update(manager_client, first.beat_plan_id, [build_visit_input(second)])

    assert read_planned_store_ids(auditor) == [second.store_id, first.store_id]


def test_existing_visit_of_an_inactive_store_does_not_block_an_edit(manager_client):
    visit = VisitFactory(date=MONDAY, store=StoreFactory(active=False))

    response = send_update(manager_client, visit.beat_plan_id, [build_visit_input(visit)])

    assert response.status_code == 200


def test_deleted_plan_notifies_its_assignee(manager_client, auditor):
    visits = create_plan_visits(auditor, 2)

    send_update(manager_client, visits[0].beat_plan_id, removed_visits=visits)

    assert read_notification_texts(auditor) == [
        ("Beat plan cancelled", "2 visits cancelled on Mon 8 Jan")
    ]


def test_deleted_plan_keeps_a_visit_in_progress(manager_client, auditor):
    planned, started = create_plan_visits(auditor, 2)
    update_record(started, status=VisitStatus.CHECKED_IN)

    send_update(manager_client, planned.beat_plan_id, removed_visits=[planned, started])

    assert read_planned_store_ids(auditor) == [started.store_id]


def test_deleted_plan_keeps_a_missed_visit_with_a_late_audit(manager_client):
    visit = VisitFactory(status=VisitStatus.MISSED)
    AuditFactory(visit=visit, is_late=True)

    response = send_update(manager_client, visit.beat_plan_id, removed_visits=[visit])

    assert response.status_code == 200
    assert reload_record(visit).cancelled_at is None


def test_second_manager_gets_a_conflict(manager_client, sign_in, auditor):
    first, second = create_plan_visits(auditor, 2)
    opened_at = get_current_time()
    send_update(sign_in(UserFactory(role=Role.MANAGER)), first.beat_plan_id, removed_visits=[first])

    response = send_update(manager_client, first.beat_plan_id, [], [second], opened_at)

    assert (response.status_code, response.json["code"]) == (409, "edit_conflict")
    assert read_planned_store_ids(auditor) == [second.store_id]


def test_own_consecutive_edits_do_not_conflict(manager_client, auditor):
    first, second = create_plan_visits(auditor, 2)
    opened_at = get_current_time()
    send_update(manager_client, first.beat_plan_id, [], [first], opened_at)

    send_update(manager_client, first.beat_plan_id, [], [second], opened_at)

    assert read_planned_store_ids(auditor) == []
