from marshmallow import ValidationError, fields, validate

from aislemark.limits import MAX_TICKET_CATEGORY_COUNT, MAX_TICKET_DUE_HOURS
from aislemark.schemas import BaseSchema, Instant, Text
from aislemark.sync.collection import RecordSchema
from aislemark.time_zones import TimeZoneName

DUE_HOURS_RANGE = validate.Range(1, MAX_TICKET_DUE_HOURS)


def validate_distinct_names(names: list[str]) -> None:
    if len({name.lower() for name in names}) < len(names):
        raise ValidationError("Must not contain a name twice.")


class TicketDueHoursSchema(BaseSchema):
    high = fields.Integer(required=True, strict=True, validate=DUE_HOURS_RANGE)
    medium = fields.Integer(required=True, strict=True, validate=DUE_HOURS_RANGE)
    low = fields.Integer(required=True, strict=True, validate=DUE_HOURS_RANGE)


class OrganisationSettingsSchema(RecordSchema):
    name = fields.String(required=True)
    time_zone = fields.String(required=True)
    ticket_categories = fields.List(fields.String(), required=True)
    ticket_due_hours = fields.Nested(TicketDueHoursSchema, required=True)


class OrganisationSettingsUpdateSchema(BaseSchema):
    name = Text(required=True)
    time_zone = TimeZoneName(required=True)
    ticket_categories = fields.List(
        Text(),
        required=True,
        validate=[validate.Length(1, MAX_TICKET_CATEGORY_COUNT), validate_distinct_names],
    )
    ticket_due_hours = fields.Nested(TicketDueHoursSchema, required=True)
    base_updated_at = Instant(required=True)
