from uuid import uuid4

from aislemark.notifications.models import NotificationKind, ReferenceType
from aislemark.notifications.service import create_notifications
from aislemark.sync.revisions import begin_write


def notify_users(*users, **overrides):
    """Call `create_notifications` for `users`, in a write that the caller commits."""
    arguments = {
        "actor_id": None,
        "recipient_ids": [user.id for user in users],
        "kind": NotificationKind.TICKET,
        "ref_type": ReferenceType.TICKET,
        "ref_id": uuid4(),
        "title": "Ticket #7 resolved",
        "body": "Replaced both lights.",
    }
    create_notifications(begin_write(users[0].organisation_id), **arguments | overrides)
