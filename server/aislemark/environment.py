"""Validates the production environment variables.

Imports only the standard library: gunicorn's master loads it before gevent patches a worker.
"""

import os
import re

REQUIRED_VARIABLES = (
    "DATABASE_URL",
    "REDIS_URL",
    "SECRET_KEY",
    "PUBLIC_URL",
    "PHOTO_DIRECTORY",
    "SMTP_HOST",
    "MAIL_SENDER",
)
DEFAULT_VALUES = {"SMTP_PORT": "587", "SMTP_SECURITY": "starttls", "TRUSTED_PROXY_COUNT": "1"}
# Each variable's pattern, and its description in the error message.
VALUE_FORMATS = {
    "DATABASE_URL": (r"postgres(ql)?(\+psycopg)?://.+", "a postgresql:// URL"),
    "REDIS_URL": (r"rediss?://.+", "a redis:// or rediss:// URL"),
    "SECRET_KEY": (r".{32,}", "at least 32 characters long"),
    "PUBLIC_URL": (r"https://\S+", "an https:// URL"),
    "MAIL_SENDER": (r".+@.+", "an e-mail address"),
    "SMTP_PORT": (r"[0-9]{1,5}", "a port number"),
    "SMTP_SECURITY": (r"starttls|tls|none", "starttls, tls or none"),
    "TRUSTED_PROXY_COUNT": (r"[0-9]+", "a non-negative integer"),
}


class ConfigurationError(SystemExit):
    """Exits the process with the message and no traceback."""


def is_writable_directory(path: str) -> bool:
    return os.path.isdir(path) and os.access(path, os.W_OK)


def list_configuration_errors(values: dict[str, str]) -> list[str]:
    # The messages omit the values, which can contain passwords.
    messages = [f"{name} is not set" for name in REQUIRED_VARIABLES if name not in values]
    messages += [
        f"{name} must be {description}"
        for name, (pattern, description) in VALUE_FORMATS.items()
        if name in values and not re.fullmatch(pattern, values[name])
    ]
    if "PHOTO_DIRECTORY" in values and not is_writable_directory(values["PHOTO_DIRECTORY"]):
        messages.append("PHOTO_DIRECTORY must be an existing, writable directory")
    if ("SMTP_USERNAME" in values) != ("SMTP_PASSWORD" in values):
        messages.append("SMTP_USERNAME and SMTP_PASSWORD must be set together")
    return messages


def read_environment() -> dict[str, str]:
    """Return the non-empty variables with defaults applied, or raise `ConfigurationError`."""
    values = DEFAULT_VALUES | {name: value for name, value in os.environ.items() if value}
    if messages := list_configuration_errors(values):
        raise ConfigurationError(f"Invalid environment: {'; '.join(messages)}.")
    return values
