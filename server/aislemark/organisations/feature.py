from aislemark.feature import Feature
from aislemark.organisations.commands import create_organisation_command
from aislemark.organisations.replication import ORGANISATION_SETTINGS
from aislemark.organisations.settings import SETTINGS_HANDLER

ORGANISATIONS_FEATURE = Feature(
    collections=[ORGANISATION_SETTINGS],
    outbox_handlers=[SETTINGS_HANDLER],
    commands=[create_organisation_command],
)
