"""Streams a statement's rows as a CSV file that Excel opens unchanged."""

import csv
import re
from codecs import BOM_UTF8
from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime
from io import StringIO
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import DateTime, Select

from aislemark.extensions import db

Export = Select[*tuple[Any, ...]]

BATCH_ROW_COUNT = 250
# East Asian editions of Excel also evaluate the full-width forms of = + - @.
FORMULA_PATTERN = re.compile(r"\s*[=+\-@\uff1d\uff0b\uff0d\uff20]")
# Text that Excel would convert to a number or a date: 007, 1E5, 3-4, MAR-1, or 12 or more digits.
CONVERTIBLE_PATTERN = re.compile(
    r"0\d+|\d{12,}|\d+([-/.,:e]\d+)+|(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[-/ ]?\d+",
    re.IGNORECASE,
)


def escape_text(text: str) -> str:
    if FORMULA_PATTERN.match(text):
        return f"'{text}"
    # A leading tab makes the cell text and, unlike an apostrophe, is not displayed.
    return f"\t{text}" if CONVERTIBLE_PATTERN.fullmatch(text) else text


def format_cell(value: object, zone: ZoneInfo) -> object:
    if isinstance(value, str):
        return escape_text(value)
    if isinstance(value, datetime):
        return value.astimezone(zone).replace(tzinfo=None).isoformat(" ", "minutes")
    return value


def format_cells(values: Iterable[object], zone: ZoneInfo) -> list[object]:
    return [format_cell(value, zone) for value in values]


def encode_rows(rows: Iterable[Iterable[object]]) -> bytes:
    output = StringIO()
    csv.writer(output, quoting=csv.QUOTE_NONNUMERIC).writerows(rows)
    return output.getvalue().encode()


def encode_headings(export: Export, time_zone: str, *extra_headings: str) -> bytes:
    headings = [
        f"{name} ({time_zone})" if isinstance(column.type, DateTime) else name
        for name, column in export.selected_columns.items()
    ]
    # Without the byte order mark, Excel decodes the file with the system's legacy code page.
    return BOM_UTF8 + encode_rows([[*headings, *extra_headings]])


def read_batches(export: Export) -> Iterator[Sequence[Sequence[Any]]]:
    """Read from a server-side cursor, so that memory does not grow with the row count."""
    statement = export.execution_options(yield_per=BATCH_ROW_COUNT)
    with db.session.connection().execute(statement) as result:
        yield from result.partitions()


def stream_csv(export: Export, time_zone: str) -> Iterator[bytes]:
    zone = ZoneInfo(time_zone)
    yield encode_headings(export, time_zone)
    for rows in read_batches(export):
        yield encode_rows(format_cells(row, zone) for row in rows)
