"""Entry point of `gunicorn --worker-class gevent aislemark.socket_server:app`."""

from aislemark.app import create_app

app = create_app(socket_async_mode="gevent")
