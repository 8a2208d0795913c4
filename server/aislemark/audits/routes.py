from uuid import UUID

from flask import Response, jsonify
from flask_smorest import Blueprint

from aislemark.access.actor import get_actor
from aislemark.access.policy import Policy, require_policy
from aislemark.access.roles import Module
from aislemark.audits.queries import count_recent_audits, read_audit
from aislemark.audits.schemas import AuditCountSchema, AuditSchema

blueprint = Blueprint("audits", __name__)

READ_POLICY = Policy(modules=[Module.AUDITS, Module.QC, Module.INSIGHTS])


@blueprint.get("/audits/<uuid:audit_id>")
@require_policy(READ_POLICY)
@blueprint.response(200, AuditSchema)
def get_audit(audit_id: UUID) -> Response:
    """Return an audit of any age to its auditor, a reviewer or a manager."""
    return jsonify(read_audit(get_actor(), audit_id))


@blueprint.get("/recent-audit-count")
@require_policy(READ_POLICY)
@blueprint.response(200, AuditCountSchema)
def get_recent_audit_count() -> dict[str, int]:
    """Count the unarchived audits of the last 7 days that the user may read."""
    return {"audit_count": count_recent_audits(get_actor())}
