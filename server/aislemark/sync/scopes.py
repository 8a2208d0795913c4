"""A scope selects the rows that a user's phone keeps.

It is built once per combination of role and modules, so the user's ID and the current time enter
it as bind parameters.
"""

from datetime import datetime, timedelta

from sqlalchemy import BindParameter, ColumnElement, Uuid, bindparam, true

from aislemark.access.actor import Actor, Permissions
from aislemark.clock import get_current_time

# None when the user's modules exclude the collection.
Scope = ColumnElement[bool] | None

ACTOR_ID = bindparam("actor_id", type_=Uuid())
ORGANISATION_ID = bindparam("organisation_id", type_=Uuid())


def build_parameters(actor: Actor, **other_parameters: object) -> dict[str, object]:
    """Return the values of `ACTOR_ID` and `ORGANISATION_ID`, with `other_parameters`."""
    return {"actor_id": actor.id, "organisation_id": actor.organisation_id, **other_parameters}


def bind_retention_start(retention: timedelta) -> BindParameter[datetime]:
    """Return a parameter whose value is `retention` before the time of each execution."""
    return bindparam(None, callable_=lambda: get_current_time() - retention)


def build_unrestricted_scope(_permissions: Permissions) -> Scope:
    return true()
