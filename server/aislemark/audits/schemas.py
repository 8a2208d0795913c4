from marshmallow import fields

from aislemark.audits.models import AnswerValue, AuditStatus, QcState
from aislemark.schemas import BaseSchema
from aislemark.sync.collection import RecordSchema


class AnswerRevisionSchema(BaseSchema):
    value = fields.Enum(AnswerValue, by_value=True, required=True)
    comment = fields.String(required=True, allow_none=True)
    photo_ids = fields.List(fields.UUID(), required=True)
    qc_reason = fields.String(required=True, allow_none=True)


class AnswerSchema(AnswerRevisionSchema):
    question_id = fields.UUID(required=True)
    qc_state = fields.Enum(QcState, by_value=True, required=True)
    # Earlier, rejected revisions of the answer, oldest first.
    history = fields.List(fields.Nested(AnswerRevisionSchema), required=True)


class CategoryScoreSchema(BaseSchema):
    category_id = fields.UUID(required=True)
    pct = fields.Float(required=True)
    has_applicable_answers = fields.Boolean(required=True)


class AuditSummarySchema(RecordSchema):
    store_id = fields.UUID(required=True)
    template_id = fields.UUID(required=True)
    template_version = fields.Integer(required=True)
    auditor_id = fields.UUID(required=True)
    status = fields.Enum(AuditStatus, by_value=True, required=True)
    score_pct = fields.Float(required=True)
    has_applicable_answers = fields.Boolean(required=True)
    major_fails = fields.Integer(required=True)
    minor_fails = fields.Integer(required=True)
    failed_question_ids = fields.List(fields.UUID(), required=True)
    submitted_at = fields.DateTime(required=True)
    is_late = fields.Boolean(required=True)
    reviewed_at = fields.DateTime(required=True, allow_none=True)
    archived_at = fields.DateTime(required=True, allow_none=True)


class CheckInEvidenceSchema(BaseSchema):
    lat = fields.Float(required=True)
    lng = fields.Float(required=True)
    accuracy_m = fields.Float(required=True)
    distance_m = fields.Float(required=True)
    is_mocked = fields.Boolean(required=True)
    store_lat = fields.Float(required=True)
    store_lng = fields.Float(required=True)
    store_radius_m = fields.Integer(required=True)
    at = fields.DateTime(required=True)


class PreviousAuditSchema(BaseSchema):
    id = fields.UUID(required=True)
    template_id = fields.UUID(required=True)
    score_pct = fields.Float(required=True)
    has_applicable_answers = fields.Boolean(required=True)
    failed_question_ids = fields.List(fields.UUID(), required=True)
    submitted_at = fields.DateTime(required=True)


class AuditCountSchema(BaseSchema):
    audit_count = fields.Integer(required=True)


class AuditSchema(AuditSummarySchema):
    visit_id = fields.UUID(required=True)
    check_in_id = fields.UUID(required=True)
    check_in = fields.Nested(CheckInEvidenceSchema, required=True)
    previous_audit = fields.Nested(PreviousAuditSchema, required=True, allow_none=True)
    answers = fields.List(fields.Nested(AnswerSchema), required=True)
    category_scores = fields.List(fields.Nested(CategoryScoreSchema), required=True)
    started_at = fields.DateTime(required=True)
    submission_number = fields.Integer(required=True)
    received_at = fields.DateTime(required=True)
    reviewer_id = fields.UUID(required=True, allow_none=True)
    archive_reason = fields.String(required=True, allow_none=True)
