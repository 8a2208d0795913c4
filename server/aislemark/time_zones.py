"""Time-zone arithmetic, which stays on the server because phones lack some zones."""

from datetime import UTC, date, datetime, time, timedelta
from functools import cache
from importlib.resources import files
from typing import Any
from zoneinfo import ZoneInfo

from marshmallow import ValidationError, fields

from aislemark.clock import get_current_time


@cache
def load_time_zone_names() -> dict[str, str]:
    """Return the IANA names, keyed by their lower-case form."""
    names = (files("tzdata") / "zones").read_text("utf-8").split()
    return {name.lower(): name for name in names}


class TimeZoneName(fields.String):
    """An IANA time zone name in any letter case, loaded in its canonical spelling."""

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        name = load_time_zone_names().get(super()._deserialize(*args, **kwargs).strip().lower())
        if name is None:
            raise ValidationError("Must be an IANA time zone, such as Europe/London.")
        return name


def calculate_day_bounds(day: date, time_zone: str) -> tuple[datetime, datetime]:
    """Return the UTC instants at which `day` starts and ends (exclusive) in `time_zone`."""
    zone = ZoneInfo(time_zone)
    starts_at = datetime.combine(day, time.min, zone)
    ends_at = datetime.combine(day + timedelta(days=1), time.min, zone)
    return starts_at.astimezone(UTC), ends_at.astimezone(UTC)


def get_current_date(time_zone: str) -> date:
    return get_current_time().astimezone(ZoneInfo(time_zone)).date()
