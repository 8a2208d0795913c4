from aislemark.access.policy import Policy
from aislemark.access.roles import Module, Role
from aislemark.feature import Feature
from aislemark.organisations import payloads, service
from aislemark.organisations.commands import create_organisation_command
from aislemark.organisations.replication import ORGANISATION_SETTINGS
from aislemark.outbox.handler import OutboxHandler

ORGANISATIONS_FEATURE = Feature(
    collections=[ORGANISATION_SETTINGS],
    outbox_handlers=[
        OutboxHandler(
            entity="organisationSettings",
            op="update",
            policy=Policy(modules=[Module.USERS], roles=[Role.ADMIN]),
            payload_schema=payloads.OrganisationSettingsUpdateSchema(),
            apply_payload=service.update_settings,
            collections=[ORGANISATION_SETTINGS],
        ),
    ],
    commands=[create_organisation_command],
)
