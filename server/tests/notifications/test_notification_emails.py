from datetime import timedelta

import pytest
import time_machine
from flask_mail import email_dispatched
from sqlalchemy import select

from aislemark.clock import get_current_time
from aislemark.extensions import db
from aislemark.notifications.models import Notification, ReferenceType
from aislemark.notifications.tasks import email_unread_notifications
from aislemark.organisations.models import Organisation
from tests.support.factories import (
    BeatPlanFactory,
    NotificationFactory,
    UserFactory,
    reload_record,
    update_record,
)
from tests.support.notifications import notify_users


@pytest.mark.parametrize(
    ("sends_email", "elapsed_minutes", "expected_count"),
    [(True, 14, 0), (True, 15, 1), (False, 15, 0)],
)
def test_unread_notification_is_emailed_after_15_minutes(
    sent_emails, sends_email, elapsed_minutes, expected_count
):
    notify_users(UserFactory(), sends_email=sends_email)
    db.session.commit()

    with time_machine.travel(get_current_time() + timedelta(minutes=elapsed_minutes)):
        email_unread_notifications()

    assert len(sent_emails) == expected_count


def test_each_user_gets_one_email_once(sent_emails):
    first_user, second_user = UserFactory.create_batch(2)
    NotificationFactory.create_batch(3, user=first_user, is_email_due=True)
    NotificationFactory(user=second_user, title="Audit approved", is_email_due=True)

    email_unread_notifications()
    email_unread_notifications()

    assert sorted((email.subject, email.recipients) for email in sent_emails) == [
        ("Aislemark: 3 unread notifications", [first_user.email]),
        ("Aislemark: Audit approved", [second_user.email]),
    ]


def test_email_links_to_the_day_of_a_plan(sent_emails):
    plan = BeatPlanFactory()
    NotificationFactory(ref_type=ReferenceType.BEAT_PLAN, ref_id=plan.id, is_email_due=True)

    email_unread_notifications()

    assert f"aislemark://plan/{plan.date}" in sent_emails[0].body


def test_email_lists_20_notifications_and_counts_the_rest(sent_emails):
    NotificationFactory.create_batch(23, user=UserFactory(), is_email_due=True)

    email_unread_notifications()

    assert sent_emails[0].body.count("aislemark://tickets/") == 20
    assert "And 3 more" in sent_emails[0].body


def test_read_notification_is_not_emailed(sent_emails):
    NotificationFactory(read_at=get_current_time(), is_email_due=True)

    email_unread_notifications()

    assert sent_emails == []


@pytest.mark.parametrize("column_name", ["active", "email_alerts_enabled"])
def test_notification_due_while_email_is_disabled_is_never_emailed(sent_emails, column_name):
    user = UserFactory(**{column_name: False})
    NotificationFactory(user=user, is_email_due=True)

    email_unread_notifications()
    update_record(user, **{column_name: True})
    email_unread_notifications()

    assert sent_emails == []


def test_line_break_in_a_title_adds_no_header(smtp_server, set_smtp_port):
    set_smtp_port(smtp_server.port)
    NotificationFactory(title="Café\r\nBcc: other@example.com", is_email_due=True)

    email_unread_notifications()

    message = smtp_server.messages.get_nowait()
    assert (message["Subject"], message["Bcc"]) == ("Aislemark: Café Bcc: other@example.com", None)


def test_non_ascii_title_arrives_unchanged(smtp_server, set_smtp_port):
    set_smtp_port(smtp_server.port)
    title = "மதுரை அண்ணா நகர்"
    NotificationFactory(title=title, is_email_due=True)

    email_unread_notifications()

    message = smtp_server.messages.get_nowait()
    assert message["Subject"] == f"Aislemark: {title}"
    assert title in message.get_content()


def test_email_is_sent_after_an_smtp_outage(unavailable_port, smtp_server, set_smtp_port):
    notification = NotificationFactory(is_email_due=True)
    set_smtp_port(unavailable_port, timeout_seconds=0.1)
    with pytest.raises(OSError, match=r"refused|timed out"):
        email_unread_notifications()

    set_smtp_port(smtp_server.port)
    email_unread_notifications()

    assert notification.title in smtp_server.messages.get_nowait()["Subject"]


@pytest.mark.parametrize(
    ("reply", "expects_retry"), [("450 Mailbox busy", True), ("550 No such user", False)]
)
def test_refused_recipient_does_not_stop_other_emails(
    smtp_server, set_smtp_port, reply, expects_retry
):
    set_smtp_port(smtp_server.port)
    refused_user = UserFactory()
    smtp_server.refusals_by_address[refused_user.email] = reply
    refused_notification = NotificationFactory(user=refused_user, is_email_due=True)
    NotificationFactory.create_batch(2, is_email_due=True)

    email_unread_notifications()

    assert smtp_server.messages.qsize() == 2
    assert bool(reload_record(refused_notification).email_due_at) == expects_retry


def test_overlapping_runs_send_one_email(sent_emails):
    NotificationFactory(is_email_due=True)

    with email_dispatched.connected_to(lambda _app, message: email_unread_notifications()):
        email_unread_notifications()

    assert len(sent_emails) == 1


def test_sending_locks_neither_the_notification_nor_its_organisation(app):
    notification = NotificationFactory(is_email_due=True)
    statement = (
        select(Notification.id)
        .join(Organisation)
        .where(Notification.id == notification.id)
        .with_for_update(skip_locked=True)
    )
    unlocked_ids = []

    def record_unlocked_ids(_app, message):
        with app.app_context():
            unlocked_ids.extend(db.session.scalars(statement))

    with email_dispatched.connected_to(record_unlocked_ids):
        email_unread_notifications()

    assert unlocked_ids == [notification.id]
