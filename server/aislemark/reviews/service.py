"""Applies the review outbox items: `reviewStart` and `reviewFinish`."""

from aislemark import errors
from aislemark.access.roles import Module
from aislemark.audits.models import AWAITING_REVIEW_STATUSES, Audit, AuditStatus, QcState
from aislemark.errors import ApiError
from aislemark.live.signals import signal_module, signal_users
from aislemark.notifications.models import NotificationKind, ReferenceType
from aislemark.notifications.service import create_notifications
from aislemark.outbox.handler import OutboxContext, Payload
from aislemark.reviews.decisions import apply_decisions, count_answers, determine_outcome
from aislemark.stores.models import Store


def load_reviewable_audit(context: OutboxContext) -> Audit:
    audit = context.load_record(Audit, context.entity_id)
    if audit.auditor_id == context.actor.id:
        raise ApiError(errors.FORBIDDEN, f"The auditor of audit {audit.id} cannot review it.")
    return audit


def start_review(context: OutboxContext, payload: Payload) -> None:
    """Ignore a superseded start: a 409 would also fail the `reviewFinish` queued after it."""
    audit = load_reviewable_audit(context)
    if (
        audit.status == AuditStatus.SUBMITTED
        and audit.submission_number == payload["submission_number"]
        and audit.archived_at is None
    ):
        audit.status = AuditStatus.IN_REVIEW
        audit.reviewer_id = context.actor.id
        signal_users([audit.auditor_id])
        signal_module(audit.organisation_id, Module.QC)


def check_awaiting_review(audit: Audit, submission_number: int) -> None:
    if audit.archived_at is not None:
        raise ApiError(errors.AUDIT_ARCHIVED, f"Audit {audit.id} is archived.")
    if audit.status not in AWAITING_REVIEW_STATUSES or audit.submission_number != submission_number:
        raise ApiError(
            errors.REVIEW_ALREADY_FINISHED,
            f"submissionNumber {submission_number} is not awaiting review; "
            f"audit {audit.id} has {audit.status} submission {audit.submission_number}.",
        )


def describe_review_outcome(audit: Audit, store_name: str, reviewer_name: str) -> tuple[str, str]:
    """Return the title and the body of the auditor's notification."""
    if rejected_count := count_answers(audit.answers, QcState.REJECTED):
        title = "Audit rejected"
        detail = f"{rejected_count} {'answer' if rejected_count == 1 else 'answers'} to fix"
    else:
        title = "Audit approved"
        detail = f"Reviewed by {reviewer_name}"
    return title, f"{store_name} · {detail}"


def notify_auditor(context: OutboxContext, audit: Audit) -> None:
    store = context.load_record(Store, audit.store_id)
    title, body = describe_review_outcome(audit, store.name, context.actor.name)
    create_notifications(
        context.write,
        actor_id=context.actor.id,
        recipient_ids=[audit.auditor_id],
        kind=NotificationKind.APPROVAL,
        ref_type=ReferenceType.AUDIT,
        ref_id=audit.id,
        title=title,
        body=body,
    )


def finish_review(context: OutboxContext, payload: Payload) -> None:
    """Apply the first `reviewFinish` item received, whichever reviewer started the review."""
    audit = load_reviewable_audit(context)
    check_awaiting_review(audit, payload["submission_number"])
    audit.answers = apply_decisions(audit.answers, payload["decisions"])
    audit.status = determine_outcome(audit.answers)
    audit.reviewer_id = context.actor.id
    audit.reviewed_at = context.write.time
    notify_auditor(context, audit)
    signal_module(audit.organisation_id, Module.QC)
