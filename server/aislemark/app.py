"""The application factory."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any

from flask import Flask, Response
from jwt import Key
from werkzeug.middleware.proxy_fix import ProxyFix

from aislemark.access.guard import enforce_access_policy
from aislemark.config import DEFAULT_CONFIG, derive_redis_config, load_environment_config
from aislemark.error_handlers import register_error_handlers
from aislemark.extensions import compress, db, jwt, limiter, mail, migrate
from aislemark.features import FEATURES
from aislemark.jobs import create_celery
from aislemark.json_limits import validate_json_body
from aislemark.json_provider import OrjsonProvider
from aislemark.live.sockets import AsyncMode, register_socket_server
from aislemark.openapi import create_api
from aislemark.outbox.routes import blueprint as outbox_blueprint
from aislemark.request_logging import register_request_logging
from aislemark.sync.routes import blueprint as sync_blueprint

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(
    config: Mapping[str, Any] | None = None, *, socket_async_mode: AsyncMode = "threading"
) -> Flask:
    """Create the application from `config`, or from the environment when `config` is None."""
    app = Flask("aislemark", static_folder=None, template_folder=None)
    app.json = OrjsonProvider(app)
    settings = load_environment_config() if config is None else config
    app.config.update(DEFAULT_CONFIG | derive_redis_config(settings.get("REDIS_URL")))
    app.config.update(settings, JWT_SECRET_KEY=Key.load(settings["SECRET_KEY"], "HS256"))

    register_request_logging(app)
    for extension in (db, jwt, limiter, mail, compress):
        extension.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    app.extensions["celery"] = create_celery(app)
    register_socket_server(app, socket_async_mode)

    api = create_api(app)
    api.register_blueprint(sync_blueprint)
    api.register_blueprint(outbox_blueprint)
    for feature in FEATURES:
        for blueprint in feature.blueprints:
            api.register_blueprint(blueprint)
        for command in feature.commands:
            app.cli.add_command(command)

    app.before_request(enforce_access_policy)
    app.before_request(validate_json_body)
    app.after_request(set_default_headers)
    register_error_handlers(app)
    # Rate limits per network address need the client's address, not the proxy's.
    proxy_count = app.config["TRUSTED_PROXY_COUNT"]
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=0)  # type: ignore[method-assign]
    return app


def set_default_headers(response: Response) -> Response:
    # Android's HTTP client caches responses unless the server forbids it.
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
