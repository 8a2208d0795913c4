from marshmallow import fields

from aislemark.schemas import BaseSchema
from aislemark.sync.collection import RecordSchema
from aislemark.templates.models import Severity


class QuestionSchema(BaseSchema):
    id = fields.UUID(required=True)
    text = fields.String(required=True)
    severity = fields.Enum(Severity, by_value=True, required=True)
    weight = fields.Integer(required=True)
    photo_required = fields.Boolean(required=True)
    max_photos = fields.Integer(required=True)


class CategorySchema(BaseSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    questions = fields.List(fields.Nested(QuestionSchema), required=True)


class TemplateSchema(RecordSchema):
    family_id = fields.UUID(required=True)
    version = fields.Integer(required=True)
    name = fields.String(required=True)
    published = fields.Boolean(required=True)
    categories = fields.List(fields.Nested(CategorySchema), required=True)
    archived_at = fields.DateTime(required=True, allow_none=True)
