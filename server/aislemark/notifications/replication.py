from datetime import timedelta

from sqlalchemy import ColumnElement, and_

from aislemark.access.actor import Actor
from aislemark.clock import get_current_time
from aislemark.notifications.models import Notification
from aislemark.notifications.schemas import AlertPreferencesSchema, NotificationSchema
from aislemark.sync.collection import Collection
from aislemark.users.models import User

NOTIFICATION_RETENTION = timedelta(days=30)


def build_notification_scope(actor: Actor) -> ColumnElement[bool]:
    is_recent = Notification.created_at >= get_current_time() - NOTIFICATION_RETENTION
    return and_(Notification.user_id == actor.id, is_recent)


NOTIFICATIONS = Collection(
    "notifications", Notification, NotificationSchema, build_notification_scope
)
ALERT_PREFERENCES = Collection(
    "alertPreferences", User, AlertPreferencesSchema, lambda actor: User.id == actor.id
)
