"""Validates and documents a multipart request with one schema for its fields and files."""

from typing import Any

from flask import request
from marshmallow import ValidationError, fields
from werkzeug.datastructures import FileStorage

from aislemark.models import JsonObject
from aislemark.schemas import BaseSchema


class UploadedFile(fields.Field[FileStorage]):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(metadata={"type": "string", "format": "binary"}, **kwargs)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> FileStorage:
        if not isinstance(value, FileStorage):
            raise ValidationError("Must be a file part.")
        return value


def describe_multipart_body(schema: BaseSchema) -> JsonObject:
    """Return the OpenAPI `requestBody` of `schema`."""
    return {"required": True, "content": {"multipart/form-data": {"schema": schema}}}


def load_multipart_body(schema: BaseSchema) -> dict[str, Any]:
    body: dict[str, Any] = schema.load({**request.form.to_dict(), **request.files.to_dict()})
    return body
