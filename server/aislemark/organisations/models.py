from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from aislemark.models import Base, EditableRecord, JsonObject, create_revision_index

DEFAULT_TICKET_CATEGORIES = (
    "Electrical",
    "Plumbing",
    "Refrigeration",
    "Air conditioning",
    "Fixtures",
    "Signage",
    "IT and tills",
    "Cleaning",
    "Safety",
    "Other",
)
DEFAULT_TICKET_DUE_HOURS = {"high": 24, "medium": 72, "low": 168}


class Organisation(Base):
    __tablename__ = "organisations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    # A new epoch invalidates every cursor, so each phone starts a full pull.
    epoch: Mapped[UUID] = mapped_column(default=uuid4)


class OrganisationSettings(EditableRecord):
    __tablename__ = "organisation_settings"
    __table_args__ = (
        create_revision_index(__tablename__),
        CheckConstraint("id = organisation_id", name="one_per_organisation"),
    )

    name: Mapped[str]
    time_zone: Mapped[str]
    ticket_categories: Mapped[list[str]] = mapped_column(
        default=lambda: list(DEFAULT_TICKET_CATEGORIES)
    )
    ticket_due_hours: Mapped[JsonObject] = mapped_column(
        default=lambda: dict(DEFAULT_TICKET_DUE_HOURS)
    )
