"""Creates and drops databases on the PostgreSQL server that `DATABASE_URL` names."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from click import ClickException
from sqlalchemy import Connection, NullPool, create_engine, make_url, text
from sqlalchemy.exc import DBAPIError

from dev.config import get_database_url

SETUP_HINT = """\
Start PostgreSQL, and give your user a role that can create databases:
  sudo -u postgres createuser --createdb "$USER"
Or name another server in .env:
  DATABASE_URL=postgresql://user:password@127.0.0.1:5432/aislemark_dev"""


@contextmanager
def connect_to_server() -> Iterator[Connection]:
    url = make_url(get_database_url()).set(database="postgres")
    engine = create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    try:
        with engine.connect() as connection:
            yield connection
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0]
        raise ClickException(f"PostgreSQL: {reason}\n{SETUP_HINT}") from error


def quote_name(connection: Connection, name: str) -> str:
    return connection.dialect.identifier_preparer.quote_identifier(name)


def create_database_if_missing(name: str) -> None:
    with connect_to_server() as connection:
        query = text("SELECT true FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            connection.execute(text(f"CREATE DATABASE {quote_name(connection, name)}"))


def drop_database(name: str) -> None:
    with connect_to_server() as connection:
        quoted_name = quote_name(connection, name)
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database, and drop it on exit."""
    name = f"aislemark_test_{uuid4().hex}"
    create_database_if_missing(name)
    try:
        with connect_to_server() as connection:
            # The data is temporary, so a commit need not wait for the disk.
            connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
        yield make_url(get_database_url()).set(database=name).render_as_string(hide_password=False)
    finally:
        drop_database(name)
