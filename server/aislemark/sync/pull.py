"""Reads one page of the changes that a phone does not have yet."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Row, func, select, update

from aislemark.access.actor import Actor
from aislemark.clock import get_current_time
from aislemark.extensions import db
from aislemark.features import COLLECTIONS
from aislemark.sync.changes import ChangeSet
from aislemark.sync.collection import Collection
from aislemark.sync.cursor import Cursor
from aislemark.sync.scopes import ORGANISATION_ID, build_parameters
from aislemark.sync.statements import KeySelect, get_statements
from aislemark.users.models import User

PAGE_CAPACITY = 5000
LAST_SYNC_RESOLUTION = timedelta(minutes=1)
MAX_UUID = UUID("f" * 32)

SELECT_LATEST_REVISIONS = select(
    *(
        select(func.max(collection.model.revision))
        .where(collection.model.organisation_id == ORGANISATION_ID)
        .label(collection.name)
        for collection in COLLECTIONS
    )
)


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


def list_remaining_collections(actor: Actor, cursor: Cursor) -> list[Collection]:
    """Return the collections that can have rows after `cursor`."""
    names = [collection.name for collection in COLLECTIONS]
    first_index = names.index(cursor.collection_name) if cursor.collection_name in names else 0
    if cursor.since_revision is None:
        return COLLECTIONS[first_index:]
    result = db.session.connection().execute(SELECT_LATEST_REVISIONS, build_parameters(actor))
    latest_revisions = result.mappings().one()
    return [
        collection
        for collection in COLLECTIONS[first_index:]
        if (latest_revisions[collection.name] or 0) > cursor.since_revision
    ]


def read_keys(
    actor: Actor, statement: KeySelect, collection: Collection, cursor: Cursor, limit: int
) -> Sequence[Row[int, UUID, bool]]:
    """Return `(revision, id, in_scope)` of the next `limit` rows after `cursor`."""
    is_continued = cursor.collection_name == collection.name
    parameters = build_parameters(
        actor,
        last_revision=cursor.last_revision if is_continued else cursor.since_revision or 0,
        last_id=UUID(cursor.last_id) if is_continued else MAX_UUID,
        bound_revision=cursor.bound_revision,
        limit=limit,
    )
    return db.session.connection().execute(statement, parameters).all()


def read_changes(actor: Actor, cursor: Cursor) -> tuple[ChangeSet, Cursor]:
    changes = ChangeSet()
    capacity = PAGE_CAPACITY
    is_delta = cursor.since_revision is not None
    for collection in list_remaining_collections(actor, cursor):
        statements = get_statements(collection, actor.permissions)
        if statements is None:
            continue
        limit = max(capacity // collection.page_weight, 1)
        select_keys = statements.select_changed_keys if is_delta else statements.select_scope_keys
        keys = read_keys(actor, select_keys, collection, cursor, limit)
        ids = [key.id for key in keys if key.in_scope]
        parameters = build_parameters(actor, record_ids=ids, bound_revision=cursor.bound_revision)
        records = collection.fetch_records(statements.select_records, parameters) if ids else []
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
