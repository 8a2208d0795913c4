"""What the seed modules share."""

import json
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date
from typing import Any, TypeVar
from uuid import UUID, uuid5

from aislemark.access.roles import Role
from aislemark.extensions import db
from aislemark.models import OrganisationRecord
from aislemark.stores.models import Store
from aislemark.templates.models import Template
from aislemark.time_zones import get_current_date
from aislemark.users.models import User
from dev.config import REPOSITORY_DIRECTORY

SEED_DIRECTORY = REPOSITORY_DIRECTORY / "dev" / "seed"
HISTORY_DAY_COUNT = 56

RecordT = TypeVar("RecordT", bound=OrganisationRecord)


def read_seed_file(name: str) -> Any:
    return json.loads((SEED_DIRECTORY / f"{name}.json").read_bytes())


@dataclass
class SeedContext:
    """The organisation being filled, inside a write that the caller commits."""

    organisation_id: UUID
    time_zone: str
    id_namespace: UUID
    history_day_count: int = HISTORY_DAY_COUNT
    users: list[User] = field(default_factory=list)
    stores: list[Store] = field(default_factory=list)
    templates: list[Template] = field(default_factory=list)

    @property
    def today(self) -> date:
        return get_current_date(self.time_zone)

    def list_users(self, role: Role) -> list[User]:
        return [user for user in self.users if user.role == role and user.active]

    def get_user(self, login: str) -> User:
        return db.session.get_one(User, derive_id(self.id_namespace, User, f"{login}@example.com"))

    def build_record(self, model: type[RecordT], key: str, /, **values: Any) -> RecordT:
        """Return an unsaved `model` row whose ID derives from `key`."""
        record_id = derive_id(self.id_namespace, model, key)
        return model(id=record_id, organisation_id=self.organisation_id, **values)

    def add_record(self, model: type[RecordT], key: str, /, **values: Any) -> RecordT:
        """Return the `model` row that `key` identifies, inserting it with `values` if absent.

        The ID derives from `key`, so a second run finds the row even after a user has edited it.
        """
        record = db.session.get(model, derive_id(self.id_namespace, model, key))
        if record is None:
            record = self.build_record(model, key, **values)
            db.session.add(record)
            db.session.flush()
        return record


def insert_records(records: Sequence[OrganisationRecord]) -> None:
    """Insert `records` in one batch per table, in foreign key order."""
    for table in db.metadata.sorted_tables:
        db.session.add_all(record for record in records if record.__table__ is table)
        db.session.flush()


def derive_id(namespace: UUID, model: type[OrganisationRecord], key: str) -> UUID:
    return uuid5(namespace, f"{model.__tablename__}/{key}")
