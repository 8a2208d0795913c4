"""Applies the ticket outbox items."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select

from aislemark.access.actor import Actor
from aislemark.access.roles import Module
from aislemark.errors import TICKET_ASSIGNEE_UNAVAILABLE, ApiError
from aislemark.extensions import db
from aislemark.organisations.models import OrganisationSettings
from aislemark.outbox.handler import OutboxContext, Payload
from aislemark.stores.models import Store
from aislemark.sync.conflicts import check_edit_conflict, mark_record_edited
from aislemark.tickets.events import estimate_action_time, record_event
from aislemark.tickets.models import REOPENED_STATUS, Ticket, TicketEventType, TicketStatus
from aislemark.tickets.notifications import (
    notify_of_assignment,
    notify_of_change,
    notify_of_new_ticket,
)
from aislemark.tickets.rules import TARGET_STATUSES, TicketAction, check_action
from aislemark.users.models import User

TRANSITION_VERBS = {
    TicketAction.START: "started work on",
    TicketAction.RESOLVE: "resolved",
    TicketAction.CLOSE: "closed",
    TicketAction.REOPEN: "reopened",
}


def read_next_ticket_number(organisation_id: UUID) -> int:
    """The caller holds the organisation's write lock, so no other write takes the same number."""
    statement = select(func.max(Ticket.number)).where(Ticket.organisation_id == organisation_id)
    return (db.session.scalar(statement) or 0) + 1


def calculate_due_time(ticket: Ticket) -> datetime:
    settings = db.session.get_one(OrganisationSettings, ticket.organisation_id)
    return ticket.created_at + timedelta(hours=settings.ticket_due_hours[ticket.priority])


def load_ticket_for_action(
    context: OutboxContext, payload: Payload, action: TicketAction
) -> Ticket:
    ticket = context.load_record(Ticket, context.entity_id)
    # The conflict comes first: a user whose ticket was reassigned needs the record, not a 403.
    check_edit_conflict(context, ticket, payload["base_updated_at"])
    check_action(context.actor, ticket, action)
    return ticket


def create_ticket(context: OutboxContext, payload: Payload) -> None:
    # An inactive store is accepted: it may have been deactivated while the phone was offline.
    store = context.load_record(Store, payload["store_id"])
    ticket = Ticket(
        id=context.entity_id,
        organisation_id=store.organisation_id,
        number=read_next_ticket_number(store.organisation_id),
        raised_by=context.actor.id,
        created_at=estimate_action_time(context, payload),
        **{name: value for name, value in payload.items() if name != "device_at"},
    )
    ticket.due_at = calculate_due_time(ticket)
    db.session.add(ticket)
    db.session.flush()
    record_event(context, payload, ticket, TicketEventType.STATUS, to_status=TicketStatus.OPEN)
    notify_of_new_ticket(context, ticket)


def edit_ticket(context: OutboxContext, payload: Payload) -> None:
    ticket = load_ticket_for_action(context, payload, TicketAction.EDIT)
    changes = {
        name: value for name, value in payload["changes"].items() if getattr(ticket, name) != value
    }
    if not changes:
        return
    for name, value in changes.items():
        setattr(ticket, name, value)
    if "priority" in changes:
        ticket.due_at = calculate_due_time(ticket)
    record_event(context, payload, ticket, TicketEventType.EDIT, changes=changes)
    notify_of_change(context, ticket, "edited")


def get_assignment_action(actor: Actor, assignee_id: UUID | None) -> TicketAction:
    if assignee_id is None:
        return TicketAction.UNASSIGN
    if assignee_id == actor.id and not actor.is_manager:
        return TicketAction.TAKE
    return TicketAction.ASSIGN


def load_assignee(context: OutboxContext, assignee_id: UUID) -> User:
    assignee = context.load_record(User, assignee_id)
    if not assignee.active or Module.TICKETS not in assignee.modules:
        raise ApiError(
            TICKET_ASSIGNEE_UNAVAILABLE,
            f"assigneeId {assignee_id} is inactive or lacks the tickets module.",
        )
    return assignee


def assign_ticket(context: OutboxContext, payload: Payload) -> None:
    assignee_id = payload["assignee_id"]
    action = get_assignment_action(context.actor, assignee_id)
    ticket = load_ticket_for_action(context, payload, action)
    previous_assignee_id = ticket.assignee_id
    if assignee_id == previous_assignee_id:
        return
    assignee = load_assignee(context, assignee_id) if assignee_id else None
    ticket.assignee_id = assignee_id
    mark_record_edited(context, ticket)
    record_event(context, payload, ticket, TicketEventType.ASSIGNMENT)
    notify_of_assignment(context, ticket, assignee, previous_assignee_id)


def change_ticket_status(context: OutboxContext, payload: Payload) -> None:
    action = TicketAction(payload["action"])
    ticket = load_ticket_for_action(context, payload, action)
    action_time = max(estimate_action_time(context, payload), ticket.created_at)
    record_event(
        context,
        payload,
        ticket,
        TicketEventType.STATUS,
        from_status=ticket.status,
        to_status=REOPENED_STATUS if action == TicketAction.REOPEN else TARGET_STATUSES[action],
    )
    ticket.status = TARGET_STATUSES[action]
    if action == TicketAction.RESOLVE:
        ticket.resolved_at = action_time
        ticket.resolution_note = payload["text"]
    elif action == TicketAction.REOPEN:
        ticket.resolved_at = None
        ticket.resolution_note = None
    elif action == TicketAction.CLOSE:
        ticket.closed_at = action_time
    mark_record_edited(context, ticket)
    notify_of_change(context, ticket, TRANSITION_VERBS[action], payload["text"])


def archive_ticket(context: OutboxContext, payload: Payload) -> None:
    ticket = load_ticket_for_action(context, payload, TicketAction.ARCHIVE)
    ticket.archived_at = context.write.time
    ticket.archive_reason = payload["text"]
    record_event(context, payload, ticket, TicketEventType.ARCHIVE)
    notify_of_change(context, ticket, "archived", payload["text"])


def add_comment(context: OutboxContext, payload: Payload) -> None:
    ticket = context.load_record(Ticket, payload["ticket_id"])
    record_event(context, payload, ticket, TicketEventType.COMMENT)
    notify_of_change(context, ticket, "commented on", payload["text"])
