"""Configures flask-smorest, which validates requests and writes the OpenAPI file."""

from flask import Flask
from flask_smorest import Api

from aislemark.schemas import ErrorSchema


def create_api(app: Flask) -> Api:
    api = Api(
        spec_kwargs={
            "title": "Aislemark API",
            "version": "1",
            "openapi_version": "3.1.0",
            "security": [{"session": []}],
        }
    )
    api.ERROR_SCHEMA = ErrorSchema
    api.init_app(app)
    api.spec.components.security_scheme(
        "session", {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
    )
    return api
