"""Visit completion: the share of due visits that were audited on their date."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import func, or_, select

from aislemark.audits.models import Audit
from aislemark.clock import get_current_time
from aislemark.extensions import db
from aislemark.filters import Condition
from aislemark.insights.ranking import Ranking
from aislemark.insights.scope import InsightScope
from aislemark.models import JsonObject
from aislemark.pagination import read_page
from aislemark.users.models import User
from aislemark.visits.models import Visit, VisitStatus

IS_DONE = Visit.status == VisitStatus.AUDITED
VISIT_COUNTS = (func.count().label("due_count"), func.count().filter(IS_DONE).label("done_count"))


def build_due_conditions(scope: InsightScope) -> list[Condition]:
    """A visit is due once it is audited or its date has ended, unless it was cancelled."""
    return [
        *scope.build_conditions(Visit),
        Visit.date.between(scope.period.date_from, scope.period.date_to),
        Visit.cancelled_at.is_(None),
        or_(IS_DONE, Visit.ends_at <= get_current_time()),
    ]


def read_visit_totals(scope: InsightScope) -> JsonObject:
    statement = select(*VISIT_COUNTS).where(*build_due_conditions(scope))
    return dict(db.session.execute(statement).mappings().one())


def rank_auditors(scope: InsightScope) -> Ranking:
    """Order the assignees of due visits by their completion rate, lowest first."""
    totals = (
        select(Visit.assignee_id.label("id"), *VISIT_COUNTS)
        .where(*build_due_conditions(scope))
        .group_by(Visit.assignee_id)
        .subquery()
    )
    return (
        select(totals, User.name)
        .join_from(totals, User, User.id == totals.c.id)
        .order_by(totals.c.done_count / totals.c.due_count, User.name, User.id)
    )


def read_due_visit_page(scope: InsightScope, query: Mapping[str, Any]) -> JsonObject:
    statement = select(
        Visit.id,
        Visit.date,
        Visit.starts_at.label("startsAt"),
        Visit.store_id.label("storeId"),
        Visit.assignee_id.label("assigneeId"),
        IS_DONE.label("isDone"),
        select(Audit.id).where(Audit.visit_id == Visit.id).label("auditId"),
    ).where(*build_due_conditions(scope))
    if "assignee_id" in query:
        statement = statement.where(Visit.assignee_id == query["assignee_id"])
    if "is_done" in query:
        statement = statement.where(IS_DONE if query["is_done"] else ~IS_DONE)
    return read_page(statement, Visit.starts_at, Visit.id, query)
