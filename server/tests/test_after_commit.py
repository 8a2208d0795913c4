from concurrent.futures import ThreadPoolExecutor
from queue import SimpleQueue
from threading import BoundedSemaphore, Event
from unittest.mock import Mock

import pytest

from aislemark.after_commit import CallbackQueue, run_after_commit
from aislemark.extensions import db
from aislemark.live.signals import signal_sessions
from aislemark.mail.service import queue_email

TIMEOUT_SECONDS = 30


@pytest.fixture(autouse=True)
def enable_background_callbacks(app, monkeypatch):
    # Only the presence of the setting is read after start-up; no connection is opened.
    monkeypatch.setitem(app.config, "REDIS_URL", "unused")


@pytest.fixture
def unblock_event():
    event = Event()
    yield event
    event.set()


@pytest.fixture
def queue():
    queue = CallbackQueue("test", max_pending_count=1)
    with ThreadPoolExecutor(max_workers=1) as executor:
        queue.executor = executor
        yield queue


def commit_callback(queue, callback):
    run_after_commit(queue, callback)
    db.session.commit()


def wait_until_idle(queue):
    queue.executor.submit(lambda: None).result(TIMEOUT_SECONDS)


def queue_signals(signal_count):
    for _ in range(signal_count):
        signal_sessions([])


def test_full_queue_discards_a_callback(queue, unblock_event):
    callback = Mock()
    commit_callback(queue, unblock_event.wait)

    commit_callback(queue, callback)
    unblock_event.set()
    wait_until_idle(queue)

    callback.assert_not_called()


def test_finished_callback_releases_its_capacity(queue):
    callback = Mock()
    commit_callback(queue, Mock(side_effect=OSError))
    wait_until_idle(queue)

    commit_callback(queue, callback)
    wait_until_idle(queue)

    callback.assert_called_once()


def test_equal_waiting_callbacks_run_once(queue, unblock_event):
    callback = Mock()
    queue.capacity = BoundedSemaphore(2)
    queue.executor.submit(unblock_event.wait)

    commit_callback(queue, callback)
    commit_callback(queue, callback)
    unblock_event.set()
    wait_until_idle(queue)

    callback.assert_called_once()


def test_callback_runs_again_after_an_equal_one_has_started(queue):
    callback = Mock()
    commit_callback(queue, callback)
    wait_until_idle(queue)

    commit_callback(queue, callback)
    wait_until_idle(queue)

    assert callback.call_count == 2


def test_blocked_signals_do_not_delay_an_email(monkeypatch, unblock_event):
    emails = SimpleQueue()
    monkeypatch.setattr("aislemark.live.signals.emit_to_sessions", lambda _: unblock_event.wait())
    monkeypatch.setattr("aislemark.mail.service.publish_email_task", lambda *args: emails.put(args))
    queue_signals(10)

    queue_email("asha@example.com", "Welcome", "Hello")
    db.session.commit()

    assert emails.get(timeout=TIMEOUT_SECONDS) == ("asha@example.com", "Welcome", "Hello")
