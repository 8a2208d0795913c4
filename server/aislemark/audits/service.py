"""Applies the audit outbox items: submission, resubmission and archiving."""

from datetime import timedelta
from typing import Any

from sqlalchemy import Row, and_, bindparam, exists, func, insert, select, update
from sqlalchemy.orm import aliased

from aislemark import errors
from aislemark.access.roles import Module
from aislemark.audits.answers import collect_photo_ids, match_answers
from aislemark.audits.embedded_records import restamp_later_audits
from aislemark.audits.models import Audit, AuditStatus, QcState
from aislemark.audits.scoring import calculate_scores
from aislemark.audits.submission_time import resolve_submission_time
from aislemark.errors import ApiError
from aislemark.extensions import db
from aislemark.live.signals import signal_module, signal_users
from aislemark.models import JsonObject
from aislemark.outbox.handler import OutboxContext, Payload
from aislemark.photos.models import PhotoOwnerType
from aislemark.photos.service import attach_photos
from aislemark.templates.models import Template
from aislemark.templates.questions import list_questions
from aislemark.visits.models import CheckIn, Visit, VisitStatus

MAX_AUDIT_DURATION = timedelta(days=30)
PENDING_REVIEW: JsonObject = {"qcState": QcState.PENDING, "qcReason": None}
REVISION_KEYS = ("value", "comment", "photoIds", "qcReason")

PlannedTemplate = aliased(Template)
# A submission holds the organisation's write lock, so it reads once and avoids the ORM's flush.
SELECT_SUBMISSION_VISIT = (
    select(
        Visit.id,
        Visit.assignee_id,
        Visit.store_id,
        Visit.starts_at,
        Visit.ends_at,
        CheckIn.clock_skew_seconds.label("check_in_skew_seconds"),
        Template.version.label("template_version"),
        Template.categories,
        exists().where(Audit.visit_id == Visit.id).label("has_audit"),
        select(func.max(Audit.submitted_at))
        .where(Audit.store_id == Visit.store_id)
        .label("store_last_audited_at"),
    )
    .join_from(Visit, PlannedTemplate, PlannedTemplate.id == Visit.template_id)
    .outerjoin(
        CheckIn,
        and_(CheckIn.id == bindparam("check_in_id"), CheckIn.visit_id == Visit.id, CheckIn.passed),
    )
    .outerjoin(
        Template,
        and_(
            Template.id == bindparam("template_id"),
            Template.organisation_id == Visit.organisation_id,
            Template.family_id == PlannedTemplate.family_id,
            Template.published,
        ),
    )
    .where(Visit.id == bindparam("visit_id"), Visit.organisation_id == bindparam("organisation_id"))
)
INSERT_AUDIT = insert(Audit)
UPDATE_VISIT = update(Visit).where(Visit.id == bindparam("visit_id"))


def read_submission_visit(context: OutboxContext, payload: Payload) -> Row[*tuple[Any, ...]]:
    """A cancelled visit or an archived template is accepted: the audit may predate the change."""
    ids = {key: payload[key] for key in ("visit_id", "check_in_id", "template_id")}
    parameters = {**ids, "organisation_id": context.actor.organisation_id}
    visit = db.session.connection().execute(SELECT_SUBMISSION_VISIT, parameters).first()
    if visit is None:
        raise ApiError(errors.NOT_FOUND, f"Visit {ids['visit_id']} does not exist.")
    if visit.assignee_id != context.actor.id:
        raise ApiError(errors.FORBIDDEN, f"Visit {visit.id} is assigned to another user.")
    if visit.has_audit:
        raise ApiError(errors.VISIT_ALREADY_AUDITED, f"Visit {visit.id} already has an audit.")
    if visit.check_in_skew_seconds is None:
        message = f"checkInId {ids['check_in_id']} is not a passed check-in of visit {visit.id}."
        raise ApiError(errors.CHECK_IN_REQUIRED, message)
    if visit.template_version is None:
        message = f"The visit's template has no published version with the ID {ids['template_id']}."
        raise ApiError(errors.NOT_FOUND, message)
    return visit


