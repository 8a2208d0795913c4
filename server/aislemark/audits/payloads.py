"""Payloads of the audit outbox items."""

from contextlib import suppress
from typing import Any

from marshmallow import ValidationError, fields, validate

from aislemark.audits.models import AnswerValue
from aislemark.limits import MAX_NOTE_LENGTH, MAX_QUESTION_COUNT
from aislemark.models import JsonObject
from aislemark.schemas import BaseSchema, Instant, PhotoIds, Text

ANSWER_KEYS = {"questionId", "value", "comment", "photoIds"}
ANSWER_VALUES = tuple(AnswerValue)


class AnswerInputSchema(BaseSchema):
    question_id = fields.UUID(required=True)
    value = fields.Enum(AnswerValue, by_value=True, required=True)
    comment = Text(min_length=0, max_length=MAX_NOTE_LENGTH, required=True, allow_none=True)
    photo_ids = PhotoIds(required=True)


def is_answer_without_photos(answer: object) -> bool:
    return (
        isinstance(answer, dict)
        and answer.keys() == ANSWER_KEYS
        and isinstance(answer["questionId"], str)
        and answer["value"] in ANSWER_VALUES
        and answer["photoIds"] == []
    )


class AnswerInput(fields.Nested):
    """Loads an answer in its JSON form, which is also its stored form."""

    def __init__(self) -> None:
        super().__init__(AnswerInputSchema)

    def deserialize(self, value: Any, *args: Any, **kwargs: Any) -> JsonObject:
        # Most answers have no photo, and skip the cost of a schema load. Their `questionId` is
        # checked against the template, like every other.
        if is_answer_without_photos(value):
            if value["comment"] is None:
                return dict(value)
            # The schema load below reports an invalid comment under its key.
            with suppress(ValidationError):
                comment = self.schema.fields["comment"].deserialize(value["comment"])
                return {**value, "comment": comment or None}
        answer = self.schema.dump(super().deserialize(value, *args, **kwargs))
        return {**answer, "comment": answer["comment"] or None}


class AnswersSchema(BaseSchema):
    answers = fields.List(
        AnswerInput(), required=True, validate=validate.Length(max=MAX_QUESTION_COUNT)
    )


class AuditSubmissionSchema(AnswersSchema):
    visit_id = fields.UUID(required=True)
    check_in_id = fields.UUID(required=True)
    template_id = fields.UUID(required=True)
    # Both by the device clock.
    started_at = Instant(required=True)
    submitted_at = Instant(required=True)


class AuditResubmissionSchema(AnswersSchema):
    """`answers` replace the rejected answers of the submission `submissionNumber`."""

    submission_number = fields.Integer(required=True, strict=True)


class AuditArchiveSchema(BaseSchema):
    reason = Text(max_length=MAX_NOTE_LENGTH, required=True)
