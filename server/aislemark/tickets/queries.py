"""Reads tickets that may be outside a phone's working set."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from aislemark.access.actor import Actor
from aislemark.audits.access import AUDIT_READ_MODULES, build_read_condition
from aislemark.audits.models import Audit
from aislemark.errors import NOT_FOUND, ApiError
from aislemark.extensions import db
from aislemark.models import JsonObject
from aislemark.pagination import read_page
from aislemark.sync.collection import select_schema_columns
from aislemark.tickets.filters import build_ticket_conditions
from aislemark.tickets.models import Ticket
from aislemark.tickets.replication import TICKETS
from aislemark.tickets.schemas import TicketAuditSchema, TicketSummarySchema

SELECT_SUMMARIES = select_schema_columns(Ticket, TicketSummarySchema)
SELECT_AUDIT = select_schema_columns(Audit, TicketAuditSchema)


def read_ticket_page(actor: Actor, query: Mapping[str, Any]) -> JsonObject:
    statement = SELECT_SUMMARIES.where(*build_ticket_conditions(actor.organisation_id, query))
    return read_page(statement, Ticket.created_at, Ticket.id, query)


def find_readable_audit(actor: Actor, audit_id: UUID | None) -> JsonObject | None:
    if audit_id is None or not actor.has_module(*AUDIT_READ_MODULES):
        return None
    statement = SELECT_AUDIT.where(
        Audit.organisation_id == actor.organisation_id,
        Audit.id == audit_id,
        build_read_condition(actor),
    )
    row = db.session.execute(statement).mappings().first()
    return dict(row) if row else None


def read_ticket_detail(actor: Actor, ticket_id: UUID) -> JsonObject:
    tickets = TICKETS.read_records(actor, Ticket.id == ticket_id)
    if not tickets:
        raise ApiError(NOT_FOUND, f"Ticket {ticket_id} does not exist.")
    return {**tickets[0], "readableAudit": find_readable_audit(actor, tickets[0]["auditId"])}
