from datetime import timedelta
from uuid import uuid4

import pytest

from aislemark.access.roles import Role
from aislemark.clock import get_current_time
from aislemark.evidence.schemas import AuditEvidenceSchema
from aislemark.extensions import db
from aislemark.photos.models import PhotoOwnerType, PhotoSource
from aislemark.visits.models import CheckIn
from tests.support.audit_payloads import build_submission
from tests.support.check_ins import build_check_in_payload
from tests.support.factories import (
    AuditFactory,
    CheckInFactory,
    PhotoFactory,
    StoreFactory,
    TemplateFactory,
    UserFactory,
    VisitFactory,
    commit_organisation,
)
from tests.support.reviews import build_decisions, finish_review
from tests.support.statements import count_statements

KM_PER_LATITUDE_DEGREE = 111.195


@pytest.fixture
def client(sign_in):
    return sign_in(UserFactory(role=Role.QC))


def pull_flags(client, audit_id):
    records = client.pull_page()["records"]["auditEvidence"]
    assert AuditEvidenceSchema(many=True).validate(records) == {}
    return next(record["flags"] for record in records if record["id"] == str(audit_id))


def pull_kinds(client, audit):
    return [flag["kind"] for flag in pull_flags(client, audit.id)]


def create_audit_after_travel(distance_km, minutes, **previous_values):
    auditor, now = UserFactory(), get_current_time()
    CheckInFactory(
        lat=StoreFactory.lat + distance_km / KM_PER_LATITUDE_DEGREE,
        at=now - timedelta(minutes=minutes),
        **{"visit__assignee": auditor} | previous_values,
    )
    return AuditFactory(auditor=auditor, check_in__at=now)


def send_check_in(client, visit, at):
    check_in_id = uuid4()
    payload = build_check_in_payload(visit, at=at)
    client.send_item("checkIn", "create", payload, entity_id=check_in_id)
    return db.session.get_one(CheckIn, check_in_id)


def test_valid_audit_synced_two_days_later_has_no_flag(client, sign_in):
    auditor, template, audit_id, photo_id = UserFactory(), TemplateFactory(), uuid4(), uuid4()
    auditor_client = sign_in(auditor)
    start_time = get_current_time().replace(hour=10) - timedelta(days=2)
    visit = VisitFactory(assignee=auditor, template=template, date=start_time.date())
    check_in = send_check_in(auditor_client, visit, start_time)
    auditor_client.upload_photo(photo_id)
    payload = build_submission(check_in, template, submittedAt=start_time + timedelta(minutes=21))
    payload["answers"][0]["photoIds"] = [photo_id]

    auditor_client.send_item("audit", "create", payload, entity_id=audit_id)

    assert pull_flags(client, audit_id) == []


@pytest.mark.parametrize(
    ("values", "expected_flags"),
    [
        ({"check_in__is_mocked": True}, [{"kind": "mock_location"}]),
        ({"clock_skew_seconds": 900}, []),
        ({"clock_skew_seconds": 901}, [{"kind": "clock_skew", "seconds": 901}]),
        ({"check_in__clock_skew_seconds": -7200}, [{"kind": "clock_skew", "seconds": -7200}]),
    ],
)
def test_device_state_is_flagged(client, values, expected_flags):
    assert pull_flags(client, AuditFactory(**values).id) == expected_flags


@pytest.mark.parametrize(
    ("seconds", "expected_flags"), [(9, [{"kind": "short_audit", "seconds": 9}]), (10, [])]
)
def test_audit_under_five_seconds_per_question_is_flagged(client, seconds, expected_flags):
    now = get_current_time()
    audit = AuditFactory(started_at=now - timedelta(seconds=seconds), submitted_at=now)

    assert pull_flags(client, audit.id) == expected_flags


@pytest.mark.parametrize(("distance_km", "minutes"), [(42, 11), (1800, 170)])
def test_impossible_travel_is_flagged(client, distance_km, minutes):
    audit = create_audit_after_travel(distance_km, minutes)

    distance_m = pytest.approx(distance_km * 1000, rel=1e-4)
    expected_flag = {"kind": "impossible_travel", "distanceM": distance_m, "seconds": minutes * 60}
    assert pull_flags(client, audit.id) == [expected_flag]


@pytest.mark.parametrize(("distance_km", "minutes"), [(1.9, 0.1), (42, 13), (1800, 190)])
def test_possible_travel_is_not_flagged(client, distance_km, minutes):
    assert pull_kinds(client, create_audit_after_travel(distance_km, minutes)) == []


@pytest.mark.parametrize(
    ("previous_values", "expected_kinds"),
    [
        ({"passed": False}, ["impossible_travel"]),
        ({"passed": False, "accuracy_m": 101}, []),
        ({"clock_skew_seconds": 3600}, []),
    ],
)
def test_travel_needs_a_reliable_previous_check_in(client, previous_values, expected_kinds):
    audit = create_audit_after_travel(42, 5, **previous_values)

    assert pull_kinds(client, audit) == expected_kinds


def test_travel_ignores_other_auditors(client):
    audit = create_audit_after_travel(42, 5, visit__assignee=UserFactory())

    assert pull_kinds(client, audit) == []


def test_gallery_photo_is_flagged(client):
    photo = PhotoFactory(source=PhotoSource.GALLERY)

    assert pull_flags(client, photo.owner_id) == [
        {"kind": "gallery_photo", "photoId": str(photo.id)}
    ]


def test_duplicate_photo_names_the_other_audit(client):
    other_audit = AuditFactory(status="approved")
    photo = PhotoFactory(content_hash=PhotoFactory(audit=other_audit).content_hash)

    [flag] = pull_flags(client, photo.owner_id)

    assert (flag["kind"], flag["photoId"]) == ("duplicate_photo", str(photo.id))
    assert flag["otherStoreId"] == str(other_audit.store_id)


def test_copy_in_the_same_audit_a_ticket_or_another_organisation_is_not_flagged(client):
    audit = AuditFactory()
    PhotoFactory.create_batch(2, audit=audit, content_hash="same")
    PhotoFactory(owner_type=PhotoOwnerType.TICKET, owner_id=uuid4(), content_hash="same")
    PhotoFactory(audit__organisation_id=commit_organisation(), content_hash="same")

    assert pull_kinds(client, audit) == []


@pytest.mark.parametrize("role", [Role.AUDITOR, Role.QC, Role.ADMIN])
def test_auditor_never_receives_the_flags_of_their_own_audit(sign_in, role):
    auditor = UserFactory(role=role)
    AuditFactory(auditor=auditor, clock_skew_seconds=7200)

    assert sign_in(auditor).pull_ids("auditEvidence") == []


def test_finished_review_removes_the_flags_from_the_pull(client):
    audit = AuditFactory()
    cursor = client.pull_page()["cursor"]

    finish_review(client, audit.id, build_decisions(audit, "rejected"))

    assert client.pull_page(cursor)["removedIds"]["auditEvidence"] == [str(audit.id)]


def test_statement_count_does_not_grow_with_the_queue(client):
    PhotoFactory()
    # The first pull also stores the sync time.
    client.pull_page()
    expected_count = count_statements(client.get, "/sync")

    PhotoFactory.create_batch(3)

    assert count_statements(client.get, "/sync") == expected_count
