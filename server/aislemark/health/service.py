"""Checks the services that an API process depends on."""

from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from flask import current_app

from aislemark.environment import is_writable_directory
from aislemark.errors import NOT_READY, ApiError
from aislemark.extensions import db, migrate


def has_pending_migrations() -> bool:
    scripts = ScriptDirectory(migrate.directory)
    # An unknown revision belongs to a later release, which migrates before this one is stopped.
    outdated_revisions = {script.down_revision for script in scripts.walk_revisions()}
    migration_context = MigrationContext.configure(db.session.connection())
    return migration_context.get_current_revision() in outdated_revisions


def check_readiness() -> None:
    """Raise an error with status 503 unless this process can store records and photos."""
    if has_pending_migrations():
        raise ApiError(NOT_READY, "The database has pending migrations; run `flask db upgrade`.")
    if not is_writable_directory(current_app.config["PHOTO_DIRECTORY"]):
        raise ApiError(NOT_READY, "PHOTO_DIRECTORY is not a writable directory.")
