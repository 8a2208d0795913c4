from marshmallow import fields

from aislemark.sync.collection import RecordSchema


class StoreSchema(RecordSchema):
    code = fields.String(required=True)
    name = fields.String(required=True)
    address_text = fields.String(required=True)
    lat = fields.Float(required=True)
    lng = fields.Float(required=True)
    radius_m = fields.Integer(required=True)
    region = fields.String(required=True, allow_none=True)
    time_zone = fields.String(required=True, allow_none=True)
    active = fields.Boolean(required=True)
