import asyncio
import socket
from email import message_from_bytes, policy
from queue import SimpleQueue
from threading import Thread

import pytest
from aiosmtpd.smtp import SMTP
from sqlalchemy import update

from aislemark.extensions import db
from aislemark.notifications.models import Notification


class RecordingSmtpHandler:
    def __init__(self):
        self.messages = SimpleQueue()
        self.refusals_by_address = {}

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.refusals_by_address.get(address, "250 OK")

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.put(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_server():
    """A `RecordingSmtpHandler` that serves the free port in its `port` attribute."""
    handler = RecordingSmtpHandler()
    with asyncio.Runner() as runner:
        loop = runner.get_loop()
        server = runner.run(
            loop.create_server(lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", 0)
        )
        handler.port = server.sockets[0].getsockname()[1]
        thread = Thread(target=loop.run_forever)
        thread.start()
        yield handler
        loop.call_soon_threadsafe(loop.stop)
        thread.join()
        server.close()


@pytest.fixture
def closed_port():
    """A port that is reserved and refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def unresponsive_port():
    """A port that accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        yield listening_socket.getsockname()[1]


@pytest.fixture(params=["closed_port", "unresponsive_port"])
def unavailable_port(request):
    return request.getfixturevalue(request.param)


@pytest.fixture
def set_smtp_port(app, monkeypatch):
    """Return a function that makes `app` send its e-mail to the given loopback port."""

    def set_port(port, timeout_seconds=10):
        settings = app.extensions["mail"]
        monkeypatch.setattr(settings, "suppress", False)
        monkeypatch.setattr(settings, "server", "127.0.0.1")
        monkeypatch.setattr(settings, "port", port)
        monkeypatch.setitem(app.config, "MAIL_TIMEOUT_SECONDS", timeout_seconds)

    return set_port


@pytest.fixture(autouse=True)
def cancel_pending_emails(organisation_id):
    """The e-mail task covers every organisation, including those of earlier tests."""
    db.session.execute(update(Notification).values(email_due_at=None))
    db.session.commit()
