from datetime import timedelta

from sqlalchemy import and_, func, or_

from aislemark.access.actor import Permissions
from aislemark.access.roles import Module, Role
from aislemark.sync.collection import Collection
from aislemark.sync.scopes import ACTOR_ID, Scope, bind_retention_start
from aislemark.tickets.models import Ticket
from aislemark.tickets.schemas import TicketSchema

TICKET_RETENTION = timedelta(days=30)


def build_ticket_scope(permissions: Permissions) -> Scope:
    if not permissions.has_module(Module.TICKETS):
        return None
    ended_at = func.coalesce(Ticket.closed_at, Ticket.archived_at)
    is_current = or_(ended_at.is_(None), ended_at >= bind_retention_start(TICKET_RETENTION))
    if permissions.is_manager:
        return is_current
    involvement_conditions = [Ticket.raised_by == ACTOR_ID, Ticket.assignee_id == ACTOR_ID]
    if permissions.role == Role.RESOLVER:
        involvement_conditions.append(Ticket.assignee_id.is_(None))
    return and_(is_current, or_(*involvement_conditions))


TICKETS = Collection("tickets", Ticket, TicketSchema, build_ticket_scope, page_weight=5)
