import csv
from codecs import BOM_UTF8
from datetime import UTC, datetime
from io import StringIO

import pytest

from aislemark.access.roles import Role
from aislemark.extensions import db
from aislemark.organisations.models import OrganisationSettings
from tests.support.factories import (
    AuditFactory,
    StoreFactory,
    TemplateFactory,
    TicketFactory,
    UserFactory,
    build_answer,
    build_category,
    build_question,
    commit_organisation,
    update_record,
)

EXPORT_NAMES = ["audits", "findings", "tickets"]


def read_rows(client, name, *headings, **query):
    content = client.get(f"/exports/{name}", query_string=query).data.decode("utf-8-sig")
    rows = csv.DictReader(StringIO(content, newline=""))
    return [tuple(row[heading] for heading in headings) for row in rows]


def create_exportable_records(store):
    """Create one audit with one finding, and one ticket, at `store`."""
    owner = {"organisation_id": store.organisation_id}
    question = build_question()
    template = TemplateFactory(categories=[build_category(question)], **owner)
    AuditFactory(
        store=store, template=template, answers=[build_answer(question, value="no")], **owner
    )
    TicketFactory(store=store, **owner)


def test_audit_row_has_the_score_status_and_names(manager_client):
    AuditFactory(
        store=StoreFactory(name='கோயில், "Old"'),
        auditor=UserFactory(name="李明"),
        score_pct=81.3,
        status="rejected",
    )

    rows = read_rows(
        manager_client,
        "audits",
        "Store",
        "Auditor",
        "Score (%)",
        "QC status",
        "Counted in Insights",
    )

    assert rows == [('கோயில், "Old"', "李明", "81.3", "Rejected", "No")]


def test_times_are_in_the_time_zone_of_the_organisation(manager_client, organisation_id):
    update_record(db.session.get(OrganisationSettings, organisation_id), time_zone="Asia/Kolkata")
    AuditFactory(submitted_at=datetime(2026, 2, 28, 20, 0, tzinfo=UTC))

    assert read_rows(manager_client, "audits", "Submitted (Asia/Kolkata)") == [
        ("2026-03-01 01:30",)
    ]


def test_findings_are_the_no_answers_with_the_text_of_their_version(manager_client):
    exits, floor = build_question(text="Exits clear?", severity="major"), build_question()
    template = TemplateFactory(categories=[build_category(exits, floor, name="Safety")])
    reworded_category = build_category(exits | {"text": "All exits clear?"})
    TemplateFactory(family_id=template.id, version=2, categories=[reworded_category])
    answers = [build_answer(exits, value="no", comment="Boxes,\nagain"), build_answer(floor)]
    AuditFactory(template=template, answers=answers)

    rows = read_rows(manager_client, "findings", "Category", "Question", "Severity", "Comment")

    assert rows == [("Safety", "Exits clear?", "Major", "Boxes,\nagain")]


def test_formula_in_a_finding_is_prefixed(manager_client):
    question = build_question(text="=1+1")
    template = TemplateFactory(categories=[build_category(question)])
    AuditFactory(template=template, answers=[build_answer(question, value="no", comment="@A1")])

    assert read_rows(manager_client, "findings", "Question", "Comment") == [("'=1+1", "'@A1")]


def test_ticket_rows_include_unassigned_tickets(manager_client):
    TicketFactory(number=1)
    TicketFactory(number=2, status="in_progress", assignee_id=UserFactory(name="Arun").id)

    assert read_rows(manager_client, "tickets", "Ticket", "Status", "Assigned to") == [
        ("2", "In Progress", "Arun"),
        ("1", "Open", ""),
    ]


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "\r\n=1", "\uff1d1"])
def test_text_that_would_run_as_a_formula_is_prefixed(manager_client, text):
    TicketFactory(description=text)

    assert read_rows(manager_client, "tickets", "Description") == [(f"'{text}",)]


@pytest.mark.parametrize(
    ("code", "expected_cell"),
    [
        ("007", "\t007"),
        ("1E5", "\t1E5"),
        ("3-4", "\t3-4"),
        ("MAR-1", "\tMAR-1"),
        ("5012345678900", "\t5012345678900"),
        ("1042", "1042"),
        ("MDU-001", "MDU-001"),
    ],
)
def test_code_that_excel_would_convert_is_marked_as_text(manager_client, code, expected_cell):
    AuditFactory(store=StoreFactory(code=code))

    assert read_rows(manager_client, "audits", "Store code") == [(expected_cell,)]


@pytest.mark.parametrize("name", EXPORT_NAMES)
def test_export_has_only_the_filtered_records_of_the_organisation(manager_client, name):
    create_exportable_records(StoreFactory(name="Quay", region="North"))
    create_exportable_records(StoreFactory(region="South"))
    create_exportable_records(StoreFactory(region="North", organisation_id=commit_organisation()))

    assert read_rows(manager_client, name, "Store", region="North") == [("Quay",)]


@pytest.mark.parametrize("name", EXPORT_NAMES)
def test_empty_export_has_a_byte_order_mark_and_headings(manager_client, name):
    response = manager_client.get(f"/exports/{name}")

    assert response.content_type == "text/csv; charset=utf-8"
    assert response.data.startswith(BOM_UTF8)
    assert response.data.count(b"\r\n") == 1


def test_rows_are_streamed_in_batches(manager_client, monkeypatch):
    monkeypatch.setattr("aislemark.exports.csv_stream.BATCH_ROW_COUNT", 2)
    TicketFactory.create_batch(3)

    chunks = manager_client.get("/exports/tickets").iter_encoded()

    assert [chunk.count(b"\r\n") for chunk in chunks] == [1, 2, 1]


@pytest.mark.parametrize(
    ("name", "modules"),
    [
        ("audits", ["audits", "qc"]),
        ("findings", ["audits", "qc"]),
        ("tickets", ["tickets"]),
        ("tickets", ["insights"]),
    ],
)
def test_export_without_its_modules_returns_403(sign_in, name, modules):
    client = sign_in(UserFactory(role=Role.MANAGER, modules=modules))

    assert client.get(f"/exports/{name}").status_code == 403
