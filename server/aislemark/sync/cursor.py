"""The opaque `since` value of a pull."""

from typing import NamedTuple

from flask import current_app
from itsdangerous import BadData, URLSafeSerializer


class Cursor(NamedTuple):
    epoch: str
    access_version: int
    # The phone has every change up to this revision. None during a full pull.
    since_revision: int | None
    # The remaining fields are set only between the pages of one pull.
    bound_revision: int | None = None
    collection_name: str | None = None
    last_revision: int | None = None
    last_id: str | None = None


def create_serialiser() -> URLSafeSerializer:
    return URLSafeSerializer(current_app.config["SECRET_KEY"], salt="sync-cursor")


def encode_cursor(cursor: Cursor) -> str:
    return create_serialiser().dumps(cursor)


def decode_cursor(since: str) -> Cursor | None:
    """Return None when `since` was not issued under the current `SECRET_KEY`."""
    try:
        return Cursor(*create_serialiser().loads(since))
    except BadData:
        return None
