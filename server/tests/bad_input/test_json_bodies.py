import orjson
import pytest

from aislemark.limits import MAX_JSON_BYTES
from tests.support.example_requests import JSON_BUILDERS
from tests.support.scenario import Scenario

pytestmark = pytest.mark.parametrize("route", JSON_BUILDERS)


def send_raw_json(route, raw_json):
    """Send the example body of `route` with `raw_json` as the value of its last key."""
    scenario = Scenario()
    body = JSON_BUILDERS[route](scenario)
    body[list(body)[-1]] = orjson.Fragment(raw_json)
    method, path = route.split()
    return scenario.client.open(path, method=method, json=body)


@pytest.mark.parametrize(
    "raw_json",
    ["NaN", "Infinity", "1e999", "9" * 5000, r'"An unpaired surrogate: \ud83d"', "{"],
    ids=lambda raw_json: raw_json[:12],
)
def test_invalid_json_returns_400(route, raw_json):
    assert send_raw_json(route, raw_json).status_code == 400


@pytest.mark.parametrize("depth", [20, 1000])
def test_deep_nesting_names_the_limit(route, depth):
    response = send_raw_json(route, "[" * depth + "]" * depth)

    assert response.status_code == 413
    assert "16 levels" in response.json["message"]


def test_nesting_past_the_limit_of_the_parser_returns_400(route):
    assert send_raw_json(route, "[" * 100_000 + "]" * 100_000).status_code == 400


def test_long_list_names_the_limit(route):
    response = send_raw_json(route, f"[{'0,' * 1_000_000}0]")

    assert response.status_code == 413
    assert "20000 values" in response.json["message"]


def test_oversized_body_names_the_limit(route):
    response = send_raw_json(route, f'"{"x" * MAX_JSON_BYTES}"')

    assert response.status_code == 413
    assert f"{MAX_JSON_BYTES} bytes" in response.json["message"]
