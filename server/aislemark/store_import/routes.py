from typing import Any

from flask import request
from flask_smorest import Blueprint

from aislemark.access.actor import get_actor
from aislemark.access.policy import require_policy
from aislemark.limits import MAX_IMPORT_BYTES
from aislemark.multipart import describe_multipart_body, load_multipart_body
from aislemark.store_import.headers import ColumnMapping
from aislemark.store_import.parsing import parse_rows, read_table, resolve_mapping
from aislemark.store_import.schemas import (
    StoreImportPreviewSchema,
    StoreImportRequestSchema,
    StoreImportResultSchema,
)
from aislemark.store_import.service import ImportPlan, import_stores, plan_import
from aislemark.store_import.table import SAMPLE_COUNT, Table
from aislemark.stores.access import STORES_POLICY

blueprint = Blueprint("store_import", __name__)

REQUEST_SCHEMA = StoreImportRequestSchema()
MULTIPART_OVERHEAD_BYTES = 64 * 1024


def read_uploaded_table() -> tuple[Table, ColumnMapping]:
    request.max_content_length = MAX_IMPORT_BYTES + MULTIPART_OVERHEAD_BYTES
    body = load_multipart_body(REQUEST_SCHEMA)
    table = read_table(body["file"].read(), body["sheet_name"], body["encoding"])
    return table, resolve_mapping(table, body["mapping"])


def summarise_plan(plan: ImportPlan) -> dict[str, Any]:
    return {
        "new_count": len(plan.new_stores),
        "updated_count": len(plan.updated_stores),
        "unchanged_count": plan.unchanged_count,
        "rejections": plan.rejections,
    }


@blueprint.post("/store-imports/preview")
@require_policy(STORES_POLICY)
@blueprint.doc(requestBody=describe_multipart_body(REQUEST_SCHEMA))
@blueprint.response(200, StoreImportPreviewSchema)
def preview_import() -> dict[str, Any]:
    """Return what importing a CSV or XLSX file would change, without writing anything."""
    table, mapping = read_uploaded_table()
    plan = plan_import(get_actor().organisation_id, parse_rows(table, mapping))
    return summarise_plan(plan) | {
        "sheet_name": table.sheet_name,
        "sheet_names": table.sheet_names,
        "encoding": table.encoding,
        "encoding_samples": table.list_encoding_samples(),
        "columns": [
            {"label": table.get_column_label(index), "samples": table.list_samples(index)}
            for index in range(len(table.headers))
        ],
        "mapping": mapping,
        "sample_stores": (plan.new_stores + plan.updated_stores)[:SAMPLE_COUNT],
    }


@blueprint.post("/store-imports")
@require_policy(STORES_POLICY)
@blueprint.doc(requestBody=describe_multipart_body(REQUEST_SCHEMA))
@blueprint.response(200, StoreImportResultSchema)
def run_import() -> dict[str, Any]:
    """Upsert the file's valid rows by store code. Repeating the request changes nothing."""
    actor = get_actor()
    parsed = parse_rows(*read_uploaded_table())
    plan, imported_at = import_stores(actor.organisation_id, parsed, actor.id)
    return summarise_plan(plan) | {"imported_at": imported_at}
