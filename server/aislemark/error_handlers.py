"""Turns exceptions into the API's one error shape."""

from collections.abc import Iterator
from typing import Any

from flask import Flask, Response, current_app, jsonify, request
from marshmallow import ValidationError
from psycopg.errors import UniqueViolation
from sqlalchemy import Engine, event
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from aislemark import errors
from aislemark.errors import ApiError, ErrorType
from aislemark.extensions import db


@event.listens_for(Engine, "handle_error")
def translate_unique_violation(context: ExceptionContext) -> None:
    if isinstance(context.original_exception, UniqueViolation):
        constraint_name = context.original_exception.diag.constraint_name or ""
        error_type = errors.UNIQUE_CONSTRAINT_ERRORS.get(constraint_name, errors.ALREADY_EXISTS)
        raise ApiError(error_type, f"The request violates the constraint {constraint_name}.")


def flatten_messages(messages: Any, path: str = "") -> Iterator[tuple[str, list[str]]]:
    """Yield `(dotted path, messages)` for each leaf of marshmallow's nested `messages`."""
    if isinstance(messages, dict):
        for key, nested_messages in messages.items():
            yield from flatten_messages(nested_messages, f"{path}.{key}" if path else str(key))
    else:
        yield path, [str(message) for message in messages]


def render_api_error(error: ApiError) -> Response:
    db.session.rollback()
    body = {
        "code": error.error_type.code,
        "message": error.message,
        "fieldErrors": error.field_errors,
        "details": error.details,
    }
    response = jsonify({key: value for key, value in body.items() if value is not None})
    response.status_code = error.error_type.status
    return response


def render_field_errors(messages: Any) -> Response:
    field_errors = dict(flatten_messages(messages))
    message = "The request has invalid fields; see fieldErrors."
    return render_api_error(ApiError(errors.VALIDATION_FAILED, message, field_errors=field_errors))


def render_validation_error(error: ValidationError) -> Response:
    return render_field_errors(error.messages)


def render_http_error(error: HTTPException) -> Response:
    # webargs attaches validation messages, keyed by their location in the request.
    if messages_by_location := getattr(error, "data", {}).get("messages"):
        [messages] = messages_by_location.values()
        return render_field_errors(messages)
    error_type = ErrorType(error.code or 500, error.name.lower().replace(" ", "_"))
    response = render_api_error(ApiError(error_type, error.description or error.name))
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def render_size_error(_error: RequestEntityTooLarge) -> Response:
    message = f"The request body exceeds {request.max_content_length} bytes."
    # Werkzeug raises the same exception for each of its limits.
    if request.mimetype == "multipart/form-data":
        message = (
            f"The request body exceeds {request.max_content_length} bytes, "
            f"{request.max_form_parts} parts or {request.max_form_memory_size} bytes per text part."
        )
    return render_api_error(ApiError(errors.PAYLOAD_TOO_LARGE, message))


def render_database_error(error: OperationalError) -> Response:
    current_app.logger.error("A database operation failed: %s", error.orig)
    return render_api_error(ApiError(errors.DATABASE_UNAVAILABLE, "The database is unavailable."))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(ValidationError, render_validation_error)
    app.register_error_handler(HTTPException, render_http_error)
    app.register_error_handler(RequestEntityTooLarge, render_size_error)
    app.register_error_handler(OperationalError, render_database_error)
