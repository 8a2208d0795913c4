"""Payloads of the ticket outbox items."""

from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from aislemark.limits import MAX_NOTE_LENGTH
from aislemark.schemas import BaseSchema, Instant, PhotoIds, Text
from aislemark.tickets.models import TicketPriority
from aislemark.tickets.rules import TARGET_STATUSES, TicketAction

MIN_DESCRIPTION_LENGTH = 10


class TicketPayloadSchema(BaseSchema):
    device_at = Instant(required=True)


class TicketCreateSchema(TicketPayloadSchema):
    store_id = fields.UUID(required=True)
    # Any text: the category may have been removed while the phone was offline.
    category = Text(required=True)
    priority = fields.Enum(TicketPriority, by_value=True, required=True)
    description = Text(min_length=MIN_DESCRIPTION_LENGTH, max_length=MAX_NOTE_LENGTH, required=True)
    photo_ids = PhotoIds(load_default=list)
    audit_id = fields.UUID(load_default=None)
    question_id = fields.UUID(load_default=None)
    question_text = Text(max_length=MAX_NOTE_LENGTH, load_default=None)


class TicketCommentSchema(TicketPayloadSchema):
    ticket_id = fields.UUID(required=True)
    text = Text(max_length=MAX_NOTE_LENGTH, required=True)
    photo_ids = PhotoIds(load_default=list)


class TicketUpdateSchema(TicketPayloadSchema):
    base_updated_at = Instant(required=True, allow_none=True)


class TicketChangesSchema(BaseSchema):
    """Only the changed fields, so that edits of different fields do not overwrite each other."""

    category = Text()
    priority = fields.Enum(TicketPriority, by_value=True)
    description = Text(min_length=MIN_DESCRIPTION_LENGTH, max_length=MAX_NOTE_LENGTH)


class TicketEditSchema(TicketUpdateSchema):
    changes = fields.Nested(TicketChangesSchema, required=True)


class TicketAssignmentSchema(TicketUpdateSchema):
    assignee_id = fields.UUID(required=True, allow_none=True)


class TicketTransitionSchema(TicketUpdateSchema):
    action = fields.String(required=True, validate=validate.OneOf(list(TARGET_STATUSES)))
    text = Text(max_length=MAX_NOTE_LENGTH, load_default=None)
    photo_ids = PhotoIds(load_default=list)

    @validates_schema
    def require_resolution_note(self, payload: dict[str, Any], **_kwargs: Any) -> None:
        if payload["action"] == TicketAction.RESOLVE and payload["text"] is None:
            raise ValidationError("Required when action is resolve.", "text")


class TicketArchiveSchema(TicketUpdateSchema):
    text = Text(max_length=MAX_NOTE_LENGTH, required=True)