def submit_audit(context: OutboxContext, payload: Payload) -> None:
    actor, write = context.actor, context.write
    visit = read_submission_visit(context, payload)
    questions = list_questions(visit.categories)
    answers_by_id = match_answers(questions, payload["answers"])
    answers = [
        {**answers_by_id[question["id"]], **PENDING_REVIEW, "history": []} for question in questions
    ]
    attach_photos(actor, collect_photo_ids(answers), PhotoOwnerType.ANSWER, context.entity_id)

    submitted_at, is_late = resolve_submission_time(
        payload["submitted_at"],
        visit,
        request_skew=context.clock_skew,
        check_in_skew=timedelta(seconds=visit.check_in_skew_seconds),
        now=write.time,
    )
    # A clock change during the audit can make the device's duration negative, or decades long.
    device_duration = payload["submitted_at"] - payload["started_at"]
    duration = min(max(device_duration, timedelta()), MAX_AUDIT_DURATION)
    audit_values = {
        "id": context.entity_id,
        "organisation_id": actor.organisation_id,
        "visit_id": visit.id,
        "check_in_id": payload["check_in_id"],
        "store_id": visit.store_id,
        "template_id": payload["template_id"],
        "template_version": visit.template_version,
        "auditor_id": actor.id,
        "answers": answers,
        "started_at": submitted_at - duration,
        "submitted_at": submitted_at,
        "clock_skew_seconds": (payload["submitted_at"] - submitted_at).total_seconds(),
        "is_late": is_late,
        "received_at": write.time,
        **calculate_scores(visit.categories, answers),
        **write.stamp,
    }
    visit_status = VisitStatus.MISSED if is_late else VisitStatus.AUDITED
    connection = db.session.connection()
    connection.execute(INSERT_AUDIT, audit_values)
    connection.execute(UPDATE_VISIT, {"visit_id": visit.id, "status": visit_status, **write.stamp})
    if visit.store_last_audited_at is not None and visit.store_last_audited_at > submitted_at:
        restamp_later_audits(write, visit.store_id, submitted_at)
    signal_module(actor.organisation_id, Module.QC, Module.BEAT_PLANS)


def revise_answer(rejected_answer: JsonObject, new_answer: JsonObject) -> JsonObject:
    revision = {key: rejected_answer[key] for key in REVISION_KEYS}
    return {**new_answer, **PENDING_REVIEW, "history": [*rejected_answer["history"], revision]}


def check_resubmission(context: OutboxContext, audit: Audit, submission_number: int) -> None:
    if audit.auditor_id != context.actor.id:
        raise ApiError(errors.FORBIDDEN, f"Audit {audit.id} belongs to another auditor.")
    if audit.archived_at is not None:
        raise ApiError(errors.AUDIT_ARCHIVED, f"Audit {audit.id} is archived.")
    if (audit.status, audit.submission_number) != (AuditStatus.REJECTED, submission_number):
        raise ApiError(
            errors.INVALID_TRANSITION,
            f"Expected rejected submission {submission_number}; "
            f"audit {audit.id} has {audit.status} submission {audit.submission_number}.",
        )


def resubmit_audit(context: OutboxContext, payload: Payload) -> None:
    audit = context.load_record(Audit, context.entity_id)
    check_resubmission(context, audit, payload["submission_number"])
    rejected_ids = {
        answer["questionId"] for answer in audit.answers if answer["qcState"] == QcState.REJECTED
    }
    if any(answer["questionId"] not in rejected_ids for answer in payload["answers"]):
        raise ApiError(errors.ANSWER_NOT_REJECTED, "answers has a question that was not rejected.")

    categories = context.load_record(Template, audit.template_id).categories
    questions = [item for item in list_questions(categories) if item["id"] in rejected_ids]
    new_answers = match_answers(questions, payload["answers"])
    photo_ids = collect_photo_ids(new_answers.values())
    attach_photos(context.actor, photo_ids, PhotoOwnerType.ANSWER, audit.id)

    audit.answers = [
        revise_answer(answer, new_answers[answer["questionId"]])
        if answer["questionId"] in rejected_ids
        else answer
        for answer in audit.answers
    ]
    for column_name, value in calculate_scores(categories, audit.answers).items():
        setattr(audit, column_name, value)
    audit.status = AuditStatus.SUBMITTED
    audit.submission_number += 1
    audit.received_at = context.write.time
    audit.reviewer_id = None
    audit.reviewed_at = None
    restamp_later_audits(context.write, audit.store_id, audit.submitted_at)
    signal_module(audit.organisation_id, Module.QC)


def archive_audit(context: OutboxContext, payload: Payload) -> None:
    """Archive the audit. If another manager already has, their reason stays."""
    audit = context.load_record(Audit, context.entity_id)
    if audit.archived_at is None:
        audit.archived_at = context.write.time
        audit.archive_reason = payload["reason"]
        restamp_later_audits(context.write, audit.store_id, audit.submitted_at)
        signal_users([audit.auditor_id])
        signal_module(audit.organisation_id, Module.QC)
