"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "organisations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("epoch", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organisations")),
    )
    op.create_table(
        "organisation_settings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("ticket_categories", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "ticket_due_hours",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_by", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "id = organisation_id", name=op.f("ck_organisation_settings_one_per_organisation")
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisations.id"],
            name=op.f("fk_organisation_settings_organisation_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organisation_settings")),
    )
    op.create_index(
        "ix_organisation_settings_revision",
        "organisation_settings",
        ["organisation_id", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "stores",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address_text", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("radius_m", sa.Integer(), nullable=False),
        sa.Column("region", sa.Text(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_by", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("radius_m BETWEEN 50 AND 1000", name=op.f("ck_stores_radius_m")),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_stores_organisation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stores")),
    )
    op.create_index(
        "ix_stores_revision", "stores", ["organisation_id", "revision", "id"], unique=False
    )
    op.create_index(
        "uq_stores_organisation_id_code",
        "stores",
        ["organisation_id", sa.literal_column("lower(code)")],
        unique=True,
    )
    op.create_table(
        "templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("published", sa.Boolean(), nullable=False),
        sa.Column("categories", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_by", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_templates_organisation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_templates")),
    )
    op.create_index(
        "ix_templates_revision", "templates", ["organisation_id", "revision", "id"], unique=False
    )
    op.create_index(
        "uq_templates_family_id_version",
        "templates",
        ["family_id", "version"],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("auditor", "manager", "qc", "resolver", "admin", name="role"),
            nullable=False,
        ),
        sa.Column("modules", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("access_version", sa.Integer(), nullable=False),
        sa.Column("email_alerts_enabled", sa.Boolean(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("last_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_by", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_users_organisation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint(
            "email", "organisation_id", name=op.f("uq_users_email_organisation_id")
        ),
    )
    op.create_index(
        "ix_users_revision", "users", ["organisation_id", "revision", "id"], unique=False
    )
    op.create_index(
        "uq_users_email",
        "users",
        ["email"],
        unique=True,
        postgresql_where=sa.text("password_hash IS NOT NULL"),
    )
    op.create_table(
        "beat_plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_by", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["users.id"], name=op.f("fk_beat_plans_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_beat_plans_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_beat_plans_organisation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_beat_plans")),
    )
    op.create_index(
        op.f("ix_beat_plans_assignee_id_date"), "beat_plans", ["assignee_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_beat_plans_organisation_id_date"),
        "beat_plans",
        ["organisation_id", "date"],
        unique=False,
    )
    op.create_index(
        "ix_beat_plans_revision", "beat_plans", ["organisation_id", "revision", "id"], unique=False
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("assignment", "approval", "ticket", name="notificationkind"),
            nullable=False,
        ),
        sa.Column(
            "ref_type",
            sa.Enum("beat_plan", "audit", "ticket", name="referencetype"),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("email_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_notifications_organisation_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_email_due_at"),
        "notifications",
        ["email_due_at"],
        unique=False,
        postgresql_where=sa.text("email_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_notifications_revision",
        "notifications",
        ["organisation_id", "revision", "id"],
        unique=False,
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at"),
        "notifications",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "outbox_receipts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_outbox_receipts_user_id")),
        sa.PrimaryKeyConstraint("user_id", "item_id", name=op.f("pk_outbox_receipts")),
    )
    op.create_table(
        "password_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_password_codes_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_password_codes")),
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=False),
        sa.Column("owner_type", sa.Enum("answer", "ticket", name="photoownertype"), nullable=True),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.Column("source", sa.Enum("camera", "gallery", name="photosource"), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(owner_type IS NULL) = (owner_id IS NULL)", name=op.f("ck_photos_owner")
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_photos_organisation_id")
        ),
        sa.ForeignKeyConstraint(["uploaded_by"], ["users.id"], name=op.f("fk_photos_uploaded_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_content_hash"), "photos", ["content_hash"], unique=False)
    op.create_index(op.f("ix_photos_owner_id"), "photos", ["owner_id"], unique=False)
    op.create_table(
        "tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("raised_by", sa.Uuid(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column(
            "priority", sa.Enum("low", "medium", "high", name="ticketpriority"), nullable=False
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "in_progress", "resolved", "closed", name="ticketstatus"),
            nullable=False,
        ),
        sa.Column("resolution_note", sa.Text(), nullable=True),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("events", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("audit_id", sa.Uuid(), nullable=True),
        sa.Column("question_id", sa.Uuid(), nullable=True),
        sa.Column("question_text", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("overdue_notified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("archive_reason", sa.Text(), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_by", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["assignee_id"], ["users.id"], name=op.f("fk_tickets_assignee_id")),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_tickets_organisation_id")
        ),
        sa.ForeignKeyConstraint(["raised_by"], ["users.id"], name=op.f("fk_tickets_raised_by")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_tickets_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tickets")),
        sa.UniqueConstraint(
            "organisation_id", "number", name=op.f("uq_tickets_organisation_id_number")
        ),
    )
    op.create_index(op.f("ix_tickets_audit_id"), "tickets", ["audit_id"], unique=False)
    op.create_index(
        "ix_tickets_awaiting_overdue_alert",
        "tickets",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("overdue_notified_at IS NULL AND resolved_at IS NULL"),
    )
    op.create_index(
        "ix_tickets_ended_at",
        "tickets",
        ["organisation_id", sa.literal_column("coalesce(closed_at, archived_at)")],
        unique=False,
    )
    op.create_index(
        op.f("ix_tickets_organisation_id_created_at"),
        "tickets",
        ["organisation_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tickets_organisation_id_resolved_at"),
        "tickets",
        ["organisation_id", "resolved_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tickets_organisation_id_status"),
        "tickets",
        ["organisation_id", "status"],
        unique=False,
    )
    op.create_index(
        "ix_tickets_revision", "tickets", ["organisation_id", "revision", "id"], unique=False
    )
    op.create_index(op.f("ix_tickets_store_id"), "tickets", ["store_id"], unique=False)
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "visits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("beat_plan_id", sa.Uuid(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("planned", "checked_in", "audited", "missed", name="visitstatus"),
            nullable=False,
        ),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["assignee_id"], ["users.id"], name=op.f("fk_visits_assignee_id")),
        sa.ForeignKeyConstraint(
            ["beat_plan_id"], ["beat_plans.id"], name=op.f("fk_visits_beat_plan_id")
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_visits_organisation_id")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_visits_store_id")),
        sa.ForeignKeyConstraint(
            ["template_id"], ["templates.id"], name=op.f("fk_visits_template_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visits")),
    )
    op.create_index(
        op.f("ix_visits_assignee_id_date"), "visits", ["assignee_id", "date"], unique=False
    )
    op.create_index(op.f("ix_visits_beat_plan_id"), "visits", ["beat_plan_id"], unique=False)
    op.create_index(
        op.f("ix_visits_organisation_id_date"), "visits", ["organisation_id", "date"], unique=False
    )
    op.create_index(
        "ix_visits_revision", "visits", ["organisation_id", "revision", "id"], unique=False
    )
    op.create_index(op.f("ix_visits_status_ends_at"), "visits", ["status", "ends_at"], unique=False)
    op.create_table(
        "check_ins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("visit_date", sa.Date(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.Column("is_mocked", sa.Boolean(), nullable=False),
        sa.Column("store_lat", sa.Double(), nullable=False),
        sa.Column("store_lng", sa.Double(), nullable=False),
        sa.Column("store_radius_m", sa.Integer(), nullable=False),
        sa.Column("distance_m", sa.Double(), nullable=False),
        sa.Column("passed", sa.Boolean(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clock_skew_seconds", sa.Double(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_check_ins_organisation_id")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_check_ins_store_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_check_ins_user_id")),
        sa.ForeignKeyConstraint(["visit_id"], ["visits.id"], name=op.f("fk_check_ins_visit_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_check_ins")),
    )
    op.create_index(
        op.f("ix_check_ins_organisation_id_visit_date"),
        "check_ins",
        ["organisation_id", "visit_date"],
        unique=False,
    )
    op.create_index(
        "ix_check_ins_revision", "check_ins", ["organisation_id", "revision", "id"], unique=False
    )
    op.create_index(
        op.f("ix_check_ins_user_id_visit_date"),
        "check_ins",
        ["user_id", "visit_date"],
        unique=False,
    )
    op.create_table(
        "audits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("check_in_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("template_version", sa.Integer(), nullable=False),
        sa.Column("auditor_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("submitted", "in_review", "approved", "rejected", name="auditstatus"),
            nullable=False,
        ),
        sa.Column("answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("score_pct", sa.Double(), nullable=False),
        sa.Column("has_applicable_answers", sa.Boolean(), nullable=False),
        sa.Column("major_fails", sa.Integer(), nullable=False),
        sa.Column("minor_fails", sa.Integer(), nullable=False),
        sa.Column("category_scores", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("failed_question_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clock_skew_seconds", sa.Double(), nullable=False),
        sa.Column("is_late", sa.Boolean(), nullable=False),
        sa.Column("submission_number", sa.Integer(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("archive_reason", sa.Text(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["auditor_id"], ["users.id"], name=op.f("fk_audits_auditor_id")),
        sa.ForeignKeyConstraint(
            ["check_in_id"], ["check_ins.id"], name=op.f("fk_audits_check_in_id")
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_audits_organisation_id")
        ),
        sa.ForeignKeyConstraint(["reviewer_id"], ["users.id"], name=op.f("fk_audits_reviewer_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_audits_store_id")),
        sa.ForeignKeyConstraint(
            ["template_id"], ["templates.id"], name=op.f("fk_audits_template_id")
        ),
        sa.ForeignKeyConstraint(["visit_id"], ["visits.id"], name=op.f("fk_audits_visit_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audits")),
        sa.UniqueConstraint("visit_id", name=op.f("uq_audits_visit_id")),
    )
    op.create_index(
        op.f("ix_audits_auditor_id_submitted_at"),
        "audits",
        ["auditor_id", "submitted_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audits_organisation_id_submitted_at"),
        "audits",
        ["organisation_id", "submitted_at"],
        unique=False,
    )
    op.create_index(
        "ix_audits_revision", "audits", ["organisation_id", "revision", "id"], unique=False
    )
    op.create_index(
        op.f("ix_audits_store_id_submitted_at"),
        "audits",
        ["store_id", "submitted_at"],
        unique=False,
        postgresql_include=["id", "template_id", "archived_at"],
    )
    op.create_index(
        "ix_audits_unapproved",
        "audits",
        ["organisation_id", "auditor_id"],
        unique=False,
        postgresql_where=sa.text("status != 'approved'"),
    )


def downgrade() -> None:
    op.drop_index(
        "ix_audits_unapproved",
        table_name="audits",
        postgresql_where=sa.text("status != 'approved'"),
    )
    op.drop_index(
        op.f("ix_audits_store_id_submitted_at"),
        table_name="audits",
        postgresql_include=["id", "template_id", "archived_at"],
    )
    op.drop_index("ix_audits_revision", table_name="audits")
    op.drop_index(op.f("ix_audits_organisation_id_submitted_at"), table_name="audits")
    op.drop_index(op.f("ix_audits_auditor_id_submitted_at"), table_name="audits")
    op.drop_table("audits")
    op.drop_index(op.f("ix_check_ins_user_id_visit_date"), table_name="check_ins")
    op.drop_index("ix_check_ins_revision", table_name="check_ins")
    op.drop_index(op.f("ix_check_ins_organisation_id_visit_date"), table_name="check_ins")
    op.drop_table("check_ins")
    op.drop_index(op.f("ix_visits_status_ends_at"), table_name="visits")
    op.drop_index("ix_visits_revision", table_name="visits")
    op.drop_index(op.f("ix_visits_organisation_id_date"), table_name="visits")
    op.drop_index(op.f("ix_visits_beat_plan_id"), table_name="visits")
    op.drop_index(op.f("ix_visits_assignee_id_date"), table_name="visits")
    op.drop_table("visits")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_tickets_store_id"), table_name="tickets")
    op.drop_index("ix_tickets_revision", table_name="tickets")
    op.drop_index(op.f("ix_tickets_organisation_id_status"), table_name="tickets")
    op.drop_index(op.f("ix_tickets_organisation_id_resolved_at"), table_name="tickets")
    op.drop_index(op.f("ix_tickets_organisation_id_created_at"), table_name="tickets")
    op.drop_index("ix_tickets_ended_at", table_name="tickets")
    op.drop_index(
        "ix_tickets_awaiting_overdue_alert",
        table_name="tickets",
        postgresql_where=sa.text("overdue_notified_at IS NULL AND resolved_at IS NULL"),
    )
    op.drop_index(op.f("ix_tickets_audit_id"), table_name="tickets")
    op.drop_table("tickets")
    op.drop_index(op.f("ix_photos_owner_id"), table_name="photos")
    op.drop_index(op.f("ix_photos_content_hash"), table_name="photos")
    op.drop_table("photos")
    op.drop_table("password_codes")
    op.drop_table("outbox_receipts")
    op.drop_index(op.f("ix_notifications_user_id_created_at"), table_name="notifications")
    op.drop_index(
        "ix_notifications_unread",
        table_name="notifications",
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.drop_index("ix_notifications_revision", table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_email_due_at"),
        table_name="notifications",
        postgresql_where=sa.text("email_due_at IS NOT NULL"),
    )
    op.drop_table("notifications")
    op.drop_index("ix_beat_plans_revision", table_name="beat_plans")
    op.drop_index(op.f("ix_beat_plans_organisation_id_date"), table_name="beat_plans")
    op.drop_index(op.f("ix_beat_plans_assignee_id_date"), table_name="beat_plans")
    op.drop_table("beat_plans")
    op.drop_index(
        "uq_users_email", table_name="users", postgresql_where=sa.text("password_hash IS NOT NULL")
    )
    op.drop_index("ix_users_revision", table_name="users")
    op.drop_table("users")
    op.drop_index(
        "uq_templates_family_id_version",
        table_name="templates",
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.drop_index("ix_templates_revision", table_name="templates")
    op.drop_table("templates")
    op.drop_index("uq_stores_organisation_id_code", table_name="stores")
    op.drop_index("ix_stores_revision", table_name="stores")
    op.drop_table("stores")
    op.drop_index("ix_organisation_settings_revision", table_name="organisation_settings")
    op.drop_table("organisation_settings")
    op.drop_table("organisations")
    op.execute("DROP TYPE auditstatus")
    op.execute("DROP TYPE notificationkind")
    op.execute("DROP TYPE photoownertype")
    op.execute("DROP TYPE photosource")
    op.execute("DROP TYPE referencetype")
    op.execute("DROP TYPE role")
    op.execute("DROP TYPE ticketpriority")
    op.execute("DROP TYPE ticketstatus")
    op.execute("DROP TYPE visitstatus")
