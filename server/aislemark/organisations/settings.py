"""Applies an admin's edit of the organisation's settings."""

from aislemark.access.policy import Policy
from aislemark.access.roles import Module, Role
from aislemark.live.signals import signal_organisation
from aislemark.organisations.models import OrganisationSettings
from aislemark.organisations.replication import ORGANISATION_SETTINGS
from aislemark.organisations.schemas import OrganisationSettingsUpdateSchema
from aislemark.organisations.visit_bounds import update_future_visit_bounds
from aislemark.outbox.handler import OutboxContext, OutboxHandler, Payload
from aislemark.sync.conflicts import check_edit_conflict, mark_record_edited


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


SETTINGS_HANDLER = OutboxHandler(
    entity="organisationSettings",
    op="update",
    policy=Policy(modules=[Module.USERS], roles=[Role.ADMIN]),
    payload_schema=OrganisationSettingsUpdateSchema(),
    apply_payload=update_settings,
    collections=[ORGANISATION_SETTINGS],
)
