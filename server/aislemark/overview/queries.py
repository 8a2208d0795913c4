"""The figures of a manager's Home whose audits are not replicated to the manager's phone."""

from uuid import UUID

from sqlalchemy import and_, func, select

from aislemark.audit_history.filters import INCLUSION_CONDITIONS, Inclusion, build_audit_conditions
from aislemark.audit_history.periods import PeriodPreset
from aislemark.audits.models import Audit
from aislemark.audits.schemas import AuditSummarySchema
from aislemark.extensions import db
from aislemark.models import JsonObject
from aislemark.sync.collection import fetch_json_objects, select_schema_columns

MAX_REJECTED_AUDIT_COUNT = 50
# The app opens the audit history with the same filters, so the figure matches its list.
MAJOR_FINDING_FILTERS = {
    "period": PeriodPreset.LAST_7_DAYS,
    "inclusion": Inclusion.COUNTED,
    "has_major_fails": True,
}


def read_overview(organisation_id: UUID) -> JsonObject:
    audit_count, finding_count = db.session.execute(
        select(func.count(), func.coalesce(func.sum(Audit.major_fails), 0)).where(
            *build_audit_conditions(organisation_id, MAJOR_FINDING_FILTERS)
        )
    ).one()
    is_rejected = and_(
        Audit.organisation_id == organisation_id, INCLUSION_CONDITIONS[Inclusion.REJECTED]
    )
    rejected_audits = fetch_json_objects(
        select_schema_columns(Audit, AuditSummarySchema)
        .where(is_rejected)
        .order_by(Audit.reviewed_at, Audit.id)
        .limit(MAX_REJECTED_AUDIT_COUNT)
    )
    return {
        "majorFindingCount": finding_count,
        "majorFindingAuditCount": audit_count,
        "oldestRejectedAudits": rejected_audits,
        "rejectedAuditCount": db.session.scalar(select(func.count()).where(is_rejected)),
    }
