"""Applies a reviewer's decisions to an audit's answers."""

from collections.abc import Sequence

from aislemark.audits.models import AuditStatus, QcState
from aislemark.errors import INVALID_DECISIONS, ApiError
from aislemark.models import JsonObject
from aislemark.outbox.handler import Payload


def apply_decisions(
    answers: Sequence[JsonObject], decisions: Sequence[Payload]
) -> list[JsonObject]:
    values_by_question_id = {
        str(item["question_id"]): {"qcState": item["qc_state"], "qcReason": item["qc_reason"]}
        for item in decisions
    }
    if len(values_by_question_id) != len(decisions):
        raise ApiError(INVALID_DECISIONS, "decisions has a duplicate questionId.")
    if values_by_question_id.keys() - {answer["questionId"] for answer in answers}:
        raise ApiError(INVALID_DECISIONS, "decisions has a questionId that is not in the audit.")
    return [answer | values_by_question_id.get(answer["questionId"], {}) for answer in answers]


def count_answers(answers: Sequence[JsonObject], qc_state: QcState) -> int:
    return sum(answer["qcState"] == qc_state for answer in answers)


def determine_outcome(answers: Sequence[JsonObject]) -> AuditStatus:
    if count_answers(answers, QcState.REJECTED):
        return AuditStatus.REJECTED
    if pending_count := count_answers(answers, QcState.PENDING):
        message = f"decisions rejects no answer and leaves {pending_count} pending."
        raise ApiError(INVALID_DECISIONS, message)
    return AuditStatus.APPROVED
