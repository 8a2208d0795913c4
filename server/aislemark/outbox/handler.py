"""The interface between `POST /outbox` and the features."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Any, Literal
from uuid import UUID

from aislemark.access.actor import Actor
from aislemark.access.policy import Policy
from aislemark.records import RecordT, load_record
from aislemark.schemas import BaseSchema
from aislemark.sync.collection import Collection
from aislemark.sync.revisions import Write

Payload = dict[str, Any]


@dataclass(frozen=True)
class OutboxContext:
    actor: Actor
    write: Write
    item_id: UUID
    entity_id: UUID
    # The device clock minus the server clock when the request was sent.
    clock_skew: timedelta

    def load_record(self, model: type[RecordT], record_id: UUID) -> RecordT:
        return load_record(model, record_id, self.actor.organisation_id)


@dataclass(frozen=True)
class OutboxHandler:
    entity: str
    op: Literal["create", "update"]
    policy: Policy
    payload_schema: BaseSchema
    # Runs inside the organisation's write lock, at most once per item, and does not commit.
    apply_payload: Callable[[OutboxContext, Payload], None]
    # The acknowledgement carries the rows of these collections that `apply_payload` changed.
    collections: Sequence[Collection]
