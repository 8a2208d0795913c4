"""The content of the complete seed. The tests do not change it, so they share one run."""

from datetime import timedelta

import pytest

from aislemark.audits.models import Audit, AuditStatus
from aislemark.evidence.replication import AUDIT_EVIDENCE
from aislemark.evidence.schemas import FlagKind
from aislemark.photos.images import measure_jpeg
from aislemark.tickets.models import Ticket
from aislemark.visits.models import Visit
from dev.seed.load import load_seed
from dev.seed.photos import HEIGHT_PX, WIDTH_PX, build_photo_content
from dev.seed.users import PASSWORD
from tests.support.seed import delete_organisations, read_distinct_values


@pytest.fixture(scope="module", autouse=True)
def context(app, freeze_clock):
    with app.app_context():
        delete_organisations()
        return load_seed()


def list_flag_kinds(context, condition):
    records = AUDIT_EVIDENCE.read_records(context.get_user("reviewer"), condition)
    return sorted(flag["kind"] for record in records for flag in record["flags"])


def test_seeded_auditor_can_sign_in(anonymous_client):
    credentials = {"email": "auditor@example.com", "password": PASSWORD}

    response = anonymous_client.post("/auth/login", json=credentials)

    assert response.json["user"]["role"] == "auditor"


def test_seed_plans_every_date_from_eight_weeks_ago_to_seven_days_ahead(context):
    dates = read_distinct_values(Visit.date, Visit.assignee_id == context.get_user("auditor").id)

    assert dates == {context.today + timedelta(days=offset) for offset in range(-56, 8)}


def test_seed_has_audits_in_every_status():
    assert read_distinct_values(Audit.status) == set(AuditStatus)


def test_only_the_scenarios_raise_evidence_flags(context):
    assert list_flag_kinds(context, Audit.reviewed_at.is_(None)) == sorted(FlagKind)
    assert list_flag_kinds(context, Audit.reviewed_at.is_not(None)) == [FlagKind.DUPLICATE_PHOTO]


def test_each_ticket_about_a_question_links_to_an_audit():
    audit_ids = read_distinct_values(Ticket.audit_id, Ticket.question_id.is_not(None))

    assert len(audit_ids - {None}) == 5


def test_photo_variant_is_a_complete_jpeg():
    assert measure_jpeg(build_photo_content("shelves", "key")) == (WIDTH_PX, HEIGHT_PX)
