"""The commands behind the npm scripts: `python -m dev --help`."""

import json

import click
import flask_migrate

from aislemark.extensions import db
from aislemark.features import FEATURES
from dev.app import PHOTO_DIRECTORY, create_app, create_temporary_app
from dev.config import SERVER_DIRECTORY
from dev.database import create_database_if_missing
from dev.fixtures.server import serve_until_stdin_closes
from dev.seed.load import load_seed

cli = click.Group()


@cli.command()
def prepare_database() -> None:
    """Create, migrate and seed the development database. Existing records are kept."""
    app = create_app()
    PHOTO_DIRECTORY.mkdir(parents=True, exist_ok=True)
    with app.app_context():
        if not db.engine.url.database:
            raise click.ClickException("DATABASE_URL has no database name.")
        create_database_if_missing(db.engine.url.database)
        flask_migrate.upgrade()
        load_seed()
    # Without Redis there is no scheduler.
    if app.config["REDIS_URL"] is None:
        for feature in FEATURES:
            for task, _interval in feature.periodic_tasks:
                task()


@cli.command()
def serve_tests() -> None:
    """Serve the API and the fixture routes on a temporary database, until stdin closes."""
    with create_temporary_app() as app:
        serve_until_stdin_closes(app)


@cli.command()
def check_drift() -> None:
    """Fail if openapi.json or the migrations differ from the code."""
    with create_temporary_app() as app, app.app_context():
        result = app.test_cli_runner().invoke(args=["openapi", "print"], catch_exceptions=False)
        if json.loads(result.stdout) != json.loads(
            (SERVER_DIRECTORY / "openapi.json").read_bytes()
        ):
            raise click.ClickException("openapi.json is out of date. Run: npm run api:generate")
        flask_migrate.check()


if __name__ == "__main__":
    cli()
