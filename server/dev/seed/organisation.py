from uuid import UUID

from tzlocal import get_localzone_name

from aislemark.extensions import db
from aislemark.organisations.models import OrganisationSettings
from aislemark.organisations.service import create_organisation
from aislemark.sync.revisions import begin_write
from aislemark.users.models import User
from dev.seed.context import SeedContext, derive_id, read_seed_file

DEMO_ID_NAMESPACE = UUID("6f1d0c52-7a3e-4b8f-9c41-2e5a8d7b3f10")


def get_machine_time_zone() -> str:
    return get_localzone_name() or "UTC"


def seed_organisation() -> SeedContext:
    """Begin a write on the demo organisation, creating it unless its first user exists."""
    first_email = read_seed_file("users")["users"][0]["email"]
    first_user = db.session.get(User, derive_id(DEMO_ID_NAMESPACE, User, first_email))
    if first_user:
        write = begin_write(first_user.organisation_id)
    else:
        write = create_organisation(read_seed_file("organisation")["name"], get_machine_time_zone())
    settings = db.session.get_one(OrganisationSettings, write.organisation_id)
    return SeedContext(write.organisation_id, settings.time_zone, DEMO_ID_NAMESPACE)
