"""Keyset pagination of history reads, newest first."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from marshmallow import fields, validate
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from aislemark.extensions import db
from aislemark.models import JsonObject
from aislemark.schemas import BaseSchema, Instant, convert_to_camel_case


class PageCursor(fields.Field[tuple[datetime, UUID]]):
    """The sort time and the ID of the previous page's last row, joined by an underscore."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> tuple[datetime, UUID]:
        sort_time, _, row_id = str(value).partition("_")
        return Instant().deserialize(sort_time), fields.UUID().deserialize(row_id)


class PageQuerySchema(BaseSchema):
    cursor = PageCursor(metadata={"type": "string"})
    limit = fields.Integer(load_default=30, validate=validate.Range(1, 100))


class PageSchema(BaseSchema):
    """Subclasses declare `items`."""

    next_cursor = fields.String(required=True, allow_none=True)


def read_page(
    statement: Select[*tuple[Any, ...]],
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    query: Mapping[str, Any],
) -> JsonObject:
    """Return one page of `statement`, which selects both columns under camelCase labels."""
    if "cursor" in query:
        statement = statement.where(tuple_(time_column, id_column) < query["cursor"])
    statement = statement.order_by(time_column.desc(), id_column.desc()).limit(query["limit"] + 1)
    rows = [dict(row) for row in db.session.execute(statement).mappings()]
    items = rows[: query["limit"]]
    if len(rows) == len(items):
        return {"items": items, "nextCursor": None}
    last_time = items[-1][convert_to_camel_case(time_column.key)]
    return {"items": items, "nextCursor": f"{last_time.isoformat()}_{items[-1]['id']}"}
