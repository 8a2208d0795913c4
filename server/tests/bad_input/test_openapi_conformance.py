"""Schemathesis, in process. `FUZZ_EXAMPLE_COUNT=200` selects a longer run with a random seed."""

import json
from functools import cache
from pathlib import Path
from uuid import UUID

import pytest
import schemathesis
from hypothesis import given
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from aislemark.access.roles import Module
from aislemark.extensions import limiter
from tests.support import example_requests
from tests.support.example_items import HANDLERS_BY_ITEM_TYPE, build_item
from tests.support.scenario import create_foreign_scenario

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
# A generated Authorization header would replace the session of the scenario.
CONFIG = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH, config=CONFIG)
OPERATIONS = {result.ok().label: result.ok() for result in SCHEMA.get_all_operations()}
INPUT_ROUTES = [
    route
    for route, operation in OPERATIONS.items()
    if operation.body or operation.query or operation.path_parameters
]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# The schema cannot describe which values of these keys the handler accepts.
EXAMPLE_KEYS = ("email", "submissionNumber", "timeZone")


def create_scenario():
    return create_foreign_scenario(role="admin", modules=list(Module))


@cache
def load_item_operation(item_type):
    """Return `POST /outbox` with its request union narrowed to `item_type`."""
    document = json.loads(OPENAPI_PATH.read_bytes())
    content = document["paths"]["/outbox"]["post"]["requestBody"]["content"]["application/json"]
    content["schema"] = content["schema"]["oneOf"][list(HANDLERS_BY_ITEM_TYPE).index(item_type)]
    return schemathesis.openapi.from_dict(document, config=CONFIG)["/outbox"]["POST"]


def insert_references(generated, example):
    """Return `generated` with the IDs of `example`, so that it refers to existing records."""
    match generated, example:
        case dict(), dict():
            return {
                key: example[key]
                if key in EXAMPLE_KEYS and key in example
                else insert_references(value, example.get(key))
                for key, value in generated.items()
            }
        case list(), [UUID() | dict(), *_]:
            return list(map(insert_references, generated, example))
        case str(), UUID():
            return str(example)
    return generated


def check_case(case, scenario):
    limiter.reset()
    app = scenario.client.application
    headers = {
        # The WSGI transport does not decompress responses.
        "Accept-Encoding": "identity",
        "Authorization": scenario.client.environ_base["HTTP_AUTHORIZATION"],
    }
    # Unlike `ApiClient`, the client of Schemathesis can serialise integers of over 64 bits.
    with app.app_context():
        response = case.call(app=app, headers=headers)
    case.validate_response(response, checks=CHECKS)


@pytest.fixture(scope="module")
def shared_scenario(app):
    with app.app_context():
        return create_scenario().commit_all_records()


@pytest.mark.parametrize("route", OPERATIONS)
def test_response_to_the_example_request_matches_the_schema(route):
    scenario = create_scenario().commit_all_records()

    response = example_requests.send_example_request(scenario.client, route, scenario)

    assert response.status_code < 300
    OPERATIONS[route].validate_response(response)


@pytest.mark.parametrize("item_type", HANDLERS_BY_ITEM_TYPE)
def test_acknowledgement_and_next_pull_match_the_schema(item_type):
    scenario = create_scenario()

    response = scenario.client.post("/outbox", json=build_item(item_type, scenario))

    assert response.status_code == 200
    SCHEMA["/outbox"]["POST"].validate_response(response)
    SCHEMA["/sync"]["GET"].validate_response(scenario.client.get("/sync"))


@pytest.mark.parametrize("mode", GenerationMode)
@pytest.mark.parametrize("route", INPUT_ROUTES)
@given(data=st.data())
def test_generated_request_gets_a_documented_response(shared_scenario, route, mode, data):
    case = data.draw(OPERATIONS[route].as_strategy(mode))

    check_case(case, shared_scenario)


@pytest.mark.parametrize("mode", GenerationMode)
@pytest.mark.parametrize("item_type", HANDLERS_BY_ITEM_TYPE)
@given(data=st.data())
def test_generated_outbox_item_gets_a_documented_response(item_type, mode, data):
    case = data.draw(load_item_operation(item_type).as_strategy(mode))
    scenario = create_scenario()
    case.body = insert_references(case.body, build_item(item_type, scenario))

    check_case(case, scenario)
