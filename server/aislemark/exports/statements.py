"""The rows and columns of each export. A column's label is its heading."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Text,
    case,
    cast,
    func,
    select,
)
from sqlalchemy.orm import aliased

from aislemark.audit_history.filters import INCLUSION_CONDITIONS, Inclusion, build_audit_conditions
from aislemark.audits.models import Audit
from aislemark.exports.csv_stream import Export
from aislemark.stores.models import Store
from aislemark.templates.models import Template
from aislemark.tickets.filters import build_ticket_conditions
from aislemark.tickets.models import Ticket
from aislemark.users.models import User

STORE_COLUMNS = (
    Store.code.label("Store code"),
    Store.name.label("Store"),
    Store.region.label("Region"),
)


def format_enum(value: SQLColumnExpression[Any]) -> ColumnElement[str]:
    """Convert `in_review` to `In Review`."""
    return func.initcap(func.replace(cast(value, Text), "_", " "))


def format_boolean(condition: SQLColumnExpression[bool]) -> ColumnElement[str]:
    return case((condition, "Yes"), else_="No")


def select_audit_rows(organisation_id: UUID, filters: Mapping[str, Any]) -> Export:
    """Select the columns that identify each matching audit."""
    return (
        select(
            Audit.submitted_at.label("Submitted"),
            *STORE_COLUMNS,
            Template.name.label("Questionnaire"),
            Audit.template_version.label("Version"),
            User.name.label("Auditor"),
            format_enum(Audit.status).label("QC status"),
            format_boolean(INCLUSION_CONDITIONS[Inclusion.COUNTED]).label("Counted in Insights"),
            cast(Audit.id, Text).label("Audit ID"),
        )
        .join_from(Audit, Store, Store.id == Audit.store_id)
        .join(Template, Template.id == Audit.template_id)
        .join(User, User.id == Audit.auditor_id)
        .where(*build_audit_conditions(organisation_id, filters))
        .order_by(Audit.submitted_at.desc(), Audit.id.desc())
    )


def select_audit_export(organisation_id: UUID, filters: Mapping[str, Any]) -> Export:
    return select_audit_rows(organisation_id, filters).add_columns(
        Audit.score_pct.label("Score (%)"),
        Audit.major_fails.label("Major fails"),
        Audit.minor_fails.label("Minor fails"),
        format_boolean(Audit.is_late).label("Late"),
        Audit.reviewed_at.label("Reviewed"),
        Audit.archived_at.label("Archived"),
        Audit.archive_reason.label("Archive reason"),
    )


def select_ticket_export(organisation_id: UUID, filters: Mapping[str, Any]) -> Export:
    raiser, assignee = aliased(User), aliased(User)
    return (
        select(
            Ticket.number.label("Ticket"),
            Ticket.created_at.label("Raised"),
            *STORE_COLUMNS,
            Ticket.category.label("Category"),
            format_enum(Ticket.priority).label("Priority"),
            format_enum(Ticket.status).label("Status"),
            Ticket.description.label("Description"),
            raiser.name.label("Raised by"),
            assignee.name.label("Assigned to"),
            Ticket.due_at.label("Due"),
            Ticket.resolved_at.label("Resolved"),
            Ticket.resolution_note.label("Resolution note"),
            Ticket.closed_at.label("Closed"),
            Ticket.archived_at.label("Archived"),
            Ticket.question_text.label("Finding"),
            Ticket.audit_id.label("Audit ID"),
        )
        .join_from(Ticket, Store, Store.id == Ticket.store_id)
        .join(raiser, raiser.id == Ticket.raised_by)
        .outerjoin(assignee, assignee.id == Ticket.assignee_id)
        .where(*build_ticket_conditions(organisation_id, filters))
        .order_by(Ticket.number.desc())
    )
