from collections.abc import Callable, Iterator
from typing import Any

from flask import Response, stream_with_context
from flask_smorest import Blueprint

from aislemark.access.actor import get_actor
from aislemark.access.policy import Policy, require_policy
from aislemark.access.roles import Module
from aislemark.audit_history.schemas import AuditFilterSchema
from aislemark.exports.csv_stream import Export, stream_csv
from aislemark.exports.findings import stream_findings_csv
from aislemark.exports.statements import (
    select_audit_export,
    select_audit_rows,
    select_ticket_export,
)
from aislemark.insights.access import INSIGHTS_POLICY
from aislemark.organisations.service import read_time_zone
from aislemark.tickets.schemas import TicketFilterSchema

blueprint = Blueprint("exports", __name__, url_prefix="/exports")

CSV_BODY = {"type": "string", "format": "binary"}


def create_csv_response(
    export: Export,
    file_name: str,
    stream_rows: Callable[[Export, str], Iterator[bytes]] = stream_csv,
) -> Response:
    chunks = stream_rows(export, read_time_zone(get_actor().organisation_id))
    response = Response(stream_with_context(chunks), mimetype="text/csv")
    response.headers.set("Content-Disposition", "attachment", filename=file_name)
    return response


@blueprint.get("/audits")
@require_policy(INSIGHTS_POLICY)
@blueprint.arguments(AuditFilterSchema, location="query")
@blueprint.response(200, CSV_BODY, content_type="text/csv")
def export_audits(filters: dict[str, Any]) -> Response:
    """Stream one row for each matching audit."""
    export = select_audit_export(get_actor().organisation_id, filters)
    return create_csv_response(export, "audits.csv")


@blueprint.get("/findings")
@require_policy(INSIGHTS_POLICY)
@blueprint.arguments(AuditFilterSchema, location="query")
@blueprint.response(200, CSV_BODY, content_type="text/csv")
def export_findings(filters: dict[str, Any]) -> Response:
    """Stream one row for each "no" answer of the matching audits."""
    export = select_audit_rows(get_actor().organisation_id, filters)
    return create_csv_response(export, "findings.csv", stream_findings_csv)


@blueprint.get("/tickets")
@require_policy(INSIGHTS_POLICY)
@blueprint.arguments(TicketFilterSchema, location="query")
@blueprint.response(200, CSV_BODY, content_type="text/csv")
def export_tickets(filters: dict[str, Any]) -> Response:
    """Stream one row for each matching ticket. It requires the tickets module too."""
    actor = get_actor()
    Policy(modules=[Module.TICKETS]).check_actor(actor)
    return create_csv_response(select_ticket_export(actor.organisation_id, filters), "tickets.csv")
