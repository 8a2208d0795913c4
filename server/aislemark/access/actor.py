"""The authenticated user of a request."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from flask import g

from aislemark.access.roles import MANAGER_ROLES, Module, Role


@dataclass(frozen=True, slots=True)
class Actor:
    """The user and their organisation's sync state, as read at the start of the request."""

    id: UUID
    name: str
    role: Role
    modules: list[str]
    access_version: int
    last_sync_at: datetime | None
    session_id: UUID
    organisation_id: UUID
    organisation_revision: int
    organisation_epoch: UUID

    @property
    def is_manager(self) -> bool:
        """True for managers and admins."""
        return self.role in MANAGER_ROLES

    def has_module(self, *modules: Module) -> bool:
        """Return whether the user has at least one of `modules`."""
        return any(module in self.modules for module in modules)


def get_actor() -> Actor:
    actor: Actor = g.actor
    return actor
