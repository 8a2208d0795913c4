from datetime import datetime, timedelta
from uuid import UUID, uuid4

import pytest

from aislemark.access.roles import Role
from aislemark.audits.models import Audit
from aislemark.clock import get_current_time
from aislemark.extensions import db
from aislemark.visits.models import VisitStatus
from tests.support.audit_payloads import build_answer_input, build_submission
from tests.support.factories import (
    CheckInFactory,
    StoreFactory,
    TemplateFactory,
    UserFactory,
    VisitFactory,
    build_category,
    build_question,
    commit_organisation,
    reload_record,
    update_record,
)
from tests.support.statements import count_statements


@pytest.fixture
def template():
    return TemplateFactory()


@pytest.fixture
def visit(auditor, template):
    return VisitFactory(assignee=auditor, template=template)


@pytest.fixture
def payload(visit, template):
    return build_submission(CheckInFactory(visit=visit), template)


@pytest.fixture
def missed_visit(auditor, template):
    date = get_current_time().date() - timedelta(days=2)
    return VisitFactory(assignee=auditor, template=template, date=date, status=VisitStatus.MISSED)


def submit_audit(client, payload, **options):
    [audit] = client.send_item("audit", "create", payload, **options).json["records"]["audits"]
    return audit


def send_invalid_submission(client, payload, **options):
    response = client.send_item("audit", "create", payload, **options)
    return response.status_code, response.json.get("code")


def test_submission_is_scored_by_the_server(client, payload):
    payload["answers"][1] |= {"value": "no", "comment": "  Wet floor "}

    audit = submit_audit(client, payload)

    assert (audit["status"], audit["scorePct"], audit["minorFails"]) == ("submitted", 50, 1)
    assert audit["failedQuestionIds"] == [payload["answers"][1]["questionId"]]
    assert audit["answers"][1]["comment"] == "Wet floor"


def test_acknowledgement_has_the_audited_visit(client, payload):
    records = client.send_item("audit", "create", payload).json["records"]

    assert [visit["status"] for visit in records["visits"]] == ["audited"]


def test_answers_are_stored_in_template_order(client, payload):
    question_ids = [answer["questionId"] for answer in payload["answers"]]
    payload["answers"].reverse()

    audit = submit_audit(client, payload)

    assert [answer["questionId"] for answer in audit["answers"]] == question_ids


def test_second_audit_of_a_visit_is_refused(client, payload):
    audit = submit_audit(client, payload)

    assert send_invalid_submission(client, payload) == (409, "visit_already_audited")
    assert send_invalid_submission(client, payload, entity_id=audit["id"]) == (
        409,
        "visit_already_audited",
    )


def test_visit_of_another_user_is_forbidden(sign_in, payload):
    assert send_invalid_submission(sign_in(UserFactory(role=Role.ADMIN)), payload) == (
        403,
        "forbidden",
    )


def test_visit_of_another_organisation_is_not_found(sign_in, payload):
    client = sign_in(UserFactory(organisation_id=commit_organisation()))

    assert send_invalid_submission(client, payload) == (404, "not_found")


def test_failed_check_in_is_refused(client, visit, template):
    payload = build_submission(CheckInFactory(visit=visit, passed=False), template)

    assert send_invalid_submission(client, payload) == (422, "check_in_required")


def test_check_in_of_another_visit_is_refused(client, auditor, payload):
    payload["checkInId"] = CheckInFactory(visit=VisitFactory(assignee=auditor)).id

    assert send_invalid_submission(client, payload) == (422, "check_in_required")


def test_unpublished_template_is_not_found(client, template, payload):
    update_record(template, published=False)

    assert send_invalid_submission(client, payload) == (404, "not_found")


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"value": None}, "validation_failed"),
        ({"value": "maybe"}, "validation_failed"),
        ({"value": ["yes"]}, "validation_failed"),
        ({"comment": "x" * 1001}, "validation_failed"),
        ({"comment": "a\x00b"}, "validation_failed"),
        ({"photoIds": ["photo"]}, "validation_failed"),
        ({"qcState": "approved"}, "validation_failed"),
        ({"questionId": {}}, "validation_failed"),
        ({"questionId": str(uuid4())}, "invalid_answers"),
        ({"photoIds": [str(uuid4()) for _ in range(4)]}, "invalid_answers"),
    ],
)
def test_invalid_answer_is_refused(client, payload, values, expected_code):
    payload["answers"][0] |= values

    assert send_invalid_submission(client, payload) == (422, expected_code)


@pytest.mark.parametrize("indexes", [[], [0], [0, 0], [0, 1, 1]])
def test_each_question_needs_exactly_one_answer(client, payload, indexes):
    payload["answers"] = [payload["answers"][index] for index in indexes]

    assert send_invalid_submission(client, payload) == (422, "invalid_answers")


