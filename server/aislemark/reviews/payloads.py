"""Payloads of the review outbox items."""

from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from aislemark.audits.models import QcState
from aislemark.limits import MAX_NOTE_LENGTH, MAX_QUESTION_COUNT
from aislemark.schemas import BaseSchema, Text


class DecisionSchema(BaseSchema):
    question_id = fields.UUID(required=True)
    qc_state = fields.Enum(QcState, by_value=True, required=True)
    qc_reason = Text(max_length=MAX_NOTE_LENGTH, required=True, allow_none=True)

    @validates_schema
    def validate_reason(self, decision: dict[str, Any], **_kwargs: Any) -> None:
        if (decision["qc_state"] == QcState.REJECTED) != (decision["qc_reason"] is not None):
            raise ValidationError("Required if qcState is rejected, otherwise null.", "qcReason")


class ReviewStartSchema(BaseSchema):
    submission_number = fields.Integer(required=True, strict=True)


class ReviewFinishSchema(ReviewStartSchema):
    """An answer that `decisions` omits keeps its `qcState`."""

    decisions = fields.List(
        fields.Nested(DecisionSchema),
        required=True,
        validate=validate.Length(max=MAX_QUESTION_COUNT),
    )
