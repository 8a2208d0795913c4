"""Records SQL statements, to show that their count does not grow with the row count."""

from contextlib import contextmanager

from sqlalchemy import event

from aislemark.extensions import db


@contextmanager
def record_statements():
    """Yield a list that receives each statement executed within the block."""
    statements = []

    def record_statement(_connection, statement, *_args):
        statements.append(statement)

    event.listen(db.engine, "before_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_execute", record_statement)


def count_statements(send_request, *args, **kwargs):
    with record_statements() as statements:
        assert send_request(*args, **kwargs).status_code == 200
    return len(statements)
