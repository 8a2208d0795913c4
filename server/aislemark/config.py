"""Default settings, and the production settings read from the environment."""

from typing import Any

import orjson
from sqlalchemy import make_url

from aislemark.environment import read_environment
from aislemark.json_provider import serialise_json
from aislemark.limits import MAX_JSON_BYTES

# Short timeouts keep a Redis outage from delaying requests.
REDIS_TIMEOUTS = {"socket_connect_timeout": 0.5, "socket_timeout": 0.5}

DEFAULT_CONFIG: dict[str, Any] = {
    "COMPRESS_ALGORITHM": "gzip",
    "COMPRESS_LEVEL": 3,
    "COMPRESS_MIMETYPES": ["application/json"],
    # The session row holds the expiry, so that `GET /me` can extend it.
    "JWT_ACCESS_TOKEN_EXPIRES": False,
    "LOG_LEVEL": "WARNING",
    "MAIL_TIMEOUT_SECONDS": 15,
    "MAX_CONTENT_LENGTH": MAX_JSON_BYTES,
    "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
    "SQLALCHEMY_ENGINE_OPTIONS": {
        "connect_args": {
            # JIT compilation takes longer than the aggregates whose estimated cost triggers it.
            "options": "-c timezone=UTC -c jit=off",
            # Without these, a database host that stops responding blocks a worker for minutes.
            "connect_timeout": 5,
            "keepalives_idle": 10,
            "keepalives_interval": 5,
            "tcp_user_timeout": 20_000,
        },
        "hide_parameters": True,
        "json_deserializer": orjson.loads,
        "json_serializer": serialise_json,
        # Replaces the pooled connections that a database restart closed.
        "pool_pre_ping": True,
    },
    "TRUSTED_PROXY_COUNT": 0,
}


def normalise_database_url(database_url: str) -> str:
    """Return `database_url` with the psycopg 3 driver selected."""
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    return url.render_as_string(hide_password=False)


def derive_redis_config(redis_url: str | None) -> dict[str, Any]:
    """Return the settings that depend on `redis_url`; None selects in-process equivalents."""
    return {
        "REDIS_URL": redis_url,
        "RATELIMIT_STORAGE_URI": redis_url or "memory://",
        "RATELIMIT_STORAGE_OPTIONS": REDIS_TIMEOUTS if redis_url else {},
    }


def load_environment_config() -> dict[str, Any]:
    environment = read_environment()
    return {
        "SQLALCHEMY_DATABASE_URI": normalise_database_url(environment["DATABASE_URL"]),
        "REDIS_URL": environment["REDIS_URL"],
        "SECRET_KEY": environment["SECRET_KEY"],
        # E-mails name this address, because a client can forge the request's Host header.
        "PUBLIC_URL": environment["PUBLIC_URL"],
        "TRUSTED_PROXY_COUNT": int(environment["TRUSTED_PROXY_COUNT"]),
        "PHOTO_DIRECTORY": environment["PHOTO_DIRECTORY"],
        "LOG_LEVEL": "INFO",
        "MAIL_SERVER": environment["SMTP_HOST"],
        "MAIL_PORT": int(environment["SMTP_PORT"]),
        "MAIL_USE_TLS": environment["SMTP_SECURITY"] == "starttls",
        "MAIL_USE_SSL": environment["SMTP_SECURITY"] == "tls",
        "MAIL_USERNAME": environment.get("SMTP_USERNAME"),
        "MAIL_PASSWORD": environment.get("SMTP_PASSWORD"),
        "MAIL_DEFAULT_SENDER": environment["MAIL_SENDER"],
    }
