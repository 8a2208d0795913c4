from functools import partial
from uuid import uuid4

import pytest

from aislemark.access.roles import Role
from aislemark.clock import get_current_time
from tests.support.concurrency import send_concurrently
from tests.support.factories import (
    AuditFactory,
    UserFactory,
    commit_organisation,
    reload_record,
    update_record,
)
from tests.support.reviews import REASON, build_decisions, finish_review, start_review


@pytest.fixture
def audit(auditor):
    return AuditFactory(auditor=auditor, store__name="Station Road")


@pytest.fixture
def reviewer():
    return UserFactory(role=Role.QC, name="Meena Iyer")


@pytest.fixture
def client(sign_in, reviewer):
    return sign_in(reviewer)


@pytest.fixture
def other_client(sign_in):
    return sign_in(UserFactory(role=Role.QC))


def test_second_start_keeps_the_first_reviewer(client, other_client, reviewer, audit):
    start_review(client, audit.id)

    [record] = start_review(other_client, audit.id).json["records"]["audits"]

    assert (record["status"], record["reviewerId"]) == ("in_review", str(reviewer.id))


@pytest.mark.parametrize("values", [{"submission_number": 2}, {"archived_at": get_current_time()}])
def test_stale_start_is_acknowledged_and_ignored(client, audit, values):
    update_record(audit, **values)

    response = start_review(client, audit.id)

    assert (response.status_code, reload_record(audit).status) == (200, "submitted")


def test_reviewer_whose_start_was_superseded_can_finish(client, other_client, reviewer, audit):
    start_review(other_client, audit.id)
    start_review(client, audit.id)

    finish_review(client, audit.id, build_decisions(audit, "rejected"))

    assert (reload_record(audit).status, audit.reviewer_id) == ("rejected", reviewer.id)


def test_finish_changes_only_the_qc_fields_of_the_decided_answers(client, audit):
    first_answer, second_answer = audit.answers

    finish_review(client, audit.id, build_decisions(audit, "rejected"))

    rejected_answer = first_answer | {"qcState": "rejected", "qcReason": REASON}
    assert reload_record(audit).answers == [rejected_answer, second_answer]


def test_finish_removes_the_audit_from_the_queue(client, audit):
    response = finish_review(client, audit.id, build_decisions(audit, "rejected"))

    assert response.json["removedIds"] == {"audits": [str(audit.id)]}


def test_approval_of_an_earlier_submission_still_counts(client, audit):
    answers = [audit.answers[0], audit.answers[1] | {"qcState": "approved"}]
    update_record(audit, answers=answers, submission_number=2)

    finish_review(client, audit.id, build_decisions(audit, "approved"), submission_number=2)

    assert reload_record(audit).status == "approved"


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"submission_number": 2}, "review_already_finished"),
        ({"archived_at": get_current_time()}, "audit_archived"),
    ],
)
def test_stale_finish_returns_409(client, audit, values, expected_code):
    update_record(audit, **values)

    response = finish_review(client, audit.id, build_decisions(audit, "rejected"))

    assert (response.status_code, response.json["code"]) == (409, expected_code)


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"qcReason": None}, "validation_failed"),
        ({"qcReason": "  "}, "validation_failed"),
        ({"qcReason": "x" * 1001}, "validation_failed"),
        ({"qcState": "approved"}, "validation_failed"),
        ({"value": "no"}, "validation_failed"),
        ({"questionId": str(uuid4())}, "invalid_decisions"),
    ],
)
def test_invalid_decision_returns_422(client, audit, values, expected_code):
    [decision] = build_decisions(audit, "rejected")

    response = finish_review(client, audit.id, [decision | values])

    assert (response.status_code, response.json["code"]) == (422, expected_code)


def test_duplicate_decision_returns_422(client, audit):
    response = finish_review(client, audit.id, build_decisions(audit, "rejected") * 2)

    assert (response.status_code, response.json["code"]) == (422, "invalid_decisions")


def test_audit_of_another_organisation_returns_404(client):
    audit = AuditFactory(organisation_id=commit_organisation())

    assert finish_review(client, audit.id, build_decisions(audit, "rejected")).status_code == 404


@pytest.mark.parametrize(
    ("qc_states", "expected_title", "expected_body"),
    [
        (["approved", "approved"], "Audit approved", "Station Road · Reviewed by Meena Iyer"),
        (["approved", "rejected"], "Audit rejected", "Station Road · 1 answer to fix"),
        (["rejected", "rejected"], "Audit rejected", "Station Road · 2 answers to fix"),
    ],
)
def test_finish_notifies_the_auditor(
    client, sign_in, auditor, audit, qc_states, expected_title, expected_body
):
    finish_review(client, audit.id, build_decisions(audit, *qc_states))

    [notification] = sign_in(auditor).pull_page()["records"]["notifications"]
    assert (notification["title"], notification["body"]) == (expected_title, expected_body)
    assert (notification["kind"], notification["refId"]) == ("approval", str(audit.id))


def test_replayed_finish_succeeds_without_a_second_notification(client, sign_in, auditor, audit):
    decisions, item_id = build_decisions(audit, "rejected"), uuid4()
    finish_review(client, audit.id, decisions, item_id=item_id)

    response = finish_review(client, audit.id, decisions, item_id=item_id)

    assert response.status_code == 200
    assert len(sign_in(auditor).pull_ids("notifications")) == 1


def test_start_and_finish_signal_the_auditor_and_other_reviewers(
    client, connect_socket, auditor, audit
):
    sockets = [connect_socket(auditor), connect_socket(UserFactory(role=Role.QC))]

    start_review(client, audit.id)
    finish_review(client, audit.id, build_decisions(audit, "rejected"))

    assert [len(socket.get_received()) for socket in sockets] == [2, 2]


def test_concurrent_starts_agree_on_one_reviewer(client, other_client, audit):
    responses = send_concurrently(
        [partial(start_review, client, audit.id), partial(start_review, other_client, audit.id)]
    )

    reviewer_ids = {response.json["records"]["audits"][0]["reviewerId"] for response in responses}
    assert reviewer_ids == {str(reload_record(audit).reviewer_id)}


def test_one_of_two_concurrent_finishes_is_applied(client, other_client, sign_in, auditor, audit):
    approvals = build_decisions(audit, "approved", "approved")
    rejections = build_decisions(audit, "rejected", "rejected")

    approval, rejection = send_concurrently(
        [
            partial(finish_review, client, audit.id, approvals),
            partial(finish_review, other_client, audit.id, rejections),
        ]
    )

    result = (approval.status_code, rejection.status_code, reload_record(audit).status)
    assert result in [(200, 409, "approved"), (409, 200, "rejected")]
    assert {answer["qcState"] for answer in audit.answers} == {audit.status}
    assert len(sign_in(auditor).pull_ids("notifications")) == 1
