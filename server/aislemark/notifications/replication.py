from datetime import timedelta

from sqlalchemy import and_

from aislemark.access.actor import Actor
from aislemark.clock import get_current_time
from aislemark.notifications.models import Notification
from aislemark.notifications.schemas import NotificationSchema
from aislemark.sync.collection import Collection, Scope

NOTIFICATION_RETENTION = timedelta(days=30)


def build_notification_scope(actor: Actor) -> Scope:
    is_recent = Notification.created_at >= get_current_time() - NOTIFICATION_RETENTION
    return and_(Notification.user_id == actor.id, is_recent)


NOTIFICATIONS = Collection(
    "notifications", Notification, NotificationSchema, build_notification_scope
)
