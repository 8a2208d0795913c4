"""Creates notifications, marks them as read, and updates the e-mail preference."""

from collections.abc import Iterable, Mapping
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select, update

from aislemark.errors import FORBIDDEN, ApiError
from aislemark.extensions import db
from aislemark.live.signals import signal_users
from aislemark.notifications.models import Notification, NotificationKind, ReferenceType
from aislemark.outbox.handler import OutboxContext, Payload
from aislemark.sync.revisions import Write
from aislemark.users.models import User

EMAIL_DELAY = timedelta(minutes=15)


class NotificationContent(NamedTuple):
    kind: NotificationKind
    ref_type: ReferenceType
    ref_id: UUID
    title: str
    body: str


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
    """Call `create_personal_notifications` with the same content for all of `recipient_ids`."""
    content = NotificationContent(kind, ref_type, ref_id, title, body)
    contents = {user_id: content for user_id in recipient_ids if user_id is not None}
    create_personal_notifications(write, contents, actor_id=actor_id, sends_email=sends_email)


def create_personal_notifications(
    write: Write,
    contents_by_user_id: Mapping[UUID, NotificationContent],
    *,
    actor_id: UUID | None,
    sends_email: bool = True,
) -> None:
    """Notify each active user in `contents_by_user_id`, except `actor_id`, and signal them.

    With `sends_email`, a notification that is still unread after `EMAIL_DELAY` is also e-mailed.
    """
    user_ids = db.session.scalars(
        select(User.id).where(
            User.organisation_id == write.organisation_id,
            User.id.in_(contents_by_user_id.keys() - {actor_id}),
            User.active,
        )
    ).all()
    db.session.add_all(
        Notification(
            organisation_id=write.organisation_id,
            user_id=user_id,
            created_at=write.time,
            email_due_at=write.time + EMAIL_DELAY if sends_email else None,
            **contents_by_user_id[user_id]._asdict(),
        )
        for user_id in user_ids
    )
    signal_users(user_ids)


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
