from datetime import UTC, datetime, timedelta

import pytest

from aislemark.audits.submission_time import resolve_submission_time
from aislemark.visits.models import Visit


def get_time(hour):
    """Return the instant `hour` hours after the start of the visit's date."""
    return datetime(2027, 1, 8, tzinfo=UTC) + timedelta(hours=hour)


@pytest.mark.parametrize(
    ("device_hour", "request_skew_hours", "check_in_skew_hours", "now_hour", "expected"),
    [
        pytest.param(10, 0, 0, 60, (10, False), id="synced two days later"),
        pytest.param(24, 0, 0, 60, (24, True), id="submitted at the end of the date"),
        pytest.param(25, 5, 5, 21, (20, False), id="clock ahead throughout"),
        pytest.param(10, -24, 0, 34, (34, True), id="clock set back to the visit date"),
        pytest.param(25, 0, 5, 33, (20, False), id="fast clock corrected after the submission"),
        pytest.param(20, 0, 5, 33, (20, False), id="fast clock corrected before the submission"),
        pytest.param(40, 0, 5, 41, (40, True), id="late with either skew"),
        pytest.param(82, 0, 0, 30, (30, False), id="fast clock corrected before any request"),
        pytest.param(
            -499_000, 0, 0, 30, (30, False), id="clock at 1970 corrected before the request"
        ),
        pytest.param(10, -499_000, 0, 60, (10, False), id="clock reset to 1970 afterwards"),
        pytest.param(10, 72, 0, 60, (10, False), id="clock set ahead afterwards"),
        pytest.param(23.999, -0.005, 0, 25, (23.999, False), id="slow request at midnight"),
    ],
)
def test_device_time_is_corrected_by_a_plausible_skew(
    device_hour, request_skew_hours, check_in_skew_hours, now_hour, expected
):
    expected_hour, is_late = expected

    result = resolve_submission_time(
        get_time(device_hour),
        Visit(starts_at=get_time(0), ends_at=get_time(24)),
        request_skew=timedelta(hours=request_skew_hours),
        check_in_skew=timedelta(hours=check_in_skew_hours),
        now=get_time(now_hour),
    )

    assert result == (get_time(expected_hour), is_late)
