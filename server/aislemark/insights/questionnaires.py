"""Rankings of categories and questions, which keep their IDs across template versions."""

from typing import Any

from sqlalchemy import CTE, Boolean, Label, Numeric, Uuid, column, func, select
from sqlalchemy.dialects.postgresql import JSONB, aggregate_order_by

from aislemark.audits.models import Audit
from aislemark.insights.ranking import Ranking
from aislemark.insights.scope import InsightScope
from aislemark.insights.scores import round_pct
from aislemark.insights.template_parts import select_categories, select_questions


def select_latest_values(parts: CTE, *column_names: str) -> list[Label[Any]]:
    """Aggregate each of `column_names` to its value in the group's highest template version."""
    return [
        func.array_agg(aggregate_order_by(parts.c[name], parts.c.version.desc()))[1].label(name)
        for name in column_names
    ]


def rank_categories(scope: InsightScope) -> Ranking:
    """Order the categories by their average score, lowest first."""
    # `expand_json_array` takes a quarter longer here, since it parses every value from text.
    scores = func.jsonb_array_elements(Audit.category_scores).table_valued(column("value", JSONB))
    score = scores.c.value
    totals = (
        select(
            Audit.template_id,
            score["categoryId"].astext.label("category_id"),
            func.sum(score["pct"].cast(Numeric)).label("pct_sum"),
            func.count().label("audit_count"),
        )
        .join_from(Audit, scores, score["hasApplicableAnswers"].cast(Boolean))
        .where(*scope.counted_audit_conditions)
        .group_by(Audit.template_id, "category_id")
        .subquery()
    )
    category = select_categories(scope.organisation_id)
    audit_count = func.sum(totals.c.audit_count)
    return (
        select(
            category.c.id,
            *select_latest_values(category, "name", "template_name"),
            round_pct(func.sum(totals.c.pct_sum) / audit_count).label("average_pct"),
            audit_count.label("audit_count"),
        )
        .join_from(category, totals, totals.c.category_id.cast(Uuid) == category.c.id)
        .where(totals.c.template_id == category.c.template_id)
        .group_by(category.c.id)
        .order_by("average_pct", "name", category.c.id)
    )


def rank_questions(scope: InsightScope) -> Ranking:
    """Order the failed questions by their share of the audits that asked them, highest first."""
    failed_ids = (
        select(func.unnest(Audit.failed_question_ids).label("question_id"))
        .where(*scope.counted_audit_conditions)
        .subquery()
    )
    failures = (
        select(failed_ids.c.question_id, func.count().label("fail_count"))
        .group_by(failed_ids.c.question_id)
        .subquery()
    )
    versions = (
        select(Audit.template_id, func.count().label("audit_count"))
        .where(*scope.counted_audit_conditions)
        .group_by(Audit.template_id)
        .subquery()
    )
    question = select_questions(scope.organisation_id)
    audit_count = func.sum(versions.c.audit_count)
    fail_pct = round_pct(100 * failures.c.fail_count / audit_count).label("fail_pct")
    return (
        select(
            question.c.id,
            *select_latest_values(question, "text", "severity", "template_name"),
            failures.c.fail_count,
            audit_count.label("audit_count"),
            fail_pct,
        )
        .join_from(question, versions, versions.c.template_id == question.c.template_id)
        .join(failures, failures.c.question_id == question.c.id)
        .group_by(question.c.id, failures.c.fail_count)
        .order_by(fail_pct.desc(), failures.c.fail_count.desc(), question.c.id)
    )
