"""Queues e-mail for the Celery worker."""

from celery import shared_task
from flask import current_app
from kombu.exceptions import OperationalError

from aislemark.after_commit import CallbackQueue, run_after_commit
from aislemark.mail.smtp import send_email

EMAIL_QUEUE = CallbackQueue("email", max_pending_count=10_000)


def queue_email(recipient: str, subject: str, body: str) -> None:
    """Send a plain-text e-mail if the current transaction commits. Never fails the write."""
    run_after_commit(EMAIL_QUEUE, lambda: publish_email_task(recipient, subject, body))


# The retries span about an hour.
@shared_task(autoretry_for=(OSError,), retry_backoff=5, retry_jitter=False, max_retries=12)
def deliver_email(recipient: str, subject: str, body: str) -> None:
    send_email(recipient, subject, body)


def publish_email_task(recipient: str, subject: str, body: str) -> None:
    try:
        # `argsrepr`, which the type stubs omit, keeps reset codes out of the worker's log.
        deliver_email.apply_async(  # type: ignore[call-arg]
            (recipient, subject, body), argsrepr="(redacted)", retry=False
        )
    except OperationalError as error:
        current_app.logger.warning("The broker is unreachable (%s); using SMTP directly.", error)
        send_email(recipient, subject, body)
