from sqlalchemy import select, text

from aislemark.extensions import db


def delete_organisations():
    """The demo organisation has fixed IDs, so a seed would otherwise find an earlier test's."""
    db.session.execute(text("TRUNCATE organisations CASCADE"))
    db.session.commit()


def read_distinct_values(column, *conditions):
    return set(db.session.scalars(select(column).where(*conditions)))
