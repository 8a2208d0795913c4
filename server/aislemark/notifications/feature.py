from datetime import timedelta

from aislemark.access.policy import AUTHENTICATED
from aislemark.feature import Feature
from aislemark.notifications import payloads, service
from aislemark.notifications.replication import ALERT_PREFERENCES, NOTIFICATIONS
from aislemark.notifications.routes import blueprint
from aislemark.notifications.tasks import email_unread_notifications
from aislemark.outbox.handler import OutboxHandler

NOTIFICATIONS_FEATURE = Feature(
    blueprints=[blueprint],
    collections=[NOTIFICATIONS, ALERT_PREFERENCES],
    outbox_handlers=[
        OutboxHandler(
            entity="notification",
            op="update",
            policy=AUTHENTICATED,
            payload_schema=payloads.NotificationReadSchema(),
            apply_payload=service.mark_notifications_read,
            collections=[NOTIFICATIONS],
        ),
        OutboxHandler(
            entity="alertPreferences",
            op="update",
            policy=AUTHENTICATED,
            payload_schema=payloads.AlertPreferencesInputSchema(),
            apply_payload=service.update_alert_preferences,
            collections=[ALERT_PREFERENCES],
        ),
    ],
    periodic_tasks=[(email_unread_notifications, timedelta(minutes=1))],
)
