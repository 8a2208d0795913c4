"""Ranges of calendar dates in the organisation's time zone."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, and_

from aislemark.time_zones import calculate_day_bounds, get_current_date


class PeriodPreset(StrEnum):
    LAST_7_DAYS = auto()
    LAST_4_WEEKS = auto()
    LAST_8_WEEKS = auto()
    LAST_52_WEEKS = auto()
    THIS_MONTH = auto()
    LAST_MONTH = auto()


TRAILING_DAY_COUNTS = {
    PeriodPreset.LAST_7_DAYS: 7,
    PeriodPreset.LAST_4_WEEKS: 4 * 7,
    PeriodPreset.LAST_8_WEEKS: 8 * 7,
    PeriodPreset.LAST_52_WEEKS: 52 * 7,
}


@dataclass(frozen=True)
class Period:
    """`date_from` and `date_to` are inclusive; `ends_at` is exclusive."""

    date_from: date
    date_to: date
    time_zone: str

    @property
    def day_count(self) -> int:
        return (self.date_to - self.date_from).days + 1

    @property
    def starts_at(self) -> datetime:
        return calculate_day_bounds(self.date_from, self.time_zone)[0]

    @property
    def ends_at(self) -> datetime:
        return calculate_day_bounds(self.date_to, self.time_zone)[1]

    def build_condition(self, time_column: SQLColumnExpression[Any]) -> ColumnElement[bool]:
        return and_(time_column >= self.starts_at, time_column < self.ends_at)


def resolve_preset(preset: PeriodPreset, time_zone: str) -> Period:
    today = get_current_date(time_zone)
    if preset == PeriodPreset.THIS_MONTH:
        return Period(today.replace(day=1), today, time_zone)
    if preset == PeriodPreset.LAST_MONTH:
        month_end = today.replace(day=1) - timedelta(days=1)
        return Period(month_end.replace(day=1), month_end, time_zone)
    return Period(today - timedelta(days=TRAILING_DAY_COUNTS[preset] - 1), today, time_zone)


def resolve_period(filters: Mapping[str, Any], time_zone: str) -> Period | None:
    """Return the period of a loaded `ScopeFilterSchema`, or None if it has none."""
    if "period" in filters:
        return resolve_preset(filters["period"], time_zone)
    if "date_from" in filters:
        return Period(filters["date_from"], filters["date_to"], time_zone)
    return None
