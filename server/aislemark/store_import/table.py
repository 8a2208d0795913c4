"""The rows of an import file below its header, whatever the file's format."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import islice
from typing import NamedTuple

from openpyxl.utils import get_column_letter

from aislemark.errors import IMPORT_EMPTY, IMPORT_TOO_MANY_COLUMNS, IMPORT_TOO_MANY_ROWS, ApiError
from aislemark.limits import MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT
from aislemark.store_import.headers import MAX_HEADER_LENGTH, count_matched_fields

HEADER_SEARCH_ROW_COUNT = 30
# The data rows, the header and the titles above it.
MAX_TOTAL_ROW_COUNT = MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT
# A title such as "Region" can match one field.
MIN_HEADER_FIELD_COUNT = 2
SAMPLE_COUNT = 3
MAX_EXCERPT_LENGTH = 80
DECIMAL_COORDINATE = re.compile(r"\d[.,]\d{3}")


class Row(NamedTuple):
    """A row with at least one value. `number` is the one that a spreadsheet program shows."""

    number: int
    cells: list[str]


@dataclass(frozen=True)
class Table:
    headers: list[str]
    # Each row has at least one cell per header.
    rows: list[Row]
    sheet_name: str | None = None
    sheet_names: Sequence[str] = ()
    # None for XLSX.
    encoding: str | None = None

    def get_column_label(self, index: int) -> str:
        header = " ".join(self.headers[index].split())[:MAX_HEADER_LENGTH]
        return header or f"Column {get_column_letter(index + 1)}"

    def list_samples(self, index: int) -> list[str]:
        return list_excerpts(filter(None, (row.cells[index] for row in self.rows)))

    def list_encoding_samples(self) -> list[str]:
        """Return the first cells with non-ASCII text, which a wrong `encoding` garbles."""
        return list_excerpts(cell for row in self.rows for cell in row.cells if not cell.isascii())


def list_excerpts(values: Iterable[str]) -> list[str]:
    return [value[:MAX_EXCERPT_LENGTH] for value in islice(values, SAMPLE_COUNT)]


def collect_rows(records: Iterable[list[str]], max_row_count: int) -> list[Row]:
    """Return the first `max_row_count` non-empty `records`, with trimmed cells."""
    rows = (
        Row(number, [cell.strip() for cell in cells])
        for number, cells in enumerate(records, start=1)
        if "".join(cells).strip()
    )
    return list(islice(rows, max_row_count))


def score_header(row: Row) -> int:
    """Return the number of fields that `row` names, or 0 if it has too few to be a header."""
    field_count = count_matched_fields(row.cells[:MAX_IMPORT_COLUMN_COUNT])
    return field_count if field_count >= MIN_HEADER_FIELD_COUNT else 0


def split_header(rows: list[Row]) -> tuple[list[str], list[Row]]:
    """Return the headers and the rows below them. A file without a header gets empty headers."""
    first_rows = rows[:HEADER_SEARCH_ROW_COUNT]
    header = max(first_rows, key=score_header)
    if not score_header(header):
        # The header's words are unknown, but a title fills fewer cells than the table's rows.
        value_counts = [sum(map(bool, row.cells)) for row in first_rows]
        index = next(i for i, count in enumerate(value_counts) if count * 2 > max(value_counts))
        header = rows[index]
        if any(map(DECIMAL_COORDINATE.search, header.cells)):
            return [""] * max(len(row.cells) for row in first_rows), rows
    return header.cells, [
        row for row in rows if row.number > header.number and row.cells != header.cells
    ]


def check_row_count(row_count: int, max_row_count: int) -> None:
    if row_count > max_row_count:
        raise ApiError(IMPORT_TOO_MANY_ROWS, f"The file has over {MAX_IMPORT_ROW_COUNT} rows.")


def build_table(records: Iterable[list[str]]) -> Table:
    """Read `records` no further than is needed to tell that they exceed the row limit."""
    all_rows = collect_rows(records, MAX_TOTAL_ROW_COUNT + 1)
    check_row_count(len(all_rows), MAX_TOTAL_ROW_COUNT)
    headers, rows = split_header(all_rows) if all_rows else ([], [])
    if not rows:
        raise ApiError(IMPORT_EMPTY, "The file has no data rows.")
    check_row_count(len(rows), MAX_IMPORT_ROW_COUNT)
    if any(headers[MAX_IMPORT_COLUMN_COUNT:]):
        message = f"The file has over {MAX_IMPORT_COLUMN_COUNT} columns."
        raise ApiError(IMPORT_TOO_MANY_COLUMNS, message)
    headers = headers[:MAX_IMPORT_COLUMN_COUNT]
    for row in rows:
        row.cells.extend([""] * (len(headers) - len(row.cells)))
    return Table(headers, rows)
