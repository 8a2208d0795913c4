"""Detects an edit that is based on an outdated copy of a record."""

from datetime import datetime

from aislemark.errors import EDIT_CONFLICT, ApiError
from aislemark.models import EditableRecord
from aislemark.outbox.handler import OutboxContext


def check_edit_conflict(
    context: OutboxContext, record: EditableRecord, base_updated_at: datetime | None
) -> None:
    """Raise `edit_conflict` if another user edited `record` after `base_updated_at`.

    `base_updated_at` is None when the phone created `record` and has not received it yet. The
    actor's own edits never conflict, because offline they all carry the same `base_updated_at`.
    """
    if record.edited_at is None or record.edited_by == context.actor.id:
        return
    if base_updated_at is None or record.edited_at > base_updated_at:
        raise ApiError(
            EDIT_CONFLICT,
            f"{type(record).__name__} {record.id} changed after baseUpdatedAt {base_updated_at}.",
        )


def mark_record_edited(context: OutboxContext, record: EditableRecord) -> None:
    """Make other users' edits of older copies of `record` conflict."""
    record.edited_at = context.write.time
    record.edited_by = context.actor.id
