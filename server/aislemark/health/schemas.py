from marshmallow import fields

from aislemark.schemas import BaseSchema


class HealthSchema(BaseSchema):
    service = fields.String(required=True)


class ReadinessSchema(BaseSchema):
    is_redis_available = fields.Boolean(required=True)
