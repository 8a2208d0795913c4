"""Converts the text of cells to the values of store fields."""

import re
import unicodedata
from collections.abc import Callable, Sequence
from decimal import Decimal
from functools import partial
from typing import Any

from aislemark.store_import.coordinates import parse_angle, parse_coordinates
from aislemark.stores.payloads import StoreValuesSchema

STORE_FIELDS = StoreValuesSchema().fields

# Control characters, zero-width spaces and direction marks. Persian and Indic scripts need joiners.
INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1f\u200b\u200e\u200f\u202a-\u202e\ufeff]")
# Exports write ="0042" or '0042 to make Excel keep the zeros.
TEXT_MARKER = re.compile(r"""^="(.*)"$|^'(-?[\d.,]+)$""")
NUMERIC_FIELDS = ("lat", "lng", "radius_m")
FULL_WIDTH_CHARACTERS = {code_point + 0xFEE0: code_point for code_point in range(0x21, 0x7F)}
EXPONENT_NUMBER = re.compile(r"-?\d([.,]\d+)?E[+-]?\d\d?", re.IGNORECASE)
# 1,000 is the only valid radius that can have a thousands separator.
RADIUS = re.compile(r"(1[.,' ]000|\d{1,9})(?:[.,]0+)? ?(?:m|meters|metres)?", re.IGNORECASE)
ACTIVE_VALUES = {
    **dict.fromkeys(("yes", "y", "true", "1", "active", "open", "ja", "oui", "sí"), True),
    **dict.fromkeys(("no", "n", "false", "0", "inactive", "closed", "nein", "non"), False),
}


def parse_radius(text: str) -> int | None:
    match = RADIUS.fullmatch(text)
    return int(re.sub(r"\D", "", match[1])) if match else None


# A parser returns None for invalid text, which the field then refuses.
PARSERS: dict[str, Callable[[str], Any]] = {
    "lat": partial(parse_angle, hemispheres="NS"),
    "lng": partial(parse_angle, hemispheres="EW"),
    "radius_m": parse_radius,
    "time_zone": lambda text: text.replace(" ", "_"),
    "active": lambda text: ACTIVE_VALUES.get(text.lower()),
}


def normalise_text(text: str) -> str:
    visible_text = INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFC", text))
    return TEXT_MARKER.sub(r"\1\2", " ".join(visible_text.split()))


def normalise_number(text: str) -> str:
    text = text.translate(FULL_WIDTH_CHARACTERS)
    return f"{Decimal(text.replace(',', '.')):f}" if EXPONENT_NUMBER.fullmatch(text) else text


def join_cells(cells: Sequence[str], indexes: Sequence[int], separator: str = " ") -> str:
    """Join the non-empty lines of the cells at `indexes` into one line."""
    lines = (normalise_text(line) for index in indexes for line in cells[index].splitlines())
    return separator.join(line.rstrip(separator) for line in lines if line)


def parse_value(field: str, text: str, *, has_coordinate_pair: bool) -> Any:
    """Return the value of `field` in `text`, or raise `ValidationError`."""
    if field in NUMERIC_FIELDS:
        text = normalise_number(text)
    if has_coordinate_pair and field in ("lat", "lng"):
        lat, lng = parse_coordinates(text) or (None, None)
        return STORE_FIELDS[field].deserialize(lat if field == "lat" else lng)
    return STORE_FIELDS[field].deserialize(PARSERS.get(field, str)(text))
