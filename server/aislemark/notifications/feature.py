from datetime import timedelta

from aislemark.feature import Feature
from aislemark.notifications.outbox import NOTIFICATION_HANDLERS
from aislemark.notifications.replication import ALERT_PREFERENCES, NOTIFICATIONS
from aislemark.notifications.routes import blueprint
from aislemark.notifications.tasks import email_unread_alerts

NOTIFICATIONS_FEATURE = Feature(
    blueprints=[blueprint],
    collections=[NOTIFICATIONS, ALERT_PREFERENCES],
    outbox_handlers=NOTIFICATION_HANDLERS,
    periodic_tasks=[(email_unread_alerts, timedelta(minutes=1))],
)
