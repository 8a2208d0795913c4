from typing import Any

from flask_smorest import Blueprint

from aislemark.access.actor import get_actor
from aislemark.access.policy import ANONYMOUS, AUTHENTICATED, require_policy
from aislemark.auth.credentials import verify_credentials
from aislemark.auth.rate_limits import limit_failures_by_account, limit_failures_by_address
from aislemark.auth.schemas import CredentialsSchema, ProfileSchema, SignInSchema
from aislemark.auth.sessions import create_session_token, renew_session, revoke_session
from aislemark.extensions import db
from aislemark.users.models import User

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/login")
@require_policy(ANONYMOUS)
@limit_failures_by_address
@limit_failures_by_account
@blueprint.doc(security=[])
@blueprint.arguments(CredentialsSchema, as_kwargs=True)
@blueprint.response(200, SignInSchema)
def sign_in(email: str, password: str) -> dict[str, Any]:
    """Start a session."""
    user = verify_credentials(email, password)
    token = create_session_token(user.id)
    db.session.commit()
    return {"token": token, "user": user}


@blueprint.post("/auth/logout")
@require_policy(AUTHENTICATED)
@blueprint.response(204)
def sign_out() -> None:
    """Revoke the current session."""
    revoke_session(get_actor().session_id)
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
