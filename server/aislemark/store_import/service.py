"""Compares parsed rows with the organisation's stores, and upserts them by code."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, func, literal_column, select
from sqlalchemy.dialects.postgresql import JSONB, insert

from aislemark.extensions import db
from aislemark.live.signals import signal_organisation
from aislemark.organisations.visit_bounds import update_future_visit_bounds
from aislemark.store_import.cells import STORE_FIELDS
from aislemark.store_import.parsing import ParsedRows, StoreRow, StoreValues
from aislemark.store_import.rejections import Rejection, RejectionCause
from aislemark.stores.models import DEFAULT_RADIUS_M, Store
from aislemark.sync.revisions import Write, begin_write

NEW_STORE_VALUES: StoreValues = {
    "address_text": "",
    "radius_m": DEFAULT_RADIUS_M,
    "region": None,
    "time_zone": None,
    "active": True,
}


@dataclass
class ImportPlan:
    """What an import changes. Each store has its ID and the resulting value of every field."""

    rejections: list[Rejection]
    new_stores: list[StoreValues] = field(default_factory=list)
    updated_stores: list[StoreValues] = field(default_factory=list)
    unchanged_count: int = 0

    def add_new_row(self, row: StoreRow) -> None:
        if "lat" in row.values:
            defaults = NEW_STORE_VALUES | {"id": uuid4(), "name": row.default_name}
            self.new_stores.append(defaults | row.values)
        else:
            self.rejections.append(Rejection(row.number, RejectionCause.MISSING_VALUE, "lat"))

    def add_existing_row(self, row: StoreRow, store: StoreValues) -> None:
        updated_store = store | row.values | {"code": store["code"]}
        if updated_store == store:
            self.unchanged_count += 1
        else:
            self.updated_stores.append(updated_store)


def read_stores_by_code(organisation_id: UUID) -> dict[str, StoreValues]:
    """Return the organisation's stores, keyed by their lower-case code."""
    columns = [getattr(Store, name) for name in ("id", *STORE_FIELDS)]
    statement = select(*columns).where(Store.organisation_id == organisation_id)
    return {row["code"].lower(): dict(row) for row in db.session.execute(statement).mappings()}


def plan_import(organisation_id: UUID, parsed: ParsedRows) -> ImportPlan:
    stores_by_code = read_stores_by_code(organisation_id)
    file_codes = {row.values["code"].lower() for row in parsed.rows}
    # Excel turns 0042 into 42, which would otherwise create a second copy of the store.
    unlisted_codes = {
        code.lstrip("0"): store["code"]
        for code, store in stores_by_code.items()
        if code not in file_codes
    }
    regions = {
        region.lower(): region for store in stores_by_code.values() if (region := store["region"])
    }

    plan = ImportPlan(list(parsed.rejections))
    for row in parsed.rows:
        if region := row.values.get("region"):
            # One spelling per region keeps its stores under one filter.
            spelling = regions.setdefault(region.lower(), region)
            row = row._replace(values=row.values | {"region": spelling})
        code = row.values["code"].lower()
        if store := stores_by_code.get(code):
            plan.add_existing_row(row, store)
        elif similar_code := unlisted_codes.get(code.lstrip("0")):
            cause = RejectionCause.LEADING_ZEROS
            plan.rejections.append(Rejection(row.number, cause, "code", similar_code))
        else:
            plan.add_new_row(row)
    plan.rejections.sort(key=lambda rejection: rejection.row_number)
    return plan


def upsert_stores(write: Write, stores: list[StoreValues], user_id: UUID | None) -> None:
    """Write `stores` with one statement, whose only parameter is a JSON array."""
    shared_values = write.stamp | {
        "organisation_id": write.organisation_id,
        "edited_at": write.time,
        "edited_by": user_id,
    }
    column_names = Store.__table__.columns.keys()
    records = func.jsonb_populate_recordset(
        literal_column(f"NULL::{Store.__tablename__}"),
        bindparam("stores", [store | shared_values for store in stores], JSONB),
    ).table_valued(*column_names)
    statement = insert(Store).from_select(column_names, select(records))
    new_values = {name: statement.excluded[name] for name in (*STORE_FIELDS, *shared_values)}
    db.session.execute(statement.on_conflict_do_update(index_elements=[Store.id], set_=new_values))


def import_stores(
    organisation_id: UUID, parsed: ParsedRows, user_id: UUID | None
) -> tuple[ImportPlan, datetime]:
    """Commit `parsed` in one transaction, and return the plan and the stores' `updated_at`.

    The plan is made under the write lock, so it includes every edit made since a preview.
    """
    write = begin_write(organisation_id)
    plan = plan_import(organisation_id, parsed)
    upsert_stores(write, plan.new_stores + plan.updated_stores, user_id)
    update_future_visit_bounds(write, [store["id"] for store in plan.updated_stores])
    signal_organisation(organisation_id)
    db.session.commit()
    return plan, write.time
