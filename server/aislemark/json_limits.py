"""Bounds the structure of JSON input, and with it the time and stack depth of its validation."""

from flask import request
from werkzeug.exceptions import BadRequest

from aislemark.errors import PAYLOAD_TOO_LARGE, ApiError
from aislemark.limits import MAX_JSON_DEPTH, MAX_JSON_VALUE_COUNT


def check_json_limits(document: object) -> None:
    values, value_count = [document], 1
    for _depth in range(MAX_JSON_DEPTH):
        children: list[object] = []
        for value in values:
            if isinstance(value, dict):
                children += value.values()
            elif isinstance(value, list):
                children += value
        if not children:
            return
        values, value_count = children, value_count + len(children)
        if value_count > MAX_JSON_VALUE_COUNT:
            raise ApiError(PAYLOAD_TOO_LARGE, f"The JSON has over {MAX_JSON_VALUE_COUNT} values.")
    raise ApiError(PAYLOAD_TOO_LARGE, f"The JSON is nested over {MAX_JSON_DEPTH} levels deep.")


def validate_json_body() -> None:
    """Precedes webargs, whose parser accepts NaN and unpaired surrogates and has no depth limit."""
    if not (request.is_json and request.get_data()):
        return
    try:
        document = request.get_json()
    except BadRequest as error:
        # Outside debug mode, Flask's description does not mention JSON.
        raise BadRequest("The request body is not valid JSON.") from error
    check_json_limits(document)
