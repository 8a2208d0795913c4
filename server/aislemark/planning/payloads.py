"""Payloads of the planning outbox items."""

from enum import StrEnum, auto
from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from aislemark.limits import MAX_PLAN_VISIT_COUNT, MAX_REPEAT_WEEK_COUNT, MAX_SELECTED_VISIT_COUNT
from aislemark.outbox.handler import Payload
from aislemark.schemas import BaseSchema, CalendarDate, Instant

MAX_REPEAT_DAY_COUNT = MAX_REPEAT_WEEK_COUNT * 7
# Ten years, which keeps the sum with a `CalendarDate` within the range of `datetime.date`.
MAX_DAY_OFFSET = 3660


class SelectionAction(StrEnum):
    CANCEL = auto()
    REASSIGN = auto()
    COPY = auto()


class PlannedVisitSchema(BaseSchema):
    store_id = fields.UUID(required=True)
    template_id = fields.UUID(required=True)


class BeatPlanCreateSchema(BaseSchema):
    assignee_id = fields.UUID(required=True)
    dates = fields.List(
        CalendarDate(), required=True, validate=validate.Length(1, MAX_REPEAT_DAY_COUNT)
    )
    visits = fields.List(
        fields.Nested(PlannedVisitSchema),
        required=True,
        validate=validate.Length(1, MAX_PLAN_VISIT_COUNT),
    )


class BeatPlanUpdateSchema(BaseSchema):
    base_updated_at = Instant(required=True, allow_none=True)
    visits = fields.List(
        fields.Nested(PlannedVisitSchema),
        required=True,
        validate=validate.Length(max=MAX_PLAN_VISIT_COUNT),
    )
    # Removal is explicit, so an edit cannot cancel a visit that its author has not seen.
    removed_visit_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(max=MAX_PLAN_VISIT_COUNT)
    )


class VisitSelectionSchema(BaseSchema):
    """A new visit keeps its source's assignee and date unless the fields below replace them."""

    action = fields.Enum(SelectionAction, by_value=True, required=True)
    visit_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(1, MAX_SELECTED_VISIT_COUNT)
    )
    assignee_id = fields.UUID()
    date = CalendarDate()
    day_offset = fields.Integer(
        strict=True, validate=validate.Range(-MAX_DAY_OFFSET, MAX_DAY_OFFSET)
    )

    @validates_schema
    def validate_target_date(self, payload: Payload, **_kwargs: Any) -> None:
        if "date" in payload and "day_offset" in payload:
            raise ValidationError("date and dayOffset are mutually exclusive.", "date")
