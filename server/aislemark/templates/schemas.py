from marshmallow import fields, validate

from aislemark.limits import (
    MAX_ATTACHED_PHOTO_COUNT,
    MAX_NOTE_LENGTH,
)
from aislemark.schemas import BaseSchema, Text
from aislemark.sync.collection import RecordSchema
from aislemark.templates.models import Severity

MIN_WEIGHT = 1
MAX_WEIGHT = 10


class QuestionSchema(BaseSchema):
    id = fields.UUID(required=True)
    text = Text(required=True, max_length=MAX_NOTE_LENGTH)
    severity = fields.Enum(Severity, by_value=True, required=True)
    weight = fields.Integer(
        required=True, strict=True, validate=validate.Range(MIN_WEIGHT, MAX_WEIGHT)
    )
    photo_required = fields.Boolean(required=True)
    max_photos = fields.Integer(
        required=True, strict=True, validate=validate.Range(0, MAX_ATTACHED_PHOTO_COUNT)
    )


class CategorySchema(BaseSchema):
    id = fields.UUID(required=True)
    name = Text(required=True)
    questions = fields.List(fields.Nested(QuestionSchema), required=True)


class TemplateSchema(RecordSchema):
    family_id = fields.UUID(required=True)
    version = fields.Integer(required=True)
    name = fields.String(required=True)
    published = fields.Boolean(required=True)
    categories = fields.List(fields.Nested(CategorySchema), required=True)
    archived_at = fields.DateTime(required=True, allow_none=True)
    edited_at = fields.DateTime(required=True, allow_none=True)
    edited_by = fields.UUID(required=True, allow_none=True)
