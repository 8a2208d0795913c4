"""Settings of the development and test servers."""

import os
from pathlib import Path
from typing import Any

from dotenv import load_dotenv

from aislemark.config import normalise_database_url

SERVER_DIRECTORY = Path(__file__).parents[1]
REPOSITORY_DIRECTORY = SERVER_DIRECTORY.parent
DEFAULT_DATABASE_URL = "postgresql:///aislemark_dev"

load_dotenv(REPOSITORY_DIRECTORY / ".env")


def get_database_url() -> str:
    return normalise_database_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)


def create_config(
    database_url: str, photo_directory: Path, redis_url: str | None = None
) -> dict[str, Any]:
    return {
        "SQLALCHEMY_DATABASE_URI": database_url,
        "REDIS_URL": redis_url,
        "SECRET_KEY": "a secret key that only development uses",
        "PUBLIC_URL": f"http://localhost:{os.environ.get('API_PORT', '8000')}",
        "PHOTO_DIRECTORY": photo_directory,
        "MAIL_DEFAULT_SENDER": "aislemark@example.com",
        "MAIL_SUPPRESS_SEND": True,
    }
