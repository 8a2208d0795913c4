"""Creates organisations, and reads and updates their settings."""

from uuid import UUID, uuid4

from aislemark.extensions import db
from aislemark.live.signals import signal_organisation
from aislemark.organisations.models import Organisation, OrganisationSettings
from aislemark.organisations.visit_bounds import update_future_visit_bounds
from aislemark.outbox.handler import OutboxContext, Payload
from aislemark.sync.conflicts import check_edit_conflict, mark_record_edited
from aislemark.sync.revisions import Write, begin_write


def create_organisation(name: str, time_zone: str) -> Write:
    """Add an organisation and return its first write, which the caller commits."""
    organisation_id = uuid4()
    db.session.add(Organisation(id=organisation_id))
    db.session.flush()
    write = begin_write(organisation_id)
    db.session.add(
        OrganisationSettings(
            id=organisation_id, organisation_id=organisation_id, name=name, time_zone=time_zone
        )
    )
    return write


def read_time_zone(organisation_id: UUID) -> str:
    return db.session.get_one(OrganisationSettings, organisation_id).time_zone


def update_settings(context: OutboxContext, payload: Payload) -> None:
    settings = context.load_record(OrganisationSettings, context.entity_id)
    check_edit_conflict(context, settings, payload["base_updated_at"])
    previous_time_zone = settings.time_zone

    settings.name = payload["name"]
    settings.time_zone = payload["time_zone"]
    settings.ticket_categories = payload["ticket_categories"]
    settings.ticket_due_hours = payload["ticket_due_hours"]
    mark_record_edited(context, settings)
    if settings.time_zone != previous_time_zone:
        update_future_visit_bounds(context.write)
    signal_organisation(settings.organisation_id)
