"""Issues and verifies the single-use codes with which a user sets a password."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from flask import current_app
from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from aislemark.auth.models import PasswordCode
from aislemark.clock import get_current_time
from aislemark.errors import INVALID_CODE, ApiError
from aislemark.extensions import db
from aislemark.limits import PASSWORD_CODE_LENGTH
from aislemark.users.models import User

MAX_ATTEMPT_COUNT = 5
INVALID_CODE_MESSAGE = "code is incorrect, expired or already used for this email."


def hash_code(user_id: UUID, code: str) -> str:
    # Keyed, because an unkeyed hash of a short code can be reversed from a database dump.
    key = current_app.config["SECRET_KEY"].encode()
    return hmac.new(key, f"password-code:{user_id}:{code}".encode(), "sha256").hexdigest()


def issue_code(user_id: UUID, lifetime: timedelta) -> str:
    """Return a new code for `user_id`, which replaces any earlier one."""
    code = str(secrets.randbelow(10**PASSWORD_CODE_LENGTH)).zfill(PASSWORD_CODE_LENGTH)
    values = {
        "code_hash": hash_code(user_id, code),
        "expires_at": get_current_time() + lifetime,
        "attempt_count": 0,
    }
    db.session.execute(
        insert(PasswordCode)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[PasswordCode.user_id], set_=values)
    )
    return code


def verify_code(email: str, code: str) -> User:
    """Return the user with `email` to whom `code` was issued.

    Commits the attempt before comparing, so that failed and concurrent attempts all count.
    """
    # Several organisations can have invited the same address.
    candidates = db.session.execute(
        update(PasswordCode)
        .where(
            PasswordCode.user_id.in_(select(User.id).where(User.email == email, User.active)),
            PasswordCode.expires_at > get_current_time(),
            PasswordCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=PasswordCode.attempt_count + 1)
        .returning(PasswordCode.user_id, PasswordCode.code_hash)
    ).all()
    db.session.commit()
    for user_id, code_hash in candidates:
        if hmac.compare_digest(code_hash, hash_code(user_id, code)):
            return db.session.get_one(User, user_id)
    raise ApiError(INVALID_CODE, INVALID_CODE_MESSAGE)


def consume_code(user_id: UUID, code: str) -> None:
    """Delete a verified `code`; raise `invalid_code` if it was used or revoked meanwhile."""
    deleted_id = db.session.scalar(
        delete(PasswordCode)
        .where(PasswordCode.user_id == user_id, PasswordCode.code_hash == hash_code(user_id, code))
        .returning(PasswordCode.user_id)
    )
    if deleted_id is None:
        raise ApiError(INVALID_CODE, INVALID_CODE_MESSAGE)


def revoke_code(user_id: UUID) -> None:
    db.session.execute(delete(PasswordCode).where(PasswordCode.user_id == user_id))
