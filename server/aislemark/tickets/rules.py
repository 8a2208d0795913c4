"""Who may do what to a ticket. `contract/vectors/ticketTransitions.json` keeps the app equal."""

from enum import StrEnum, auto

from aislemark.access.actor import Actor
from aislemark.access.roles import Role
from aislemark.errors import FORBIDDEN, INVALID_TRANSITION, ApiError
from aislemark.tickets.models import UNRESOLVED_STATUSES, Ticket, TicketStatus


class TicketAction(StrEnum):
    ASSIGN = auto()
    TAKE = auto()
    UNASSIGN = auto()
    EDIT = auto()
    START = auto()
    RESOLVE = auto()
    CLOSE = auto()
    REOPEN = auto()
    ARCHIVE = auto()


SOURCE_STATUSES: dict[TicketAction, tuple[TicketStatus, ...]] = {
    TicketAction.ASSIGN: UNRESOLVED_STATUSES,
    TicketAction.TAKE: UNRESOLVED_STATUSES,
    TicketAction.UNASSIGN: UNRESOLVED_STATUSES,
    TicketAction.EDIT: UNRESOLVED_STATUSES,
    TicketAction.START: (TicketStatus.OPEN,),
    TicketAction.RESOLVE: (TicketStatus.IN_PROGRESS,),
    TicketAction.CLOSE: (TicketStatus.RESOLVED,),
    TicketAction.REOPEN: (TicketStatus.RESOLVED,),
    TicketAction.ARCHIVE: tuple(TicketStatus),
}

TARGET_STATUSES = {
    TicketAction.START: TicketStatus.IN_PROGRESS,
    TicketAction.RESOLVE: TicketStatus.RESOLVED,
    TicketAction.CLOSE: TicketStatus.CLOSED,
    TicketAction.REOPEN: TicketStatus.IN_PROGRESS,
}


def has_authority(actor: Actor, ticket: Ticket, action: TicketAction) -> bool:
    is_raiser = ticket.raised_by == actor.id
    is_assignee = ticket.assignee_id == actor.id
    match action:
        case TicketAction.ASSIGN:
            return actor.is_manager
        case TicketAction.TAKE:
            return actor.role == Role.RESOLVER and ticket.assignee_id is None
        case TicketAction.UNASSIGN | TicketAction.START | TicketAction.RESOLVE:
            return actor.is_manager or is_assignee
        case TicketAction.EDIT:
            return actor.is_manager or is_raiser
        case TicketAction.CLOSE | TicketAction.REOPEN:
            # The one authority of a manager that an admin lacks.
            return actor.role == Role.MANAGER or is_raiser
        case TicketAction.ARCHIVE:
            return actor.is_manager or (is_raiser and ticket.status == TicketStatus.OPEN)


def check_action(actor: Actor, ticket: Ticket, action: TicketAction) -> None:
    if ticket.archived_at is not None:
        raise ApiError(INVALID_TRANSITION, f"Cannot {action} ticket {ticket.id}: it is archived.")
    if ticket.status not in SOURCE_STATUSES[action]:
        raise ApiError(INVALID_TRANSITION, f"Cannot {action} a ticket with status {ticket.status}.")
    if not has_authority(actor, ticket, action):
        raise ApiError(FORBIDDEN, f"The user may not {action} ticket {ticket.id}.")
