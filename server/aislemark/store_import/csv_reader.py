"""Reads delimited text."""

import csv
from collections.abc import Iterator
from dataclasses import replace
from io import StringIO
from statistics import median_low

from charset_normalizer import from_bytes

from aislemark.errors import IMPORT_INVALID_QUOTES, IMPORT_UNKNOWN_ENCODING, ApiError
from aislemark.store_import.table import (
    HEADER_SEARCH_ROW_COUNT,
    Table,
    build_table,
    collect_rows,
    score_header,
)

# Nearly every byte sequence is valid in it, so a match does not identify the file's encoding.
FALLBACK_ENCODING = "cp1252"
# Unrestricted, the library reads most short Windows-1252 files as another code page.
DETECTED_ENCODINGS = ["utf_8", "utf_16", FALLBACK_ENCODING]
# Covers every Windows code page, in which Excel saves a CSV file by default.
SELECTABLE_ENCODINGS = [
    *DETECTED_ENCODINGS,
    *("cp1250", "cp1251", "cp1253", "cp1254", "cp1255", "cp1256", "cp1257", "cp1258"),
    *("cp874", "cp932", "cp949", "cp950", "gb18030"),
]
# The comma has the lowest precedence: it also occurs in addresses and decimal numbers.
DELIMITERS = "\t;|,"
DELIMITER_SAMPLE_LENGTH = 64 * 1024


def score_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    """Rank `delimiter` by the best header that it yields, then by the typical cell count."""
    sample = StringIO(text[:DELIMITER_SAMPLE_LENGTH], newline="")
    rows = collect_rows(csv.reader(sample, delimiter=delimiter), HEADER_SEARCH_ROW_COUNT)
    if not rows:
        return 0, 0
    return max(map(score_header, rows)), median_low(len(row.cells) for row in rows)


def parse_records(text: str, delimiter: str) -> Iterator[list[str]]:
    # Without `strict`, an unclosed quote would merge the following rows into one cell.
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 1
    try:
        for cells in reader:
            yield cells
            row_number += 1
    except csv.Error as error:
        raise ApiError(
            IMPORT_INVALID_QUOTES,
            f"Row {row_number} has an unbalanced quotation mark: {error}.",
            details={"rowNumber": row_number},
        ) from error


def read_csv(content: bytes, encoding: str | None = None) -> Table:
    encodings = [encoding] if encoding else DETECTED_ENCODINGS
    # An empty sample disables the plausibility score, which can rank cp1252 above valid UTF-8.
    match = from_bytes(
        content, steps=1, chunk_size=0, cp_isolation=encodings, preemptive_behaviour=False
    ).best()
    if match is None:
        raise ApiError(IMPORT_UNKNOWN_ENCODING, f"The file is neither XLSX nor CSV in {encodings}.")
    text = str(match)
    delimiter = max(DELIMITERS, key=lambda candidate: score_delimiter(text, candidate))
    return replace(build_table(parse_records(text, delimiter)), encoding=match.encoding)
