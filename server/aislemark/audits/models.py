from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from aislemark.models import JsonObject, ReplicatedRecord, create_revision_index


class AuditStatus(StrEnum):
    """A draft exists only on the phone."""

    SUBMITTED = auto()
    IN_REVIEW = auto()
    APPROVED = auto()
    REJECTED = auto()


class AnswerValue(StrEnum):
    YES = auto()
    NO = auto()
    NA = auto()


class QcState(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()


AWAITING_REVIEW_STATUSES = (AuditStatus.SUBMITTED, AuditStatus.IN_REVIEW)


class Audit(ReplicatedRecord):
    __tablename__ = "audits"
    __table_args__ = (
        create_revision_index(__tablename__),
        Index(None, "organisation_id", "submitted_at"),
        Index(None, "auditor_id", "submitted_at"),
        Index(
            None,
            "store_id",
            "submitted_at",
            postgresql_include=["id", "template_id", "archived_at"],
        ),
        Index(
            "ix_audits_unapproved",
            "organisation_id",
            "auditor_id",
            postgresql_where=text("status != 'approved'"),
        ),
    )

    visit_id: Mapped[UUID] = mapped_column(ForeignKey("visits.id"), unique=True)
    check_in_id: Mapped[UUID] = mapped_column(ForeignKey("check_ins.id"))
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    template_id: Mapped[UUID] = mapped_column(ForeignKey("templates.id"))
    template_version: Mapped[int]
    auditor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[AuditStatus] = mapped_column(default=AuditStatus.SUBMITTED)
    answers: Mapped[list[JsonObject]]

    # Derived from `answers` at each submission, so that aggregates never read `answers`.
    score_pct: Mapped[float]
    has_applicable_answers: Mapped[bool]
    major_fails: Mapped[int]
    minor_fails: Mapped[int]
    category_scores: Mapped[list[JsonObject]]
    failed_question_ids: Mapped[list[UUID]]

    # Device times of the first submission, corrected by `clock_skew_seconds`.
    started_at: Mapped[datetime]
    submitted_at: Mapped[datetime]
    # The device clock minus the server clock at the first submission; see `submission_time`.
    clock_skew_seconds: Mapped[float] = mapped_column(default=0)
    is_late: Mapped[bool] = mapped_column(default=False)
    submission_number: Mapped[int] = mapped_column(default=1)
    # Server time of the latest submission.
    received_at: Mapped[datetime]

    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    reviewed_at: Mapped[datetime | None]
    archived_at: Mapped[datetime | None]
    archive_reason: Mapped[str | None]
