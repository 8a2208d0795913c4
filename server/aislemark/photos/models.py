from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from aislemark.models import OrganisationRecord


class PhotoOwnerType(StrEnum):
    ANSWER = auto()
    TICKET = auto()


class PhotoSource(StrEnum):
    CAMERA = auto()
    GALLERY = auto()


class Photo(OrganisationRecord):
    __tablename__ = "photos"
    __table_args__ = (CheckConstraint("(owner_type IS NULL) = (owner_id IS NULL)", name="owner"),)

    uploaded_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Both are None until a record attaches the photo. An answer's `owner_id` is its audit's ID.
    owner_type: Mapped[PhotoOwnerType | None]
    owner_id: Mapped[UUID | None] = mapped_column(index=True)
    width: Mapped[int]
    height: Mapped[int]
    byte_count: Mapped[int]
    content_hash: Mapped[str] = mapped_column(index=True)
    source: Mapped[PhotoSource]
    taken_at: Mapped[datetime]
    received_at: Mapped[datetime]
