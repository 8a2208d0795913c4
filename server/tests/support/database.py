"""Temporary databases on the PostgreSQL server that `DATABASE_URL` names."""

import os
from contextlib import contextmanager
from uuid import uuid4

from dotenv import load_dotenv
from sqlalchemy import NullPool, create_engine, make_url, text

from aislemark.config import normalise_database_url


@contextmanager
def create_temporary_database():
    """Yield the URL of an empty database, and drop it on exit."""
    load_dotenv()
    server_url = make_url(normalise_database_url(os.environ.get("DATABASE_URL") or "postgresql://"))
    name = f"aislemark_test_{uuid4().hex}"
    engine = create_engine(
        server_url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
        try:
            yield server_url.set(database=name).render_as_string(hide_password=False)
        finally:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
