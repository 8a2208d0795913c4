import re

import pytest

from aislemark.access.policy import Policy
from aislemark.access.roles import Module
from tests.access.matrix import (
    ANONYMOUS_ROUTES,
    ITEM_ACCESS,
    ROLES,
    ROUTE_ACCESS,
    list_other_modules,
    select_keys,
)
from tests.support.example_items import HANDLERS_BY_ITEM_TYPE, build_item
from tests.support.example_requests import send_example_request
from tests.support.scenario import Scenario

MATRIX = ROUTE_ACCESS | ITEM_ACCESS
SUCCESS_STATUSES = (200, 204)


def send_operation(operation, scenario, client=None):
    """`operation` is a route or an outbox item type. `client` defaults to the scenario's."""
    client = client or scenario.client
    if operation in ITEM_ACCESS:
        return client.post("/outbox", json=build_item(operation, scenario))
    return send_example_request(client, operation, scenario)


def list_role_cases(*, has_access):
    return [
        (key, role)
        for key, access in MATRIX.items()
        for role in ROLES
        if (role in access.roles) == has_access
    ]


def list_routes(app):
    return [
        re.sub(r"<\w+:(\w+)>", r"{\1}", f"{method} {rule}")
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    ]


def list_endpoints_without_policy(app):
    return [
        endpoint
        for endpoint, view in app.view_functions.items()
        if not isinstance(vars(view).get("access_policy"), Policy)
    ]


def test_matrix_has_every_route(app):
    assert set(list_routes(app)) == {*ANONYMOUS_ROUTES, *ROUTE_ACCESS}


def test_matrix_has_every_outbox_item_type():
    assert HANDLERS_BY_ITEM_TYPE.keys() == ITEM_ACCESS.keys()


def test_every_route_declares_a_policy(app):
    assert list_endpoints_without_policy(app) == []


def test_route_without_a_policy_is_not_served(app, monkeypatch):
    monkeypatch.delattr(app.view_functions["auth.get_profile"], "access_policy")
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)

    assert Scenario().client.get("/me").status_code == 500


@pytest.mark.parametrize(("operation", "role"), list_role_cases(has_access=True))
def test_listed_role_succeeds(operation, role):
    assert send_operation(operation, Scenario(role=role)).status_code in SUCCESS_STATUSES


@pytest.mark.parametrize(("operation", "role"), list_role_cases(has_access=False))
def test_unlisted_role_gets_403(operation, role):
    assert send_operation(operation, Scenario(role=role)).status_code == 403


@pytest.mark.parametrize("operation", select_keys(MATRIX, lambda access: access.modules))
def test_admin_with_the_module_switched_off_gets_403(operation):
    scenario = Scenario(role="admin", modules=list_other_modules(MATRIX[operation]))

    assert send_operation(operation, scenario).status_code == 403


def test_ticket_export_also_requires_the_tickets_module():
    scenario = Scenario(role="admin", modules=["insights"])

    assert send_operation("GET /exports/tickets", scenario).status_code == 403


@pytest.mark.parametrize("operation", select_keys(MATRIX, lambda access: not access.modules))
def test_user_without_modules_succeeds_where_none_is_required(operation):
    assert send_operation(operation, Scenario(modules=[])).status_code in SUCCESS_STATUSES


@pytest.mark.parametrize(
    "operation", select_keys(MATRIX, lambda access: access.modules and not access.requires_role)
)
def test_granted_module_gives_another_role_access(operation):
    scenario = Scenario(role="qc", modules=list(Module))

    assert send_operation(operation, scenario).status_code in SUCCESS_STATUSES


@pytest.mark.parametrize("operation", select_keys(MATRIX, lambda access: access.requires_role))
def test_granted_module_does_not_replace_a_required_role(operation):
    scenario = Scenario(role="qc", modules=list(Module))

    assert send_operation(operation, scenario).status_code == 403


@pytest.mark.parametrize("operation", MATRIX)
def test_session_of_a_deactivated_user_gets_401(operation):
    assert send_operation(operation, Scenario(role="admin", active=False)).status_code == 401


@pytest.mark.parametrize("route", ["POST /auth/login", "POST /auth/password-reset"])
def test_deactivated_user_cannot_start_a_session(anonymous_client, route):
    assert send_operation(route, Scenario(active=False), anonymous_client).status_code == 401


@pytest.mark.parametrize("operation", MATRIX)
def test_anonymous_caller_gets_401(anonymous_client, operation):
    assert send_operation(operation, Scenario(), anonymous_client).status_code == 401


@pytest.mark.parametrize("route", ANONYMOUS_ROUTES)
def test_anonymous_route_needs_no_session(anonymous_client, route):
    assert send_operation(route, Scenario(), anonymous_client).status_code in SUCCESS_STATUSES
