from marshmallow import fields

from aislemark.sync.collection import RecordSchema
from aislemark.tickets.models import TicketPriority, TicketStatus


class TicketSummarySchema(RecordSchema):
    number = fields.Integer(required=True)
    store_id = fields.UUID(required=True)
    raised_by = fields.UUID(required=True)
    assignee_id = fields.UUID(required=True, allow_none=True)
    category = fields.String(required=True)
    priority = fields.Enum(TicketPriority, by_value=True, required=True)
    description = fields.String(required=True)
    status = fields.Enum(TicketStatus, by_value=True, required=True)
    audit_id = fields.UUID(required=True, allow_none=True)
    question_id = fields.UUID(required=True, allow_none=True)
    created_at = fields.DateTime(required=True)
    due_at = fields.DateTime(required=True)
    resolved_at = fields.DateTime(required=True, allow_none=True)
    closed_at = fields.DateTime(required=True, allow_none=True)
    archived_at = fields.DateTime(required=True, allow_none=True)


class TicketSchema(TicketSummarySchema):
    resolution_note = fields.String(required=True, allow_none=True)
    photo_ids = fields.List(fields.UUID(), required=True)
    events = fields.List(fields.Dict(), required=True)
    question_text = fields.String(required=True, allow_none=True)
    archive_reason = fields.String(required=True, allow_none=True)
