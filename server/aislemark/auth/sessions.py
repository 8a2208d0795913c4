"""Issues, verifies, renews and revokes session tokens."""

from datetime import timedelta
from uuid import UUID, uuid4

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import bindparam, delete, select, update

from aislemark.access.actor import Actor
from aislemark.auth.models import UserSession
from aislemark.clock import get_current_time
from aislemark.errors import UNAUTHENTICATED, ApiError
from aislemark.extensions import db
from aislemark.live.signals import signal_sessions
from aislemark.organisations.models import Organisation
from aislemark.users.models import User

SESSION_LIFETIME = timedelta(days=30)

SELECT_ACTOR = (
    select(
        User.id,
        User.name,
        User.role,
        User.modules,
        User.access_version,
        User.last_sync_at,
        UserSession.id.label("session_id"),
        User.organisation_id,
        Organisation.revision.label("organisation_revision"),
        Organisation.epoch.label("organisation_epoch"),
    )
    .join_from(UserSession, User)
    .join(Organisation)
    .where(
        UserSession.id == bindparam("session_id"),
        UserSession.expires_at > bindparam("current_time"),
        User.active,
    )
)


def create_session_token(user_id: UUID) -> str:
    session_id = uuid4()
    expires_at = get_current_time() + SESSION_LIFETIME
    db.session.add(UserSession(id=session_id, user_id=user_id, expires_at=expires_at))
    return str(create_access_token(str(session_id)))


def authenticate_token(token: str) -> Actor:
    try:
        session_id = UUID(decode_token(token)["sub"])
    except (PyJWTError, JWTExtendedException) as error:
        raise ApiError(UNAUTHENTICATED, "The token is invalid.") from error
    parameters = {"session_id": session_id, "current_time": get_current_time()}
    row = db.session.connection().execute(SELECT_ACTOR, parameters).mappings().first()
    if row is None:
        raise ApiError(UNAUTHENTICATED, "The session has expired or was revoked.")
    return Actor(**row)


def renew_session(session_id: UUID) -> None:
    expires_at = get_current_time() + SESSION_LIFETIME
    db.session.execute(
        update(UserSession).where(UserSession.id == session_id).values(expires_at=expires_at)
    )


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == session_id))


def revoke_user_sessions(user_id: UUID, kept_session_id: UUID | None = None) -> None:
    revoked_ids = db.session.scalars(
        delete(UserSession)
        .where(UserSession.user_id == user_id, UserSession.id != kept_session_id)
        .returning(UserSession.id)
    ).all()
    # The pull gets 401, which returns an open app to Sign-in at once.
    signal_sessions(revoked_ids)
