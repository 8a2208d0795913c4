import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from aislemark.models import EditableRecord, ReplicatedRecord, create_revision_index


class VisitStatus(StrEnum):
    PLANNED = auto()
    CHECKED_IN = auto()
    AUDITED = auto()
    MISSED = auto()


UNFINISHED_STATUSES = (VisitStatus.PLANNED, VisitStatus.CHECKED_IN)


class BeatPlan(EditableRecord):
    __tablename__ = "beat_plans"
    __table_args__ = (
        create_revision_index(__tablename__),
        Index(None, "organisation_id", "date"),
        Index(None, "assignee_id", "date"),
    )

    assignee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    date: Mapped[dt.date]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))


class Visit(ReplicatedRecord):
    """`assignee_id` and `date` equal the plan's and never change: reassigning cancels the visit."""

    __tablename__ = "visits"
    __table_args__ = (
        create_revision_index(__tablename__),
        Index(None, "organisation_id", "date"),
        Index(None, "assignee_id", "date"),
        Index(None, "status", "ends_at"),
    )

    beat_plan_id: Mapped[UUID] = mapped_column(ForeignKey("beat_plans.id"), index=True)
    assignee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    date: Mapped[dt.date]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    # The version at planning time. An audit takes the latest published version of its family.
    template_id: Mapped[UUID] = mapped_column(ForeignKey("templates.id"))
    order: Mapped[int]
    status: Mapped[VisitStatus] = mapped_column(default=VisitStatus.PLANNED)
    # The bounds of `date` in the store's time zone.
    starts_at: Mapped[dt.datetime]
    ends_at: Mapped[dt.datetime]
    cancelled_at: Mapped[dt.datetime | None]


class CheckIn(ReplicatedRecord):
    __tablename__ = "check_ins"
    __table_args__ = (
        create_revision_index(__tablename__),
        Index(None, "organisation_id", "visit_date"),
        Index(None, "user_id", "visit_date"),
    )

    visit_id: Mapped[UUID] = mapped_column(ForeignKey("visits.id"))
    visit_date: Mapped[dt.date]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
    is_mocked: Mapped[bool] = mapped_column(default=False)
    # The geofence that the phone used, so a later edit of the store cannot void the check-in.
    store_lat: Mapped[float]
    store_lng: Mapped[float]
    store_radius_m: Mapped[int]
    distance_m: Mapped[float]
    passed: Mapped[bool]
    # By the device clock.
    at: Mapped[dt.datetime]
    # The device clock minus the server clock when the check-in was sent.
    clock_skew_seconds: Mapped[float] = mapped_column(default=0)
    received_at: Mapped[dt.datetime]
