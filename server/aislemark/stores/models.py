from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from aislemark.models import EditableRecord, create_revision_index

DEFAULT_RADIUS_M = 150
MIN_RADIUS_M = 50
MAX_RADIUS_M = 1000


class Store(EditableRecord):
    __tablename__ = "stores"
    __table_args__ = (
        create_revision_index(__tablename__),
        Index(
            "uq_stores_organisation_id_code", "organisation_id", text("lower(code)"), unique=True
        ),
        CheckConstraint(f"radius_m BETWEEN {MIN_RADIUS_M} AND {MAX_RADIUS_M}", name="radius_m"),
    )

    code: Mapped[str]
    name: Mapped[str]
    address_text: Mapped[str] = mapped_column(default="")
    lat: Mapped[float]
    lng: Mapped[float]
    radius_m: Mapped[int] = mapped_column(default=DEFAULT_RADIUS_M)
    region: Mapped[str | None]
    # None means the organisation's time zone.
    time_zone: Mapped[str | None]
    active: Mapped[bool] = mapped_column(default=True)
