"""Rankings of stores."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.dialects.postgresql import distinct_on

from aislemark.audit_history.filters import build_region_conditions, build_template_conditions
from aislemark.audits.embedded_records import select_previous_audit
from aislemark.audits.models import Audit
from aislemark.clock import get_current_time
from aislemark.extensions import db
from aislemark.insights.ranking import Ranking
from aislemark.insights.scope import InsightScope
from aislemark.insights.scores import AVERAGE_SCORE, round_pct
from aislemark.stores.models import Store

UNAUDITED_DAY_COUNT = 30


def rank_stores(scope: InsightScope) -> Ranking:
    """Order the audited stores by their average score, lowest first."""
    totals = (
        select(
            Audit.store_id.label("id"),
            round_pct(AVERAGE_SCORE).label("average_pct"),
            func.count().label("audit_count"),
        )
        .where(*scope.counted_audit_conditions)
        .group_by(Audit.store_id)
        .subquery()
    )
    return (
        select(totals, Store.name, Store.code)
        .join_from(totals, Store, Store.id == totals.c.id)
        .order_by(totals.c.average_pct, Store.name, Store.id)
    )


def count_repeat_findings(scope: InsightScope, store_ids: list[UUID]) -> dict[UUID, int]:
    """Count the findings of each store's latest counted audit that its previous audit has too."""
    latest_audit_ids = (
        select(Audit.id)
        .where(Audit.store_id.in_(store_ids), *scope.counted_audit_conditions)
        .ext(distinct_on(Audit.store_id))
        .order_by(Audit.store_id, Audit.submitted_at.desc())
        .correlate(None)
    )
    statement = select(Audit.store_id, Audit.failed_question_ids, select_previous_audit())
    rows = db.session.execute(statement.where(Audit.id.in_(latest_audit_ids)))
    return {
        store_id: len(set(map(UUID, previous_audit["failedQuestionIds"])) & set(failed_ids))
        for store_id, failed_ids, previous_audit in rows
        if previous_audit
    }


def rank_unaudited_stores(scope: InsightScope) -> Ranking:
    """Order the active stores without a recent audit at the period's end, least recent first."""
    last_audit = (
        select(func.max(Audit.submitted_at).label("last_audited_at"))
        .where(
            Audit.store_id == Store.id,
            Audit.submitted_at < scope.period.ends_at,
            Audit.archived_at.is_(None),
            *build_template_conditions(Audit.template_id, scope.organisation_id, scope.filters),
        )
        .lateral()
    )
    last_audited_at = last_audit.c.last_audited_at
    reference_time = min(scope.period.ends_at, get_current_time())
    cutoff_time = reference_time - timedelta(days=UNAUDITED_DAY_COUNT)
    return (
        select(Store.id, Store.name, Store.code, last_audited_at)
        .join_from(Store, last_audit, or_(last_audited_at.is_(None), last_audited_at < cutoff_time))
        .where(
            Store.organisation_id == scope.organisation_id,
            Store.active,
            *build_region_conditions(Store.id, scope.organisation_id, scope.filters),
        )
        .order_by(last_audited_at.nulls_first(), Store.name, Store.id)
    )
