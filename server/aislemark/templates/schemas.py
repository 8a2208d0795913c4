from typing import Any

from marshmallow import ValidationError, fields, post_load, validate

from aislemark.limits import (
    MAX_ATTACHED_PHOTO_COUNT,
    MAX_CATEGORY_COUNT,
    MAX_NOTE_LENGTH,
    MAX_QUESTION_COUNT,
)
from aislemark.models import JsonObject
from aislemark.schemas import BaseSchema, Instant, Text
from aislemark.sync.collection import RecordSchema
from aislemark.templates.models import Severity
from aislemark.templates.publishing import find_publish_problems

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


def validate_categories(categories: list[JsonObject]) -> None:
    questions = [question for category in categories for question in category["questions"]]
    if len(questions) > MAX_QUESTION_COUNT:
        raise ValidationError(f"Must have at most {MAX_QUESTION_COUNT} questions.")
    ids = [element["id"] for element in (*categories, *questions)]
    if len(set(ids)) < len(ids):
        raise ValidationError("Category and question IDs must be unique.")


class TemplateCreatePayloadSchema(BaseSchema):
    name = Text(required=True)
    published = fields.Boolean(required=True)
    categories = fields.List(
        fields.Nested(CategorySchema),
        required=True,
        validate=[validate.Length(max=MAX_CATEGORY_COUNT), validate_categories],
    )

    @post_load
    def prepare_categories(self, payload: JsonObject, **_kwargs: Any) -> JsonObject:
        """Convert `categories` to their JSONB form, and check them if `published` is set."""
        categories = CategorySchema(many=True).dump(payload["categories"])
        if payload["published"] and (problems := list(find_publish_problems(categories))):
            messages = [" ".join(filter(None, problem)) for problem in problems]
            raise ValidationError(messages, "categories")
        return payload | {"categories": categories}


class TemplateVersionPayloadSchema(BaseSchema):
    template_id = fields.UUID(required=True)
    # The `updatedAt` of the family's latest version on the phone.
    base_updated_at = Instant(required=True, allow_none=True)


class TemplateUpdatePayloadSchema(TemplateCreatePayloadSchema, TemplateVersionPayloadSchema):
    """`templateId` is the ID of the draft, or a new ID if the latest version is published."""


class TemplateArchivePayloadSchema(BaseSchema):
    archived = fields.Boolean(required=True)
