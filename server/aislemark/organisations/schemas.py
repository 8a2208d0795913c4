from marshmallow import fields, validate

from aislemark.limits import MAX_TICKET_DUE_HOURS
from aislemark.schemas import BaseSchema
from aislemark.sync.collection import RecordSchema

DUE_HOURS_RANGE = validate.Range(1, MAX_TICKET_DUE_HOURS)


class TicketDueHoursSchema(BaseSchema):
    high = fields.Integer(required=True, strict=True, validate=DUE_HOURS_RANGE)
    medium = fields.Integer(required=True, strict=True, validate=DUE_HOURS_RANGE)
    low = fields.Integer(required=True, strict=True, validate=DUE_HOURS_RANGE)


class OrganisationSettingsSchema(RecordSchema):
    name = fields.String(required=True)
    time_zone = fields.String(required=True)
    ticket_categories = fields.List(fields.String(), required=True)
    ticket_due_hours = fields.Nested(TicketDueHoursSchema, required=True)
