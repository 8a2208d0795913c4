from marshmallow import fields, validate

from aislemark.audits.schemas import AuditSummarySchema
from aislemark.limits import MAX_HISTORY_STORE_COUNT
from aislemark.schemas import BaseSchema
from aislemark.tickets.schemas import TicketSummarySchema


class StoreHistoryRequestSchema(BaseSchema):
    store_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(1, MAX_HISTORY_STORE_COUNT)
    )


class StoreHistorySchema(BaseSchema):
    store_id = fields.UUID(required=True)
    audits = fields.List(fields.Nested(AuditSummarySchema), required=True)
    tickets = fields.List(fields.Nested(TicketSummarySchema), required=True)


class StoreHistoryListSchema(BaseSchema):
    items = fields.List(fields.Nested(StoreHistorySchema), required=True)
