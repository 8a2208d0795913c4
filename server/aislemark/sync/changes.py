"""The change set: what both a pull and an outbox acknowledgement send to the phone."""

from dataclasses import dataclass, field
from uuid import UUID

from aislemark.models import JsonObject


@dataclass
class ChangeSet:
    """Records to store and IDs to remove, each keyed by collection name."""

    records: dict[str, list[JsonObject]] = field(default_factory=dict)
    removed_ids: dict[str, list[UUID]] = field(default_factory=dict)

    def add_changes(
        self, collection_name: str, records: list[JsonObject], removed_ids: list[UUID]
    ) -> None:
        if records:
            self.records[collection_name] = records
        if removed_ids:
            self.removed_ids[collection_name] = removed_ids

    def to_json(self) -> JsonObject:
        return {"records": self.records, "removedIds": self.removed_ids}
