"""The check-in rule. `contract/vectors/distances.json` keeps it equal to the app's."""

from math import asin, cos, floor, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_M = 6_371_000
MAX_ACCURACY_M = 100


class Position(NamedTuple):
    lat: float
    lng: float
    accuracy_m: float


class Geofence(NamedTuple):
    lat: float
    lng: float
    radius_m: int


class GeofenceResult(NamedTuple):
    distance_m: float
    passed: bool


def calculate_haversine_meters(position: Position, target: Geofence | Position) -> float:
    """Return the distance from `position` to the centre of `target`, rounded to a centimetre.

    Trigonometric functions differ in their last bits between platforms. Without rounding, the
    phone and the server could disagree about a position that is exactly on the boundary.
    """
    latitude_term = sin(radians(target.lat - position.lat) / 2) ** 2
    longitude_term = sin(radians(target.lng - position.lng) / 2) ** 2
    haversine = (
        latitude_term + cos(radians(position.lat)) * cos(radians(target.lat)) * longitude_term
    )
    distance_m = 2 * EARTH_RADIUS_M * asin(sqrt(min(haversine, 1)))
    return floor(distance_m * 100 + 0.5) / 100


def evaluate_geofence(position: Position, geofence: Geofence) -> GeofenceResult:
    distance_m = calculate_haversine_meters(position, geofence)
    passed = distance_m <= geofence.radius_m and position.accuracy_m <= MAX_ACCURACY_M
    return GeofenceResult(distance_m, passed)
