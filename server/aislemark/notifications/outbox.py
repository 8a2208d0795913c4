"""The outbox items that mark alerts as read and change the e-mail preference."""

from sqlalchemy import update

from aislemark.access.policy import AUTHENTICATED
from aislemark.errors import FORBIDDEN, ApiError
from aislemark.extensions import db
from aislemark.live.signals import signal_users
from aislemark.notifications.models import Notification
from aislemark.notifications.replication import ALERT_PREFERENCES, NOTIFICATIONS
from aislemark.notifications.schemas import AlertPreferencesInputSchema, NotificationReadSchema
from aislemark.outbox.handler import OutboxContext, OutboxHandler, Payload
from aislemark.users.models import User


def mark_notifications_read(context: OutboxContext, payload: Payload) -> None:
    notification = context.load_record(Notification, context.entity_id)
    if notification.user_id != context.actor.id:
        raise ApiError(FORBIDDEN, f"Notification {notification.id} belongs to another user.")
    is_selected = (
        Notification.created_at <= notification.created_at
        if payload["includes_earlier"]
        else Notification.id == notification.id
    )
    db.session.execute(
        update(Notification)
        .where(
            Notification.user_id == context.actor.id, Notification.read_at.is_(None), is_selected
        )
        .values(read_at=context.write.time, **context.write.stamp)
    )
    signal_users([context.actor.id])


def update_alert_preferences(context: OutboxContext, payload: Payload) -> None:
    user = context.load_record(User, context.entity_id)
    if user.id != context.actor.id:
        raise ApiError(FORBIDDEN, f"entityId {user.id} is not the ID of the signed-in user.")
    user.email_alerts_enabled = payload["email_alerts_enabled"]
    signal_users([user.id])


NOTIFICATION_HANDLERS = (
    OutboxHandler(
        entity="notification",
        op="update",
        policy=AUTHENTICATED,
        payload_schema=NotificationReadSchema(),
        apply_payload=mark_notifications_read,
        collections=[NOTIFICATIONS],
    ),
    OutboxHandler(
        entity="alertPreferences",
        op="update",
        policy=AUTHENTICATED,
        payload_schema=AlertPreferencesInputSchema(),
        apply_payload=update_alert_preferences,
        collections=[ALERT_PREFERENCES],
    ),
)
