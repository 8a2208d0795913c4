"""Correlated subqueries that select an audit's related records as JSON objects."""

from datetime import datetime
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, bindparam, func, select, update
from sqlalchemy.orm import aliased

from aislemark.audits.models import Audit
from aislemark.audits.schemas import CheckInEvidenceSchema, PreviousAuditSchema
from aislemark.extensions import db
from aislemark.schemas import BaseSchema
from aislemark.sync.revisions import Write
from aislemark.templates.models import Template
from aislemark.visits.models import CheckIn

RESTAMP_LATER_AUDITS = update(Audit).where(
    Audit.store_id == bindparam("changed_store_id"),
    Audit.submitted_at > bindparam("changed_submitted_at"),
)


def build_json_object(entity: object, schema: type[BaseSchema]) -> ColumnElement[Any]:
    pairs = ((field.data_key, getattr(entity, name)) for name, field in schema().fields.items())
    return func.json_build_object(*chain.from_iterable(pairs))


def select_check_in() -> ScalarSelect[Any]:
    return (
        select(build_json_object(CheckIn, CheckInEvidenceSchema))
        .where(CheckIn.id == Audit.check_in_id)
        .correlate(Audit)
        .scalar_subquery()
    )


def select_previous_audit() -> ScalarSelect[Any]:
    """Select the store's preceding unarchived audit with any version of the same template."""
    previous = aliased(Audit)
    previous_template = aliased(Template)
    family_id = select(Template.family_id).where(Template.id == Audit.template_id).correlate(Audit)
    # The search reads only an index, since it skips every audit of the store's other templates.
    previous_id = (
        select(previous.id)
        .join_from(previous, previous_template, previous_template.id == previous.template_id)
        .where(
            previous.store_id == Audit.store_id,
            previous.submitted_at < Audit.submitted_at,
            previous.archived_at.is_(None),
            previous_template.family_id == family_id.scalar_subquery(),
        )
        .order_by(previous.submitted_at.desc())
        .limit(1)
        .correlate(Audit)
    )
    matched_audit = aliased(Audit)
    return (
        select(build_json_object(matched_audit, PreviousAuditSchema))
        .where(matched_audit.id == previous_id.scalar_subquery())
        .correlate(Audit)
        .scalar_subquery()
    )


def restamp_later_audits(write: Write, store_id: UUID, submitted_at: datetime) -> None:
    """Put the store's audits after `submitted_at` in the next delta, for their `previousAudit`."""
    parameters = {
        "revision": write.revision,
        "changed_store_id": store_id,
        "changed_submitted_at": submitted_at,
    }
    db.session.connection().execute(RESTAMP_LATER_AUDITS, parameters)
