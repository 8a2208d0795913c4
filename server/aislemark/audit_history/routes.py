from typing import Any

from flask import Response, jsonify
from flask_smorest import Blueprint

from aislemark.access.actor import get_actor
from aislemark.access.policy import require_policy
from aislemark.audit_history.filters import build_audit_conditions
from aislemark.audit_history.schemas import (
    AuditHistoryItemSchema,
    AuditHistoryPageSchema,
    AuditHistoryQuerySchema,
)
from aislemark.audits.access import AUDIT_READ_POLICY, build_read_condition
from aislemark.audits.models import Audit
from aislemark.pagination import read_page
from aislemark.sync.collection import select_schema_columns

blueprint = Blueprint("audit_history", __name__)


@blueprint.get("/audits")
@require_policy(AUDIT_READ_POLICY)
@blueprint.arguments(AuditHistoryQuerySchema, location="query")
@blueprint.response(200, AuditHistoryPageSchema)
def list_audits(query: dict[str, Any]) -> Response:
    """Return summaries of the audits that the user may read, archived ones too, newest first."""
    actor = get_actor()
    statement = select_schema_columns(Audit, AuditHistoryItemSchema).where(
        build_read_condition(actor), *build_audit_conditions(actor.organisation_id, query)
    )
    return jsonify(read_page(statement, Audit.submitted_at, Audit.id, query))
