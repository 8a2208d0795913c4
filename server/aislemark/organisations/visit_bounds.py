"""Keeps the bounds of future visits equal to their date in the store's time zone."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import any_, func, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY

from aislemark.extensions import db
from aislemark.organisations.models import OrganisationSettings
from aislemark.stores.models import Store
from aislemark.sync.revisions import Write
from aislemark.time_zones import calculate_day_bounds
from aislemark.visits.models import Visit, VisitStatus


def update_future_visit_bounds(write: Write, store_ids: Collection[UUID] | None = None) -> None:
    """Recalculate the planned visits of `store_ids` (by default, all) after a time zone change.

    A visit that has ended or has a check-in keeps its bounds, so finished work stays on time.
    """
    time_zone = func.coalesce(Store.time_zone, OrganisationSettings.time_zone).label("time_zone")
    statement = (
        select(Visit.id, Visit.date, Visit.starts_at, Visit.ends_at, time_zone)
        .join_from(Visit, Store)
        .join(OrganisationSettings, OrganisationSettings.id == Visit.organisation_id)
        .where(
            Visit.organisation_id == write.organisation_id,
            Visit.status == VisitStatus.PLANNED,
            Visit.cancelled_at.is_(None),
            Visit.ends_at > write.time,
        )
    )
    if store_ids is not None:
        # One array parameter: an import can change more stores than a statement has parameters.
        statement = statement.where(
            Store.id == any_(literal(list(store_ids), ARRAY(Store.id.type)))
        )

    changed_rows = []
    for visit in db.session.execute(statement):
        starts_at, ends_at = calculate_day_bounds(visit.date, visit.time_zone)
        if (starts_at, ends_at) != (visit.starts_at, visit.ends_at):
            changed_rows.append(
                {"id": visit.id, "starts_at": starts_at, "ends_at": ends_at, **write.stamp}
            )
    if changed_rows:
        db.session.execute(update(Visit), changed_rows)
