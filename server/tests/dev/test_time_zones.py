import json

from aislemark.time_zones import load_time_zone_names
from dev.time_zones import TIME_ZONES_PATH


def test_server_accepts_every_time_zone_that_the_app_offers():
    app_time_zones = json.loads(TIME_ZONES_PATH.read_bytes()).keys()

    assert app_time_zones - load_time_zone_names().values() == set()
