"""Converts the text of cells to the values of store fields."""

import re
import unicodedata
from collections.abc import Callable, Sequence
from functools import partial
from typing import Any

from aislemark.store_import.coordinates import parse_angle, parse_coordinates
from aislemark.stores.schemas import StoreValuesSchema

STORE_FIELDS = StoreValuesSchema().fields

# Zero-width spaces and direction marks. Joiners stay, because Persian and Indic spelling need them.
INVISIBLE_CHARACTERS = re.compile("[\u200b\u200e\u200f\u202a-\u202e\ufeff]")
# Exports write ="0042" or '0042 to make Excel keep the zeros.
TEXT_MARKER = re.compile(r"""^="(.*)"$|^'(-?[\d.,]+)$""")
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


def join_cells(cells: Sequence[str], indexes: Sequence[int], separator: str = " ") -> str:
    """Join the non-empty lines of the cells at `indexes` into one line."""
    lines = (normalise_text(line) for index in indexes for line in cells[index].splitlines())
    return separator.join(line.rstrip(separator) for line in lines if line)


def parse_value(field: str, text: str, *, has_coordinate_pair: bool) -> Any:
    """Return the value of `field` in `text`, or raise `ValidationError`."""
    if has_coordinate_pair and field in ("lat", "lng"):
        lat, lng = parse_coordinates(text) or (None, None)
        return STORE_FIELDS[field].deserialize(lat if field == "lat" else lng)
    return STORE_FIELDS[field].deserialize(PARSERS.get(field, str)(text))
