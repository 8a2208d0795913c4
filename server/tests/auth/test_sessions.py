from datetime import timedelta

import pytest

from aislemark.clock import get_current_time
from tests.support.accounts import post_credentials
from tests.support.factories import UserFactory, update_record


def post_wrong_passwords(client, email, attempt_count):
    for _ in range(attempt_count):
        post_credentials(client, email, "wrong password")


def test_login_returns_profile_with_modules(anonymous_client):
    response = post_credentials(anonymous_client, UserFactory().email)

    assert response.json["user"]["modules"] == ["visits", "audits", "tickets"]


def test_login_token_authenticates_requests(anonymous_client):
    user = UserFactory()
    token = post_credentials(anonymous_client, user.email).json["token"]

    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json["id"] == str(user.id)


def test_login_ignores_email_case_and_surrounding_spaces(anonymous_client):
    response = post_credentials(anonymous_client, f"  {UserFactory().email.upper()} ")

    assert response.status_code == 200


def test_login_with_wrong_password_returns_401(anonymous_client):
    response = post_credentials(anonymous_client, UserFactory().email, "wrong password")

    assert (response.status_code, response.json["code"]) == (401, "invalid_credentials")


@pytest.mark.parametrize("user_values", [{"active": False}, {"password_hash": None}])
def test_login_of_unusable_account_matches_unknown_account(anonymous_client, user_values):
    response = post_credentials(anonymous_client, UserFactory(**user_values).email)

    assert response.json == post_credentials(anonymous_client, "unknown@example.com").json


def test_login_after_ten_failures_returns_429(anonymous_client):
    user = UserFactory()
    post_wrong_passwords(anonymous_client, user.email, 10)

    assert post_credentials(anonymous_client, user.email).status_code == 429


def test_failures_of_one_account_do_not_block_another_at_the_same_address(anonymous_client):
    post_wrong_passwords(anonymous_client, UserFactory().email, 20)

    assert post_credentials(anonymous_client, UserFactory().email).status_code == 200


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
def test_request_without_valid_token_returns_401(anonymous_client, headers):
    response = anonymous_client.get("/me", headers=headers)

    assert (response.status_code, response.json["code"]) == (401, "unauthenticated")


def test_logout_revokes_token(sign_in):
    client = sign_in(UserFactory())

    client.post("/auth/logout")

    assert client.get("/me").status_code == 401


def test_deactivation_rejects_existing_token(sign_in):
    user = UserFactory()
    client = sign_in(user)

    update_record(user, active=False)

    assert client.get("/me").status_code == 401


def test_session_expires_after_30_days(sign_in, time_machine):
    client = sign_in(UserFactory())

    time_machine.move_to(get_current_time() + timedelta(days=31))

    assert client.get("/me").status_code == 401


def test_profile_request_renews_session(sign_in, time_machine):
    client = sign_in(UserFactory())
    time_machine.move_to(get_current_time() + timedelta(days=20))
    client.get("/me")

    time_machine.shift(timedelta(days=20))

    assert client.get("/me").status_code == 200
