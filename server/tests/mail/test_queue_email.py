from aislemark.extensions import db
from aislemark.mail.service import queue_email


def test_email_is_sent_after_the_commit(sent_emails):
    queue_email("asha@example.com", "Welcome", "Hello")
    assert sent_emails == []

    db.session.commit()

    [email] = sent_emails
    assert (email.recipients, email.subject, email.body) == (
        ["asha@example.com"],
        "Welcome",
        "Hello",
    )


def test_rollback_discards_the_email(sent_emails):
    queue_email("asha@example.com", "Welcome", "Hello")

    db.session.rollback()
    db.session.commit()

    assert sent_emails == []
