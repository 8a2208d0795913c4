"""gunicorn settings of the Socket.IO process."""

from aislemark.environment import read_environment

wsgi_app = "aislemark.socket_server:app"
bind = "127.0.0.1:8010"
worker_class = "gevent"
workers = 1
worker_connections = 10_000
# Websockets stay open indefinitely, and the app reconnects.
graceful_timeout = 2
control_socket_disable = True


def on_starting(_arbiter: object) -> None:
    """Exit on an invalid environment. `preload_app` would import the app before gevent's patch."""
    read_environment()
