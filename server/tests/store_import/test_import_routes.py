from datetime import timedelta
from io import BytesIO

import pytest
from sqlalchemy import select

from aislemark.access.roles import Role
from aislemark.clock import get_current_time
from aislemark.extensions import db
from aislemark.limits import MAX_IMPORT_BYTES, MAX_JSON_BYTES
from aislemark.organisations.models import Organisation
from aislemark.store_import import routes, service
from aislemark.stores.models import Store
from aislemark.time_zones import calculate_day_bounds
from tests.support.factories import (
    StoreFactory,
    UserFactory,
    VisitFactory,
    commit_organisation,
    reload_record,
)
from tests.support.statements import count_statements
from tests.support.store_imports import build_csv, read_stores, upload_file

PREVIEW_PATH = "/store-imports/preview"
IMPORT_PATH = "/store-imports"
HEADER = "Code,Name,Lat,Lng"
CONTENT = build_csv(HEADER, "A1,Mall,9.9,78.1", "A2,Depot,9.8,78.2", "A3,Kiosk,north,78.3")


@pytest.mark.parametrize("path", [PREVIEW_PATH, IMPORT_PATH])
def test_response_has_the_counts_and_each_rejection(manager_client, path):
    StoreFactory(code="a1")

    body = upload_file(manager_client, path, CONTENT).json

    assert (body["newCount"], body["updatedCount"], body["unchangedCount"]) == (1, 1, 0)
    assert body["rejections"] == [
        {
            "rowNumber": 4,
            "cause": "invalid_value",
            "field": "lat",
            "value": "north",
            "otherRowNumber": None,
        }
    ]


@pytest.mark.parametrize("path", [PREVIEW_PATH, IMPORT_PATH])
def test_request_without_the_stores_module_returns_403(sign_in, path):
    assert upload_file(sign_in(UserFactory()), path, CONTENT).status_code == 403


@pytest.mark.parametrize(
    ("form", "expected_values"),
    [({}, ("cp1252", ["Ìèð"])), ({"encoding": "cp1251"}, ("cp1251", ["Мир"]))],
)
def test_preview_has_the_encoding_and_its_samples(manager_client, form, expected_values):
    file = BytesIO(f"{HEADER}\nA1,Мир,9.9,78.1".encode("cp1251"))

    body = manager_client.post(PREVIEW_PATH, data={"file": (file, "stores.csv"), **form}).json

    assert (body["encoding"], body["encodingSamples"]) == expected_values


def test_preview_writes_nothing(manager_client, organisation_id):
    upload_file(manager_client, PREVIEW_PATH, CONTENT)

    assert read_stores(organisation_id, Store.code) == []


def test_preview_shows_the_matched_columns_with_samples(manager_client):
    body = upload_file(manager_client, PREVIEW_PATH, CONTENT).json

    assert (body["mapping"]["name"], body["mapping"]["addressText"]) == ([1], [])
    assert body["columns"][1] == {"label": "Name", "samples": ["Mall", "Depot", "Kiosk"]}


def test_import_upserts_by_code_and_reaches_the_next_pull(manager_client, organisation_id):
    store = StoreFactory(code="A1")
    cursor = manager_client.pull_page()["cursor"]

    upload_file(manager_client, IMPORT_PATH, CONTENT)

    assert read_stores(organisation_id, Store.code, Store.name) == [("A1", "Mall"), ("A2", "Depot")]
    assert str(store.id) in manager_client.pull_ids("stores", cursor)


def test_import_leaves_another_organisations_store_unchanged(manager_client):
    store = StoreFactory(code="A1", name="Theirs", organisation_id=commit_organisation())

    upload_file(manager_client, IMPORT_PATH, CONTENT)

    assert reload_record(store).name == "Theirs"


def test_repeated_import_changes_nothing(manager_client):
    upload_file(manager_client, IMPORT_PATH, CONTENT)
    cursor = manager_client.pull_page()["cursor"]

    assert upload_file(manager_client, IMPORT_PATH, CONTENT).json["unchangedCount"] == 2
    assert manager_client.pull_ids("stores", cursor) == []


def test_update_keeps_fields_with_no_column_or_an_empty_cell(manager_client):
    kept_values = {
        "code": "A1",
        "name": "Mall",
        "address_text": "2 Elm St",
        "lat": 9.9,
        "region": "North",
        "time_zone": "UTC",
        "active": False,
    }
    store = StoreFactory(**kept_values)

    upload_file(manager_client, IMPORT_PATH, build_csv("Code,Region,Radius", "a1,,300"))

    assert vars(reload_record(store)).items() >= (kept_values | {"radius_m": 300}).items()


def test_new_store_without_a_name_is_named_by_its_city_and_code(manager_client, organisation_id):
    upload_file(
        manager_client, IMPORT_PATH, build_csv("Code,City,Lat,Lng", "1,Rogers,36,-94", "2,,36,-93")
    )

    assert read_stores(organisation_id, Store.name) == [("Rogers 1",), ("Store 2",)]


