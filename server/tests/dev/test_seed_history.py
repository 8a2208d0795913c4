from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest
import time_machine
from sqlalchemy import func, select, text

from aislemark.audits.models import Audit, AuditStatus
from aislemark.clock import get_current_time
from aislemark.evidence.replication import AUDIT_EVIDENCE
from aislemark.evidence.schemas import FlagKind
from aislemark.extensions import db
from aislemark.photos.images import measure_jpeg
from aislemark.tickets.models import Ticket
from aislemark.visits.models import Visit, VisitStatus
from dev.seed.load import load_seed
from dev.seed.organisation import get_machine_time_zone
from dev.seed.photos import HEIGHT_PX, WIDTH_PX, build_photo_content
from tests.support.factories import reload_record, update_record


@pytest.fixture(autouse=True)
def empty_database(organisation_id):
    """The demo organisation has fixed IDs, so a seed would otherwise find an earlier test's."""
    db.session.execute(text("TRUNCATE organisations CASCADE"))
    db.session.commit()


def travel_to_local_time(local_time):
    zone = ZoneInfo(get_machine_time_zone())
    return time_machine.travel(datetime.combine(get_current_time(), local_time, zone).timestamp())


def read_distinct_values(column, *conditions):
    return set(db.session.scalars(select(column).where(*conditions)))


def list_flag_kinds(context, condition):
    records = AUDIT_EVIDENCE.read_records(context.get_user("reviewer"), condition)
    return sorted(flag["kind"] for record in records for flag in record["flags"])


def test_seed_has_audits_in_every_status():
    load_seed()

    assert read_distinct_values(Audit.status) == set(AuditStatus)


def test_only_the_scenarios_raise_evidence_flags():
    context = load_seed()

    assert list_flag_kinds(context, Audit.reviewed_at.is_(None)) == sorted(FlagKind)
    assert list_flag_kinds(context, Audit.reviewed_at.is_not(None)) == [FlagKind.DUPLICATE_PHOTO]


def test_each_ticket_about_a_question_links_to_an_audit():
    load_seed()

    audit_ids = read_distinct_values(Ticket.audit_id, Ticket.question_id.is_not(None))

    assert len(audit_ids - {None}) == 5


@pytest.mark.parametrize("local_time", [time(0, 1), time(6)], ids=str)
def test_seed_leaves_future_work_undone(local_time):
    with travel_to_local_time(local_time):
        context = load_seed()
        now, today = get_current_time(), context.today

    last_event_at = func.greatest(Audit.received_at, Audit.reviewed_at, Audit.archived_at)
    is_test_login = Visit.assignee_id == context.get_user("auditor").id
    assert max(read_distinct_values(last_event_at)) <= now
    assert read_distinct_values(Visit.status, is_test_login, Visit.date >= today) == {
        VisitStatus.PLANNED
    }


def test_run_a_week_later_adds_audits_for_the_missing_dates():
    today = load_seed().today

    with time_machine.travel(get_current_time() + timedelta(days=7)):
        load_seed()

    expected_dates = {today + timedelta(days=offset) for offset in range(-56, 6)}
    assert read_distinct_values(Visit.date, Visit.id == Audit.visit_id) >= expected_dates


def test_run_a_week_later_keeps_a_started_visit():
    tomorrow = load_seed().today + timedelta(days=1)
    visit = db.session.scalar(select(Visit).where(Visit.date == tomorrow))
    update_record(visit, status=VisitStatus.CHECKED_IN)

    with time_machine.travel(get_current_time() + timedelta(days=7)):
        load_seed()

    assert reload_record(visit).status == VisitStatus.CHECKED_IN


def test_photo_variant_is_a_complete_jpeg():
    assert measure_jpeg(build_photo_content("shelves", "key")) == (WIDTH_PX, HEIGHT_PX)
