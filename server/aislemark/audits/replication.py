from datetime import timedelta

from sqlalchemy import and_, inspect, or_
from sqlalchemy.orm import deferred

from aislemark.access.actor import Permissions
from aislemark.access.roles import Module
from aislemark.audits.embedded_records import select_check_in, select_previous_audit
from aislemark.audits.models import AWAITING_REVIEW_STATUSES, Audit, AuditStatus
from aislemark.audits.schemas import AuditSchema
from aislemark.sync.collection import Collection
from aislemark.sync.scopes import ACTOR_ID, Scope, bind_retention_start

AUDIT_RETENTION = timedelta(days=30)

# A reviewer's phone has neither check-ins nor earlier audits, so each audit record embeds its own.
inspect(Audit).add_property("check_in", deferred(select_check_in()))
inspect(Audit).add_property("previous_audit", deferred(select_previous_audit()))


def build_audit_scope(permissions: Permissions) -> Scope:
    is_active = Audit.archived_at.is_(None)
    conditions = []
    if permissions.has_module(Module.AUDITS):
        is_recent = Audit.submitted_at >= bind_retention_start(AUDIT_RETENTION)
        is_unfinished = and_(Audit.status != AuditStatus.APPROVED, is_active)
        conditions.append(and_(Audit.auditor_id == ACTOR_ID, or_(is_recent, is_unfinished)))
    if permissions.has_module(Module.QC):
        conditions.append(and_(Audit.status.in_(AWAITING_REVIEW_STATUSES), is_active))
    return or_(*conditions) if conditions else None


AUDITS = Collection("audits", Audit, AuditSchema, build_audit_scope, page_weight=25)
