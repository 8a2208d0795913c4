"""Default settings, and the production settings read from the environment."""

import os
from typing import Any

import orjson
from sqlalchemy import make_url

from aislemark.json_provider import serialise_json
from aislemark.limits import MAX_JSON_BYTES

MIN_SECRET_KEY_LENGTH = 32
REQUIRED_VARIABLES = (
    "DATABASE_URL",
    "REDIS_URL",
    "SECRET_KEY",
    "PUBLIC_URL",
    "PHOTO_DIRECTORY",
    "SMTP_HOST",
    "MAIL_SENDER",
)
# Short timeouts keep a Redis outage from delaying requests.
REDIS_TIMEOUTS = {"socket_connect_timeout": 0.5, "socket_timeout": 0.5}

DEFAULT_CONFIG: dict[str, Any] = {
    "COMPRESS_ALGORITHM": "gzip",
    "COMPRESS_LEVEL": 3,
    "COMPRESS_MIMETYPES": ["application/json"],
    # The session row holds the expiry, so that `GET /me` can extend it.
    "JWT_ACCESS_TOKEN_EXPIRES": False,
    "MAIL_TIMEOUT_SECONDS": 15,
    "MAX_CONTENT_LENGTH": MAX_JSON_BYTES,
    "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
    "SQLALCHEMY_ENGINE_OPTIONS": {
        # JIT compilation takes longer than the aggregates whose estimated cost triggers it.
        "connect_args": {"options": "-c timezone=UTC -c jit=off"},
        "hide_parameters": True,
        "json_deserializer": orjson.loads,
        "json_serializer": serialise_json,
    },
    "TRUSTED_PROXY_COUNT": 0,
}


class ConfigurationError(RuntimeError):
    """An environment variable is missing or invalid."""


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
    missing_names = [name for name in REQUIRED_VARIABLES if not os.environ.get(name)]
    if missing_names:
        raise ConfigurationError(f"Missing environment variables: {', '.join(missing_names)}.")
    if len(os.environ["SECRET_KEY"]) < MIN_SECRET_KEY_LENGTH:
        raise ConfigurationError(f"SECRET_KEY needs at least {MIN_SECRET_KEY_LENGTH} characters.")
    smtp_security = os.environ.get("SMTP_SECURITY", "starttls")
    if smtp_security not in ("starttls", "tls", "none"):
        raise ConfigurationError(f"SMTP_SECURITY is {smtp_security!r}, not starttls, tls or none.")
    return {
        "SQLALCHEMY_DATABASE_URI": normalise_database_url(os.environ["DATABASE_URL"]),
        "REDIS_URL": os.environ["REDIS_URL"],
        "SECRET_KEY": os.environ["SECRET_KEY"],
        # E-mails name this address, because a client can forge the request's Host header.
        "PUBLIC_URL": os.environ["PUBLIC_URL"],
        "TRUSTED_PROXY_COUNT": int(os.environ.get("TRUSTED_PROXY_COUNT", "1")),
        "PHOTO_DIRECTORY": os.environ["PHOTO_DIRECTORY"],
        "MAIL_SERVER": os.environ["SMTP_HOST"],
        "MAIL_PORT": int(os.environ.get("SMTP_PORT", "587")),
        "MAIL_USE_TLS": smtp_security == "starttls",
        "MAIL_USE_SSL": smtp_security == "tls",
        "MAIL_USERNAME": os.environ.get("SMTP_USERNAME"),
        "MAIL_PASSWORD": os.environ.get("SMTP_PASSWORD"),
        "MAIL_DEFAULT_SENDER": os.environ["MAIL_SENDER"],
    }
