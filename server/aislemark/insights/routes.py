from typing import Any

from flask import Response, jsonify
from flask_smorest import Blueprint

from aislemark.access.actor import get_actor
from aislemark.access.policy import require_policy
from aislemark.audit_history.schemas import ScopeFilterSchema
from aislemark.insights import schemas
from aislemark.insights.access import INSIGHTS_POLICY
from aislemark.insights.questionnaires import rank_categories, rank_questions
from aislemark.insights.ranking import read_ranking_page
from aislemark.insights.scope import load_scope
from aislemark.insights.scores import has_any_audit, read_score_totals, read_score_trend
from aislemark.insights.stores import count_repeat_findings, rank_stores, rank_unaudited_stores
from aislemark.insights.tickets import read_resolution_times, read_ticket_backlog
from aislemark.insights.visits import rank_auditors, read_due_visit_page, read_visit_totals
from aislemark.models import JsonObject

blueprint = Blueprint("insights", __name__, url_prefix="/insights")


@blueprint.get("/summary")
@require_policy(INSIGHTS_POLICY)
@blueprint.arguments(ScopeFilterSchema, location="query")
@blueprint.response(200, schemas.InsightSummarySchema)
def get_summary(query: dict[str, Any]) -> JsonObject:
    """Return the totals and the score trend. Every Insights route defaults to the last 8 weeks."""
    scope = load_scope(get_actor().organisation_id, query)
    return {
        "period": scope.period,
        "organisation_has_audits": has_any_audit(scope.organisation_id),
        "scores": read_score_totals(scope),
        "trend": read_score_trend(scope),
        "visits": read_visit_totals(scope),
        "ticket_backlog": read_ticket_backlog(scope),
        "resolution_times": read_resolution_times(scope),
    }


@blueprint.get("/stores")
@require_policy(INSIGHTS_POLICY)
@blueprint.arguments(schemas.RankingQuerySchema, location="query")
@blueprint.response(200, schemas.RankedStorePageSchema)
def list_store_scores(query: dict[str, Any]) -> JsonObject:
    """Return the audited stores, lowest average score first."""
    scope = load_scope(get_actor().organisation_id, query)
    page = read_ranking_page(rank_stores(scope), query)
    repeat_counts = count_repeat_findings(scope, [store["id"] for store in page["items"]])
    for store in page["items"]:
        store["repeat_finding_count"] = repeat_counts.get(store["id"], 0)
    return page


@blueprint.get("/categories")
@require_policy(INSIGHTS_POLICY)
@blueprint.arguments(schemas.RankingQuerySchema, location="query")
@blueprint.response(200, schemas.RankedCategoryPageSchema)
def list_category_scores(query: dict[str, Any]) -> JsonObject:
    """Return the scored categories, lowest average score first."""
    scope = load_scope(get_actor().organisation_id, query)
    return read_ranking_page(rank_categories(scope), query)


@blueprint.get("/questions")
@require_policy(INSIGHTS_POLICY)
@blueprint.arguments(schemas.RankingQuerySchema, location="query")
@blueprint.response(200, schemas.RankedQuestionPageSchema)
def list_failed_questions(query: dict[str, Any]) -> JsonObject:
    """Return the failed questions, highest failure rate first."""
    scope = load_scope(get_actor().organisation_id, query)
    return read_ranking_page(rank_questions(scope), query)


@blueprint.get("/auditors")
@require_policy(INSIGHTS_POLICY)
@blueprint.arguments(schemas.RankingQuerySchema, location="query")
@blueprint.response(200, schemas.RankedAuditorPageSchema)
def list_auditor_completion(query: dict[str, Any]) -> JsonObject:
    """Return the auditors with due visits, lowest completion rate first."""
    scope = load_scope(get_actor().organisation_id, query)
    return read_ranking_page(rank_auditors(scope), query)


@blueprint.get("/unaudited-stores")
@require_policy(INSIGHTS_POLICY)
@blueprint.arguments(schemas.RankingQuerySchema, location="query")
@blueprint.response(200, schemas.UnauditedStorePageSchema)
def list_unaudited_stores(query: dict[str, Any]) -> JsonObject:
    """Return the active stores without a recent audit, least recently audited first."""
    scope = load_scope(get_actor().organisation_id, query)
    return read_ranking_page(rank_unaudited_stores(scope), query)


@blueprint.get("/visits")
@require_policy(INSIGHTS_POLICY)
@blueprint.arguments(schemas.DueVisitQuerySchema, location="query")
@blueprint.response(200, schemas.DueVisitPageSchema)
def list_due_visits(query: dict[str, Any]) -> Response:
    """Return the visits behind the completion rate, newest first."""
    scope = load_scope(get_actor().organisation_id, query)
    return jsonify(read_due_visit_page(scope, query))
