import logging
import re

import pytest

from tests.support.factories import PASSWORD, UserFactory

REQUEST_ID = "0123456789abcdef"


@pytest.fixture(autouse=True)
def enable_request_log(caplog):
    caplog.set_level(logging.INFO, logger="aislemark")


@pytest.mark.parametrize("path", ["/health", "/me", "/unknown"])
def test_forwarded_request_id_is_in_response_and_log(anonymous_client, caplog, path):
    response = anonymous_client.get(path, headers={"X-Request-ID": REQUEST_ID})

    assert response.headers["X-Request-ID"] == REQUEST_ID
    assert [record.request_id for record in caplog.records] == [REQUEST_ID]


@pytest.mark.parametrize("forwarded_id", ["", "12345678 status=200", "a" * 65])
def test_invalid_request_id_is_replaced(anonymous_client, forwarded_id):
    response = anonymous_client.get("/health", headers={"X-Request-ID": forwarded_id})

    assert re.fullmatch("[0-9a-f]{32}", response.headers["X-Request-ID"])


def test_log_has_user_id_but_no_token_query_or_body(sign_in, caplog):
    user = UserFactory()
    body = {"currentPassword": PASSWORD, "newPassword": "another long password"}

    sign_in(user).put("/me/password?search=private", json=body)

    [message] = caplog.messages
    assert re.sub(r"duration_ms=[\d.]+ ", "", message) == (
        f"method=PUT path=/me/password status=204 user_id={user.id} address=127.0.0.1"
    )


def test_line_break_in_path_is_encoded(anonymous_client, caplog):
    anonymous_client.get("/first%0Asecond")

    assert "path=/first%0Asecond " in caplog.text
