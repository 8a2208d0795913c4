"""The payload of the check-in outbox item."""

from marshmallow import fields, validate

from aislemark.schemas import BaseSchema, Instant, Latitude, Longitude
from aislemark.stores.models import MAX_RADIUS_M, MIN_RADIUS_M


class CheckInCreateSchema(BaseSchema):
    visit_id = fields.UUID(required=True)
    lat = Latitude(required=True)
    lng = Longitude(required=True)
    accuracy_m = fields.Float(required=True, validate=validate.Range(min=0))
    is_mocked = fields.Boolean(load_default=False)
    store_lat = Latitude(required=True)
    store_lng = Longitude(required=True)
    store_radius_m = fields.Integer(
        required=True, strict=True, validate=validate.Range(MIN_RADIUS_M, MAX_RADIUS_M)
    )
    at = Instant(required=True)
