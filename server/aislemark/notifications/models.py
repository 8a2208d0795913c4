from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, select, text
from sqlalchemy.orm import Mapped, column_property, mapped_column

from aislemark.models import ReplicatedRecord, create_revision_index
from aislemark.visits.models import BeatPlan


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
    __table_args__ = (
        create_revision_index(__tablename__),
        Index(None, "user_id", "created_at"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        Index(None, "email_due_at", postgresql_where=text("email_due_at IS NOT NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    ref_type: Mapped[ReferenceType] = mapped_column()
    ref_id: Mapped[UUID] = mapped_column()
    title: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
    # None when no e-mail is pending: the notification sends none, or the task has processed it.
    email_due_at: Mapped[datetime | None]
    # Lets the app open the day of a plan that is no longer on the phone.
    plan_date: Mapped[date | None] = column_property(
        select(BeatPlan.date)
        .where(BeatPlan.id == ref_id, ref_type == ReferenceType.BEAT_PLAN)
        .scalar_subquery(),
        deferred=True,
    )
