"""Applies an outbox item exactly once."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from aislemark.access.actor import Actor
from aislemark.clock import get_current_time
from aislemark.errors import VALIDATION_FAILED, ApiError
from aislemark.extensions import db
from aislemark.features import OUTBOX_HANDLERS
from aislemark.outbox.handler import OutboxContext, OutboxHandler
from aislemark.outbox.models import OutboxReceipt
from aislemark.sync.changes import ChangeSet
from aislemark.sync.revisions import begin_write
from aislemark.sync.scopes import build_parameters
from aislemark.sync.statements import get_statements

INSERT_RECEIPT = insert(OutboxReceipt).on_conflict_do_nothing().returning(OutboxReceipt.item_id)


def find_handler(entity: str, op: str) -> OutboxHandler:
    handler = OUTBOX_HANDLERS.get((entity, op))
    if handler is None:
        raise ApiError(VALIDATION_FAILED, f"No handler accepts entity {entity!r} with op {op!r}.")
    return handler


def read_item_changes(
    actor: Actor, handler: OutboxHandler, entity_id: UUID, revision: int | None
) -> ChangeSet:
    """Return the current state of the record `entity_id` and of the rows stamped `revision`."""
    changes = ChangeSet()
    parameters = build_parameters(actor, entity_id=entity_id, revision=revision)
    for collection in handler.collections:
        statements = get_statements(collection, actor.permissions)
        if statements is None:
            continue
        records, removed_ids = [], []
        for record in collection.fetch_records(statements.select_item_records, parameters):
            if record.pop("in_scope"):
                records.append(record)
            else:
                removed_ids.append(record["id"])
        changes.add_changes(collection.name, records, removed_ids)
    return changes


def apply_item(actor: Actor, item: Mapping[str, Any]) -> ChangeSet:
    """Apply and commit `item`, or only read its result if it was applied before."""
    clock_skew = item["sent_at"] - get_current_time()
    handler = find_handler(item["entity"], item["op"])
    payload = handler.payload_schema.load(item["payload"])
    entity_id = item["entity_id"]

    write = begin_write(actor.organisation_id)
    receipt_values = {"user_id": actor.id, "item_id": item["id"], "revision": write.revision}
    is_replay = db.session.connection().execute(INSERT_RECEIPT, receipt_values).first() is None
    # A replay skips the policy: the user may have lost the permission since the item was applied.
    if is_replay:
        db.session.rollback()
        receipt = db.session.get_one(OutboxReceipt, (actor.id, item["id"]))
        return read_item_changes(actor, handler, entity_id, receipt.revision)

    handler.policy.check_actor(actor)
    context = OutboxContext(actor, write, item["id"], entity_id, clock_skew)
    try:
        handler.apply_payload(context, payload)
        db.session.flush()
    except ApiError as error:
        if error.error_type.status == 409:
            db.session.rollback()
            error.details = read_item_changes(actor, handler, entity_id, None).to_json()
        raise
    db.session.commit()
    return read_item_changes(actor, handler, entity_id, write.revision)
