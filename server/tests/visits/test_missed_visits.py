from datetime import date, datetime, timedelta
from operator import itemgetter

import pytest
import time_machine

from aislemark.clock import get_current_time
from aislemark.time_zones import calculate_day_bounds
from aislemark.visits.models import VisitStatus
from aislemark.visits.tasks import mark_missed_visits
from tests.support.factories import UserFactory, VisitFactory, commit_organisation, reload_record
from tests.support.vectors import load_vectors

parametrize_days = pytest.mark.parametrize("day", load_vectors("visitDays"), ids=itemgetter("name"))


def create_past_visit(**overrides):
    return VisitFactory(date=get_current_time().date() - timedelta(days=1), **overrides)


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [
        (VisitStatus.PLANNED, VisitStatus.MISSED),
        (VisitStatus.CHECKED_IN, VisitStatus.MISSED),
        (VisitStatus.AUDITED, VisitStatus.AUDITED),
    ],
)
def test_past_visit_is_missed_unless_audited(status, expected_status):
    visit = create_past_visit(status=status)

    mark_missed_visits()

    assert reload_record(visit).status == expected_status


def test_cancelled_visit_is_not_missed():
    visit = create_past_visit(cancelled_at=get_current_time())

    mark_missed_visits()

    assert reload_record(visit).status == VisitStatus.PLANNED


def test_visits_of_every_organisation_are_marked():
    visit = create_past_visit()
    other_visit = create_past_visit(organisation_id=commit_organisation())

    mark_missed_visits()

    assert reload_record(visit).status == reload_record(other_visit).status == VisitStatus.MISSED


def test_missed_visit_is_in_next_delta(sign_in):
    auditor = UserFactory()
    create_past_visit(assignee=auditor)
    client = sign_in(auditor)
    cursor = client.pull_page()["cursor"]

    mark_missed_visits()

    assert client.pull_page(cursor)["records"]["visits"][0]["status"] == "missed"


@parametrize_days
def test_day_bounds_match_shared_vector(day):
    bounds = calculate_day_bounds(date.fromisoformat(day["date"]), day["timeZone"])

    assert bounds == tuple(map(datetime.fromisoformat, (day["startsAt"], day["endsAt"])))


@parametrize_days
@pytest.mark.parametrize(
    ("offset_seconds", "expected_status"), [(-1, VisitStatus.PLANNED), (0, VisitStatus.MISSED)]
)
def test_visit_is_missed_from_midnight_in_store_time_zone(day, offset_seconds, expected_status):
    visit_date = date.fromisoformat(day["date"])
    starts_at, ends_at = calculate_day_bounds(visit_date, day["timeZone"])
    visit = VisitFactory(date=visit_date, starts_at=starts_at, ends_at=ends_at)
    task_time = datetime.fromisoformat(day["endsAt"]) + timedelta(seconds=offset_seconds)

    with time_machine.travel(task_time, tick=False):
        mark_missed_visits()

    assert reload_record(visit).status == expected_status
