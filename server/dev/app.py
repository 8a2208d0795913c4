"""The development entry point: `flask --app dev.app run`."""

from collections.abc import Iterator
from contextlib import contextmanager
from os import environ
from pathlib import Path
from tempfile import TemporaryDirectory

import click
import flask_migrate
from flask import Flask
from flask_mail import Message, email_dispatched

import aislemark.app
from dev.config import SERVER_DIRECTORY, create_config, get_database_url
from dev.database import create_temporary_database

PHOTO_DIRECTORY = SERVER_DIRECTORY / "instance" / "photos"


def print_email(_app: Flask, message: Message) -> None:
    recipients = ", ".join(map(str, message.recipients))
    click.echo(f"E-mail to {recipients}: {message.subject}\n\n{message.body}\n")


def create_app() -> Flask:
    redis_url = environ.get("REDIS_URL") or None
    app = aislemark.app.create_app(create_config(get_database_url(), PHOTO_DIRECTORY, redis_url))
    email_dispatched.connect(print_email, app)
    return app


@contextmanager
def create_temporary_app() -> Iterator[Flask]:
    """Yield an application whose migrated database and photo directory are deleted on exit."""
    with create_temporary_database() as database_url, TemporaryDirectory() as photo_directory:
        app = aislemark.app.create_app(create_config(database_url, Path(photo_directory)))
        with app.app_context():
            flask_migrate.upgrade()
        yield app
