from operator import itemgetter

import pytest

from aislemark.visits.geofence import Geofence, Position, evaluate_geofence
from tests.support.vectors import load_vectors


@pytest.mark.parametrize("vector", load_vectors("distances"), ids=itemgetter("name"))
def test_geofence_matches_shared_vector(vector):
    position, store, expected = vector["position"], vector["store"], vector["expected"]

    result = evaluate_geofence(
        Position(position["lat"], position["lng"], position["accuracyM"]),
        Geofence(store["lat"], store["lng"], store["radiusM"]),
    )

    assert result == (expected["distanceM"], expected["passed"])
