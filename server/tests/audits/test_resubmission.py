import pytest

from aislemark.access.roles import Role
from aislemark.audits.models import AuditStatus
from aislemark.clock import get_current_time
from tests.support.audit_payloads import build_answer_input
from tests.support.factories import (
    AuditFactory,
    TemplateFactory,
    UserFactory,
    build_answer,
    build_category,
    build_question,
    update_record,
)

APPROVED_QUESTION = build_question()
REJECTED_QUESTION = build_question(severity="major")
APPROVED_ANSWER = build_answer(APPROVED_QUESTION, qcState="approved")
FIXED_ANSWER = build_answer_input(REJECTED_QUESTION, value="no")


@pytest.fixture
def audit(auditor, upload_photo):
    rejected_answer = build_answer(
        REJECTED_QUESTION, photoIds=[upload_photo()], qcState="rejected", qcReason="Blurred"
    )
    return AuditFactory(
        auditor=auditor,
        template=TemplateFactory(categories=[build_category(APPROVED_QUESTION, REJECTED_QUESTION)]),
        answers=[APPROVED_ANSWER, rejected_answer],
        status=AuditStatus.REJECTED,
        reviewer_id=UserFactory(role=Role.QC).id,
        reviewed_at=get_current_time(),
    )


def resubmit_audit(client, audit, answers=(FIXED_ANSWER,)):
    payload = {"submissionNumber": 1, "answers": answers}
    return client.send_item("audit", "update", payload, entity_id=audit.id)


def test_resubmission_rescores_the_audit_and_returns_it_to_the_queue(client, audit):
    [record] = resubmit_audit(client, audit).json["records"]["audits"]

    assert (record["status"], record["submissionNumber"]) == ("submitted", 2)
    assert (record["scorePct"], record["majorFails"]) == (50, 1)
    assert (record["reviewerId"], record["reviewedAt"]) == (None, None)


def test_resubmission_changes_only_the_rejected_answer_and_keeps_its_history(
    client, audit, upload_photo
):
    old_photo_ids = audit.answers[1]["photoIds"]
    revision = {"value": "yes", "comment": None, "photoIds": old_photo_ids, "qcReason": "Blurred"}
    answer = FIXED_ANSWER | {"photoIds": [upload_photo()]}

    [record] = resubmit_audit(client, audit, [answer]).json["records"]["audits"]

    expected_answer = build_answer(REJECTED_QUESTION, **answer, history=[revision])
    assert record["answers"] == [APPROVED_ANSWER, expected_answer]


@pytest.mark.parametrize(
    ("answers", "expected_code"),
    [
        ([FIXED_ANSWER, build_answer_input(APPROVED_QUESTION)], "answer_not_rejected"),
        ([], "invalid_answers"),
    ],
)
def test_resubmission_needs_exactly_the_rejected_answers(client, audit, answers, expected_code):
    response = resubmit_audit(client, audit, answers)

    assert (response.status_code, response.json["code"]) == (422, expected_code)


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"status": AuditStatus.SUBMITTED}, "invalid_transition"),
        ({"status": AuditStatus.IN_REVIEW}, "invalid_transition"),
        ({"status": AuditStatus.APPROVED}, "invalid_transition"),
        ({"submission_number": 2}, "invalid_transition"),
        ({"archived_at": get_current_time()}, "audit_archived"),
    ],
)
def test_stale_resubmission_returns_409(client, audit, values, expected_code):
    update_record(audit, **values)

    response = resubmit_audit(client, audit)

    assert (response.status_code, response.json["code"]) == (409, expected_code)


@pytest.mark.parametrize("role", Role)
def test_only_the_auditor_resubmits(sign_in, audit, role):
    assert resubmit_audit(sign_in(UserFactory(role=role)), audit).status_code == 403
