"""Payloads of the store outbox items."""

from marshmallow import fields, validate

from aislemark.limits import MAX_NOTE_LENGTH
from aislemark.schemas import BaseSchema, Instant, Latitude, Longitude, Text
from aislemark.stores.models import MAX_RADIUS_M, MIN_RADIUS_M
from aislemark.time_zones import TimeZoneName


class StoreValuesSchema(BaseSchema):
    """The editable fields, all optional. The import validates its cells with them too."""

    code = Text()
    name = Text()
    address_text = Text(min_length=0, max_length=MAX_NOTE_LENGTH)
    lat = Latitude()
    lng = Longitude()
    radius_m = fields.Integer(strict=True, validate=validate.Range(MIN_RADIUS_M, MAX_RADIUS_M))
    region = Text(allow_none=True)
    time_zone = TimeZoneName(allow_none=True)
    active = fields.Boolean()


class StoreCreateSchema(StoreValuesSchema):
    code = Text(required=True)
    name = Text(required=True)
    lat = Latitude(required=True)
    lng = Longitude(required=True)


class StoreUpdateSchema(StoreValuesSchema):
    base_updated_at = Instant(required=True, allow_none=True)
