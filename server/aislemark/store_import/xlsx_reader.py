"""Reads one sheet of an Excel workbook."""

import re
from collections.abc import Iterator
from contextlib import closing
from dataclasses import replace
from functools import partial
from io import BytesIO
from typing import Any
from zipfile import ZipFile

from openpyxl import Workbook, load_workbook

from aislemark.errors import (
    IMPORT_UNREADABLE,
    IMPORT_WORKBOOK_TOO_LARGE,
    VALIDATION_FAILED,
    ApiError,
)
from aislemark.limits import (
    MAX_IMPORT_EXPANDED_BYTES,
    MAX_IMPORT_XML_ELEMENT_COUNT,
    MAX_WORKBOOK_CPU_SECONDS,
)
from aislemark.store_import.cpu_limit import call_with_cpu_limit
from aislemark.store_import.table import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_TOTAL_ROW_COUNT,
    Row,
    Table,
    build_table,
    check_row_count,
    collect_rows,
    score_header,
)

# openpyxl generates the empty cells between stored ones, so a small file can have billions.
MAX_CELL_COUNT = 5_000_000
XML_VALUE = re.compile(rb"<[vt]>[^<]")
# A number format that pads with zeros, with optional literal text: 00000, "S-"000 or 000\-00.
ZERO_PADDED_FORMAT = re.compile(r'(?:0|-|"[^"0]*"|\\[^0])+')


def apply_zero_padding(value: int, number_format: str) -> str:
    """Return `value` as Excel displays it in `number_format`, a `ZERO_PADDED_FORMAT`."""
    prefix, *literals = re.sub(r'["\\]', "", number_format).split("0")
    digits = str(value).zfill(len(literals))
    # The first placeholder takes the digits for which there is no other.
    first_length = len(digits) - len(literals) + 1
    groups = [digits[:first_length], *digits[first_length:]]
    return prefix + "".join(map(str.__add__, groups, literals))


def format_cell(cell: Any) -> str:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, float):
        if not value.is_integer():
            # `str` would write a longitude near Greenwich with an exponent.
            return f"{value:.10f}".rstrip("0").rstrip(".")
        value = int(value)
    if type(value) is int and value >= 0:
        number_format = cell.number_format
        if "0" in number_format and ZERO_PADDED_FORMAT.fullmatch(number_format):
            return apply_zero_padding(value, number_format)
    return str(value)


def read_records(sheet: Any) -> Iterator[list[str]]:
    # Some programs declare wrong dimensions, which would truncate the sheet.
    sheet.reset_dimensions()
    cell_count = 0
    for cells in sheet.iter_rows():
        cell_count += len(cells) + 1
        if cell_count > MAX_CELL_COUNT:
            message = f"Sheet {sheet.title!r} spans over {MAX_CELL_COUNT} cells."
            raise ApiError(IMPORT_WORKBOOK_TOO_LARGE, message)
        yield [format_cell(cell) for cell in cells]


def score_sheet(sheet: Any) -> int:
    rows = collect_rows(read_records(sheet), HEADER_SEARCH_ROW_COUNT)
    return max(map(score_header, rows), default=-1)


def read_sheet(workbook: Workbook, sheet_name: str | None) -> Table:
    sheet_names = [sheet.title for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    if sheet_name is None:
        sheet_name = max(sheet_names, key=lambda name: score_sheet(workbook[name]))
    elif sheet_name not in sheet_names:
        raise ApiError(VALIDATION_FAILED, f"Sheet {sheet_name!r} is not one of {sheet_names}.")
    table = build_table(read_records(workbook[sheet_name]))
    # Unlike in CSV, a value right of the last header is a note and not a sign of shifted cells.
    rows = [Row(row.number, row.cells[: len(table.headers)]) for row in table.rows]
    return replace(table, rows=rows, sheet_name=sheet_name, sheet_names=sheet_names)


def check_archive_limits(archive: ZipFile) -> None:
    """Refuse an oversized workbook before openpyxl spends seconds on parsing it."""
    # `zipfile` never reads more of a member than its declared size.
    if sum(member.file_size for member in archive.infolist()) > MAX_IMPORT_EXPANDED_BYTES:
        message = f"The workbook expands to over {MAX_IMPORT_EXPANDED_BYTES} bytes."
        raise ApiError(IMPORT_WORKBOOK_TOO_LARGE, message)
    element_count = 0
    for member in archive.infolist():
        xml = archive.read(member)
        element_count += xml.count(b"<") - xml.count(b"</")
        if element_count > MAX_IMPORT_XML_ELEMENT_COUNT:
            message = f"The workbook has over {MAX_IMPORT_XML_ELEMENT_COUNT} XML elements."
            raise ApiError(IMPORT_WORKBOOK_TOO_LARGE, message)
        if member.filename.startswith("xl/worksheets/"):
            xml_rows = xml.split(b"</row>")
            check_row_count(
                sum(1 for row in xml_rows if XML_VALUE.search(row)), MAX_TOTAL_ROW_COUNT
            )


def parse_workbook(content: bytes, sheet_name: str | None) -> Table:
    try:
        with ZipFile(BytesIO(content)) as archive:
            check_archive_limits(archive)
        with closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook:
            return read_sheet(workbook, sheet_name)
    except ApiError:
        raise
    # openpyxl passes on whatever its ZIP, XML and value parsers raise for a damaged file.
    except Exception as error:
        raise ApiError(IMPORT_UNREADABLE, f"The file is not a valid workbook: {error}") from error


def read_xlsx(content: bytes, sheet_name: str | None) -> Table:
    """Read the sheet `sheet_name`, by default the visible one with the best header."""
    # Size limits do not bound the parse time: the cost of an XML element depends on its type, and
    # any number of sheets can refer to one archive member.
    parse_content = partial(parse_workbook, content, sheet_name)
    try:
        return call_with_cpu_limit(parse_content, MAX_WORKBOOK_CPU_SECONDS)
    except TimeoutError as error:
        message = f"Parsing the workbook takes over {MAX_WORKBOOK_CPU_SECONDS} CPU seconds."
        raise ApiError(IMPORT_WORKBOOK_TOO_LARGE, message) from error