def test_missing_required_photo_names_the_question(client, visit):
    question = build_question(photoRequired=True)
    template = TemplateFactory(
        family_id=visit.template_id, version=2, categories=[build_category(question)]
    )
    payload = build_submission(CheckInFactory(visit=visit), template)

    response = client.send_item("audit", "create", payload)

    assert list(response.json["fieldErrors"]) == [f"answers.{question['id']}"]


def test_unknown_photo_id_is_listed_and_nothing_is_stored(client, visit, payload):
    photo_ids = payload["answers"][0]["photoIds"] = [str(uuid4())]

    error = client.send_item("audit", "create", payload).json

    assert (error["code"], error["details"]["photoIds"]) == ("unknown_photo", photo_ids)
    assert client.pull_ids("audits") == []
    assert reload_record(visit).status == VisitStatus.PLANNED


def test_same_image_on_two_questions_reaches_the_reviewer(client, sign_in, payload, upload_photo):
    first_id, second_id = upload_photo(), upload_photo()
    payload["answers"][0]["photoIds"] = [first_id]
    payload["answers"][1]["photoIds"] = [second_id]
    reviewer_client = sign_in(UserFactory(role=Role.QC))

    submit_audit(client, payload)

    assert reviewer_client.get(f"/photos/{first_id}").status_code == 200
    assert reviewer_client.get(f"/photos/{second_id}").status_code == 200


def test_version_1_draft_is_scored_against_version_1(client, template, payload):
    categories = [build_category(build_question())]
    TemplateFactory(family_id=template.family_id, version=2, categories=categories)
    payload["answers"][0]["value"] = "no"

    audit = submit_audit(client, payload)

    assert (audit["templateVersion"], audit["scorePct"]) == (1, 50)


def test_audit_of_a_visit_reassigned_while_offline_is_accepted(client, visit, payload):
    update_record(visit, cancelled_at=get_current_time())

    assert submit_audit(client, payload)["status"] == "submitted"


def test_inactive_store_and_archived_template_are_accepted(client, auditor):
    template = TemplateFactory(archived_at=get_current_time())
    visit = VisitFactory(assignee=auditor, store=StoreFactory(active=False), template=template)

    audit = submit_audit(client, build_submission(CheckInFactory(visit=visit), template))

    assert audit["status"] == "submitted"


def test_audit_is_accepted_after_the_auditor_loses_every_module(client, auditor, payload):
    audit_id = uuid4()
    update_record(auditor, modules=[])

    client.send_item("audit", "create", payload, entity_id=audit_id)

    assert db.session.get_one(Audit, audit_id).auditor_id == auditor.id


def test_audit_made_on_the_visit_date_is_not_late_two_days_later(client, missed_visit, template):
    submitted_at = missed_visit.starts_at + timedelta(hours=10)
    check_in = CheckInFactory(visit=missed_visit)

    audit = submit_audit(client, build_submission(check_in, template, submittedAt=submitted_at))

    assert not audit["isLate"]
    assert reload_record(missed_visit).status == VisitStatus.AUDITED


def test_audit_submitted_on_a_later_day_is_late(client, missed_visit, template):
    audit = submit_audit(client, build_submission(CheckInFactory(visit=missed_visit), template))

    assert audit["isLate"]
    assert reload_record(missed_visit).status == VisitStatus.MISSED


def test_device_times_are_corrected_by_the_clock_skew(client, visit, template):
    skew = timedelta(days=3)
    device_time = get_current_time() + skew
    payload = build_submission(CheckInFactory(visit=visit), template, submittedAt=device_time)

    audit_id = submit_audit(client, payload, sent_at=device_time)["id"]

    audit = db.session.get_one(Audit, UUID(audit_id))
    assert device_time - skew <= audit.submitted_at <= audit.received_at
    assert audit.submitted_at - audit.started_at == timedelta(minutes=20)
    assert not audit.is_late


@pytest.mark.parametrize("submitted_at", ["1901-01-01T00:00Z", "8999-01-01T00:00Z"])
@pytest.mark.parametrize("sent_at", ["1901-01-01T00:00Z", "8999-01-01T00:00Z"])
def test_extreme_device_times_are_accepted(client, payload, submitted_at, sent_at):
    audit = submit_audit(client, payload | {"submittedAt": submitted_at}, sent_at=sent_at)

    assert datetime.fromisoformat(audit["submittedAt"]) <= get_current_time()


def count_submission_statements(client, auditor, upload_photo, question_count):
    questions = [build_question() for _ in range(question_count)]
    template = TemplateFactory(categories=[build_category(*questions)])
    answers = [build_answer_input(item, photoIds=[upload_photo()]) for item in questions]
    check_in = CheckInFactory(visit=VisitFactory(assignee=auditor, template=template))
    payload = build_submission(check_in, template, answers=answers)
    return count_statements(client.send_item, "audit", "create", payload)


def test_statement_count_is_independent_of_the_answer_count(client, auditor, upload_photo):
    small_count = count_submission_statements(client, auditor, upload_photo, 1)
    large_count = count_submission_statements(client, auditor, upload_photo, 20)

    assert small_count == large_count <= 11
