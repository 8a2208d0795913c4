from datetime import timedelta
from functools import partial

import pytest

from aislemark.auth.models import PasswordCode
from aislemark.clock import get_current_time
from aislemark.extensions import db
from tests.support.accounts import (
    NEW_PASSWORD,
    create_email,
    extract_code,
    post_credentials,
    request_code,
    reset_password,
)
from tests.support.concurrency import send_concurrently
from tests.support.factories import PASSWORD, UserFactory


@pytest.fixture
def user():
    return UserFactory()


@pytest.fixture
def code(anonymous_client, user, sent_emails):
    request_code(anonymous_client, user.email)
    return extract_code(sent_emails[0])


def submit_wrong_codes(client, email, attempt_count):
    for _ in range(attempt_count):
        reset_password(client, email, "wrong")


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
def test_reset_replaces_the_password(anonymous_client, user, code, password, expected_status):
    reset_password(anonymous_client, user.email, code)

    assert post_credentials(anonymous_client, user.email, password).status_code == expected_status


def test_reset_replaces_every_session_with_a_new_one(sign_in, anonymous_client, user, code):
    earlier_client = sign_in(user)

    token = reset_password(anonymous_client, user.email, code).json["token"]

    assert earlier_client.get("/me").status_code == 401
    assert (
        anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 200
    )


def test_concurrent_resets_use_the_code_once(app, user, code):
    clients = [app.test_client() for _ in range(3)]

    responses = send_concurrently(
        [partial(reset_password, client, user.email, code) for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(29, 200), (31, 401)])
def test_code_expires_after_30_minutes(
    anonymous_client, user, code, time_machine, age_minutes, expected_status
):
    time_machine.move_to(get_current_time() + timedelta(minutes=age_minutes))

    assert reset_password(anonymous_client, user.email, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(anonymous_client, user, code, failure_count, expected_status):
    submit_wrong_codes(anonymous_client, user.email, failure_count)

    assert reset_password(anonymous_client, user.email, code).status_code == expected_status


def test_new_code_replaces_the_earlier_one(anonymous_client, user, code):
    request_code(anonymous_client, user.email)

    assert reset_password(anonymous_client, user.email, code).status_code == 401


def test_code_is_refused_for_another_user(anonymous_client, code):
    other_email = UserFactory().email
    request_code(anonymous_client, other_email)

    assert reset_password(anonymous_client, other_email, code).status_code == 401


def test_code_is_not_stored_in_plain_text(user, code):
    assert code not in db.session.get_one(PasswordCode, user.id).code_hash


def test_short_password_is_refused_without_consuming_the_code(anonymous_client, user, code):
    response = reset_password(anonymous_client, user.email, code, "short")

    assert list(response.json["fieldErrors"]) == ["newPassword"]
    assert reset_password(anonymous_client, user.email, code).status_code == 200


def test_code_request_for_an_unknown_address_succeeds_silently(anonymous_client, sent_emails):
    response = request_code(anonymous_client, create_email())

    assert (response.status_code, sent_emails) == (204, [])


def test_code_request_for_a_deactivated_user_succeeds_silently(anonymous_client, sent_emails):
    response = request_code(anonymous_client, UserFactory(active=False).email)

    assert (response.status_code, sent_emails) == (204, [])


@pytest.mark.usefixtures("code")
def test_wrong_code_and_unknown_address_get_the_same_error(anonymous_client, user):
    known_response = reset_password(anonymous_client, user.email, "wrong")
    unknown_response = reset_password(anonymous_client, create_email(), "wrong")

    assert known_response.json == unknown_response.json


def test_code_requests_are_limited_per_account(anonymous_client):
    email = create_email()

    statuses = [request_code(anonymous_client, email).status_code for _ in range(4)]

    assert statuses == [204, 204, 204, 429]
    assert request_code(anonymous_client, create_email()).status_code == 204


def test_code_requests_are_limited_per_network_address(anonymous_client):
    statuses = [request_code(anonymous_client, create_email()).status_code for _ in range(101)]

    assert statuses[-2:] == [204, 429]


def test_wrong_codes_are_limited_per_account(anonymous_client, user):
    submit_wrong_codes(anonymous_client, user.email, 10)

    assert reset_password(anonymous_client, user.email, "wrong").status_code == 429
