"""The parts that the features' filter conditions share."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from aislemark.models import OrganisationRecord

Condition = ColumnElement[bool]


def select_ids(
    model: type[OrganisationRecord], organisation_id: UUID, condition: Condition
) -> Select[UUID]:
    statement = select(model.id).where(model.organisation_id == organisation_id, condition)
    # The enclosing statement may join `model` too.
    return statement.correlate(None)
