from datetime import timedelta

import pytest

from aislemark.access.roles import Role
from aislemark.clock import get_current_time
from aislemark.stores.models import DEFAULT_RADIUS_M, MAX_RADIUS_M, MIN_RADIUS_M
from aislemark.time_zones import calculate_day_bounds
from tests.support.factories import (
    StoreFactory,
    UserFactory,
    VisitFactory,
    commit_organisation,
    reload_record,
)
from tests.support.vectors import load_vectors

PAYLOAD = {"code": "MDU-1", "name": "Temple Street", "lat": 9.9196, "lng": 78.1209}


def send_update(client, store, **changes):
    payload = {**changes, "baseUpdatedAt": store.updated_at}
    return client.send_item("store", "update", payload, entity_id=store.id)


def test_radius_limits_equal_the_apps():
    limits = {"min": MIN_RADIUS_M, "default": DEFAULT_RADIUS_M, "max": MAX_RADIUS_M}
    assert limits == load_vectors("stores")["radiusM"]


def test_create_returns_an_active_store_with_the_default_radius(manager_client):
    [store] = manager_client.send_item("store", "create", PAYLOAD).json["records"]["stores"]

    assert store == store | PAYLOAD | {"radiusM": 150, "active": True}


@pytest.mark.parametrize(
    ("key", "value"),
    [
        ("code", " "),
        ("lat", 91),
        ("lng", -181),
        ("radiusM", 49),
        ("radiusM", 1001),
        ("timeZone", "IST"),
    ],
)
def test_create_with_an_invalid_value_names_the_field(manager_client, key, value):
    response = manager_client.send_item("store", "create", PAYLOAD | {key: value})

    assert list(response.json["fieldErrors"]) == [key]


def test_code_is_unique_whatever_its_letter_case(manager_client):
    StoreFactory(code="mdu-1")

    assert (
        manager_client.send_item("store", "create", PAYLOAD).json["code"] == "duplicate_store_code"
    )


def test_another_organisation_can_use_the_same_code(manager_client):
    StoreFactory(code="MDU-1", organisation_id=commit_organisation())

    assert manager_client.send_item("store", "create", PAYLOAD).status_code == 200


def test_create_without_the_stores_module_returns_403(sign_in):
    assert sign_in(UserFactory()).send_item("store", "create", PAYLOAD).status_code == 403


def test_update_without_the_stores_module_returns_403(sign_in):
    assert send_update(sign_in(UserFactory()), StoreFactory(), active=False).status_code == 403


def test_update_of_another_organisations_store_returns_404(manager_client):
    store = StoreFactory(organisation_id=commit_organisation())

    assert send_update(manager_client, store, name="Renamed").status_code == 404


def test_consecutive_offline_updates_change_only_their_own_fields(manager_client):
    store = StoreFactory(region="North")

    send_update(manager_client, store, name="Renamed")
    send_update(manager_client, store, active=False)

    reload_record(store)
    assert (store.name, store.active, store.region) == ("Renamed", False, "North")


def test_second_managers_update_conflicts_and_returns_the_first_version(manager_client, sign_in):
    store = StoreFactory()
    send_update(sign_in(UserFactory(role=Role.MANAGER)), store, name="First")

    body = send_update(manager_client, store, name="Second").json

    assert body["code"] == "edit_conflict"
    assert body["details"]["records"]["stores"][0]["name"] == "First"


def test_time_zone_change_moves_the_bounds_of_future_visits(manager_client):
    store = StoreFactory()
    visit = VisitFactory(store=store, date=get_current_time().date() + timedelta(days=3))

    send_update(manager_client, store, timeZone="Asia/Kolkata")

    assert reload_record(visit).starts_at == calculate_day_bounds(visit.date, "Asia/Kolkata")[0]
