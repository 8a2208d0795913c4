from datetime import timedelta

import pytest

from aislemark.clock import get_current_time
from aislemark.visits.models import VisitStatus
from tests.support.factories import UserFactory, VisitFactory, commit_organisation, update_record
from tests.support.plans import (
    MONDAY,
    TUESDAY,
    create_plan_visits,
    read_notification_texts,
    read_planned_store_ids,
)
from tests.support.statements import count_statements


def send_selection(client, action, visits, **target):
    payload = {"action": action, "visitIds": [visit.id for visit in visits], **target}
    return client.send_item("visitSelection", "create", payload)


def test_cancelled_visit_is_not_in_the_pull_of_its_assignee(manager_client, sign_in, auditor):
    first, second = create_plan_visits(auditor, 2)

    send_selection(manager_client, "cancel", [first])

    assert sign_in(auditor).pull_ids("visits") == [str(second.id)]


def test_reassigned_visits_follow_those_of_the_new_assignee(manager_client, auditor):
    colleague = UserFactory()
    [existing] = create_plan_visits(colleague, 1)
    first, second = create_plan_visits(auditor, 2)

    send_selection(manager_client, "reassign", [first, second], assigneeId=colleague.id)

    assert read_planned_store_ids(auditor) == []
    assert read_planned_store_ids(colleague) == [existing.store_id, first.store_id, second.store_id]


def test_reassignment_notifies_both_auditors_once(manager_client, auditor):
    colleague = UserFactory()
    visits = create_plan_visits(auditor, 1, MONDAY) + create_plan_visits(auditor, 1, TUESDAY)

    send_selection(manager_client, "reassign", visits, assigneeId=colleague.id)

    assert [notification.title for notification in read_notification_texts(auditor)] == [
        "Beat plans cancelled"
    ]
    assert [notification.title for notification in read_notification_texts(colleague)] == [
        "New beat plans"
    ]


@pytest.mark.parametrize("status", [VisitStatus.PLANNED, VisitStatus.CHECKED_IN])
def test_visits_of_a_deactivated_auditor_can_be_reassigned(manager_client, auditor, status):
    [visit] = create_plan_visits(UserFactory(active=False), 1)
    update_record(visit, status=status)

    send_selection(manager_client, "reassign", [visit], assigneeId=auditor.id)

    assert read_planned_store_ids(auditor) == [visit.store_id]


def test_refused_reassignment_cancels_nothing(manager_client, auditor):
    [visit] = create_plan_visits(auditor, 1)

    response = send_selection(
        manager_client, "reassign", [visit], assigneeId=UserFactory(active=False).id
    )

    assert response.json["code"] == "assignee_cannot_visit"
    assert read_planned_store_ids(auditor) == [visit.store_id]


@pytest.mark.parametrize(
    "values", [{"status": VisitStatus.CHECKED_IN}, {"cancelled_at": get_current_time()}]
)
def test_visit_started_or_cancelled_meanwhile_is_not_reassigned(manager_client, auditor, values):
    [visit] = create_plan_visits(UserFactory(), 1)
    update_record(visit, **values)

    response = send_selection(manager_client, "reassign", [visit], assigneeId=auditor.id)

    assert response.status_code == 200
    assert read_planned_store_ids(auditor) == []


def test_visit_missed_after_its_check_in_moves_to_a_new_date(manager_client, auditor):
    past_date = get_current_time().date() - timedelta(days=2)
    visit = VisitFactory(assignee=auditor, date=past_date, status=VisitStatus.CHECKED_IN)

    send_selection(manager_client, "reassign", [visit], date=MONDAY)

    assert read_planned_store_ids(auditor, past_date) == []
    assert read_planned_store_ids(auditor, MONDAY) == [visit.store_id]


def test_copy_with_a_day_offset_keeps_the_source(manager_client, auditor):
    [visit] = create_plan_visits(auditor, 1)

    send_selection(manager_client, "copy", [visit], dayOffset=1)

    assert read_planned_store_ids(auditor, MONDAY) == [visit.store_id]
    assert read_planned_store_ids(auditor, TUESDAY) == [visit.store_id]


def test_visit_of_another_organisation_returns_404(manager_client):
    visit = VisitFactory(organisation_id=commit_organisation())

    assert send_selection(manager_client, "cancel", [visit]).status_code == 404


def count_reassignment_statements(client, day_count, visit_count):
    days = [MONDAY + timedelta(days=offset) for offset in range(day_count)]
    visits = [
        visit for day in days for visit in create_plan_visits(UserFactory(), visit_count, day)
    ]
    assignee = UserFactory()
    return count_statements(send_selection, client, "reassign", visits[::2], assigneeId=assignee.id)


def test_statement_count_is_independent_of_the_visit_count(manager_client):
    large_count = count_reassignment_statements(manager_client, day_count=4, visit_count=6)
    small_count = count_reassignment_statements(manager_client, day_count=1, visit_count=2)

    assert large_count == small_count
