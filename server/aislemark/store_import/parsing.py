"""Turns a file into validated store values, without using the database."""

import re
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from statistics import median_low
from typing import Any, NamedTuple

from marshmallow import ValidationError

from aislemark.errors import IMPORT_UNREADABLE, PAYLOAD_TOO_LARGE, VALIDATION_FAILED, ApiError
from aislemark.limits import MAX_IMPORT_BYTES, MAX_NAME_LENGTH
from aislemark.store_import.cells import STORE_FIELDS, join_cells, parse_value
from aislemark.store_import.csv_reader import read_csv
from aislemark.store_import.headers import AREA, CITY, ColumnMapping, find_columns, match_headers
from aislemark.store_import.rejections import Rejection, RejectionCause
from aislemark.store_import.table import MAX_EXCERPT_LENGTH, Row, Table
from aislemark.store_import.xlsx_reader import read_xlsx

ZIP_SIGNATURE = b"PK\x03\x04"
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
FORMULA_ERROR = re.compile(r"#(N/A|REF!|VALUE!|NAME\?|DIV/0!|NUM!|NULL!|SPILL!)")
# Excel saves a long number as 1.23457E+11, without its last digits.
ROUNDED_NUMBER = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)
# Database exports write these for an empty cell. "NA" is absent, because it is a usual region.
EMPTY_MARKERS = frozenset(("", "-", "n/a", "null", "\\n"))

StoreValues = dict[str, Any]


class StoreRow(NamedTuple):
    number: int
    # Only the fields whose cells have a value.
    values: StoreValues
    # The name of a new store if `values` has none.
    default_name: str


@dataclass(frozen=True)
class ParsedRows:
    rows: list[StoreRow]
    rejections: list[Rejection]


def read_table(content: bytes, sheet_name: str | None = None, encoding: str | None = None) -> Table:
    if len(content) > MAX_IMPORT_BYTES:
        raise ApiError(PAYLOAD_TOO_LARGE, f"The file has over {MAX_IMPORT_BYTES} bytes.")
    if content.startswith(OLE_SIGNATURE):
        raise ApiError(IMPORT_UNREADABLE, "The file is legacy XLS or has a password.")
    if content.startswith(ZIP_SIGNATURE):
        return read_xlsx(content, sheet_name)
    return read_csv(content, encoding)


def resolve_mapping(table: Table, overrides: ColumnMapping) -> ColumnMapping:
    """Return the columns of every field: those in `overrides`, or else those its header matches."""
    for field, indexes in overrides.items():
        if any(index >= len(table.headers) for index in indexes):
            message = f"{field} maps to {indexes}, but the file has {len(table.headers)} columns."
            raise ApiError(VALIDATION_FAILED, message)
    mapping = match_headers(table.headers)
    # A numeric county or state is a statistical code and not part of an address.
    for index in find_columns(table.headers, AREA):
        if "".join(table.list_samples(index)).isdigit():
            mapping["address_text"].remove(index)
    return {field: overrides.get(field, mapping[field]) for field in STORE_FIELDS}


def parse_row(row: Row, mapping: ColumnMapping, city_columns: list[int]) -> StoreRow | Rejection:
    cells = ["" if cell.lower() in EMPTY_MARKERS else cell for cell in row.cells]
    has_coordinate_pair = mapping["lat"] == mapping["lng"]
    values: StoreValues = {}
    for field, indexes in mapping.items():
        text = join_cells(cells, indexes, ", " if field == "address_text" else " ")
        if not text:
            continue
        excerpt = text[:MAX_EXCERPT_LENGTH]
        if FORMULA_ERROR.search(text):
            return Rejection(row.number, RejectionCause.FORMULA_ERROR, field, excerpt)
        try:
            values[field] = parse_value(field, text, has_coordinate_pair=has_coordinate_pair)
        except ValidationError:
            return Rejection(row.number, RejectionCause.INVALID_VALUE, field, excerpt)

    if "code" not in values:
        return Rejection(row.number, RejectionCause.MISSING_VALUE, "code")
    if ROUNDED_NUMBER.fullmatch(values["code"]):
        return Rejection(row.number, RejectionCause.ROUNDED_CODE, "code", values["code"])
    if ("lat" in values) != ("lng" in values):
        missing_field = "lng" if "lat" in values else "lat"
        return Rejection(row.number, RejectionCause.MISSING_VALUE, missing_field)
    if values.get("lat") == values.get("lng") == 0:
        return Rejection(row.number, RejectionCause.ZERO_COORDINATES)
    city = join_cells(cells, city_columns)
    return StoreRow(row.number, values, f"{city or 'Store'} {values['code']}"[:MAX_NAME_LENGTH])


def reject_duplicates(rows: list[StoreRow]) -> Iterator[Rejection]:
    """Reject the repeats among `rows`, which share a code, or all if their values differ."""
    first_row, *later_rows = rows
    other_row = next((row for row in later_rows if not has_equal_values(first_row, row)), None)
    cause = RejectionCause.CONFLICTING_ROWS if other_row else RejectionCause.REPEATED_ROW
    if other_row:
        yield Rejection(first_row.number, cause, "code", first_row.values["code"], other_row.number)
    for row in later_rows:
        yield Rejection(row.number, cause, "code", row.values["code"], first_row.number)


def has_equal_values(row: StoreRow, other_row: StoreRow) -> bool:
    """Compare every field except the code, whose letter case can differ."""
    return row.values == other_row.values | {"code": row.values["code"]}


def parse_rows(table: Table, mapping: ColumnMapping) -> ParsedRows:
    city_columns = find_columns(table.headers, CITY)[:1]
    column_count = len(table.headers)
    # Some programs end every data row with a delimiter.
    max_cell_count = median_low(len(row.cells) for row in table.rows)
    rejections = []
    rows_by_code = defaultdict(list)
    for row in table.rows:
        # An unquoted delimiter inside a value shifts the following values to the wrong fields.
        if len(row.cells) > max_cell_count or any(row.cells[column_count:]):
            rejections.append(Rejection(row.number, RejectionCause.EXTRA_CELLS))
        elif isinstance(result := parse_row(row, mapping, city_columns), Rejection):
            rejections.append(result)
        else:
            rows_by_code[result.values["code"].lower()].append(result)

    for rows in rows_by_code.values():
        rejections.extend(reject_duplicates(rows))
    rejected_numbers = {rejection.row_number for rejection in rejections}
    first_rows = (rows[0] for rows in rows_by_code.values())
    return ParsedRows([row for row in first_rows if row.number not in rejected_numbers], rejections)
