"""Converts the device time of a submission to server time, and decides whether it is late."""

from datetime import datetime, timedelta
from typing import NamedTuple, Protocol

# A measured skew includes the request's transit time.
MAX_TRANSIT_TIME = timedelta(minutes=1)


class VisitBounds(Protocol):
    @property
    def starts_at(self) -> datetime: ...

    @property
    def ends_at(self) -> datetime: ...


class SubmissionTime(NamedTuple):
    submitted_at: datetime
    is_late: bool


def resolve_submission_time(
    device_time: datetime,
    visit: VisitBounds,
    *,
    request_skew: timedelta,
    check_in_skew: timedelta,
    now: datetime,
) -> SubmissionTime:
    """Correct `device_time` by `request_skew`, unless the clock was changed before the request.

    A skew is plausible if it gives a time from `visit.starts_at` to `now`. The result is late only
    if every plausible skew makes it late. With none, it is `now` and not late.
    """
    min_skew, max_skew = device_time - now, device_time - visit.starts_at
    candidate_skews = [request_skew]
    was_clock_corrected = abs(request_skew) < abs(check_in_skew)
    if was_clock_corrected:
        candidate_skews.append(check_in_skew)
    if abs(request_skew) <= MAX_TRANSIT_TIME or not min_skew <= request_skew <= max_skew:
        candidate_skews.append(timedelta())

    times = [device_time - skew for skew in candidate_skews if min_skew <= skew <= max_skew]
    results = [SubmissionTime(time, is_late=time >= visit.ends_at) for time in times]
    fallback = SubmissionTime(now, is_late=False)
    return min(results, key=lambda result: result.is_late, default=fallback)
