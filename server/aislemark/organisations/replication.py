from aislemark.organisations.models import OrganisationSettings
from aislemark.organisations.schemas import OrganisationSettingsSchema
from aislemark.sync.collection import Collection
from aislemark.sync.scopes import build_unrestricted_scope

ORGANISATION_SETTINGS = Collection(
    "organisationSettings",
    OrganisationSettings,
    OrganisationSettingsSchema,
    build_unrestricted_scope,
)
