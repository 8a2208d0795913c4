"""Runs of the seed at other times and on existing data, with a short history for speed."""

from datetime import timedelta
from unittest.mock import patch

import pytest
import time_machine
from sqlalchemy import func, select, update

from aislemark.audits.models import Audit
from aislemark.clock import get_current_time
from aislemark.extensions import db
from aislemark.visits.models import Visit, VisitStatus
from dev.seed.load import load_seed
from tests.support.factories import reload_record, update_record
from tests.support.seed import delete_organisations, read_distinct_values


@pytest.fixture(autouse=True)
def empty_database(organisation_id):
    delete_organisations()


def load_short_seed():
    return load_seed(history_day_count=2)


def load_short_seed_days_later(day_count):
    with time_machine.travel(get_current_time() + timedelta(days=day_count)):
        load_short_seed()


def count_rows_by_table():
    return {
        table.name: db.session.scalar(select(func.count()).select_from(table))
        for table in db.metadata.sorted_tables
    }


def read_audited_dates():
    return read_distinct_values(Visit.date, Visit.id == Audit.visit_id)


@pytest.mark.parametrize("seed_time", ["2026-03-11T00:01+05:30", "2026-03-11T06:00+05:30"])
def test_seed_has_no_event_in_the_future(seed_time):
    with time_machine.travel(seed_time, tick=False):
        context = load_short_seed()
        now, today = get_current_time(), context.today

    last_event_at = func.greatest(Audit.received_at, Audit.reviewed_at, Audit.archived_at)
    is_test_login = Visit.assignee_id == context.get_user("auditor").id
    assert max(read_distinct_values(last_event_at)) <= now
    assert read_distinct_values(Visit.status, is_test_login, Visit.date >= today) == {
        VisitStatus.PLANNED
    }


def test_second_run_adds_no_rows():
    load_short_seed()
    expected_counts = count_rows_by_table()

    load_short_seed()

    assert count_rows_by_table() == expected_counts


def test_second_run_keeps_an_edited_store():
    store = load_short_seed().stores[0]
    update_record(store, code="EDITED", name="Edited")

    load_short_seed()

    assert reload_record(store).name == "Edited"


def test_run_without_audits_adds_them_to_missed_visits():
    with patch("dev.seed.load.seed_history"):
        today = load_short_seed().today
    db.session.execute(update(Visit).where(Visit.date < today).values(status=VisitStatus.MISSED))

    load_short_seed()

    assert today - timedelta(days=1) in read_audited_dates()


def test_run_on_a_later_date_adds_current_plans():
    today = load_short_seed().today

    load_short_seed_days_later(2)

    assert today + timedelta(days=9) in read_distinct_values(Visit.date)


def test_run_on_a_later_date_adds_audits_for_the_missing_dates():
    today = load_short_seed().today

    load_short_seed_days_later(2)

    assert read_audited_dates() >= {today + timedelta(days=offset) for offset in range(-2, 2)}


def test_run_on_a_later_date_keeps_a_started_visit():
    tomorrow = load_short_seed().today + timedelta(days=1)
    visit = db.session.scalar(select(Visit).where(Visit.date == tomorrow))
    update_record(visit, status=VisitStatus.CHECKED_IN)

    load_short_seed_days_later(2)

    assert reload_record(visit).status == VisitStatus.CHECKED_IN
