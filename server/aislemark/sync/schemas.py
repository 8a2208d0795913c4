from marshmallow import Schema, fields

from aislemark.features import COLLECTIONS
from aislemark.schemas import BaseSchema

RecordsByCollectionSchema = Schema.from_dict(
    {collection.name: fields.List(fields.Nested(collection.schema)) for collection in COLLECTIONS},
    name="RecordsByCollectionSchema",
)


class ChangeSetSchema(BaseSchema):
    records = fields.Nested(RecordsByCollectionSchema, required=True)
    removed_ids = fields.Dict(fields.String(), fields.List(fields.UUID()), required=True)


class PullQuerySchema(BaseSchema):
    since = fields.String(load_default="")


class PullPageSchema(ChangeSetSchema):
    cursor = fields.String(required=True)
    has_more = fields.Boolean(required=True)
    starts_full_pull = fields.Boolean(required=True)
    server_time = fields.DateTime(required=True)
