from typing import Any

from flask import Response, jsonify
from flask_smorest import Blueprint
from sqlalchemy import update

from aislemark.access.actor import get_actor
from aislemark.access.policy import AUTHENTICATED, require_policy
from aislemark.extensions import db
from aislemark.notifications.models import Notification
from aislemark.notifications.replication import NOTIFICATION_SCOPE, NOTIFICATIONS
from aislemark.notifications.schemas import NotificationPageSchema, PushTokenSchema
from aislemark.pagination import PageQuerySchema, read_page
from aislemark.users.models import User

blueprint = Blueprint("notifications", __name__)


@blueprint.get("/notifications")
@require_policy(AUTHENTICATED)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, NotificationPageSchema)
def list_notifications(query: dict[str, Any]) -> Response:
    """Return the user's notifications of the last 30 days, newest first."""
    statement = NOTIFICATIONS.select_statement.where(NOTIFICATION_SCOPE).params(
        actor_id=get_actor().id
    )
    return jsonify(read_page(statement, Notification.created_at, Notification.id, query))


@blueprint.put("/me/push-token")
@require_policy(AUTHENTICATED)
@blueprint.arguments(PushTokenSchema, as_kwargs=True)
@blueprint.response(204)
def store_push_token(push_token: str) -> None:
    """Store the installation token of the phone that the user last opened."""
    # No phone pulls this column, so the write takes no revision.
    db.session.execute(update(User).where(User.id == get_actor().id).values(push_token=push_token))
    db.session.commit()
