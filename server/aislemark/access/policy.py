"""Declares who may call a route or send an outbox entity."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any, TypeVar

from aislemark.access.actor import Actor
from aislemark.access.roles import Module, Role
from aislemark.errors import FORBIDDEN, ApiError

ViewT = TypeVar("ViewT", bound=Callable[..., Any])


@dataclass(frozen=True)
class Policy:
    """Requires one of `modules` and one of `roles`; an empty sequence requires nothing."""

    modules: Sequence[Module] = ()
    roles: Sequence[Role] = ()
    allows_anonymous: bool = False

    def check_actor(self, actor: Actor) -> None:
        if self.modules and not actor.has_module(*self.modules):
            raise ApiError(FORBIDDEN, f"Requires one of the modules: {', '.join(self.modules)}.")
        if self.roles and actor.role not in self.roles:
            raise ApiError(FORBIDDEN, f"Requires one of the roles: {', '.join(self.roles)}.")


ANONYMOUS = Policy(allows_anonymous=True)
AUTHENTICATED = Policy()


def require_policy(policy: Policy) -> Callable[[ViewT], ViewT]:
    """Attach `policy` to a view, directly below `route`. `access.guard` enforces it."""

    def attach_policy(view: ViewT) -> ViewT:
        vars(view)["access_policy"] = policy
        return view

    return attach_policy
