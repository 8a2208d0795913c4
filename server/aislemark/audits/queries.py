"""Reads audits outside the phone's working set."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from aislemark.access.actor import Actor
from aislemark.audits.access import build_read_condition
from aislemark.audits.models import Audit
from aislemark.audits.replication import AUDITS
from aislemark.clock import get_current_time
from aislemark.errors import FORBIDDEN, ApiError
from aislemark.extensions import db
from aislemark.models import JsonObject
from aislemark.records import load_record

RECENT_PERIOD = timedelta(days=7)


def read_audit(actor: Actor, audit_id: UUID) -> JsonObject:
    records = AUDITS.read_records(actor, Audit.id == audit_id, build_read_condition(actor))
    if not records:
        audit = load_record(Audit, audit_id, actor.organisation_id)
        raise ApiError(FORBIDDEN, f"Audit {audit.id} belongs to another auditor.")
    return records[0]


def count_recent_audits(actor: Actor) -> int:
    statement = select(func.count()).where(
        Audit.organisation_id == actor.organisation_id,
        Audit.submitted_at >= get_current_time() - RECENT_PERIOD,
        Audit.archived_at.is_(None),
        build_read_condition(actor),
    )
    return db.session.execute(statement).scalar_one()
