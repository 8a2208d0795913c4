"""IDs that the phone and the server derive alike, so an outbox item need not list them."""

from datetime import date
from uuid import UUID, uuid5


def derive_plan_id(assignee_id: UUID, day: date) -> UUID:
    """Two managers who plan the same day offline derive the same ID and share one plan."""
    return uuid5(assignee_id, day.isoformat())


def derive_visit_id(batch_id: UUID, plan_id: UUID, store_id: UUID, template_id: UUID) -> UUID:
    return uuid5(batch_id, f"{plan_id}/{store_id}/{template_id}")
