from uuid import UUID

from flask import Response, jsonify
from flask_smorest import Blueprint

from aislemark.access.actor import get_actor
from aislemark.access.policy import require_policy
from aislemark.audits.access import AUDIT_READ_POLICY
from aislemark.audits.queries import count_recent_audits, read_audit
from aislemark.audits.schemas import AuditCountSchema, AuditSchema

blueprint = Blueprint("audits", __name__)


@blueprint.get("/audits/<uuid:audit_id>")
@require_policy(AUDIT_READ_POLICY)
@blueprint.response(200, AuditSchema)
def get_audit(audit_id: UUID) -> Response:
    """Return an audit of any age to its auditor, a reviewer or a manager."""
    return jsonify(read_audit(get_actor(), audit_id))


@blueprint.get("/recent-audit-count")
@require_policy(AUDIT_READ_POLICY)
@blueprint.response(200, AuditCountSchema)
def get_recent_audit_count() -> dict[str, int]:
    """Count the unarchived audits of the last 7 days that the user may read."""
    return {"audit_count": count_recent_audits(get_actor())}
