from datetime import timedelta
from math import degrees

from aislemark.extensions import db
from aislemark.models import JsonObject
from aislemark.stores.models import Store
from aislemark.visits.geofence import EARTH_RADIUS_M, Geofence, Position, evaluate_geofence
from aislemark.visits.models import CheckIn, Visit
from dev.seed.context import SeedContext


def offset_latitude(lat: float, distance_m: float) -> float:
    return lat + degrees(distance_m / EARTH_RADIUS_M)


def build_check_in(
    context: SeedContext, visit: Visit, outcome: JsonObject, attempt: JsonObject
) -> CheckIn:
    store = db.session.get_one(Store, visit.store_id)
    store_lat = offset_latitude(store.lat, outcome.get("geofenceOffsetM", 0))
    position = Position(
        offset_latitude(store_lat, attempt["distanceM"]), store.lng, outcome["accuracyM"]
    )
    result = evaluate_geofence(position, Geofence(store_lat, store.lng, store.radius_m))
    received_at = outcome["checkedInAt"] - timedelta(minutes=attempt["minutesEarlier"])
    clock_skew = timedelta(minutes=outcome.get("clockSkewMinutes", 0))
    return context.build_record(
        CheckIn,
        f"{visit.id}/{attempt['minutesEarlier']}",
        visit_id=visit.id,
        visit_date=visit.date,
        store_id=store.id,
        user_id=visit.assignee_id,
        is_mocked=outcome.get("isMocked", False),
        store_lat=store_lat,
        store_lng=store.lng,
        store_radius_m=store.radius_m,
        at=received_at + clock_skew,
        clock_skew_seconds=clock_skew.total_seconds(),
        received_at=received_at,
        **position._asdict(),
        **result._asdict(),
    )
