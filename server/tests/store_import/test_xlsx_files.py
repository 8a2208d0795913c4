from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from aislemark.errors import ApiError
from aislemark.limits import MAX_IMPORT_EXPANDED_BYTES
from aislemark.store_import.parsing import read_table
from aislemark.store_import.table import MAX_TOTAL_ROW_COUNT
from aislemark.store_import.xlsx_reader import parse_workbook
from tests.support.store_imports import build_workbook, parse_file, parse_values, save_workbook

HEADER = ["Code", "Latitude", "Longitude"]
ROW = [42, 51.4779, -0.00005]
EXPECTED_VALUES = [{"code": "42", "lat": 51.4779, "lng": -0.00005}]


@pytest.fixture(autouse=True)
def parse_in_process(monkeypatch):
    """Avoid one process start per test. tests/bad_input/test_uploads.py covers `read_xlsx`."""
    monkeypatch.setattr("aislemark.store_import.parsing.read_xlsx", parse_workbook)


def test_numeric_cells_are_read_at_full_precision():
    workbook = build_workbook(Stores=[HEADER, ROW])
    workbook["Stores"]["B2"].number_format = "0.0"

    assert parse_values(save_workbook(workbook)) == EXPECTED_VALUES


@pytest.mark.parametrize(
    ("number_format", "expected_code"),
    [("00000", "00042"), ('"S-"000', "S-042"), (r"00\-00", "00-42"), ("0", "42"), ("0.00", "42")],
)
def test_zero_formatted_code_is_read_as_displayed(number_format, expected_code):
    workbook = build_workbook(Stores=[HEADER, ROW])
    workbook["Stores"]["A2"].number_format = number_format

    assert parse_values(save_workbook(workbook))[0]["code"] == expected_code


def test_row_numbers_count_the_title_and_empty_rows():
    workbook = build_workbook(Stores=[[], ["Our stores"], HEADER, [], ROW])

    assert parse_file(save_workbook(workbook)).rows[0].number == 5


def test_note_right_of_the_table_is_ignored():
    workbook = build_workbook(Stores=[HEADER, [*ROW, None, "Check this"]])

    assert parse_values(save_workbook(workbook)) == EXPECTED_VALUES


def test_default_sheet_is_the_visible_one_with_store_headers():
    workbook = build_workbook(Notes=[["Read me"]], Old=[HEADER, [1, 2, 3]], Stores=[HEADER, ROW])
    workbook["Old"].sheet_state = "hidden"

    table = read_table(save_workbook(workbook))

    assert (table.sheet_name, table.sheet_names) == ("Stores", ["Notes", "Stores"])


def test_another_sheet_can_be_selected():
    workbook = build_workbook(North=[HEADER, [1, 2, 3]], South=[HEADER, ROW])

    assert parse_values(save_workbook(workbook), sheet_name="South") == EXPECTED_VALUES


def test_truncated_workbook_is_refused():
    content = save_workbook(build_workbook(Stores=[HEADER, ROW]))

    with pytest.raises(ApiError, match="not a valid workbook"):
        read_table(content[:-100])


@pytest.mark.parametrize(
    ("xml", "repeat_count", "expected_message"),
    [
        (b" ", MAX_IMPORT_EXPANDED_BYTES, "expands to over"),
        (b"<row><c><v>1</v></c></row>", MAX_TOTAL_ROW_COUNT + 1, "over 50000 rows"),
    ],
)
def test_workbook_that_expands_past_a_limit_is_refused(xml, repeat_count, expected_message):
    file = BytesIO(save_workbook(build_workbook(Stores=[HEADER, ROW])))
    with ZipFile(file, "a", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/worksheets/sheet2.xml", xml * repeat_count)

    with pytest.raises(ApiError, match=expected_message):
        read_table(file.getvalue())


def test_sparse_sheet_that_spans_too_many_cells_is_refused(monkeypatch):
    monkeypatch.setattr("aislemark.store_import.xlsx_reader.MAX_CELL_COUNT", 10_000)
    workbook = build_workbook(Stores=[HEADER, ROW, {"XFD": "last column"}])

    with pytest.raises(ApiError, match="spans over"):
        read_table(save_workbook(workbook))
