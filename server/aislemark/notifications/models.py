from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from aislemark.models import ReplicatedRecord, create_revision_index


class NotificationKind(StrEnum):
    ASSIGNMENT = auto()
    APPROVAL = auto()
    TICKET = auto()


class ReferenceType(StrEnum):
    BEAT_PLAN = auto()
    AUDIT = auto()
    TICKET = auto()


class Notification(ReplicatedRecord):
    __tablename__ = "notifications"
    __table_args__ = (create_revision_index(__tablename__), Index(None, "user_id", "created_at"))

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    ref_type: Mapped[ReferenceType]
    ref_id: Mapped[UUID]
    title: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
