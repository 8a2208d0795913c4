"""Sends one plain-text e-mail through the configured SMTP server."""

import ssl
from smtplib import SMTP, SMTP_SSL

from flask import current_app
from flask_mail import Connection, Message


def open_smtp_client() -> SMTP:
    settings = current_app.extensions["mail"]
    timeout = current_app.config["MAIL_TIMEOUT_SECONDS"]
    if settings.use_ssl:
        tls_context = ssl.create_default_context()
        return SMTP_SSL(settings.server, settings.port, timeout=timeout, context=tls_context)
    return SMTP(settings.server, settings.port, timeout=timeout)


def send_email(recipient: str, subject: str, body: str) -> None:
    """Send the e-mail now. Raises `OSError`, which includes `SMTPException`, on failure."""
    # A subject can contain users' text, and a line break in it would start another header.
    message = Message(" ".join(subject.split()), recipients=[recipient], body=body)
    settings = current_app.extensions["mail"]
    connection = Connection(settings)
    if settings.suppress:
        connection.send(message)
        return
    # The client that Flask-Mail opens has no timeout and does not verify certificates.
    with open_smtp_client() as client:
        if settings.use_tls:
            client.starttls(context=ssl.create_default_context())
        if settings.username and settings.password:
            client.login(settings.username, settings.password)
        connection.host = client
        connection.send(message)
