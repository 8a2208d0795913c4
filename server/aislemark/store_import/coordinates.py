"""Parses coordinates. `contract/vectors/stores.json` keeps the notations equal to the app's."""

import re

MAX_TEXT_LENGTH = 100
NUMBER = r"\d+(?:[.,]\d+)?"
ANGLE = re.compile(
    rf"(?P<prefix>[NSEW+-]?) ?(?P<degrees>{NUMBER})"
    rf"(?: ?°(?: ?(?P<minutes>{NUMBER}) ?'(?: ?(?P<seconds>{NUMBER}) ?(?:\"|''))?)?)?"
    r" ?(?P<suffix>[NSEW]?)"
)
# Typographic minus signs, degree signs, primes and quotation marks.
SYMBOLS = str.maketrans("\u2212\u2013\u00ba\u2032\u2019\u2033\u201d", "--°''\"\"")


def parse_angle(text: str, hemispheres: str) -> float | None:
    """Return the degrees in `text`, or None. `hemispheres` is "NS" or "EW"."""
    match = ANGLE.fullmatch(text.translate(SYMBOLS).upper())
    if match is None:
        return None
    degrees, minutes, seconds = (
        float((match[name] or "0").replace(",", ".")) for name in ("degrees", "minutes", "seconds")
    )
    signs = {"": 1, "+": 1, "-": -1, hemispheres[0]: 1, hemispheres[1]: -1}
    sign = signs.get(match["prefix"] + match["suffix"])
    if sign is None or max(minutes, seconds) >= 60:
        return None
    return round(sign * (degrees + minutes / 60 + seconds / 3600), 6)


def parse_coordinates(text: str) -> tuple[float, float] | None:
    """Return the latitude and longitude in `text`, or None unless exactly one split is valid."""
    text = text.strip("()[] ")
    # "9,92" is one number with a decimal comma.
    if len(text) > MAX_TEXT_LENGTH or parse_angle(text, "NS") is not None:
        return None
    candidates = []
    for separator in re.finditer(r"[ ,;/]+", text):
        lat = parse_angle(text[: separator.start()], "NS")
        lng = parse_angle(text[separator.end() :], "EW")
        if lat is not None and lng is not None:
            candidates.append((lat, lng))
    return candidates[0] if len(candidates) == 1 else None
