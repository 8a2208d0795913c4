"""Reads one page of the changes that a phone does not have yet."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Row, select, tuple_, update

from aislemark.access.actor import Actor
from aislemark.clock import get_current_time
from aislemark.extensions import db
from aislemark.features import COLLECTIONS
from aislemark.sync.changes import ChangeSet
from aislemark.sync.collection import Collection
from aislemark.sync.cursor import Cursor
from aislemark.users.models import User

PAGE_CAPACITY = 5000
LAST_SYNC_RESOLUTION = timedelta(minutes=1)


@dataclass(frozen=True)
class Page:
    changes: ChangeSet
    cursor: Cursor
    starts_full_pull: bool


def is_cursor_valid(cursor: Cursor, actor: Actor) -> bool:
    """A revision ahead of the organisation's means that the database was restored."""
    return (
        cursor.epoch == str(actor.organisation_epoch)
        and cursor.access_version == actor.access_version
        and (cursor.bound_revision or cursor.since_revision or 0) <= actor.organisation_revision
    )


def read_changed_keys(
    actor: Actor, collection: Collection, scope: ColumnElement[bool], cursor: Cursor, limit: int
) -> Sequence[Row[int, UUID, bool]]:
    """Return `(revision, id, in_scope)` of the next `limit` rows after `cursor`."""
    model = collection.model
    statement = select(model.revision, model.id, scope.label("in_scope")).where(
        model.organisation_id == actor.organisation_id,
        model.revision <= cursor.bound_revision,
        scope if cursor.since_revision is None else model.revision > cursor.since_revision,
    )
    if cursor.collection_name == collection.name:
        last_key = (cursor.last_revision, UUID(cursor.last_id))
        statement = statement.where(tuple_(model.revision, model.id) > last_key)
    return db.session.execute(statement.order_by(model.revision, model.id).limit(limit)).all()


def read_changes(actor: Actor, cursor: Cursor) -> tuple[ChangeSet, Cursor]:
    changes = ChangeSet()
    capacity = PAGE_CAPACITY
    names = [collection.name for collection in COLLECTIONS]
    first_index = names.index(cursor.collection_name) if cursor.collection_name in names else 0
    for collection in COLLECTIONS[first_index:]:
        scope = collection.build_scope(actor)
        if scope is None:
            continue
        limit = max(capacity // collection.page_weight, 1)
        keys = read_changed_keys(actor, collection, scope, cursor, limit)
        record_ids = [key.id for key in keys if key.in_scope]
        # A row that changed since its key was read is past the bound; the next delta sends it.
        conditions = (
            collection.model.id.in_(record_ids),
            collection.model.revision <= cursor.bound_revision,
        )
        records = collection.read_records(actor, *conditions) if record_ids else []
        changes.add_changes(collection.name, records, [key.id for key in keys if not key.in_scope])
        if len(keys) == limit:
            return changes, cursor._replace(
                collection_name=collection.name,
                last_revision=keys[-1].revision,
                last_id=str(keys[-1].id),
            )
        capacity -= len(keys) * collection.page_weight
    return changes, Cursor(cursor.epoch, cursor.access_version, cursor.bound_revision)


def pull_page(actor: Actor, cursor: Cursor | None) -> Page:
    """Return the page after `cursor`; a missing or invalid `cursor` starts a full pull."""
    starts_full_pull = False
    if cursor is None or not is_cursor_valid(cursor, actor):
        starts_full_pull = True
        cursor = Cursor(str(actor.organisation_epoch), actor.access_version, since_revision=None)
    if cursor.bound_revision is None:
        if cursor.since_revision == actor.organisation_revision:
            return Page(ChangeSet(), cursor, starts_full_pull)
        cursor = cursor._replace(bound_revision=actor.organisation_revision)
    return Page(*read_changes(actor, cursor), starts_full_pull)


def record_sync_time(actor: Actor) -> None:
    """Store the time of this pull. The column is not replicated, so no revision is taken."""
    current_time = get_current_time()
    if actor.last_sync_at is None or current_time - actor.last_sync_at > LAST_SYNC_RESOLUTION:
        db.session.execute(
            update(User).where(User.id == actor.id).values(last_sync_at=current_time)
        )
        db.session.commit()
