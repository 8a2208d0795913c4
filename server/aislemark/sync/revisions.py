"""The organisation's revision counter, which orders its writes for the pull."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, event, update
from sqlalchemy.orm import Session, SessionTransaction

from aislemark.clock import get_current_time
from aislemark.extensions import db
from aislemark.models import ReplicatedRecord
from aislemark.organisations.models import Organisation

INCREMENT_REVISION = (
    update(Organisation)
    .where(Organisation.id == bindparam("organisation_id"))
    .values(revision=Organisation.revision + 1)
    .returning(Organisation.revision)
)


@dataclass(frozen=True)
class Write:
    organisation_id: UUID
    revision: int
    time: datetime

    @property
    def stamp(self) -> dict[str, Any]:
        """The column values that a bulk INSERT or UPDATE must set, since it bypasses the flush."""
        return {"revision": self.revision, "updated_at": self.time}


def begin_write(organisation_id: UUID) -> Write:
    """Lock and increment the revision of `organisation_id`. Every write path calls this first.

    The lock is held until the transaction ends, so the organisation's writes commit in revision
    order, and a pull bounded by a committed revision cannot skip a row. Do slow work (parsing,
    hashing, decoding) before the call, and load the rows to change after it.
    """
    parameters = {"organisation_id": organisation_id}
    revision = db.session.connection().execute(INCREMENT_REVISION, parameters).scalar_one()
    write = Write(organisation_id, revision, get_current_time())
    db.session.info["write"] = write
    return write


@event.listens_for(Session, "before_flush")
def stamp_changed_records(session: Session, *_args: object) -> None:
    write: Write | None = session.info.get("write")
    for record in (*session.new, *session.dirty):
        if not isinstance(record, ReplicatedRecord):
            continue
        if write is None or write.organisation_id != record.organisation_id:
            raise RuntimeError(f"{record!r} changed without begin_write({record.organisation_id}).")
        record.revision = write.revision
        record.updated_at = write.time


@event.listens_for(Session, "after_transaction_end")
def clear_write(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop("write", None)
