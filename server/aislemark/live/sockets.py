"""The Socket.IO server."""

from typing import Literal

from flask import Flask
from flask_socketio import SocketIO, join_room
from socketio import RedisManager

from aislemark.auth.sessions import authenticate_token
from aislemark.config import REDIS_TIMEOUTS
from aislemark.errors import ApiError

AsyncMode = Literal["threading", "gevent"]

# A client sends nothing but its token.
MAX_MESSAGE_BYTES = 4096


def authenticate_socket(auth: object = None) -> bool:
    """Join the room of the session that `auth["token"]` names, or refuse the connection."""
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        return False
    try:
        actor = authenticate_token(token)
    except ApiError:
        return False
    join_room(str(actor.session_id))
    return True


def register_socket_server(app: Flask, async_mode: AsyncMode) -> None:
    """Serve `/socket.io`. Without `REDIS_URL`, events reach only this process's sockets."""
    redis_url = app.config["REDIS_URL"]
    # The type stubs omit `transports`.
    socket_server = SocketIO(  # type: ignore[call-arg]
        app,
        async_mode=async_mode,
        client_manager=(
            RedisManager(redis_url, channel=app.name, redis_options=REDIS_TIMEOUTS)
            if redis_url
            else None
        ),
        # The credential is a token, not a cookie, so the Origin header decides nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # Long polling would need sticky sessions.
        transports=["websocket"],
    )
    socket_server.on_event("connect", authenticate_socket)
