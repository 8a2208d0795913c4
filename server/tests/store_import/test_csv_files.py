import pytest

from aislemark.errors import ApiError
from aislemark.limits import MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT
from aislemark.store_import.parsing import read_table
from tests.support.api_client import create_jpeg
from tests.support.store_imports import build_csv, parse_values

HEADER = "Code,Name,Latitude,Longitude"
ROW = "0042,Café São João,38.7223,-9.1393"
EXPECTED_VALUES = [{"code": "0042", "name": "Café São João", "lat": 38.7223, "lng": -9.1393}]
EQUIVALENT_FILES = {
    "semicolons, decimal commas": ["Code;Name;Lat;Lng", "0042;Café São João;38,7223;-9,1393"],
    "quoted decimal commas": [HEADER, '0042,Café São João,"38,7223","-9,1393"'],
    "tabs": [HEADER.replace(",", "\t"), ROW.replace(",", "\t")],
    "pipes": [HEADER.replace(",", "|"), ROW.replace(",", "|")],
    "padded cells": [HEADER.replace(",", " , "), ROW.replace(",", "\u00a0, ")],
    "separator hint": ["sep=,", HEADER, ROW],
    "title": ["Stores; by region; 2027", "Region,North", "", HEADER, ROW],
    "empty rows": ["", HEADER, ",,,", ROW, " ", ""],
    "repeated header": [HEADER, ROW, HEADER],
    "trailing delimiter": [HEADER, ROW + ","],
    "carriage returns": [f"{HEADER}\r{ROW}\r"],
    "other headers": ["LON,STORE_NAME,Store #,GPS lat", "-9.1393,Café São João,0042,38.7223"],
    "store as the code": ["Store,Store name,Lat,Long", ROW],
    "code before ID": ["ID," + HEADER, "7," + ROW],
    "one coordinates column": ["Code,Name,GPS", '0042,Café São João,"38.7223, -9.1393"'],
    "hemispheres": [HEADER, "0042,Café São João,38.7223° N,9.1393° W"],
    "formula text marker": [HEADER, ROW.replace("0042", '="0042"')],
    "apostrophe text marker": [HEADER, "'" + ROW],
    "exponents": [HEADER, "0042,Café São João,3.87223E+01,-9.1393e0"],
    "full-width digits": [HEADER, ROW.replace("38.", "\uff13\uff18\uff0e")],
    "NUL padding": [HEADER, ROW.replace("João", "João\0")],
    "decomposed accents": [HEADER, ROW.replace("é", "e\u0301")],
}


@pytest.mark.parametrize("variant", EQUIVALENT_FILES)
def test_variant_gives_the_values_of_the_canonical_file(variant):
    assert parse_values(build_csv(*EQUIVALENT_FILES[variant])) == EXPECTED_VALUES


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_encoding_does_not_change_the_values(encoding):
    assert parse_values(f"{HEADER}\r\n{ROW}\r\n".encode(encoding)) == EXPECTED_VALUES


@pytest.mark.parametrize("name", ["மதுரை கடை", "東京駅前店", "Магазин", "متجر دبي", "Łódź"])
def test_non_latin_name_is_kept(name):
    assert parse_values(build_csv(HEADER, f"1,{name},9.9,78.1"))[0]["name"] == name


@pytest.mark.parametrize("name", ["Main\u200b", "\u200b\u200b\u200bA", "Ã©", "é charset=cp1252"])
@pytest.mark.parametrize("prefix", ["", "\u200b"])
def test_valid_utf_8_is_never_read_as_a_code_page(name, prefix):
    assert read_table(build_csv(f"{prefix}Code,Name", f"1,{name}")).encoding == "utf_8"


@pytest.mark.parametrize(
    ("encoding", "name"),
    [("cp1250", "Łódź"), ("cp1251", "Магазин"), ("cp932", "東京駅前店"), ("gb18030", "北京朝阳店")],
)
def test_selected_encoding_overrides_the_detection(encoding, name):
    table = read_table(f"Code,Name\n1,{name}".encode(encoding), encoding=encoding)

    assert table.rows[0].cells == ["1", name]


@pytest.mark.parametrize("first_lines", [[], ["Магазины", "Шифр,Название,Широта,Долгота"]])
def test_file_with_an_absent_or_unknown_header_is_read_through_the_mapping(first_lines):
    content = build_csv(*first_lines, ROW)

    assert parse_values(content, code=[0], name=[1], lat=[2], lng=[3]) == EXPECTED_VALUES


def test_address_columns_are_joined_without_numeric_area_codes():
    content = build_csv("storenum,county,City,Street,State,ZIP", "1,7,Amherst,2 Elm St,MA,01002")

    assert parse_values(content)[0]["address_text"] == "2 Elm St, Amherst, MA, 01002"


def test_address_lines_in_one_cell_are_joined():
    content = build_csv("Code,Address", '1,"2 Elm St,\nAmherst"')

    assert parse_values(content)[0]["address_text"] == "2 Elm St, Amherst"


def test_file_at_the_row_limit_is_read_completely():
    table = read_table(build_csv("Title", HEADER, *["1"] * MAX_IMPORT_ROW_COUNT))

    assert len(table.rows) == MAX_IMPORT_ROW_COUNT


REFUSED_FILES = {
    "no bytes": (b"", "no data rows"),
    "only a header": (build_csv(HEADER), "no data rows"),
    "legacy XLS": (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(500), "legacy XLS"),
    "image": (create_jpeg(), "neither XLSX nor CSV"),
    "unclosed quote": (build_csv(HEADER, ROW, '2,"Mall,9.9,78.1', ROW), "Row 3 has an unbalanced"),
    "too many rows": (build_csv(HEADER, *["1"] * (MAX_IMPORT_ROW_COUNT + 1)), "over 50000 rows"),
    "too many columns": (build_csv(HEADER + ",x" * MAX_IMPORT_COLUMN_COUNT, ROW), "200 columns"),
}


@pytest.mark.parametrize("variant", REFUSED_FILES)
def test_refusal_of_a_file_names_the_cause(variant):
    content, expected_message = REFUSED_FILES[variant]

    with pytest.raises(ApiError, match=expected_message):
        read_table(content)
