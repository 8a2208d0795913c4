"""Runs side effects after a commit, so that they can neither fail nor delay the write."""

import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from threading import BoundedSemaphore

from flask import current_app, g
from flask.ctx import AppContext
from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from aislemark.extensions import db

Callback = Callable[[], None]


class CallbackQueue:
    """Runs callbacks on its own threads, so a backlog in one queue does not delay another.

    A callback waits for `delay_seconds`, and equal ones submitted meanwhile are merged into it.
    """

    def __init__(self, name: str, max_pending_count: int, delay_seconds: float = 0) -> None:
        self.name = name
        self.delay_seconds = delay_seconds
        self.waiting_callbacks: set[Callback] = set()
        # Threads start on first use, so each forked server process gets its own.
        self.executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix=name)
        self.capacity = BoundedSemaphore(max_pending_count)

    def submit_callback(self, app_context: AppContext, callback: Callback) -> None:
        """Discard `callback` if `max_pending_count` callbacks are already queued or running."""
        if callback in self.waiting_callbacks:
            return
        if not self.capacity.acquire(blocking=False):
            current_app.logger.warning("The %s queue is full; a callback was discarded.", self.name)
            return
        self.waiting_callbacks.add(callback)
        start_time = time.monotonic() + self.delay_seconds
        future = self.executor.submit(self.run_waiting_callback, app_context, callback, start_time)
        future.add_done_callback(lambda _future: self.capacity.release())

    def run_waiting_callback(
        self, app_context: AppContext, callback: Callback, start_time: float
    ) -> None:
        time.sleep(max(start_time - time.monotonic(), 0))
        # Removed before it runs, so a later commit is never merged into a started callback.
        self.waiting_callbacks.discard(callback)
        run_callback(app_context, callback)


def run_after_commit(queue: CallbackQueue, callback: Callback) -> None:
    """Call `callback` in a new application context if the current transaction commits."""
    session = db.session()
    # Without a transaction, a rollback emits no event and would keep the callback.
    if not session.in_transaction():
        session.begin()
    session.info.setdefault("pending_callbacks", []).append((queue, callback))


def run_callback(app_context: AppContext, callback: Callback) -> None:
    with app_context:
        try:
            callback()
        except Exception:
            current_app.logger.exception("An after-commit callback failed.")


@event.listens_for(Session, "after_commit")
def confirm_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info["committed_callbacks"] = session.info.pop("pending_callbacks", [])


# Unlike `after_commit`, this event follows the connection's return to the pool, so callbacks
# that query the database cannot exhaust it.
@event.listens_for(Session, "after_transaction_end")
def dispatch_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is not None:
        return
    session.info.pop("pending_callbacks", None)
    for queue, callback in session.info.pop("committed_callbacks", []):
        app_context = current_app.app_context()
        app_context.g.request_id = g.get("request_id")
        if current_app.config["REDIS_URL"]:
            queue.submit_callback(app_context, callback)
        else:
            run_callback(app_context, callback)
