"""Creates the alerts that other features raise."""

from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from aislemark.extensions import db
from aislemark.live.signals import signal_users
from aislemark.notifications.models import Notification, NotificationKind, ReferenceType
from aislemark.sync.revisions import Write
from aislemark.users.models import User

EMAIL_DELAY = timedelta(minutes=15)


def create_notifications(
    write: Write,
    *,
    actor_id: UUID | None,
    recipient_ids: Iterable[UUID | None],
    kind: NotificationKind,
    ref_type: ReferenceType,
    ref_id: UUID,
    title: str,
    body: str,
    sends_email: bool = True,
) -> None:
    """Alert each active user in `recipient_ids` once, except `actor_id`, and signal their phones.

    With `sends_email`, an alert that is still unread after `EMAIL_DELAY` is also e-mailed.
    """
    user_ids = db.session.scalars(
        select(User.id).where(
            User.organisation_id == write.organisation_id,
            User.id.in_(set(recipient_ids) - {actor_id, None}),
            User.active,
        )
    ).all()
    db.session.add_all(
        Notification(
            organisation_id=write.organisation_id,
            user_id=user_id,
            kind=kind,
            ref_type=ref_type,
            ref_id=ref_id,
            title=title,
            body=body,
            created_at=write.time,
            email_due_at=write.time + EMAIL_DELAY if sends_email else None,
        )
        for user_id in user_ids
    )
    signal_users(user_ids)
