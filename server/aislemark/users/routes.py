from typing import Any

from flask_smorest import Blueprint
from sqlalchemy import select

from aislemark.access.actor import get_actor
from aislemark.access.policy import require_policy
from aislemark.extensions import db
from aislemark.users.access import USERS_POLICY
from aislemark.users.models import User
from aislemark.users.schemas import UserSyncTimesSchema

blueprint = Blueprint("users", __name__)


@blueprint.get("/users/sync-times")
@require_policy(USERS_POLICY)
@blueprint.response(200, UserSyncTimesSchema)
def get_sync_times() -> dict[str, Any]:
    """Return the time of the last pull of each user who has pulled."""
    statement = select(User.id, User.last_sync_at).where(
        User.organisation_id == get_actor().organisation_id, User.last_sync_at.is_not(None)
    )
    rows = db.session.execute(statement)
    return {"sync_times_by_user_id": {row.id: row.last_sync_at for row in rows}}
