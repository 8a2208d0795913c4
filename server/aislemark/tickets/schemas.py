from marshmallow import fields, validate

from aislemark.pagination import PageQuerySchema, PageSchema
from aislemark.schemas import BaseSchema, CalendarDate, Text
from aislemark.sync.collection import RecordSchema
from aislemark.tickets.filters import STATUS_GROUP_CONDITIONS
from aislemark.tickets.models import REOPENED_STATUS, TicketEventType, TicketPriority, TicketStatus
from aislemark.tickets.payloads import TicketChangesSchema


class TicketEventSchema(BaseSchema):
    id = fields.UUID(required=True, metadata={"description": "The ID of its outbox item."})
    type = fields.Enum(TicketEventType, by_value=True, required=True)
    user_id = fields.UUID(required=True)
    at = fields.DateTime(
        required=True, metadata={"description": "deviceAt, corrected by the clock skew."}
    )
    device_at = fields.DateTime(required=True)
    received_at = fields.DateTime(required=True)
    from_status = fields.Enum(TicketStatus, by_value=True)
    to_status = fields.String(validate=validate.OneOf([*TicketStatus, REOPENED_STATUS]))
    assignee_id = fields.UUID(allow_none=True)
    changes = fields.Nested(TicketChangesSchema)
    text = fields.String(allow_none=True)
    photo_ids = fields.List(fields.UUID())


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
    events = fields.List(fields.Nested(TicketEventSchema), required=True)
    question_text = fields.String(required=True, allow_none=True)
    archive_reason = fields.String(required=True, allow_none=True)


class TicketAuditSchema(BaseSchema):
    template_id = fields.UUID(required=True)
    started_at = fields.DateTime(required=True)


class TicketDetailSchema(TicketSchema):
    readable_audit = fields.Nested(
        TicketAuditSchema,
        required=True,
        allow_none=True,
        metadata={"description": "The audit auditId, if it exists and the user may open it."},
    )


class TicketPageSchema(PageSchema):
    items = fields.List(fields.Nested(TicketSummarySchema), required=True)


class TicketFilterSchema(BaseSchema):
    """Date ranges are inclusive, in the organisation's time zone."""

    search = Text(min_length=0)
    status = fields.String(validate=validate.OneOf([*TicketStatus, *STATUS_GROUP_CONDITIONS]))
    store_id = fields.UUID()
    priority = fields.Enum(TicketPriority, by_value=True)
    assignee_id = fields.UUID()
    raised_by = fields.UUID()
    audit_id = fields.UUID()
    region = Text()
    unassigned = fields.Boolean(metadata={"description": "Only unresolved, with no assignee."})
    overdue = fields.Boolean(metadata={"description": "Only unresolved, after the due time."})
    archived = fields.Boolean(metadata={"description": "When omitted, both kinds match."})
    raised_from = CalendarDate()
    raised_to = CalendarDate()
    resolved_from = CalendarDate()
    resolved_to = CalendarDate()


class TicketQuerySchema(TicketFilterSchema, PageQuerySchema):
    pass
