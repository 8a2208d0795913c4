"""E-mails the notifications that are still unread when their e-mail is due."""

from collections.abc import Sequence
from smtplib import SMTPDataError, SMTPRecipientsRefused
from uuid import UUID

from celery import shared_task
from flask import current_app
from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.orm import undefer

from aislemark.clock import get_current_time
from aislemark.extensions import db
from aislemark.mail.smtp import send_email
from aislemark.notifications.digest import format_digest_body, format_digest_subject
from aislemark.notifications.models import Notification
from aislemark.users.models import User

MIN_PERMANENT_SMTP_CODE = 500


@shared_task
def email_unread_notifications() -> None:
    """Send one e-mail per user. An SMTP outage ends the run, and the next run resumes."""
    is_due = Notification.email_due_at <= get_current_time()
    for user_id in db.session.scalars(select(Notification.user_id).where(is_due).distinct()).all():
        process_due_notifications(user_id, is_due)
        db.session.commit()


def process_due_notifications(user_id: UUID, is_due: ColumnElement[bool]) -> None:
    # The lock keeps overlapping runs from sending twice. It is advisory because row locks would
    # make "mark read", and with it the organisation's other writes, wait for the SMTP server.
    lock_key = func.hashtextextended(f"notification-email:{user_id}", 0)
    if not db.session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
        return
    conditions = (Notification.user_id == user_id, is_due)
    unread_notifications = db.session.scalars(
        select(Notification)
        .join(User)
        .where(*conditions, Notification.read_at.is_(None), User.active, User.email_alerts_enabled)
        .order_by(Notification.created_at.desc())
        .options(undefer(Notification.plan_date))
    ).all()
    if not unread_notifications or send_digest(user_id, unread_notifications):
        db.session.execute(update(Notification).where(*conditions).values(email_due_at=None))


def send_digest(user_id: UUID, notifications: Sequence[Notification]) -> bool:
    """Return False if the SMTP server deferred this e-mail, so that it needs another attempt."""
    user = db.session.get_one(User, user_id)
    body = format_digest_body(user.name, notifications)
    try:
        send_email(user.email, format_digest_subject(notifications), body)
    except SMTPRecipientsRefused as error:
        [(smtp_code, _reply)] = error.recipients.values()
    except SMTPDataError as error:
        smtp_code = error.smtp_code
    else:
        return True
    current_app.logger.warning(
        "SMTP code %d for the notification e-mail of user %s.", smtp_code, user_id
    )
    return smtp_code >= MIN_PERMANENT_SMTP_CODE
