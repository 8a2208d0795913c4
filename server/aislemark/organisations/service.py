from uuid import UUID, uuid4

from aislemark.extensions import db
from aislemark.organisations.models import Organisation, OrganisationSettings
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
