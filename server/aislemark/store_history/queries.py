"""Reads the history of many stores with one statement per record type."""

from uuid import UUID

from sqlalchemy import select, true

from aislemark.access.actor import Actor
from aislemark.access.roles import Module
from aislemark.audits.access import AUDIT_READ_MODULES
from aislemark.audits.models import Audit
from aislemark.audits.schemas import AuditSummarySchema
from aislemark.limits import MAX_HISTORY_AUDIT_COUNT
from aislemark.models import JsonObject
from aislemark.stores.models import Store
from aislemark.sync.collection import fetch_json_objects, select_schema_columns
from aislemark.tickets.filters import IS_UNRESOLVED
from aislemark.tickets.models import Ticket
from aislemark.tickets.schemas import TicketSummarySchema

SELECT_AUDIT_SUMMARIES = select_schema_columns(Audit, AuditSummarySchema)
SELECT_TICKET_SUMMARIES = select_schema_columns(Ticket, TicketSummarySchema)


def read_recent_audits(organisation_id: UUID, store_ids: list[UUID]) -> list[JsonObject]:
    # The lateral join reads only the end of each store's index range, however long its history is.
    recent_audits = (
        SELECT_AUDIT_SUMMARIES.where(Audit.store_id == Store.id, Audit.archived_at.is_(None))
        .order_by(Audit.submitted_at.desc())
        .limit(MAX_HISTORY_AUDIT_COUNT)
        .lateral()
    )
    statement = (
        select(recent_audits)
        .join_from(Store, recent_audits, true())
        .where(Store.organisation_id == organisation_id, Store.id.in_(store_ids))
        .order_by(recent_audits.c.submittedAt.desc())
    )
    return fetch_json_objects(statement)


def read_unresolved_tickets(organisation_id: UUID, store_ids: list[UUID]) -> list[JsonObject]:
    statement = SELECT_TICKET_SUMMARIES.where(
        Ticket.organisation_id == organisation_id,
        Ticket.store_id.in_(store_ids),
        IS_UNRESOLVED,
    ).order_by(Ticket.created_at.desc())
    return fetch_json_objects(statement)


def read_store_histories(actor: Actor, store_ids: list[UUID]) -> list[JsonObject]:
    histories: dict[UUID, JsonObject] = {
        store_id: {"storeId": store_id, "audits": [], "tickets": []} for store_id in store_ids
    }
    if actor.has_module(*AUDIT_READ_MODULES):
        for audit in read_recent_audits(actor.organisation_id, store_ids):
            histories[audit["storeId"]]["audits"].append(audit)
    if actor.has_module(Module.TICKETS):
        for ticket in read_unresolved_tickets(actor.organisation_id, store_ids):
            histories[ticket["storeId"]]["tickets"].append(ticket)
    return list(histories.values())
