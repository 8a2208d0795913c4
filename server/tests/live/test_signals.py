import pytest
from sqlalchemy import delete

from aislemark.access.roles import Module, Role
from aislemark.auth.models import UserSession
from aislemark.extensions import db
from aislemark.live.signals import signal_module, signal_organisation, signal_users
from tests.support.factories import UserFactory, commit_organisation, update_record

PULL_EVENT = {"name": "pull", "args": [], "namespace": "/"}


@pytest.mark.parametrize("auth", [None, "token", {}, {"token": 7}, {"token": "not a JWT"}])
def test_socket_without_valid_token_is_refused(app, auth):
    socket = app.extensions["socketio"].test_client(app, auth=auth)

    assert not socket.is_connected()


def test_signal_reaches_every_session_of_the_user_and_nobody_else(connect_socket):
    user = UserFactory()
    first_socket, second_socket = connect_socket(user), connect_socket(user)
    other_socket = connect_socket(UserFactory())

    signal_users([user.id])
    db.session.commit()

    assert first_socket.get_received() == second_socket.get_received() == [PULL_EVENT]
    assert other_socket.get_received() == []


def test_signal_waits_for_the_outermost_commit(connect_socket):
    user = UserFactory()
    socket = connect_socket(user)

    with db.session.begin_nested():
        signal_users([user.id])

    assert socket.get_received() == []


def test_rollback_discards_the_signal(connect_socket):
    user = UserFactory()
    socket = connect_socket(user)

    signal_users([user.id])
    db.session.rollback()
    db.session.commit()

    assert socket.get_received() == []


def test_signal_for_user_without_session_is_not_broadcast(connect_socket):
    socket = connect_socket(UserFactory())

    signal_users([UserFactory().id])
    db.session.commit()

    assert socket.get_received() == []


@pytest.mark.parametrize(("role", "expected_events"), [(Role.QC, [PULL_EVENT]), (Role.AUDITOR, [])])
def test_module_signal_requires_the_module(connect_socket, organisation_id, role, expected_events):
    socket = connect_socket(UserFactory(role=role))

    signal_module(organisation_id, Module.QC)
    db.session.commit()

    assert socket.get_received() == expected_events


def test_signals_stay_within_the_organisation(connect_socket, organisation_id):
    member_socket = connect_socket(UserFactory())
    other_socket = connect_socket(UserFactory(organisation_id=commit_organisation()))

    signal_organisation(organisation_id)
    signal_module(organisation_id, Module.AUDITS)
    db.session.commit()

    assert member_socket.get_received() == [PULL_EVENT, PULL_EVENT]
    assert other_socket.get_received() == []


def test_revoked_session_stops_receiving(connect_socket):
    user = UserFactory()
    socket = connect_socket(user)
    db.session.execute(delete(UserSession).where(UserSession.user_id == user.id))

    signal_users([user.id])
    db.session.commit()

    assert socket.get_received() == []


def test_deactivated_user_stops_receiving(connect_socket):
    user = UserFactory()
    socket = connect_socket(user)
    update_record(user, active=False)

    signal_users([user.id])
    db.session.commit()

    assert socket.get_received() == []
