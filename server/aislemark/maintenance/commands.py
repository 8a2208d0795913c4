"""The `flask regenerate-epochs` command."""

import click
from flask.cli import with_appcontext
from sqlalchemy import func, update

from aislemark.extensions import db
from aislemark.organisations.commands import check_database_schema
from aislemark.organisations.models import Organisation


@click.command("regenerate-epochs")
@with_appcontext
def regenerate_epochs_command() -> None:
    """Make every phone start a full pull. Run it after a restore, before starting the API.

    A restored database issues revision numbers again, so an earlier cursor would skip changes.
    """
    check_database_schema()
    statement = update(Organisation).values(epoch=func.gen_random_uuid()).returning(Organisation.id)
    organisation_count = len(db.session.scalars(statement).all())
    db.session.commit()
    click.echo(f"Organisations with a new epoch: {organisation_count}.")
