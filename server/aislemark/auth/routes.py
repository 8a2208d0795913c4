from typing import Any

from flask_smorest import Blueprint

from aislemark.access.actor import get_actor
from aislemark.access.policy import ANONYMOUS, AUTHENTICATED, require_policy
from aislemark.auth.credentials import verify_credentials
from aislemark.auth.emails import send_requested_codes
from aislemark.auth.passwords import change_own_password, set_password_with_code
from aislemark.auth.rate_limits import (
    limit_code_requests_by_account,
    limit_code_requests_by_address,
    limit_failures_by_account,
    limit_failures_by_actor,
    limit_failures_by_address,
)
from aislemark.auth.schemas import (
    CodeRequestSchema,
    CredentialsSchema,
    PasswordChangeSchema,
    PasswordResetSchema,
    ProfileSchema,
    SignInSchema,
)
from aislemark.auth.sessions import create_session_token, renew_session, revoke_session
from aislemark.extensions import db
from aislemark.users.models import User

blueprint = Blueprint("auth", __name__)


def start_session(user: User) -> dict[str, Any]:
    token = create_session_token(user.id)
    db.session.commit()
    return {"token": token, "user": user}


@blueprint.post("/auth/login")
@require_policy(ANONYMOUS)
@limit_failures_by_address
@limit_failures_by_account
@blueprint.doc(security=[])
@blueprint.arguments(CredentialsSchema, as_kwargs=True)
@blueprint.response(200, SignInSchema)
def sign_in(email: str, password: str) -> dict[str, Any]:
    """Start a session."""
    return start_session(verify_credentials(email, password))


@blueprint.post("/auth/logout")
@require_policy(AUTHENTICATED)
@blueprint.response(204)
def sign_out() -> None:
    """Revoke the current session."""
    revoke_session(get_actor().session_id)
    db.session.commit()


@blueprint.post("/auth/password-codes")
@require_policy(ANONYMOUS)
@limit_code_requests_by_address
@limit_code_requests_by_account
@blueprint.doc(security=[])
@blueprint.arguments(CodeRequestSchema, as_kwargs=True)
@blueprint.response(204)
def request_password_code(email: str) -> None:
    """E-mail a code for setting a password. The response is the same for an unknown `email`."""
    send_requested_codes(email)
    db.session.commit()


@blueprint.post("/auth/password-reset")
@require_policy(ANONYMOUS)
@limit_failures_by_address
@limit_failures_by_account
@blueprint.doc(security=[])
@blueprint.arguments(PasswordResetSchema, as_kwargs=True)
@blueprint.response(200, SignInSchema)
def reset_password(email: str, code: str, new_password: str) -> dict[str, Any]:
    """Set a password with an invitation or reset code, and replace all sessions with a new one."""
    return start_session(set_password_with_code(email, code, new_password))


@blueprint.put("/me/password")
@require_policy(AUTHENTICATED)
@limit_failures_by_actor
@blueprint.arguments(PasswordChangeSchema, as_kwargs=True)
@blueprint.response(204)
def change_password(current_password: str, new_password: str) -> None:
    """Change the password, and revoke the user's other sessions."""
    change_own_password(get_actor(), current_password, new_password)
    db.session.commit()


@blueprint.get("/me")
@require_policy(AUTHENTICATED)
@blueprint.response(200, ProfileSchema)
def get_profile() -> User:
    """Return the profile and modules, and extend the session to 30 days."""
    actor = get_actor()
    renew_session(actor.session_id)
    user = db.session.get_one(User, actor.id)
    db.session.commit()
    return user
