from typing import Any
from uuid import UUID

from flask import Response, jsonify
from flask_smorest import Blueprint

from aislemark.access.actor import get_actor
from aislemark.access.policy import require_policy
from aislemark.tickets.access import TICKETS_POLICY
from aislemark.tickets.queries import read_ticket_detail, read_ticket_page
from aislemark.tickets.schemas import (
    TicketDetailSchema,
    TicketPageSchema,
    TicketQuerySchema,
)

blueprint = Blueprint("tickets", __name__)


@blueprint.get("/tickets")
@require_policy(TICKETS_POLICY)
@blueprint.arguments(TicketQuerySchema, location="query")
@blueprint.response(200, TicketPageSchema)
def list_tickets(query: dict[str, Any]) -> Response:
    """Return a page of the organisation's tickets, newest first."""
    return jsonify(read_ticket_page(get_actor(), query))


@blueprint.get("/tickets/<uuid:ticket_id>")
@require_policy(TICKETS_POLICY)
@blueprint.response(200, TicketDetailSchema)
def get_ticket(ticket_id: UUID) -> Response:
    """Return a ticket with its timeline."""
    return jsonify(read_ticket_detail(get_actor(), ticket_id))
