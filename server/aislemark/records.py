"""Loads records within an organisation."""

from collections.abc import Iterable
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select

from aislemark.errors import NOT_FOUND, ApiError
from aislemark.extensions import db
from aislemark.models import OrganisationRecord

RecordT = TypeVar("RecordT", bound=OrganisationRecord)


def load_record(model: type[RecordT], record_id: UUID, organisation_id: UUID) -> RecordT:
    """Return the row `record_id`; raise `not_found` if it is absent or another organisation's."""
    record = db.session.get(model, record_id)
    if record is None or record.organisation_id != organisation_id:
        raise ApiError(NOT_FOUND, f"{model.__name__} {record_id} does not exist.")
    return record


def load_records(
    model: type[RecordT], record_ids: Iterable[UUID], organisation_id: UUID
) -> dict[UUID, RecordT]:
    """Return the rows by ID; raise `not_found` if one is absent or another organisation's."""
    expected_ids = set(record_ids)
    statement = select(model).where(
        model.organisation_id == organisation_id, model.id.in_(expected_ids)
    )
    records = {record.id: record for record in db.session.scalars(statement)}
    if missing_ids := expected_ids - records.keys():
        raise ApiError(NOT_FOUND, f"{model.__name__} {min(missing_ids)} does not exist.")
    return records
