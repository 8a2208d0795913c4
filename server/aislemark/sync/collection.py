"""A kind of record that is replicated to phones."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from functools import cached_property
from typing import Any

from marshmallow import fields
from sqlalchemy import ARRAY, ColumnElement, Select, func, select

from aislemark.access.actor import Actor, Permissions
from aislemark.extensions import db
from aislemark.models import JsonObject, ReplicatedRecord
from aislemark.schemas import BaseSchema
from aislemark.sync.scopes import Scope


class RecordSchema(BaseSchema):
    id = fields.UUID(required=True)
    updated_at = fields.DateTime(required=True)


def convert_array_to_json(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """Parsing JSON is faster than loading each array element as a UUID only to serialise it."""
    return func.to_json(column) if isinstance(column.type, ARRAY) else column


def select_schema_columns(model: type[ReplicatedRecord], schema: type[BaseSchema]) -> Select[Any]:
    """Select the attribute of `model` for each field of `schema`, labelled with its JSON key.

    The rows are already in their API form, which is several times faster than dumping ORM objects.
    """
    columns = {field.data_key: getattr(model, name) for name, field in schema().fields.items()}
    return select(*(convert_array_to_json(column).label(key) for key, column in columns.items()))


def fetch_json_objects(
    statement: Select[*tuple[Any, ...]], parameters: Mapping[str, object] | None = None
) -> list[JsonObject]:
    """Return each row as a dictionary, without the per-row cost of `Result.mappings`."""
    result = db.session.connection().execute(statement, parameters)
    keys = tuple(result.keys())
    return [dict(zip(keys, row, strict=True)) for row in result.all()]


@dataclass(frozen=True)
class Collection:
    name: str
    model: type[ReplicatedRecord]
    schema: type[RecordSchema]
    build_scope: Callable[[Permissions], Scope]
    # The share of a pull's page that one record takes, relative to a small record.
    page_weight: int = 1

    @cached_property
    def select_statement(self) -> Select[*tuple[Any, ...]]:
        return select_schema_columns(self.model, self.schema)

    def fetch_records(
        self, statement: Select[*tuple[Any, ...]], parameters: Mapping[str, object]
    ) -> list[JsonObject]:
        """Execute `statement`, which extends `select_statement`, and return its records."""
        return fetch_json_objects(statement, parameters)

    def read_records(self, actor: Actor, *conditions: ColumnElement[bool]) -> list[JsonObject]:
        """Return the API form of the rows in the actor's organisation that match `conditions`."""
        statement = self.select_statement.where(
            self.model.organisation_id == actor.organisation_id, *conditions
        )
        return self.fetch_records(statement, {})
