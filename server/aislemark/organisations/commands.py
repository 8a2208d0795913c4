"""The `flask create-organisation` command."""

from typing import Any

import click
from flask.cli import with_appcontext
from marshmallow import ValidationError, fields
from sqlalchemy import inspect
from sqlalchemy.exc import OperationalError
from werkzeug.security import generate_password_hash

from aislemark.access.roles import DEFAULT_MODULES, Role
from aislemark.auth.credentials import find_account
from aislemark.auth.schemas import NewPassword
from aislemark.extensions import db
from aislemark.limits import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from aislemark.organisations.service import create_organisation
from aislemark.schemas import EmailAddress, Text
from aislemark.time_zones import TimeZoneName
from aislemark.users.models import User


class FieldParamType(click.ParamType[str]):
    """Validates an option with the marshmallow field that the API uses for the same value."""

    name = "text"

    def __init__(self, field: fields.String) -> None:
        self.field = field

    def convert(self, value: Any, param: click.Parameter | None, ctx: click.Context | None) -> str:
        try:
            return str(self.field.deserialize(value))
        except ValidationError as error:
            self.fail(" ".join(error.messages), param, ctx)


def check_database_schema() -> None:
    try:
        has_schema = inspect(db.engine).has_table(User.__tablename__)
    except OperationalError as error:
        raise click.ClickException(f"Cannot connect to DATABASE_URL: {error.orig}") from error
    if not has_schema:
        raise click.ClickException("The database has no tables. Run `flask db upgrade` first.")


@click.command("create-organisation")
@click.option(
    "--name",
    prompt="Organisation name",
    type=FieldParamType(Text()),
    help="The organisation's name.",
)
@click.option(
    "--time-zone",
    prompt="Time zone (such as Europe/London)",
    type=FieldParamType(TimeZoneName()),
    help="The IANA time zone of its stores, such as Europe/London.",
)
@click.option("--admin-name", prompt=True, type=FieldParamType(Text()), help="The admin's name.")
@click.option(
    "--admin-email",
    prompt="Admin e-mail",
    type=FieldParamType(EmailAddress()),
    help="The address with which the admin signs in.",
)
@with_appcontext
def create_organisation_command(
    name: str, time_zone: str, admin_name: str, admin_email: str
) -> None:
    """Create an organisation and its first admin. Prompts for the admin's password."""
    check_database_schema()
    if find_account(admin_email):
        raise click.ClickException(f"An account with the e-mail {admin_email} already exists.")
    # Not an option, which would leave the password in the shell history and the process list.
    password = click.prompt(
        f"Admin password ({MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters)",
        type=FieldParamType(NewPassword()),
        hide_input=True,
        confirmation_prompt=True,
    )
    write = create_organisation(name, time_zone)
    db.session.add(
        User(
            organisation_id=write.organisation_id,
            name=admin_name,
            email=admin_email,
            password_hash=generate_password_hash(password),
            role=Role.ADMIN,
            modules=list(DEFAULT_MODULES[Role.ADMIN]),
        )
    )
    db.session.commit()
    click.echo(f"Created {name} (ID {write.organisation_id}). Sign in as {admin_email}.")
