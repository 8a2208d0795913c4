"""Loads records within an organisation."""

from typing import TypeVar
from uuid import UUID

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
