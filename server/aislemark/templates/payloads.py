"""Payloads of the template outbox items."""

from typing import Any

from marshmallow import ValidationError, fields, post_load, validate

from aislemark.limits import (
    MAX_CATEGORY_COUNT,
    MAX_QUESTION_COUNT,
)
from aislemark.models import JsonObject
from aislemark.schemas import BaseSchema, Instant, Text
from aislemark.templates.publishing import find_publish_problems
from aislemark.templates.questions import list_questions
from aislemark.templates.schemas import CategorySchema


def validate_categories(categories: list[JsonObject]) -> None:
    questions = list_questions(categories)
    if len(questions) > MAX_QUESTION_COUNT:
        raise ValidationError(f"Must have at most {MAX_QUESTION_COUNT} questions.")
    ids = [element["id"] for element in (*categories, *questions)]
    if len(set(ids)) < len(ids):
        raise ValidationError("Category and question IDs must be unique.")


class TemplateCreateSchema(BaseSchema):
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


class TemplateVersionSchema(BaseSchema):
    template_id = fields.UUID(required=True)
    # The `updatedAt` of the family's latest version on the phone.
    base_updated_at = Instant(required=True, allow_none=True)


class TemplateUpdateSchema(TemplateCreateSchema, TemplateVersionSchema):
    """`templateId` is the ID of the draft, or a new ID if the latest version is published."""


class TemplateArchiveSchema(BaseSchema):
    archived = fields.Boolean(required=True)
