"""The findings export. It reads one row per audit and writes one per failed answer."""

from collections.abc import Iterator, Sequence
from functools import cache
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import cast, func, select
from sqlalchemy.dialects.postgresql import JSONPATH

from aislemark.audits.models import Audit
from aislemark.exports.csv_stream import (
    Export,
    encode_headings,
    encode_rows,
    format_cells,
    read_batches,
)
from aislemark.extensions import db
from aislemark.models import JsonObject
from aislemark.templates.models import Template

# The category name, text and severity of each question, by question ID.
QuestionValues = dict[str, list[str]]

FINDING_HEADINGS = ("Category", "Question", "Severity", "Comment")
FAILED_ANSWERS = func.jsonb_path_query_array(
    Audit.answers, cast('$[*] ? (@.value == "no")', JSONPATH)
)


def index_question_values(categories: list[JsonObject]) -> QuestionValues:
    return {
        question["id"]: [category["name"], question["text"], question["severity"].title()]
        for category in categories
        for question in category["questions"]
    }


def read_question_values(organisation_id: UUID) -> dict[UUID, QuestionValues]:
    """Return the values of every published template, by template ID."""
    statement = select(Template.id, Template.categories).where(
        Template.organisation_id == organisation_id, Template.published
    )
    return {row.id: index_question_values(row.categories) for row in db.session.execute(statement)}


def stream_findings_csv(audit_rows: Export, time_zone: str) -> Iterator[bytes]:
    """Yield a CSV with the columns of `audit_rows`, then `FINDING_HEADINGS`."""
    zone = ZoneInfo(time_zone)
    # Read after the audits' cursor opens, so that no audit has a template published later.
    get_question_values = cache(read_question_values)

    def list_findings(audit_row: Sequence[Any]) -> Iterator[list[object]]:
        *audit_values, organisation_id, template_id, failed_answers = audit_row
        audit_cells = format_cells(audit_values, zone)
        question_values = get_question_values(organisation_id)[template_id]
        for answer in failed_answers:
            finding_values = [*question_values[answer["questionId"]], answer["comment"]]
            yield audit_cells + format_cells(finding_values, zone)

    yield encode_headings(audit_rows, time_zone, *FINDING_HEADINGS)
    statement = audit_rows.add_columns(Audit.organisation_id, Audit.template_id, FAILED_ANSWERS)
    for rows in read_batches(statement):
        yield encode_rows(finding for row in rows for finding in list_findings(row))
