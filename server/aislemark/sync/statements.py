"""Caches the statements that read a collection: building one costs more than running it."""

from dataclasses import dataclass
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, FromClause, Select, Uuid, any_, bindparam, or_, select, tuple_
from sqlalchemy.dialects.postgresql import ARRAY

from aislemark.access.actor import Permissions
from aislemark.sync.collection import Collection
from aislemark.sync.scopes import ORGANISATION_ID

# `(revision, id, in_scope)`
KeySelect = Select[int, UUID, bool]

BOUND_REVISION = bindparam("bound_revision", type_=BigInteger())


@dataclass(frozen=True)
class CollectionStatements:
    select_scope_keys: KeySelect
    select_changed_keys: KeySelect
    select_records: Select[*tuple[Any, ...]]
    select_item_records: Select[*tuple[Any, ...]]


def select_key_page(keys: FromClause) -> KeySelect:
    last_key = tuple_(
        bindparam("last_revision", type_=BigInteger()), bindparam("last_id", type_=Uuid())
    )
    return (
        select(keys.c.revision, keys.c.id, keys.c.in_scope)
        .where(tuple_(keys.c.revision, keys.c.id) > last_key, keys.c.revision <= BOUND_REVISION)
        .order_by(keys.c.revision, keys.c.id)
        .limit(bindparam("limit"))
    )


@lru_cache(maxsize=512)
def get_statements(collection: Collection, permissions: Permissions) -> CollectionStatements | None:
    """Return None when `permissions` exclude `collection`."""
    scope = collection.build_scope(permissions)
    if scope is None:
        return None
    model = collection.model
    in_organisation = model.organisation_id == ORGANISATION_ID
    in_scope = scope.label("in_scope")
    keys = select(model.revision, model.id, in_scope).where(in_organisation)
    records = collection.select_statement.where(in_organisation)
    return CollectionStatements(
        # Without MATERIALIZED, the planner avoids the sort by scanning all history by revision.
        select_scope_keys=select_key_page(keys.where(scope).cte().prefix_with("MATERIALIZED")),
        select_changed_keys=select_key_page(keys.subquery()),
        select_records=records.where(
            model.id == any_(bindparam("record_ids", type_=ARRAY(Uuid))),
            # A row that changed since its key was read is past the bound; the next delta sends it.
            model.revision <= BOUND_REVISION,
        ),
        select_item_records=records.add_columns(in_scope).where(
            or_(model.id == bindparam("entity_id"), model.revision == bindparam("revision"))
        ),
    )
