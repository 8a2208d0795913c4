from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from aislemark.models import EditableRecord, JsonObject, create_revision_index


class Severity(StrEnum):
    MAJOR = auto()
    MINOR = auto()


class Template(EditableRecord):
    """One version of a questionnaire. Categories and questions keep their IDs across versions."""

    __tablename__ = "templates"
    __table_args__ = (
        create_revision_index(__tablename__),
        Index(
            "uq_templates_family_id_version",
            "family_id",
            "version",
            unique=True,
            postgresql_where=text("deleted_at IS NULL"),
        ),
    )

    # Shared by all versions of the questionnaire: the ID of version 1.
    family_id: Mapped[UUID]
    version: Mapped[int]
    name: Mapped[str]
    published: Mapped[bool] = mapped_column(default=False)
    categories: Mapped[list[JsonObject]]
    archived_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
