from datetime import date

import pytest

from aislemark.clock import get_current_time
from tests.support.factories import AuditFactory, StoreFactory, UserFactory, VisitFactory


@pytest.fixture(autouse=True)
def auditor():
    """An auditor with one done and two missed visits, beside another with one done visit."""
    user = UserFactory(name="Priya")
    VisitFactory(assignee=user, date=date(2026, 1, 18), status="missed")
    VisitFactory(assignee=user, date=date(2026, 3, 11), cancelled_at=get_current_time())
    VisitFactory(assignee=user, date=date(2026, 3, 12), status="audited")
    VisitFactory(assignee=user, date=date(2026, 3, 13), status="missed")
    VisitFactory(assignee=user, date=date(2026, 3, 14), status="checked_in")
    VisitFactory(assignee=user, date=date(2026, 3, 15), status="planned")
    VisitFactory(
        assignee=UserFactory(name="Arun"), store=StoreFactory(region="North"), status="audited"
    )
    return user


def test_totals_exclude_cancelled_visits_and_open_visits_of_today(get_insight):
    assert get_insight("summary")["visits"] == {"dueCount": 4, "doneCount": 2}


def test_totals_follow_the_region(get_insight):
    assert get_insight("summary", region="North")["visits"] == {"dueCount": 1, "doneCount": 1}


def test_auditors_are_ordered_by_completion_rate(list_rows):
    assert list_rows("auditors", "name", "doneCount", "dueCount") == [
        ("Priya", 1, 3),
        ("Arun", 1, 1),
    ]


def test_visit_list_has_the_due_visits_of_the_auditor(list_rows, auditor):
    assert list_rows("visits", "date", "isDone", assigneeId=auditor.id) == [
        ("2026-03-14", False),
        ("2026-03-13", False),
        ("2026-03-12", True),
    ]


def test_missed_visits_continue_at_their_cursor(get_insight, list_rows):
    cursor = get_insight("visits", isDone=False, limit=1)["nextCursor"]

    assert list_rows("visits", "date", isDone=False, cursor=cursor) == [("2026-03-13",)]


def test_visit_has_the_id_of_its_audit(list_rows):
    audit = AuditFactory()

    assert list_rows("visits", "auditId", assigneeId=audit.auditor_id) == [(str(audit.id),)]
