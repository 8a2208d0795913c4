"""The text of the e-mail that lists a user's unread notifications."""

from collections.abc import Sequence

from aislemark.notifications.models import Notification, ReferenceType

MAX_LISTED_NOTIFICATION_COUNT = 20


def format_link(notification: Notification) -> str:
    paths = {
        ReferenceType.AUDIT: f"audits/{notification.ref_id}",
        ReferenceType.BEAT_PLAN: f"plan/{notification.plan_date}",
        ReferenceType.TICKET: f"tickets/{notification.ref_id}",
    }
    return f"aislemark://{paths[notification.ref_type]}"


def format_digest_subject(notifications: Sequence[Notification]) -> str:
    if len(notifications) == 1:
        return f"Aislemark: {notifications[0].title}"
    return f"Aislemark: {len(notifications)} unread notifications"


def format_digest_body(user_name: str, notifications: Sequence[Notification]) -> str:
    paragraphs = [f"Hello {user_name},", "Here is what you have missed in Aislemark."]
    paragraphs += [
        f"{notification.title}\n{notification.body}\n{format_link(notification)}"
        for notification in notifications[:MAX_LISTED_NOTIFICATION_COUNT]
    ]
    if (omitted_count := len(notifications) - MAX_LISTED_NOTIFICATION_COUNT) > 0:
        paragraphs.append(f"And {omitted_count} more: aislemark://notifications")
    paragraphs.append('To stop these e-mails, switch off "E-mail unread alerts" in Account.')
    return "\n\n".join(paragraphs)
