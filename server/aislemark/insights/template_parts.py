"""One row per category or question of each published template version.

Both are materialised, so that no query plan expands a template once per joined row.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    CTE,
    ColumnClause,
    SQLColumnExpression,
    TableValuedAlias,
    Text,
    Uuid,
    column,
    func,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import JSONB

from aislemark.templates.models import Template


def expand_json_array(
    json_array: SQLColumnExpression[Any], *columns: ColumnClause[Any]
) -> TableValuedAlias:
    """Return a lateral table with a row for each object of `json_array`; `columns` name keys."""
    records = func.jsonb_to_recordset(json_array).table_valued(*columns)
    return records.render_derived(with_types=True)


def select_categories(organisation_id: UUID) -> CTE:
    category = expand_json_array(
        Template.categories, column("id", Uuid), column("name", Text), column("questions", JSONB)
    )
    return (
        select(
            category,
            Template.id.label("template_id"),
            Template.name.label("template_name"),
            Template.version,
        )
        .join_from(Template, category, true())
        .where(Template.organisation_id == organisation_id, Template.published)
        .cte()
        .prefix_with("MATERIALIZED")
    )


def select_questions(organisation_id: UUID) -> CTE:
    category = select_categories(organisation_id)
    question = expand_json_array(
        category.c.questions, column("id", Uuid), column("text", Text), column("severity", Text)
    )
    return (
        select(
            question,
            *category.c["template_id", "template_name", "version"],
        )
        .join_from(category, question, true())
        .cte()
        .prefix_with("MATERIALIZED")
    )
