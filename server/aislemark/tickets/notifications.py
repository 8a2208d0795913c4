"""The recipients and the wording of ticket notifications."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import select

from aislemark.access.roles import MANAGER_ROLES, Module, Role
from aislemark.extensions import db
from aislemark.notifications.models import NotificationKind, ReferenceType
from aislemark.notifications.service import create_notifications
from aislemark.outbox.handler import OutboxContext
from aislemark.stores.models import Store
from aislemark.sync.revisions import Write
from aislemark.tickets.models import Ticket, TicketPriority
from aislemark.users.models import User


def send_notification(
    write: Write,
    ticket: Ticket,
    title: str,
    *,
    actor_id: UUID | None,
    user_ids: Iterable[UUID | None] = (),
    roles: Sequence[Role] = (),
    text: str | None = None,
    kind: NotificationKind = NotificationKind.TICKET,
    sends_email: bool = True,
) -> None:
    """Notify the users among `user_ids` or with one of `roles` who can open the ticket."""
    recipients = select(User.id).where(
        User.organisation_id == ticket.organisation_id,
        User.modules.contains([Module.TICKETS]),
        User.id.in_([user_id for user_id in user_ids if user_id]) | User.role.in_(roles),
    )
    store = db.session.get_one(Store, ticket.store_id)
    create_notifications(
        write,
        actor_id=actor_id,
        recipient_ids=db.session.scalars(recipients).all(),
        kind=kind,
        ref_type=ReferenceType.TICKET,
        ref_id=ticket.id,
        title=title,
        body=f"{store.name}: {text or ticket.description}",
        sends_email=sends_email,
    )


def notify_of_new_ticket(context: OutboxContext, ticket: Ticket) -> None:
    send_notification(
        context.write,
        ticket,
        f"New {ticket.priority}-priority ticket #{ticket.number}",
        actor_id=context.actor.id,
        roles=(*MANAGER_ROLES, Role.RESOLVER),
        sends_email=ticket.priority == TicketPriority.HIGH,
    )


def notify_of_change(
    context: OutboxContext, ticket: Ticket, verb: str, text: str | None = None
) -> None:
    send_notification(
        context.write,
        ticket,
        f"{context.actor.name} {verb} ticket #{ticket.number}",
        actor_id=context.actor.id,
        user_ids=(ticket.raised_by, ticket.assignee_id),
        text=text,
    )


def notify_of_assignment(
    context: OutboxContext, ticket: Ticket, assignee: User | None, previous_assignee_id: UUID | None
) -> None:
    outcome = f"assigned to {assignee.name}" if assignee else "unassigned"
    send_notification(
        context.write,
        ticket,
        f"Ticket #{ticket.number} is now {outcome}",
        actor_id=context.actor.id,
        user_ids={ticket.raised_by, previous_assignee_id} - {ticket.assignee_id},
    )
    if assignee:
        send_notification(
            context.write,
            ticket,
            f"Ticket #{ticket.number} is assigned to you",
            actor_id=context.actor.id,
            user_ids=[assignee.id],
            kind=NotificationKind.ASSIGNMENT,
        )


def notify_of_overdue_ticket(write: Write, ticket: Ticket) -> None:
    send_notification(
        write,
        ticket,
        f"Ticket #{ticket.number} is overdue",
        actor_id=None,
        user_ids=[ticket.assignee_id],
        roles=MANAGER_ROLES,
    )
