from datetime import datetime

from sqlalchemy import ColumnElement, Index, UniqueConstraint, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from aislemark.access.roles import Role
from aislemark.models import EditableRecord, create_revision_index


class User(EditableRecord):
    __tablename__ = "users"
    __table_args__ = (
        create_revision_index(__tablename__),
        UniqueConstraint("email", "organisation_id"),
        # Across organisations, only accepted invitations are unique: refusing to invite an
        # address would reveal that another organisation has it.
        Index(
            "uq_users_email",
            "email",
            unique=True,
            postgresql_where=text("password_hash IS NOT NULL"),
        ),
    )

    name: Mapped[str]
    email: Mapped[str]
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

    @hybrid_property
    def is_invited(self) -> bool:
        return self.password_hash is None

    @is_invited.inplace.expression
    @classmethod
    def _is_invited_expression(cls) -> ColumnElement[bool]:
        return cls.password_hash.is_(None)
