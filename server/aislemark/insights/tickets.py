"""The ticket backlog and the time to resolve. Tickets have no template to filter by."""

from datetime import timedelta

from sqlalchemy import func, select

from aislemark.extensions import db
from aislemark.filters import Condition
from aislemark.insights.scope import InsightScope
from aislemark.models import JsonObject
from aislemark.tickets.filters import build_overdue_condition, build_ticket_conditions
from aislemark.tickets.models import Ticket, TicketStatus


def build_scope_conditions(scope: InsightScope, **ticket_filters: object) -> list[Condition]:
    filters = {"region": scope.filters.get("region"), "archived": False, **ticket_filters}
    return build_ticket_conditions(scope.organisation_id, filters)


def read_ticket_backlog(scope: InsightScope) -> JsonObject:
    """Count the tickets that are unresolved now, whatever the period."""
    statement = select(
        func.count().filter(Ticket.status == TicketStatus.OPEN).label("open_count"),
        func.count().filter(Ticket.status == TicketStatus.IN_PROGRESS).label("in_progress_count"),
        func.count().filter(Ticket.assignee_id.is_(None)).label("unassigned_count"),
        func.count().filter(build_overdue_condition()).label("overdue_count"),
    ).where(*build_scope_conditions(scope, status="unresolved"))
    return dict(db.session.execute(statement).mappings().one())


def read_resolution_times(scope: InsightScope) -> list[JsonObject]:
    """Return the median of the tickets resolved in the period: overall, then by priority."""
    duration = func.greatest(Ticket.resolved_at - Ticket.created_at, timedelta(0))
    median_duration = func.percentile_cont(0.5).within_group(duration)
    statement = (
        select(
            Ticket.priority,
            func.count().label("ticket_count"),
            func.extract("epoch", median_duration).label("median_seconds"),
        )
        .where(
            *build_scope_conditions(
                scope, resolved_from=scope.period.date_from, resolved_to=scope.period.date_to
            )
        )
        .group_by(func.rollup(Ticket.priority))
        .having(func.count() > 0)
        .order_by(Ticket.priority.desc().nulls_first())
    )
    return [dict(row) for row in db.session.execute(statement).mappings()]