def test_new_store_without_coordinates_is_rejected(manager_client):
    [rejection] = upload_file(manager_client, IMPORT_PATH, build_csv(HEADER, "A1,Mall")).json[
        "rejections"
    ]

    assert (rejection["cause"], rejection["field"]) == ("missing_value", "lat")


def test_code_that_lost_its_leading_zeros_creates_no_second_store(manager_client):
    StoreFactory(code="0042")

    body = upload_file(manager_client, IMPORT_PATH, build_csv(HEADER, "42,Mall,9.9,78.1")).json

    assert (body["newCount"], body["rejections"][0]["cause"]) == (0, "leading_zeros")


def test_region_takes_its_existing_spelling(manager_client, organisation_id):
    StoreFactory(region="North")

    upload_file(manager_client, IMPORT_PATH, build_csv("Code,Lat,Lng,Region", "1,9.9,78.1,NORTH"))

    assert read_stores(organisation_id, Store.region) == [("North",), ("North",)]


def test_mapping_overrides_the_matched_columns(manager_client, organisation_id):
    upload_file(manager_client, IMPORT_PATH, CONTENT, name=[], addressText=[1, 0])

    assert read_stores(organisation_id, Store.name, Store.address_text)[0] == (
        "Store A1",
        "Mall, A1",
    )


@pytest.mark.parametrize("mapping", [{"name": [4]}, {"name": [-1]}, {"lat": [2, 3]}, {"id": [0]}])
def test_invalid_mapping_returns_422(manager_client, mapping):
    assert upload_file(manager_client, PREVIEW_PATH, CONTENT, **mapping).status_code == 422


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(MAX_JSON_BYTES + 1, 200), (MAX_IMPORT_BYTES + 1, 413)]
)
def test_file_has_its_own_size_limit(manager_client, byte_count, expected_status):
    content = (CONTENT + b"\n").ljust(byte_count)

    assert upload_file(manager_client, PREVIEW_PATH, content).status_code == expected_status


def test_imported_time_zone_moves_the_bounds_of_future_visits(manager_client):
    visit_date = get_current_time().date() + timedelta(days=3)
    visit = VisitFactory(store=StoreFactory(code="A1"), date=visit_date)

    upload_file(manager_client, IMPORT_PATH, build_csv("Code,Time zone", "A1,Asia/Tokyo"))

    assert reload_record(visit).starts_at == calculate_day_bounds(visit_date, "Asia/Tokyo")[0]


def test_import_conflicts_with_another_managers_earlier_edit(manager_client, sign_in):
    store = StoreFactory(code="A1")
    other_client = sign_in(UserFactory(role=Role.MANAGER))
    payload = {"name": "Edited offline", "baseUpdatedAt": store.updated_at}
    upload_file(manager_client, IMPORT_PATH, CONTENT)

    response = other_client.send_item("store", "update", payload, entity_id=store.id)

    assert response.json["code"] == "edit_conflict"


def test_failure_after_the_upsert_saves_no_store(manager_client, organisation_id, monkeypatch):
    def raise_error(*_args):
        raise RuntimeError("Injected failure.")

    monkeypatch.setattr(service, "update_future_visit_bounds", raise_error)

    with pytest.raises(RuntimeError, match="Injected"):
        upload_file(manager_client, IMPORT_PATH, CONTENT)
    assert read_stores(organisation_id, Store.code) == []


@pytest.mark.parametrize(
    ("module", "function_name", "expected_is_locked"),
    [
        (routes, "read_table", False),
        (routes, "parse_rows", False),
        (service, "upsert_stores", True),
    ],
)
def test_write_lock_is_held_for_the_upsert_and_not_for_parsing(
    manager_client, organisation_id, monkeypatch, module, function_name, expected_is_locked
):
    original_function = getattr(module, function_name)
    statement = select(Organisation.id).filter_by(id=organisation_id)
    lock_states = []

    def record_lock_state(*args):
        with db.engine.connect() as connection:
            lock_states.append(not connection.scalar(statement.with_for_update(skip_locked=True)))
        return original_function(*args)

    monkeypatch.setattr(module, function_name, record_lock_state)

    upload_file(manager_client, IMPORT_PATH, CONTENT)

    assert lock_states == [expected_is_locked]


def test_statement_count_does_not_grow_with_the_row_count(manager_client):
    large_content = build_csv(HEADER, *(f"A{index},Mall,9.9,78.1" for index in range(2000)))
    expected_count = count_statements(upload_file, manager_client, IMPORT_PATH, CONTENT)

    statement_count = count_statements(upload_file, manager_client, IMPORT_PATH, large_content)

    assert statement_count == expected_count
