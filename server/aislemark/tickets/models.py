from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from aislemark.models import EditableRecord, JsonObject, create_revision_index


class TicketStatus(StrEnum):
    OPEN = auto()
    IN_PROGRESS = auto()
    RESOLVED = auto()
    CLOSED = auto()


class TicketPriority(StrEnum):
    LOW = auto()
    MEDIUM = auto()
    HIGH = auto()


class TicketEventType(StrEnum):
    STATUS = auto()
    COMMENT = auto()
    ASSIGNMENT = auto()
    EDIT = auto()
    ARCHIVE = auto()


# Only an event's `toStatus` has this value: a reopened ticket is in progress.
REOPENED_STATUS = "reopened"
UNRESOLVED_STATUSES = (TicketStatus.OPEN, TicketStatus.IN_PROGRESS)


class Ticket(EditableRecord):
    __tablename__ = "tickets"
    __table_args__ = (
        create_revision_index(__tablename__),
        UniqueConstraint("organisation_id", "number"),
        Index(None, "organisation_id", "created_at"),
        Index(None, "organisation_id", "resolved_at"),
        Index(None, "organisation_id", "status"),
        Index("ix_tickets_ended_at", "organisation_id", text("coalesce(closed_at, archived_at)")),
        Index(
            "ix_tickets_awaiting_overdue_alert",
            "due_at",
            postgresql_where=text("overdue_notified_at IS NULL AND resolved_at IS NULL"),
        ),
    )

    number: Mapped[int]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), index=True)
    raised_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    category: Mapped[str]
    priority: Mapped[TicketPriority]
    description: Mapped[str]
    status: Mapped[TicketStatus] = mapped_column(default=TicketStatus.OPEN)
    resolution_note: Mapped[str | None]
    photo_ids: Mapped[list[UUID]] = mapped_column(default=list)
    events: Mapped[list[JsonObject]] = mapped_column(default=list)

    # Not a foreign key: a ticket from a finding is sent before its audit.
    audit_id: Mapped[UUID | None] = mapped_column(index=True)
    question_id: Mapped[UUID | None]
    question_text: Mapped[str | None]

    created_at: Mapped[datetime]
    due_at: Mapped[datetime]
    overdue_notified_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
    archived_at: Mapped[datetime | None]
    archive_reason: Mapped[str | None]
