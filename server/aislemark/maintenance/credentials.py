"""Deletes expired sessions and password codes."""

from celery import shared_task
from sqlalchemy import delete

from aislemark.auth.models import PasswordCode, UserSession
from aislemark.clock import get_current_time
from aislemark.extensions import db


@shared_task
def delete_expired_credentials() -> None:
    # One transaction per table cannot deadlock with a password reset, which locks both.
    for model in (UserSession, PasswordCode):
        db.session.execute(delete(model).where(model.expires_at <= get_current_time()))
        db.session.commit()
