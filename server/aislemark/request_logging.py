"""Gives each request an ID, which its response and its log records carry."""

import logging
import re
from time import perf_counter
from urllib.parse import quote
from uuid import uuid4

from flask import Flask, Response, current_app, g, has_app_context, request
from flask.logging import default_handler

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[0-9A-Za-z-]{8,64}")
LOG_FORMAT = "%(levelname)s request_id=%(request_id)s %(message)s"


def start_request() -> None:
    g.request_start_time = perf_counter()
    forwarded_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = forwarded_id if REQUEST_ID_PATTERN.fullmatch(forwarded_id) else uuid4().hex


def log_response(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    # Headers, query strings and bodies are omitted: they hold credentials and users' text.
    current_app.logger.info(
        "method=%s path=%s status=%d duration_ms=%.1f user_id=%s address=%s",
        request.method,
        quote(request.path),
        response.status_code,
        (perf_counter() - g.request_start_time) * 1000,
        g.actor.id if "actor" in g else "-",
        request.remote_addr,
    )
    return response


def add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = (has_app_context() and g.get("request_id")) or "-"
    return True


def register_request_logging(app: Flask) -> None:
    """Call before registering any other request hook, so that rejected requests get an ID too."""
    default_handler.setFormatter(logging.Formatter(LOG_FORMAT, defaults={"request_id": "-"}))
    app.logger.addFilter(add_request_id)
    app.logger.setLevel(app.config["LOG_LEVEL"])
    app.before_request(start_request)
    app.after_request(log_response)
