from datetime import UTC, datetime

import pytest
from marshmallow import fields

from aislemark.schemas import MAX_YEAR, MIN_YEAR, Instant, Text
from tests.support.example_items import build_item, list_payload_fields, set_value
from tests.support.scenario import Scenario
from tests.support.tickets import get_saved_ticket

MIN_TIME, MAX_TIME = (datetime(year, 1, 1, tzinfo=UTC) for year in (MIN_YEAR, MAX_YEAR))
# `submissionNumber` is compared and never stored.
STORED_NUMBER_FIELDS = [
    (item_type, path)
    for item_type, path in list_payload_fields(fields.Number)
    if path != "payload.submissionNumber"
]


def send_value(item_type, path, value, **item_values):
    scenario = Scenario(role="admin")
    item = build_item(item_type, scenario) | item_values
    set_value(item, path, value)
    return scenario.client.post("/outbox", json=item)


def get_field_errors(response, path):
    return response.json["fieldErrors"][path.removeprefix("payload.")]


@pytest.mark.parametrize(("item_type", "path"), list_payload_fields(fields.String))
def test_nul_in_a_string_returns_422(item_type, path):
    assert send_value(item_type, path, "Before\0and after").status_code == 422


def test_nul_in_the_question_id_of_an_answer_without_photos_returns_422():
    answer = {"questionId": "\0", "value": "yes", "comment": None, "photoIds": []}

    assert send_value("audit/create", "payload.answers.0", answer).status_code == 422


@pytest.mark.parametrize("path", ["/audits", "/tickets", "/exports/findings", "/exports/tickets"])
@pytest.mark.parametrize("parameter", ["search", "region"])
def test_nul_in_a_filter_is_a_field_error(path, parameter):
    response = Scenario(role="admin").client.get(path, query_string={parameter: "a\0b"})

    assert response.json["fieldErrors"] == {parameter: ["Must not contain NUL."]}


@pytest.mark.parametrize(("item_type", "path"), list_payload_fields(Text))
def test_error_for_long_text_names_the_limit(item_type, path):
    response = send_value(item_type, path, "x" * 1001)

    assert "Length must be between" in " ".join(get_field_errors(response, path))


@pytest.mark.parametrize("value", ["NaN", "-Infinity", -1e308, -(2**63)])
@pytest.mark.parametrize(("item_type", "path"), STORED_NUMBER_FIELDS)
def test_non_finite_or_out_of_range_number_returns_422(item_type, path, value):
    assert send_value(item_type, path, value).status_code == 422


@pytest.mark.parametrize(("item_type", "path"), list_payload_fields(fields.Number))
def test_largest_integer_causes_no_server_error(item_type, path):
    assert send_value(item_type, path, 2**64 - 1).status_code < 500


@pytest.mark.parametrize(("value", "sent_at"), [(MIN_TIME, MAX_TIME), (MAX_TIME, MIN_TIME)])
@pytest.mark.parametrize(("item_type", "path"), list_payload_fields(Instant))
def test_extreme_device_clock_is_accepted(item_type, path, value, sent_at):
    assert send_value(item_type, path, value, sentAt=sent_at).status_code == 200


@pytest.mark.parametrize("value", ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"])
def test_time_outside_the_supported_years_returns_422(value):
    assert send_value("checkIn/create", "payload.at", value).status_code == 422


def test_time_is_returned_in_utc_whatever_its_offset():
    response = send_value("ticket/create", "payload.deviceAt", "2027-01-08T12:00:00+05:30:15")

    assert get_saved_ticket(response)["events"][0]["deviceAt"] == "2027-01-08T06:29:45+00:00"
