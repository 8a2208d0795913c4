"""The findings export. It reads one row per audit and writes one per failed answer."""

from collections.abc import Iterator, Sequence
from functools import cache
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import cast, func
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
from aislemark.templates.models import Template

FINDING_HEADINGS = ("Category", "Question", "Severity", "Comment")
FAILED_ANSWERS = func.jsonb_path_query_array(
    Audit.answers, cast('$[*] ? (@.value == "no")', JSONPATH)
)


def read_question_values(template_id: UUID) -> dict[str, list[str]]:
    """Return the category name, text and severity of each question, by question ID."""
    return {
        question["id"]: [category["name"], question["text"], question["severity"].title()]
        for category in db.session.get_one(Template, template_id).categories
        for question in category["questions"]
    }


def stream_findings_csv(audit_rows: Export, time_zone: str) -> Iterator[bytes]:
    """Yield a CSV with the columns of `audit_rows`, then `FINDING_HEADINGS`."""
    zone = ZoneInfo(time_zone)
    get_question_values = cache(read_question_values)

    def list_findings(audit_row: Sequence[Any]) -> Iterator[list[object]]:
        *audit_values, template_id, failed_answers = audit_row
        audit_cells = format_cells(audit_values, zone)
        question_values = get_question_values(template_id)
        for answer in failed_answers:
            finding_values = [*question_values[answer["questionId"]], answer["comment"]]
            yield audit_cells + format_cells(finding_values, zone)

    yield encode_headings(audit_rows, time_zone, *FINDING_HEADINGS)
    for rows in read_batches(audit_rows.add_columns(Audit.template_id, FAILED_ANSWERS)):
        yield encode_rows(finding for row in rows for finding in list_findings(row))
