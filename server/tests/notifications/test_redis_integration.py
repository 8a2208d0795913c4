"""The production configuration: a Redis broker and message queue, and a separate worker."""

import json
import os
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from queue import SimpleQueue
from threading import Event
from uuid import uuid4

import pytest
from redis import Redis
from sqlalchemy import select

from aislemark.after_commit import run_after_commit
from aislemark.app import create_app
from aislemark.auth.models import UserSession
from aislemark.extensions import db
from aislemark.live.signals import SIGNAL_QUEUE
from aislemark.mail.service import EMAIL_QUEUE, queue_email
from aislemark.notifications.tasks import email_unread_notifications
from dev.config import SERVER_DIRECTORY
from tests.support.factories import NotificationFactory, UserFactory
from tests.support.notifications import notify_users

REDIS_URL = os.environ.get("REDIS_URL")
TIMEOUT_SECONDS = 30

requires_redis = pytest.mark.skipif(not REDIS_URL, reason="REDIS_URL is not set.")


@pytest.fixture
def build_config(app, smtp_server):
    """Return a function that builds the settings for the given Redis URL and `smtp_server`."""
    names = ("SQLALCHEMY_DATABASE_URI", "SECRET_KEY", "PHOTO_DIRECTORY", "MAIL_DEFAULT_SENDER")
    return lambda redis_url: {
        **{name: str(app.config[name]) for name in names},
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": smtp_server.port,
        # All applications in a process share the limiter's storage.
        "RATELIMIT_STORAGE_URI": "memory://",
        "REDIS_URL": redis_url,
    }


@pytest.fixture
def enter_redis_app(app, build_config, monkeypatch):
    """Return a function that enters the context of a new application with the given Redis URL."""
    with ExitStack() as exit_stack:
        # Creating a Celery application makes it the one that shared tasks use.
        exit_stack.callback(app.extensions["celery"].set_default)
        exit_stack.callback(app.extensions["celery"].set_current)

        def enter_app(redis_url):
            redis_app = create_app(build_config(redis_url))
            exit_stack.callback(redis_app.extensions["celery"].close)
            with redis_app.app_context():
                exit_stack.callback(db.engine.dispose)
            exit_stack.enter_context(redis_app.app_context())
            return redis_app

        # Leaving the block waits for the callbacks, so that none outlives the test's ports.
        with ThreadPoolExecutor() as executor:
            monkeypatch.setattr(EMAIL_QUEUE, "executor", executor)
            monkeypatch.setattr(SIGNAL_QUEUE, "executor", executor)
            yield enter_app


@pytest.fixture
def worker_key_prefix(build_config):
    """Run a Celery worker, and yield the unique prefix of its Redis keys."""
    key_prefix = f"aislemark-test-{uuid4()}:"
    environment = os.environ | {
        "TEST_WORKER_CONFIG": json.dumps(build_config(REDIS_URL)),
        "TEST_REDIS_KEY_PREFIX": key_prefix,
    }
    arguments = ["--app=tests.support.worker", "worker", "--concurrency=1", "--without-mingle"]
    command = [sys.executable, "-m", "celery", *arguments]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment) as worker:
        yield key_prefix
        worker.terminate()
    with Redis.from_url(REDIS_URL) as redis:
        for key in redis.scan_iter(f"{key_prefix}*"):
            redis.delete(key)


@requires_redis
def test_worker_sends_queued_and_unread_notification_emails(
    worker_key_prefix, enter_redis_app, smtp_server, sent_emails
):
    NotificationFactory(title="Audit approved", is_email_due=True)
    celery = enter_redis_app(REDIS_URL).extensions["celery"]
    celery.conf.broker_transport_options["global_keyprefix"] = worker_key_prefix

    celery.send_task(celery.conf.beat_schedule[email_unread_notifications.name]["task"])
    queue_email("asha@example.com", "Welcome", "Hello")
    db.session.commit()

    subjects = {smtp_server.messages.get(timeout=TIMEOUT_SECONDS)["Subject"] for _ in range(2)}
    assert subjects == {"Aislemark: Audit approved", "Welcome"}
    assert sent_emails == [], "The test process sent an e-mail instead of the worker."


@requires_redis
def test_signal_is_published_to_the_message_queue(enter_redis_app, sign_in):
    user = UserFactory()
    sign_in(user)
    session_id = db.session.scalar(select(UserSession.id).filter_by(user_id=user.id))
    client_manager = enter_redis_app(REDIS_URL).extensions["socketio"].server.manager
    client_manager.channel = f"aislemark-test-{uuid4()}"

    with Redis.from_url(REDIS_URL) as redis, redis.pubsub() as subscription:
        subscription.subscribe(client_manager.channel)
        assert subscription.get_message(timeout=TIMEOUT_SECONDS)["type"] == "subscribe"
        notify_users(user)
        db.session.commit()
        message = json.loads(subscription.get_message(timeout=TIMEOUT_SECONDS)["data"])

    assert (message["event"], message["room"]) == ("pull", [str(session_id)])


def test_outbox_write_succeeds_while_redis_is_unavailable(
    unavailable_port, enter_redis_app, sign_in
):
    user = UserFactory()
    client = sign_in(user)
    client.application = enter_redis_app(f"redis://127.0.0.1:{unavailable_port}")

    payload = {"emailAlertsEnabled": False}
    response = client.send_item("alertPreferences", "update", payload, entity_id=user.id)

    assert response.status_code == 200


def test_email_is_sent_directly_while_redis_is_unavailable(
    unavailable_port, enter_redis_app, smtp_server
):
    enter_redis_app(f"redis://127.0.0.1:{unavailable_port}")

    queue_email("asha@example.com", "Welcome", "Hello")
    db.session.commit()

    assert smtp_server.messages.get(timeout=TIMEOUT_SECONDS)["Subject"] == "Welcome"


def test_commit_returns_while_a_callback_is_blocked(closed_port, enter_redis_app):
    enter_redis_app(f"redis://127.0.0.1:{closed_port}")
    commit_returned, wait_results = Event(), SimpleQueue()
    run_after_commit(SIGNAL_QUEUE, lambda: wait_results.put(commit_returned.wait(TIMEOUT_SECONDS)))

    db.session.commit()
    commit_returned.set()

    assert wait_results.get(timeout=TIMEOUT_SECONDS) is True


def test_write_succeeds_while_smtp_is_unavailable(unavailable_port, set_smtp_port, sign_in):
    user = UserFactory()
    set_smtp_port(unavailable_port, timeout_seconds=0.01)

    notify_users(user)
    queue_email(user.email, "Welcome", "Hello")
    db.session.commit()

    assert len(sign_in(user).pull_ids("notifications")) == 1
