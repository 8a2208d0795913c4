from aislemark.clock import get_current_time
from tests.support.factories import StoreFactory


def build_check_in_payload(visit, **overrides):
    return {
        "visitId": visit.id,
        "lat": StoreFactory.lat,
        "lng": StoreFactory.lng,
        "accuracyM": 12,
        "storeLat": StoreFactory.lat,
        "storeLng": StoreFactory.lng,
        "storeRadiusM": 150,
        "at": get_current_time(),
        **overrides,
    }
