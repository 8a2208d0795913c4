"""The payload of the organisation settings outbox item."""

from marshmallow import ValidationError, fields, validate

from aislemark.limits import MAX_TICKET_CATEGORY_COUNT
from aislemark.organisations.schemas import TicketDueHoursSchema
from aislemark.schemas import BaseSchema, Instant, Text
from aislemark.time_zones import TimeZoneName


def validate_distinct_names(names: list[str]) -> None:
    if len({name.lower() for name in names}) < len(names):
        raise ValidationError("Must not contain a name twice.")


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
