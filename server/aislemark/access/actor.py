"""The authenticated user of a request."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from flask import g

from aislemark.access.roles import MANAGER_ROLES, Module, Role


@dataclass(frozen=True, slots=True)
class Permissions:
    role: Role
    modules: Collection[str]

    @property
    def is_manager(self) -> bool:
        """True for managers and admins."""
        return self.role in MANAGER_ROLES

    def has_module(self, *modules: Module) -> bool:
        """Return whether the user has at least one of `modules`."""
        return any(module in self.modules for module in modules)


@dataclass(frozen=True, slots=True)
class Actor(Permissions):
    """The user and their organisation's sync state, as read at the start of the request."""

    id: UUID
    name: str
    access_version: int
    last_sync_at: datetime | None
    session_id: UUID
    organisation_id: UUID
    organisation_revision: int
    organisation_epoch: UUID

    @property
    def permissions(self) -> Permissions:
        """A hashable value that is equal for all users with the same role and modules."""
        return Permissions(self.role, frozenset(self.modules))


def get_actor() -> Actor:
    actor: Actor = g.actor
    return actor
