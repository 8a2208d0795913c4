from marshmallow import Schema, fields, validate

from aislemark.outbox.handler import OutboxHandler
from aislemark.schemas import BaseSchema, Instant, Text


class OutboxItemSchema(BaseSchema):
    id = fields.UUID(required=True)
    entity = Text(required=True)
    entity_id = fields.UUID(required=True)
    op = Text(required=True)
    payload = fields.Raw(required=True)
    sent_at = Instant(required=True)


def create_item_schema(handler: OutboxHandler) -> type[Schema]:
    """Return the member of the OpenAPI request union that `handler` accepts."""
    return OutboxItemSchema.from_dict(
        {
            "entity": fields.String(required=True, validate=validate.OneOf([handler.entity])),
            "op": fields.String(required=True, validate=validate.OneOf([handler.op])),
            "payload": fields.Nested(handler.payload_schema, required=True),
        },
        name=f"{handler.entity[0].upper()}{handler.entity[1:]}{handler.op.title()}ItemSchema",
    )
