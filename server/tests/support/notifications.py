from uuid import uuid4

import factory

from aislemark.clock import get_current_time
from aislemark.notifications.models import Notification, NotificationKind, ReferenceType
from aislemark.notifications.service import create_notifications
from aislemark.sync.revisions import begin_write
from tests.support.factories import RecordFactory, UserFactory, declare_related


class NotificationFactory(RecordFactory):
    class Meta:
        model = Notification

    class Params:
        user = declare_related(UserFactory)
        is_email_due = factory.Trait(email_due_at=factory.LazyFunction(get_current_time))

    user_id = factory.SelfAttribute("user.id")
    kind = NotificationKind.TICKET
    ref_type = ReferenceType.TICKET
    ref_id = factory.LazyFunction(uuid4)
    title = factory.Sequence(lambda index: f"Ticket #{index} resolved")
    body = "Replaced both lights."
    created_at = factory.LazyFunction(get_current_time)


def alert_users(*users, **overrides):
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
