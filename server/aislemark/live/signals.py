"""Tells connected phones to pull. An event carries no data, so it needs no authorisation."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID

from flask import current_app
from sqlalchemy import Select, bindparam, select

from aislemark.access.roles import Module
from aislemark.after_commit import CallbackQueue, run_after_commit
from aislemark.auth.models import UserSession
from aislemark.clock import get_current_time
from aislemark.extensions import db
from aislemark.users.models import User

PULL_EVENT = "pull"
# It fills while Redis is unresponsive. The next pull includes the change of a discarded signal.
# The delay turns a burst of writes into one signal, and so into one pull per phone.
SIGNAL_QUEUE = CallbackQueue("signal", max_pending_count=1000, delay_seconds=0.1)

# A user has one room per session. Selecting the valid sessions for each event excludes the open
# socket of a revoked session or a deactivated user, whichever process holds it.
SELECT_SESSIONS = (
    select(UserSession.id)
    .join(User)
    .where(User.active, UserSession.expires_at > bindparam(None, callable_=get_current_time))
)
SELECT_USER_SESSIONS = SELECT_SESSIONS.where(User.id.in_(bindparam("user_ids")))
SELECT_ORGANISATION_SESSIONS = SELECT_SESSIONS.where(
    User.organisation_id == bindparam("organisation_id")
)
SELECT_MODULE_SESSIONS = SELECT_ORGANISATION_SESSIONS.where(
    User.modules.overlap(bindparam("modules"))
)


@dataclass(frozen=True)
class PullSignal:
    """A callback that compares equal to another for the same recipients."""

    statement: Select[UUID]
    parameters: tuple[tuple[str, object], ...]

    def __call__(self) -> None:
        session_ids = db.session.connection().scalars(self.statement, dict(self.parameters)).all()
        # A rollback would discard the connection's prepared statements.
        db.session.commit()
        emit_to_sessions(session_ids)


def signal_users(user_ids: Iterable[UUID | None]) -> None:
    """After the commit, tell the phones of `user_ids` to pull. None entries are ignored."""
    if unique_ids := set(user_ids) - {None}:
        signal_selected_sessions(SELECT_USER_SESSIONS, user_ids=tuple(unique_ids))


def signal_module(organisation_id: UUID, *modules: Module) -> None:
    """After the commit, tell the phones of the users with any of `modules` to pull."""
    signal_selected_sessions(
        SELECT_MODULE_SESSIONS, organisation_id=organisation_id, modules=modules
    )


def signal_organisation(organisation_id: UUID) -> None:
    """After the commit, tell all of the organisation's phones to pull."""
    signal_selected_sessions(SELECT_ORGANISATION_SESSIONS, organisation_id=organisation_id)


def signal_sessions(session_ids: Sequence[UUID]) -> None:
    """After the commit, tell the phones of `session_ids` to pull, even if they were revoked."""
    run_after_commit(SIGNAL_QUEUE, lambda: emit_to_sessions(session_ids))


def signal_selected_sessions(statement: Select[UUID], **parameters: object) -> None:
    run_after_commit(SIGNAL_QUEUE, PullSignal(statement, tuple(parameters.items())))


def emit_to_sessions(session_ids: Iterable[UUID]) -> None:
    rooms = [str(session_id) for session_id in session_ids]
    # Socket.IO treats an empty list as a broadcast.
    if rooms:
        current_app.extensions["socketio"].emit(PULL_EVENT, to=rooms)
