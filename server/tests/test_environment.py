import os

import pytest

from aislemark.config import load_environment_config
from aislemark.environment import REQUIRED_VARIABLES


@pytest.fixture(autouse=True)
def environment(monkeypatch, tmp_path):
    values = {
        "DATABASE_URL": "postgresql:///aislemark",
        "REDIS_URL": "redis://127.0.0.1/0",
        "SECRET_KEY": "k" * 32,
        "PUBLIC_URL": "https://audits.example.com",
        "PHOTO_DIRECTORY": str(tmp_path),
        "SMTP_HOST": "smtp.example.com",
        "MAIL_SENDER": "aislemark@example.com",
    }
    monkeypatch.setattr(os, "environ", values)
    return values


def test_defaults_are_starttls_and_one_proxy():
    expected_values = {"MAIL_USE_TLS": True, "MAIL_PORT": 587, "TRUSTED_PROXY_COUNT": 1}

    assert expected_values.items() <= load_environment_config().items()


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_empty_required_variable_exits_with_its_name(environment, name):
    environment[name] = ""

    with pytest.raises(SystemExit, match=rf"^Invalid environment: {name} is not set\.$"):
        load_environment_config()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://user:password@database/aislemark"),
        ("REDIS_URL", "localhost:6379"),
        ("SECRET_KEY", "k" * 31),
        ("PUBLIC_URL", "http://audits.example.com"),
        ("PHOTO_DIRECTORY", "/nonexistent/photos"),
        ("MAIL_SENDER", "aislemark"),
        ("SMTP_PORT", "submission"),
        ("SMTP_SECURITY", "ssl"),
        ("SMTP_PASSWORD", "a password without a username"),
        ("TRUSTED_PROXY_COUNT", "-1"),
    ],
)
def test_invalid_variable_exits_with_its_name_but_not_its_value(environment, name, value):
    environment[name] = value

    with pytest.raises(SystemExit, match=f"{name} must be") as error:
        load_environment_config()

    assert value not in str(error.value)
