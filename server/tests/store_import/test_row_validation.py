import pytest

from aislemark.store_import.coordinates import parse_coordinates
from tests.support.store_imports import build_csv, parse_file, parse_values
from tests.support.vectors import load_vectors

HEADER = "Code,Lat,Lng,Name,Radius,Time zone,Active"


def list_rejections(parsed):
    return sorted((item.row_number, item.cause, item.field) for item in parsed.rejections)


@pytest.mark.parametrize(
    "vector", load_vectors("stores")["coordinates"], ids=lambda vector: vector["text"]
)
def test_coordinates_are_parsed_as_in_the_app(vector):
    expected = vector["expected"] and tuple(vector["expected"].values())

    assert parse_coordinates(vector["text"]) == expected


@pytest.mark.parametrize(
    ("field", "text", "expected"),
    [
        ("radius_m", "200 m", 200),
        ("radius_m", "150,00", 150),
        ("radius_m", "1,000", 1000),
        ("radius_m", "1.000", 1000),
        ("time_zone", "america/new york", "America/New_York"),
        ("active", "Closed", False),
        ("active", "TRUE", True),
        ("region", "NA", "NA"),
        ("region", "NULL", None),
    ],
)
def test_cell_is_converted_to_its_fields_value(field, text, expected):
    assert parse_values(build_csv(f"Code;{field}", f"1;{text}"))[0].get(field) == expected


@pytest.mark.parametrize(
    ("row", "expected_cause", "expected_field"),
    [
        (",9.9,78.1", "missing_value", "code"),
        ("2,9.9,", "missing_value", "lng"),
        ("2,99.9,78.1", "invalid_value", "lat"),
        ("2,9.9,78.119.800", "invalid_value", "lng"),
        ("2,9.9,78.1," + "x" * 201, "invalid_value", "name"),
        ("2,9.9,78.1,Mall,49", "invalid_value", "radius_m"),
        ("2,9.9,78.1,Mall,500 ft", "invalid_value", "radius_m"),
        ("2,9.9,78.1,Mall,150,IST", "invalid_value", "time_zone"),
        ("2,9.9,78.1,Mall,150,,maybe", "invalid_value", "active"),
        ("2,9.9,78.1,#REF!", "formula_error", "name"),
        ("2,0,0", "zero_coordinates", None),
        ("1.23457E+11,9.9,78.1", "rounded_code", "code"),
        ("2,9,9,78,1,Mall,150,UTC,yes", "extra_cells", None),
        ("2,9,9,78,100,,,,", "extra_cells", None),
    ],
)
def test_invalid_row_is_rejected_alone_with_its_number(row, expected_cause, expected_field):
    parsed = parse_file(build_csv(HEADER, "1,9.9,78.1", "", row))

    assert list_rejections(parsed) == [(4, expected_cause, expected_field)]
    assert [row.number for row in parsed.rows] == [2]


def test_identical_duplicate_is_imported_once():
    parsed = parse_file(build_csv(HEADER, "A1,9.9,78.1", "a1,9.9,78.1"))

    assert list_rejections(parsed) == [(3, "repeated_row", "code")]
    assert [row.number for row in parsed.rows] == [2]


def test_duplicates_with_different_values_are_all_rejected():
    parsed = parse_file(build_csv(HEADER, "A1,9.9,78.1", "a1,9.8,78.1"))

    assert [(item.row_number, item.other_row_number) for item in parsed.rejections] == [
        (2, 3),
        (3, 2),
    ]
    assert parsed.rows == []
