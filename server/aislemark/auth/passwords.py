"""Sets and changes passwords. Hashing is slow, so it precedes the organisation's write lock."""

from werkzeug.security import check_password_hash, generate_password_hash

from aislemark.access.actor import Actor
from aislemark.access.roles import Module
from aislemark.auth.codes import consume_code, revoke_code, verify_code
from aislemark.auth.sessions import revoke_user_sessions
from aislemark.errors import WRONG_PASSWORD, ApiError
from aislemark.extensions import db
from aislemark.live.signals import signal_module
from aislemark.sync.revisions import begin_write
from aislemark.users.models import User


def set_password_with_code(email: str, code: str, new_password: str) -> User:
    """Set the password of the user to whom `code` was issued, and revoke their sessions."""
    user = verify_code(email, code)
    password_hash = generate_password_hash(new_password)
    begin_write(user.organisation_id)
    user.password_hash = password_hash
    consume_code(user.id, code)
    revoke_user_sessions(user.id)
    signal_module(user.organisation_id, Module.USERS)
    return user


def change_own_password(actor: Actor, current_password: str, new_password: str) -> None:
    """Replace the password of `actor`, and revoke their other sessions."""
    user = db.session.get_one(User, actor.id)
    if not check_password_hash(user.password_hash or "", current_password):
        raise ApiError(WRONG_PASSWORD, "currentPassword is incorrect.")
    password_hash = generate_password_hash(new_password)
    begin_write(user.organisation_id)
    user.password_hash = password_hash
    revoke_code(user.id)
    revoke_user_sessions(user.id, kept_session_id=actor.session_id)
