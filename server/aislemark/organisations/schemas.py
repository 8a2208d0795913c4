from marshmallow import fields

from aislemark.schemas import BaseSchema
from aislemark.sync.collection import RecordSchema


class TicketDueHoursSchema(BaseSchema):
    high = fields.Integer(required=True)
    medium = fields.Integer(required=True)
    low = fields.Integer(required=True)


class OrganisationSettingsSchema(RecordSchema):
    name = fields.String(required=True)
    time_zone = fields.String(required=True)
    ticket_categories = fields.List(fields.String(), required=True)
    ticket_due_hours = fields.Nested(TicketDueHoursSchema, required=True)
