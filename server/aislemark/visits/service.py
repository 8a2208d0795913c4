"""Stores check-in attempts, failed ones too."""

from aislemark.access.roles import Module
from aislemark.errors import FORBIDDEN, ApiError
from aislemark.extensions import db
from aislemark.live.signals import signal_module
from aislemark.outbox.handler import OutboxContext, Payload
from aislemark.visits.geofence import Geofence, Position, evaluate_geofence
from aislemark.visits.models import CheckIn, Visit, VisitStatus


def create_check_in(context: OutboxContext, payload: Payload) -> None:
    """Accept the attempt even if the visit was cancelled or missed while the phone was offline."""
    actor = context.actor
    visit = context.load_record(Visit, payload["visit_id"])
    if visit.assignee_id != actor.id:
        raise ApiError(FORBIDDEN, f"Visit {visit.id} is not assigned to user {actor.id}.")

    result = evaluate_geofence(
        Position(payload["lat"], payload["lng"], payload["accuracy_m"]),
        Geofence(payload["store_lat"], payload["store_lng"], payload["store_radius_m"]),
    )
    db.session.add(
        CheckIn(
            **payload,
            id=context.entity_id,
            organisation_id=actor.organisation_id,
            visit_date=visit.date,
            store_id=visit.store_id,
            user_id=actor.id,
            distance_m=result.distance_m,
            passed=result.passed,
            clock_skew_seconds=context.clock_skew.total_seconds(),
            received_at=context.write.time,
        )
    )
    if result.passed and visit.status == VisitStatus.PLANNED:
        visit.status = VisitStatus.CHECKED_IN
    signal_module(actor.organisation_id, Module.BEAT_PLANS)
