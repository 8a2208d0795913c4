"""gunicorn settings of an API instance. `aislemark-api@.service` passes `--bind`."""

import gc
import os
from contextlib import suppress
from typing import Any

wsgi_app = "aislemark.app:create_app()"
worker_class = "sync"
workers = int(os.environ.get("WEB_CONCURRENCY", "4"))
# The master validates the environment and exits, instead of restarting workers that cannot boot.
# `create_app` opens no connection, so the workers share none.
preload_app = True
# A sync worker is killed when one request exceeds `timeout`, so both values must cover the longest
# CSV export or store import. nginx's `proxy_read_timeout` and the unit's `TimeoutStopSec` match.
timeout = 600
graceful_timeout = 600
# The instances on a host would share one default path.
control_socket_disable = True


def post_request(_worker: object, request: Any) -> None:
    """Discard the unread request body, which nginx has already buffered and limited.

    Closing a socket with unread data resets it, and nginx then replaces a 401 or 413 with a 502.
    """
    with suppress(OSError):
        request.body.read()


def when_ready(_server: object) -> None:
    # Excludes the preloaded modules from garbage collections, which large responses trigger.
    gc.freeze()
