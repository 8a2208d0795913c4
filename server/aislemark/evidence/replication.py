"""Derives evidence flags during a reviewer's pull, so that submitting an audit costs nothing."""

from collections.abc import Mapping
from functools import cached_property
from typing import Any

from sqlalchemy import Row, Select, and_, func, select
from sqlalchemy.orm import aliased

from aislemark.access.actor import Permissions
from aislemark.access.roles import Module
from aislemark.audits.models import AWAITING_REVIEW_STATUSES, Audit
from aislemark.evidence import audit_flags
from aislemark.evidence.photo_flags import read_photo_flags
from aislemark.evidence.schemas import AuditEvidenceSchema
from aislemark.extensions import db
from aislemark.models import JsonObject
from aislemark.sync.collection import Collection
from aislemark.sync.scopes import ACTOR_ID, Scope
from aislemark.visits.geofence import MAX_ACCURACY_M
from aislemark.visits.models import CheckIn

AuditCheckIn = aliased(CheckIn, name="check_in")
PreviousCheckIn = aliased(CheckIn, name="previous_check_in")

# A failed attempt counts too, if it was accurate: it also shows where the auditor was.
PREVIOUS_CHECK_IN_ID = (
    select(CheckIn.id)
    .where(
        CheckIn.user_id == AuditCheckIn.user_id,
        CheckIn.visit_date.between(AuditCheckIn.visit_date - 1, AuditCheckIn.visit_date + 1),
        CheckIn.at < AuditCheckIn.at,
        CheckIn.accuracy_m <= MAX_ACCURACY_M,
    )
    .order_by(CheckIn.at.desc())
    .limit(1)
    .correlate(AuditCheckIn)
    .scalar_subquery()
)
SELECT_AUDIT_MEASUREMENTS = (
    select(
        Audit.id,
        Audit.updated_at,
        Audit.clock_skew_seconds,
        (Audit.submitted_at - Audit.started_at).label("duration"),
        func.jsonb_array_length(Audit.answers).label("question_count"),
        AuditCheckIn,
        PreviousCheckIn,
    )
    .join_from(Audit, AuditCheckIn, AuditCheckIn.id == Audit.check_in_id)
    .outerjoin(PreviousCheckIn, PreviousCheckIn.id == PREVIOUS_CHECK_IN_ID)
)


def list_audit_flags(row: Row[*tuple[Any, ...]]) -> list[JsonObject]:
    flags = (
        audit_flags.detect_mock_location(row.check_in),
        audit_flags.detect_impossible_travel(row.check_in, row.previous_check_in),
        audit_flags.detect_clock_skew(row.check_in.clock_skew_seconds, row.clock_skew_seconds),
        audit_flags.detect_short_audit(row.duration, row.question_count),
    )
    return [flag for flag in flags if flag]


class EvidenceCollection(Collection):
    """Has no table: each record takes the ID and the revision of its audit."""

    @cached_property
    def select_statement(self) -> Select[*tuple[Any, ...]]:
        return SELECT_AUDIT_MEASUREMENTS

    def fetch_records(
        self, statement: Select[*tuple[Any, ...]], parameters: Mapping[str, object]
    ) -> list[JsonObject]:
        rows = db.session.execute(statement, parameters).all()
        photo_flags = read_photo_flags([row.id for row in rows])
        return [
            {
                "id": row.id,
                "updatedAt": row.updated_at,
                "flags": list_audit_flags(row) + photo_flags[row.id],
            }
            for row in rows
        ]


def build_evidence_scope(permissions: Permissions) -> Scope:
    if not permissions.has_module(Module.QC):
        return None
    return and_(
        Audit.status.in_(AWAITING_REVIEW_STATUSES),
        Audit.archived_at.is_(None),
        Audit.auditor_id != ACTOR_ID,
    )


AUDIT_EVIDENCE = EvidenceCollection(
    "auditEvidence", Audit, AuditEvidenceSchema, build_evidence_scope, page_weight=5
)
