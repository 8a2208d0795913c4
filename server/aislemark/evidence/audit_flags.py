"""Flags about an audit's check-in and timing. docs/evidence-flags.md explains the thresholds."""

from datetime import timedelta

from aislemark.evidence.schemas import FlagKind
from aislemark.models import JsonObject
from aislemark.visits.geofence import Position, calculate_haversine_meters
from aislemark.visits.models import CheckIn

MAX_CLOCK_SKEW = timedelta(minutes=15)
MIN_DURATION_PER_QUESTION = timedelta(seconds=5)
POSITION_TOLERANCE_KM = 2
MAX_GROUND_SPEED_KMH = 200
MAX_FLIGHT_SPEED_KMH = 900
MIN_AIRPORT_HOURS = 1


def detect_mock_location(check_in: CheckIn) -> JsonObject | None:
    return {"kind": FlagKind.MOCK_LOCATION} if check_in.is_mocked else None


def calculate_min_travel_seconds(distance_m: float) -> float:
    distance_km = max(distance_m / 1000 - POSITION_TOLERANCE_KM, 0)
    ground_hours = distance_km / MAX_GROUND_SPEED_KMH
    flight_hours = MIN_AIRPORT_HOURS + distance_km / MAX_FLIGHT_SPEED_KMH
    return timedelta(hours=min(ground_hours, flight_hours)).total_seconds()


def detect_impossible_travel(check_in: CheckIn, previous: CheckIn | None) -> JsonObject | None:
    if previous is None:
        return None
    distance_m = calculate_haversine_meters(
        Position(previous.lat, previous.lng, previous.accuracy_m),
        Position(check_in.lat, check_in.lng, check_in.accuracy_m),
    )
    device_seconds = (check_in.at - previous.at).total_seconds()
    skew_change_seconds = check_in.clock_skew_seconds - previous.clock_skew_seconds
    # A clock change may have come before or after `check_in`, so the longer interval applies.
    seconds = max(device_seconds, device_seconds - skew_change_seconds)
    if seconds >= calculate_min_travel_seconds(distance_m):
        return None
    return {"kind": FlagKind.IMPOSSIBLE_TRAVEL, "distanceM": distance_m, "seconds": seconds}


def detect_clock_skew(*skews_seconds: float) -> JsonObject | None:
    seconds = max(skews_seconds, key=abs)
    if abs(seconds) <= MAX_CLOCK_SKEW.total_seconds():
        return None
    return {"kind": FlagKind.CLOCK_SKEW, "seconds": seconds}


def detect_short_audit(duration: timedelta, question_count: int) -> JsonObject | None:
    if duration >= question_count * MIN_DURATION_PER_QUESTION:
        return None
    return {"kind": FlagKind.SHORT_AUDIT, "seconds": duration.total_seconds()}
