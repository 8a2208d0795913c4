"""The average score, its trend, and the audits that it leaves out."""

from dataclasses import replace
from datetime import timedelta
from decimal import Decimal
from math import ceil
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Numeric, exists, func, select
from sqlalchemy.dialects.postgresql import array

from aislemark.audit_history.filters import INCLUSION_CONDITIONS, Inclusion
from aislemark.audit_history.periods import Period
from aislemark.audits.models import Audit
from aislemark.extensions import db
from aislemark.insights.scope import InsightScope
from aislemark.models import JsonObject

MAX_DAILY_INTERVAL_COUNT = 31
MAX_INTERVAL_COUNT = 53
DAYS_PER_WEEK = 7

# `numeric` keeps the mean exact, so that it rounds half up as an audit's own score does.
AVERAGE_SCORE = func.avg(Audit.score_pct.cast(Numeric))


def round_pct(pct: ColumnElement[Any]) -> ColumnElement[Decimal]:
    return func.round(pct, 1)


def has_any_audit(organisation_id: UUID) -> bool:
    statement = select(exists().where(Audit.organisation_id == organisation_id))
    return db.session.execute(statement).scalar_one()


def read_score_totals(scope: InsightScope) -> JsonObject:
    is_counted = INCLUSION_CONDITIONS[Inclusion.COUNTED]
    statement = select(
        round_pct(AVERAGE_SCORE.filter(is_counted)).label("average_pct"),
        func.coalesce(func.sum(Audit.major_fails).filter(is_counted), 0).label("major_fails"),
        *(
            func.count().filter(condition).label(f"{inclusion}_count")
            for inclusion, condition in INCLUSION_CONDITIONS.items()
        ),
    ).where(*scope.audit_conditions)
    return dict(db.session.execute(statement).mappings().one())


def split_period(period: Period) -> list[Period]:
    """Split `period` into days, or into equal multiples of a week; the last may be shorter."""
    interval_days = 1
    if period.day_count > MAX_DAILY_INTERVAL_COUNT:
        interval_days = DAYS_PER_WEEK * ceil(period.day_count / DAYS_PER_WEEK / MAX_INTERVAL_COUNT)
    offsets = range(0, period.day_count, interval_days)
    first_days = [period.date_from + timedelta(days=offset) for offset in offsets]
    last_days = [day - timedelta(days=1) for day in first_days[1:]] + [period.date_to]
    return [
        replace(period, date_from=first_day, date_to=last_day)
        for first_day, last_day in zip(first_days, last_days, strict=True)
    ]


def read_score_trend(scope: InsightScope) -> list[JsonObject]:
    """Return a point for each interval of the period that has a counted audit, oldest first."""
    intervals = split_period(scope.period)
    start_times = array([interval.starts_at for interval in intervals])
    interval_index = (func.width_bucket(Audit.submitted_at, start_times) - 1).label(
        "interval_index"
    )
    statement = (
        select(interval_index, round_pct(AVERAGE_SCORE), func.count())
        .where(*scope.counted_audit_conditions)
        .group_by(interval_index.name)
        .order_by(interval_index.name)
    )
    return [
        {
            "date_from": intervals[index].date_from,
            "date_to": intervals[index].date_to,
            "average_pct": average_pct,
            "audit_count": audit_count,
        }
        for index, average_pct, audit_count in db.session.execute(statement)
    ]
