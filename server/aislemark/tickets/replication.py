from datetime import timedelta

from sqlalchemy import and_, func, or_

from aislemark.access.actor import Actor
from aislemark.access.roles import Module, Role
from aislemark.clock import get_current_time
from aislemark.sync.collection import Collection, Scope
from aislemark.tickets.models import Ticket
from aislemark.tickets.schemas import TicketSchema

TICKET_RETENTION = timedelta(days=30)


def build_ticket_scope(actor: Actor) -> Scope:
    if not actor.has_module(Module.TICKETS):
        return None
    ended_at = func.coalesce(Ticket.closed_at, Ticket.archived_at)
    is_current = or_(ended_at.is_(None), ended_at >= get_current_time() - TICKET_RETENTION)
    if actor.is_manager:
        return is_current
    involvement_conditions = [Ticket.raised_by == actor.id, Ticket.assignee_id == actor.id]
    if actor.role == Role.RESOLVER:
        involvement_conditions.append(Ticket.assignee_id.is_(None))
    return and_(is_current, or_(*involvement_conditions))


TICKETS = Collection("tickets", Ticket, TicketSchema, build_ticket_scope, page_weight=5)
