"""Base classes of every feature's models."""

from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, DateTime, Double, Enum, ForeignKey, Index, MetaData, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

# JSONB columns hold the API's camelCase form, so a pull sends them without conversion.
JsonObject = dict[str, Any]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: DateTime(timezone=True),
        float: Double,
        str: Text,
        JsonObject: JSONB(none_as_null=True),
        list[JsonObject]: JSONB,
        list[str]: ARRAY(Text),
        list[UUID]: ARRAY(Uuid),
        StrEnum: Enum(StrEnum, values_callable=lambda enum: [member.value for member in enum]),
    }


class OrganisationRecord(Base):
    """A row that belongs to one organisation."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    organisation_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), sort_order=-1)


class ReplicatedRecord(OrganisationRecord):
    """A row that phones pull. `sync.revisions` stamps both columns at each flush."""

    __abstract__ = True

    revision: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]


class EditableRecord(ReplicatedRecord):
    """A replicated row that several users edit; see `sync.conflicts`."""

    __abstract__ = True

    edited_at: Mapped[datetime | None]
    edited_by: Mapped[UUID | None]


def create_revision_index(table_name: str) -> Index:
    """Return the index by which a pull pages through `table_name`."""
    return Index(f"ix_{table_name}_revision", "organisation_id", "revision", "id")
