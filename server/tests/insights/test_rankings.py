from uuid import uuid4

from aislemark.clock import get_current_time
from tests.support.factories import (
    AuditFactory,
    StoreFactory,
    TemplateFactory,
    build_category,
    build_question,
    create_past_audit,
)


def create_scored_audit(template, category_pcts, **values):
    """None in `category_pcts` is a category with no applicable answer."""
    category_scores = [
        {"categoryId": category["id"], "pct": pct or 100, "hasApplicableAnswers": pct is not None}
        for category, pct in zip(template.categories, category_pcts, strict=True)
    ]
    return AuditFactory(template=template, category_scores=category_scores, **values)


def test_stores_are_ordered_by_the_average_of_counted_audits(list_rows):
    market = StoreFactory(name="मंडी चौक", code="007")
    quay = StoreFactory(name="Quay", code="8")
    AuditFactory(store=market, score_pct=50)
    AuditFactory(store=market, score_pct=73)
    AuditFactory(store=quay, score_pct=70)
    AuditFactory(store=quay, score_pct=0, status="rejected")

    assert list_rows("stores", "name", "code", "averagePct", "auditCount") == [
        ("मंडी चौक", "007", 61.5, 2),
        ("Quay", "8", 70, 1),
    ]


def test_repeat_findings_compare_the_last_two_audits_of_one_template_family(list_rows):
    store = StoreFactory()
    first_version = TemplateFactory()
    second_version = TemplateFactory(family_id=first_version.id, version=2)
    ids = [uuid4(), uuid4(), uuid4(), uuid4()]
    create_past_audit(90, store=store, template=first_version, failed_question_ids=ids[:3])
    create_past_audit(3, store=store, template=first_version, archived_at=get_current_time())
    create_past_audit(2, store=store)
    create_past_audit(1, store=store, template=second_version, failed_question_ids=ids[1:])

    assert list_rows("stores", "repeatFindingCount") == [(2,)]


def test_ranking_continues_at_its_cursor(get_insight):
    AuditFactory(score_pct=90)
    AuditFactory(score_pct=70)
    AuditFactory(score_pct=80)

    page = get_insight("stores", cursor=get_insight("stores", limit=2)["nextCursor"])

    assert [item["averagePct"] for item in page["items"]] == [90]
    assert (page["totalCount"], page["nextCursor"]) == (3, None)


def test_category_average_spans_versions_and_skips_inapplicable_categories(list_rows):
    safety, hygiene = build_category(name="Safety"), build_category(name="Hygiene")
    first_version = TemplateFactory(categories=[safety, hygiene])
    second_version = TemplateFactory(
        family_id=first_version.id, version=2, categories=[safety | {"name": "安全"}, hygiene]
    )
    create_scored_audit(first_version, [100, 40])
    create_scored_audit(first_version, [50, None])
    create_scored_audit(second_version, [50, 45.5])
    create_scored_audit(second_version, [1, 1], status="rejected")

    assert list_rows("categories", "name", "averagePct", "auditCount") == [
        ("Hygiene", 42.8, 2),  # 85.5 / 2 = 42.75
        ("安全", 66.7, 3),  # 200 / 3
    ]


def test_failure_rate_counts_only_the_audits_that_asked_the_question(list_rows):
    exits, floor = build_question(text="Exits clear?"), build_question(text="Floor clean?")
    first_version = TemplateFactory(categories=[build_category(exits, build_question())])
    second_version = TemplateFactory(
        family_id=first_version.id,
        version=2,
        categories=[build_category(exits | {"text": "All exits clear?"}, floor)],
    )
    AuditFactory(template=first_version, failed_question_ids=[exits["id"]])
    AuditFactory(template=first_version)
    AuditFactory(template=second_version, failed_question_ids=[exits["id"], floor["id"]])
    AuditFactory(template=second_version, failed_question_ids=[exits["id"]], status="rejected")

    assert list_rows("questions", "text", "failCount", "auditCount", "failPct") == [
        ("Floor clean?", 1, 1, 100),
        ("All exits clear?", 2, 3, 66.7),
    ]


def test_unaudited_stores_are_active_stores_with_no_audit_for_30_days(list_rows):
    StoreFactory(name="New")
    StoreFactory(name="Inactive", active=False)
    create_past_audit(30, store=StoreFactory(name="Recent"))
    create_past_audit(31, store=StoreFactory(name="February"))
    create_past_audit(60, store=StoreFactory(name="January"))
    create_past_audit(1, store=StoreFactory(name="Archived"), archived_at=get_current_time())

    assert list_rows("unaudited-stores", "name", "lastAuditedAt") == [
        ("Archived", None),
        ("New", None),
        ("January", "2026-01-14T12:00:00+00:00"),
        ("February", "2026-02-12T12:00:00+00:00"),
    ]


def test_unaudited_stores_are_determined_at_the_end_of_the_period(list_rows):
    create_past_audit(40, store=StoreFactory(name="February"))
    create_past_audit(1, store=StoreFactory(name="March"))

    assert list_rows("unaudited-stores", "name", period="last_month") == [("March",)]


def test_unaudited_stores_follow_the_region_and_template_family(list_rows):
    template = TemplateFactory()
    AuditFactory(store=StoreFactory(region="North"), template=template)
    AuditFactory(store=StoreFactory(name="Other template", region="North"))
    StoreFactory(region="South")

    rows = list_rows("unaudited-stores", "name", region="North", templateFamilyId=template.id)

    assert rows == [("Other template",)]
