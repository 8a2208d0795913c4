"""Time-zone arithmetic, which stays on the server because phones lack some zones."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def calculate_day_bounds(day: date, time_zone: str) -> tuple[datetime, datetime]:
    """Return the UTC instants at which `day` starts and ends (exclusive) in `time_zone`."""
    zone = ZoneInfo(time_zone)
    starts_at = datetime.combine(day, time.min, zone)
    ends_at = datetime.combine(day + timedelta(days=1), time.min, zone)
    return starts_at.astimezone(UTC), ends_at.astimezone(UTC)
