"""SQL conditions for audit filters. Insights use them too, so a figure matches its list."""

from collections.abc import Callable, Mapping
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import SQLColumnExpression, and_, any_, func, or_

from aislemark.audit_history.periods import resolve_period
from aislemark.audits.models import Audit, AuditStatus
from aislemark.filters import Condition, select_ids
from aislemark.organisations.service import read_time_zone
from aislemark.stores.models import Store
from aislemark.templates.models import Template
from aislemark.users.models import User


class Inclusion(StrEnum):
    """Whether an audit counts towards scores, or why it does not. Exactly one value applies."""

    COUNTED = auto()
    ARCHIVED = auto()
    REJECTED = auto()
    NOT_APPLICABLE = auto()


IS_ACCEPTED = and_(Audit.archived_at.is_(None), Audit.status != AuditStatus.REJECTED)
INCLUSION_CONDITIONS: dict[Inclusion, Condition] = {
    Inclusion.COUNTED: and_(IS_ACCEPTED, Audit.has_applicable_answers),
    Inclusion.ARCHIVED: Audit.archived_at.is_not(None),
    Inclusion.REJECTED: and_(Audit.archived_at.is_(None), Audit.status == AuditStatus.REJECTED),
    Inclusion.NOT_APPLICABLE: and_(IS_ACCEPTED, ~Audit.has_applicable_answers),
}

COLUMN_FILTERS: dict[str, Callable[[Any], Condition]] = {
    "store_id": lambda store_id: Audit.store_id == store_id,
    "auditor_id": lambda auditor_id: Audit.auditor_id == auditor_id,
    "status": lambda status: Audit.status == status,
    "inclusion": lambda inclusion: INCLUSION_CONDITIONS[inclusion],
    "has_major_fails": lambda has_fails: (
        Audit.major_fails > 0 if has_fails else Audit.major_fails == 0
    ),
    "failed_question_id": lambda question_id: Audit.failed_question_ids.contains([question_id]),
    "category_id": lambda category_id: Audit.category_scores.contains(
        [{"categoryId": category_id, "hasApplicableAnswers": True}]
    ),
}


def build_region_conditions(
    store_id_column: SQLColumnExpression[UUID], organisation_id: UUID, filters: Mapping[str, Any]
) -> list[Condition]:
    if "region" not in filters:
        return []
    is_in_region = Store.region == filters["region"]
    return [store_id_column.in_(select_ids(Store, organisation_id, is_in_region))]


def build_template_conditions(
    template_id_column: SQLColumnExpression[UUID], organisation_id: UUID, filters: Mapping[str, Any]
) -> list[Condition]:
    if "template_family_id" not in filters:
        return []
    is_in_family = Template.family_id == filters["template_family_id"]
    template_ids = select_ids(Template, organisation_id, is_in_family).scalar_subquery()
    # Unlike IN, ANY(ARRAY(...)) is not planned as a join, so `max` can stop at its first match.
    return [template_id_column == any_(func.array(template_ids))]


def build_search_condition(organisation_id: UUID, word: str) -> Condition:
    store_matches = or_(
        Store.name.icontains(word, autoescape=True), Store.code.icontains(word, autoescape=True)
    )
    store_ids = select_ids(Store, organisation_id, store_matches)
    auditor_ids = select_ids(User, organisation_id, User.name.icontains(word, autoescape=True))
    return and_(
        # Evaluated once, so that a word without a match does not scan every audit.
        or_(store_ids.exists(), auditor_ids.exists()),
        or_(Audit.store_id.in_(store_ids), Audit.auditor_id.in_(auditor_ids)),
    )


def build_audit_conditions(organisation_id: UUID, filters: Mapping[str, Any]) -> list[Condition]:
    """Return the conditions for `filters`, a loaded `AuditFilterSchema`."""
    period = resolve_period(filters, read_time_zone(organisation_id))
    search_words = filters.get("search", "").split()
    return [
        Audit.organisation_id == organisation_id,
        *([period.build_condition(Audit.submitted_at)] if period else []),
        *build_region_conditions(Audit.store_id, organisation_id, filters),
        *build_template_conditions(Audit.template_id, organisation_id, filters),
        *(build_search_condition(organisation_id, word) for word in search_words),
        *(build(filters[name]) for name, build in COLUMN_FILTERS.items() if name in filters),
    ]
