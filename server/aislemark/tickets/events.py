"""A ticket's timeline, in the order in which the server received its events."""

from datetime import datetime, timedelta
from typing import Any

from aislemark.access.roles import Module
from aislemark.live.signals import signal_module
from aislemark.outbox.handler import OutboxContext, Payload
from aislemark.photos.models import PhotoOwnerType
from aislemark.photos.service import attach_photos
from aislemark.tickets.models import Ticket, TicketEventType
from aislemark.tickets.schemas import TicketEventSchema

EVENT_SCHEMA = TicketEventSchema()
MAX_OFFLINE_DURATION = timedelta(days=90)


def estimate_action_time(context: OutboxContext, payload: Payload) -> datetime:
    """Return `deviceAt` corrected by the clock skew, or the receipt time if that is implausible.

    The skew is measured on sending, so it misses a clock that was changed after the action.
    """
    received_at = context.write.time
    # A duration, because an implausible time can be outside the range of `datetime`.
    age: timedelta = received_at - payload["device_at"] + context.clock_skew
    return received_at - age if timedelta() <= age <= MAX_OFFLINE_DURATION else received_at


def record_event(
    context: OutboxContext,
    payload: Payload,
    ticket: Ticket,
    event_type: TicketEventType,
    **values: Any,
) -> None:
    """Append the event made of `payload` and `values`, attach its photos and signal the phones."""
    attach_photos(context.actor, payload.get("photo_ids", []), PhotoOwnerType.TICKET, ticket.id)
    event = {
        **payload,
        **values,
        "id": context.item_id,
        "type": event_type,
        "user_id": context.actor.id,
        "at": estimate_action_time(context, payload),
        "received_at": context.write.time,
    }
    ticket.events = [*ticket.events, EVENT_SCHEMA.dump(event)]
    signal_module(ticket.organisation_id, Module.TICKETS)
