from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from aislemark.access.roles import Role
from aislemark.models import EditableRecord, create_revision_index


class User(EditableRecord):
    __tablename__ = "users"
    __table_args__ = (create_revision_index(__tablename__),)

    name: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)
    # None until an invited user sets a password.
    password_hash: Mapped[str | None]
    role: Mapped[Role]
    modules: Mapped[list[str]]
    active: Mapped[bool] = mapped_column(default=True)
    # Incremented when `role` or `modules` changes, which makes the phone start a full pull.
    access_version: Mapped[int] = mapped_column(default=1)
    email_alerts_enabled: Mapped[bool] = mapped_column(default=True)
    push_token: Mapped[str | None]
    last_sync_at: Mapped[datetime | None]
