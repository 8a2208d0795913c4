"""tests/live/test_signals.py covers anonymous sockets and sessions that end while connected."""

import pytest

from aislemark.access.roles import Module
from tests.access import matrix
from tests.support.example_items import build_item
from tests.support.factories import UserFactory, commit_organisation
from tests.support.scenario import Scenario

# The users whom a colleague's item signals. Each audience has one example.
AUDIENCES = {
    "store/create": matrix.ANY_USER,
    "checkIn/create": matrix.PLANNERS,
    "audit/update": matrix.REVIEWERS,
    "ticketComment/create": matrix.TICKET_USERS,
    "notification/update": matrix.NO_USER,
}


def send_colleague_item(item_type):
    scenario = Scenario(role="admin")
    response = scenario.client.post("/outbox", json=build_item(item_type, scenario))
    assert response.status_code == 200


@pytest.mark.parametrize("role", matrix.ROLES)
@pytest.mark.parametrize("item_type", AUDIENCES)
def test_signal_reaches_exactly_the_listed_roles(connect_socket, item_type, role):
    socket = connect_socket(UserFactory(role=role))

    send_colleague_item(item_type)

    assert bool(socket.get_received()) == (role in AUDIENCES[item_type].roles)


@pytest.mark.parametrize("item_type", matrix.select_keys(AUDIENCES, lambda access: access.modules))
def test_admin_with_the_module_switched_off_gets_no_signal(connect_socket, item_type):
    modules = matrix.list_other_modules(AUDIENCES[item_type])
    socket = connect_socket(UserFactory(role="admin", modules=modules))

    send_colleague_item(item_type)

    assert socket.get_received() == []


@pytest.mark.parametrize("item_type", matrix.ITEM_ACCESS)
def test_another_organisation_gets_no_signal(connect_socket, item_type):
    admin = UserFactory(organisation_id=commit_organisation(), role="admin", modules=list(Module))
    socket = connect_socket(admin)

    send_colleague_item(item_type)

    assert socket.get_received() == []


def test_deactivated_user_cannot_connect(connect_socket):
    assert not connect_socket(UserFactory(active=False)).is_connected()
