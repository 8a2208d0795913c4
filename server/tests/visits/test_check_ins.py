from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine

from aislemark.access.roles import Role
from aislemark.clock import get_current_time
from aislemark.extensions import db
from aislemark.visits.models import CheckIn, VisitStatus
from tests.support.check_ins import build_check_in_payload
from tests.support.factories import (
    StoreFactory,
    UserFactory,
    VisitFactory,
    commit_organisation,
    reload_record,
)

LATITUDE_400_M_AWAY = StoreFactory.lat + 0.003597286


@pytest.fixture
def visit(auditor):
    return VisitFactory(assignee=auditor)


def send_check_in(client, visit, **overrides):
    return client.send_item("checkIn", "create", build_check_in_payload(visit, **overrides))


def test_passed_check_in_marks_visit_checked_in(sign_in, auditor, visit):
    records = send_check_in(sign_in(auditor), visit).json["records"]

    assert records["checkIns"][0]["passed"] is True
    assert records["visits"][0]["status"] == "checked_in"


def test_check_in_outside_radius_is_stored_as_failed(sign_in, auditor, visit):
    response = send_check_in(sign_in(auditor), visit, lat=LATITUDE_400_M_AWAY)

    [check_in] = response.json["records"]["checkIns"]
    assert (check_in["distanceM"], check_in["passed"]) == (400, False)
    assert reload_record(visit).status == VisitStatus.PLANNED


def test_check_in_uses_geofence_that_phone_had(sign_in, auditor):
    moved_store = StoreFactory(lat=LATITUDE_400_M_AWAY, active=False)

    response = send_check_in(sign_in(auditor), VisitFactory(assignee=auditor, store=moved_store))

    assert response.json["records"]["checkIns"][0]["passed"] is True


@pytest.mark.parametrize("status", [VisitStatus.AUDITED, VisitStatus.MISSED])
def test_check_in_keeps_final_status(sign_in, auditor, status):
    visit = VisitFactory(assignee=auditor, status=status)

    response = send_check_in(sign_in(auditor), visit)

    assert response.status_code == 200
    assert reload_record(visit).status == status


def test_check_in_for_cancelled_visit_is_accepted(sign_in, auditor):
    visit = VisitFactory(assignee=auditor, cancelled_at=get_current_time())

    response = send_check_in(sign_in(auditor), visit)

    assert response.json["records"]["checkIns"][0]["passed"] is True


def test_check_in_after_role_change_is_accepted(sign_in):
    former_auditor = UserFactory(role=Role.RESOLVER)
    visit = VisitFactory(assignee=former_auditor)

    send_check_in(sign_in(former_auditor), visit)

    assert reload_record(visit).status == VisitStatus.CHECKED_IN


@pytest.mark.parametrize("role", [Role.AUDITOR, Role.ADMIN])
def test_check_in_for_another_users_visit_returns_403(sign_in, visit, role):
    assert send_check_in(sign_in(UserFactory(role=role)), visit).status_code == 403


def test_check_in_for_another_organisations_visit_returns_404(sign_in, auditor):
    visit = VisitFactory(organisation_id=commit_organisation())

    assert send_check_in(sign_in(auditor), visit).status_code == 404


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("lat", 91),
        ("lng", None),
        ("accuracyM", -1),
        ("storeRadiusM", 1001),
        ("at", "2027-01-08T09:00:00"),
        ("passed", True),
    ],
)
def test_invalid_check_in_returns_422(sign_in, auditor, visit, field_name, value):
    response = send_check_in(sign_in(auditor), visit, **{field_name: value})

    assert response.status_code == 422
    assert field_name in response.json["fieldErrors"]


def test_check_in_keeps_device_time_and_receipt_time(sign_in, auditor, visit):
    check_in_id = uuid4()
    server_time = datetime.now(UTC).replace(microsecond=0)
    device_time = server_time + timedelta(days=3)
    payload = build_check_in_payload(visit, at=device_time)

    with time_machine.travel(server_time, tick=False):
        sign_in(auditor).send_item(
            "checkIn", "create", payload, entity_id=check_in_id, sent_at=device_time
        )

    check_in = db.session.get_one(CheckIn, check_in_id)
    assert (check_in.at, check_in.received_at) == (device_time, server_time)
    assert check_in.clock_skew_seconds == timedelta(days=3).total_seconds()


def test_check_in_signals_managers(sign_in, connect_socket, auditor, visit):
    socket = connect_socket(UserFactory(role=Role.MANAGER))

    send_check_in(sign_in(auditor), visit, lat=LATITUDE_400_M_AWAY)

    assert len(socket.get_received()) == 1
