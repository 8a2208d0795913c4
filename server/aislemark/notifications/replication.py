from datetime import timedelta

from sqlalchemy import and_

from aislemark.notifications.models import Notification
from aislemark.notifications.schemas import AlertPreferencesSchema, NotificationSchema
from aislemark.sync.collection import Collection
from aislemark.sync.scopes import ACTOR_ID, bind_retention_start
from aislemark.users.models import User

NOTIFICATION_RETENTION = timedelta(days=30)
NOTIFICATION_SCOPE = and_(
    Notification.user_id == ACTOR_ID,
    Notification.created_at >= bind_retention_start(NOTIFICATION_RETENTION),
)

NOTIFICATIONS = Collection(
    "notifications", Notification, NotificationSchema, lambda _: NOTIFICATION_SCOPE
)
ALERT_PREFERENCES = Collection(
    "alertPreferences", User, AlertPreferencesSchema, lambda _: User.id == ACTOR_ID
)
