"""Pagination of ranked lists. Each page needs the whole aggregate, so the cursor is an offset."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import Select, func

from aislemark.extensions import db
from aislemark.models import JsonObject

Ranking = Select[*tuple[Any, ...]]


def read_ranking_page(ranking: Ranking, query: Mapping[str, Any]) -> JsonObject:
    """Return one page of `ranking`, whose order must be total."""
    statement = ranking.add_columns(func.count().over().label("total_count"))
    statement = statement.offset(query["cursor"]).limit(query["limit"])
    items = [dict(row) for row in db.session.execute(statement).mappings()]
    total_count = items[0]["total_count"] if items else 0
    next_offset = query["cursor"] + len(items)
    return {
        "items": items,
        "total_count": total_count,
        "next_cursor": str(next_offset) if next_offset < total_count else None,
    }
