from typing import Any

import orjson
from marshmallow import ValidationError, fields, validate

from aislemark.json_limits import check_json_limits
from aislemark.multipart import UploadedFile
from aislemark.schemas import BaseSchema, convert_to_camel_case
from aislemark.store_import.cells import STORE_FIELDS
from aislemark.store_import.csv_reader import SELECTABLE_ENCODINGS
from aislemark.store_import.rejections import RejectionCause
from aislemark.stores.payloads import StoreValuesSchema

MAX_JOINED_COLUMN_COUNT = 20

ColumnMappingSchema = BaseSchema.from_dict(
    {
        name: fields.List(
            fields.Integer(strict=True, validate=validate.Range(min=0)),
            validate=validate.Length(
                max=MAX_JOINED_COLUMN_COUNT if name in ("name", "address_text") else 1
            ),
        )
        for name in STORE_FIELDS
    },
    name="ColumnMappingSchema",
)


class JsonPart(fields.Nested):
    """An object in a multipart body, which OpenAPI encodes as JSON text."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        try:
            document = orjson.loads(value)
        except orjson.JSONDecodeError as error:
            raise ValidationError("Must be JSON text.") from error
        check_json_limits(document)
        return super()._deserialize(document, *args, **kwargs)


class FieldKey(fields.String):
    """The name of a store field, dumped as its JSON key."""

    def _serialize(self, value: Any, *args: Any, **kwargs: Any) -> str | None:
        return convert_to_camel_case(value) if value else None


class StoreImportRequestSchema(BaseSchema):
    file = UploadedFile(required=True)
    sheet_name = fields.String(load_default=None)
    encoding = fields.String(load_default=None, validate=validate.OneOf(SELECTABLE_ENCODINGS))
    # Zero-based column indexes. An absent field is matched by its header; an empty list skips it.
    mapping = JsonPart(ColumnMappingSchema, load_default=dict)


class ImportRejectionSchema(BaseSchema):
    row_number = fields.Integer(required=True)
    cause = fields.Enum(RejectionCause, by_value=True, required=True)
    field = FieldKey(required=True, allow_none=True)
    value = fields.String(required=True, allow_none=True)
    other_row_number = fields.Integer(required=True, allow_none=True)


class ImportSummarySchema(BaseSchema):
    new_count = fields.Integer(required=True)
    updated_count = fields.Integer(required=True)
    unchanged_count = fields.Integer(required=True)
    rejections = fields.List(fields.Nested(ImportRejectionSchema), required=True)


class ImportColumnSchema(BaseSchema):
    label = fields.String(required=True)
    samples = fields.List(fields.String(), required=True)


class StoreImportPreviewSchema(ImportSummarySchema):
    sheet_name = fields.String(required=True, allow_none=True)
    sheet_names = fields.List(fields.String(), required=True)
    encoding = fields.String(required=True, allow_none=True)
    encoding_samples = fields.List(fields.String(), required=True)
    columns = fields.List(fields.Nested(ImportColumnSchema), required=True)
    mapping = fields.Nested(ColumnMappingSchema, required=True)
    sample_stores = fields.List(fields.Nested(StoreValuesSchema), required=True)


class StoreImportResultSchema(ImportSummarySchema):
    # The `updatedAt` of every store that the import changed.
    imported_at = fields.DateTime(required=True)
