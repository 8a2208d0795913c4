"""Verifies an e-mail address and a password."""

from functools import cache
from secrets import token_urlsafe

from sqlalchemy import select
from werkzeug.security import check_password_hash, generate_password_hash

from aislemark.errors import INVALID_CREDENTIALS, ApiError
from aislemark.extensions import db
from aislemark.users.models import User


@cache
def get_dummy_password_hash() -> str:
    return generate_password_hash(token_urlsafe())


def find_account(email: str) -> User | None:
    """Return the user, active or not, who has set a password for `email`."""
    return db.session.scalar(select(User).where(User.email == email, ~User.is_invited))


def verify_credentials(email: str, password: str) -> User:
    user = find_account(email)
    # An unknown `email` also costs one hash, so the response time does not reveal accounts.
    password_hash = user.password_hash if user else None
    is_match = check_password_hash(password_hash or get_dummy_password_hash(), password)
    if user is None or not user.active or not is_match:
        raise ApiError(INVALID_CREDENTIALS, "email or password is incorrect.")
    return user
