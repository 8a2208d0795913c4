"""Matches column headers to store fields."""

import re
import unicodedata
from collections.abc import Sequence

# The column indexes of each store field. The cells of several columns are joined.
ColumnMapping = dict[str, list[int]]

MAX_HEADER_LENGTH = 80

# The patterns match a whole header after `normalise_header`.
STORE = "(store|shop|site|branch|outlet|location|retailer|filiale?|magasin|tienda)"
PAIR = "(gps|geo)?(coordinates|coords)|gps|geolocation|lat(itude)?(lng|lon|long|longitude)"
DEGREES = "(dd|deg|degrees|decimal|wgs84)?"
CITY = f"({STORE}|str|address)?(city|town|towncity|citytown|ort|stadt|ville|ciudad)"
AREA = f"({STORE}|str|address)?(suburb|locality|county|state|province|stateprovince|country)"
POSTCODE = f"({STORE}|address)?(zip|(zip|post|postal|pin)code|plz|codepostal|codigopostal)"
STREET = (
    rf"({STORE}|full|street|postal)?(address|addr)(text|line)?\d?|street(name|number|no|\d)?"
    "|house(number|no)|adresse|anschrift|strasse|hausnummer|rue|direccion|calle"
)

# Each field takes the first column that matches its earliest matching pattern.
HEADER_PATTERNS = {
    "code": (
        f"{STORE}code|code{STORE}",
        f"{STORE}(number|nummer|num|nbr|no|nr|id|ref)",
        "code|codigo",
        "id|ref|number|nummer",
    ),
    "name": (f"{STORE}name", "name|nom|nombre", STORE),
    "lat": (f"({STORE}|gps|geo)?(latitude?|lat){DEGREES}|breite(ngrad)?", PAIR),
    "lng": (f"({STORE}|gps|geo)?(longitude?|long?|lng){DEGREES}|lange(ngrad)?", PAIR),
    "radius_m": ("(checkin|geofence)?(radius|geofence)(in)?(m|meters|metres)?",),
    "region": (f"({STORE}|sales)?region(name)?", "territory|area|zone|district|cluster"),
    "time_zone": (f"({STORE}|iana)?(timezone|tz)|zeitzone|fuseauhoraire|zonahoraria",),
    "active": ("(is)?active|aktiv|actif|activo", f"{STORE}?status"),
}


def normalise_header(header: str) -> str:
    """Return the letters and digits of `header`, in lower case and without accents."""
    text = unicodedata.normalize("NFKD", header[:MAX_HEADER_LENGTH]).casefold()
    return "".join(filter(str.isalnum, text.replace("#", "no")))


def find_columns(headers: Sequence[str], *patterns: str) -> list[int]:
    """Return the indexes of the `headers` that match, in the order of `patterns`."""
    names = [normalise_header(header) for header in headers]
    return [
        index
        for pattern in patterns
        for index, name in enumerate(names)
        if re.fullmatch(pattern, name)
    ]


def match_headers(headers: Sequence[str]) -> ColumnMapping:
    mapping = {
        field: find_columns(headers, *patterns)[:1] for field, patterns in HEADER_PATTERNS.items()
    }
    mapping["address_text"] = find_columns(headers, STREET, f"{CITY}|{AREA}|{POSTCODE}")
    if not mapping["code"]:
        # "Store" is the name unless another column is, as in "Store, Store name".
        store_columns = find_columns(headers, STORE)
        mapping["code"] = [index for index in store_columns if index not in mapping["name"]][:1]
    return mapping


def count_matched_fields(cells: Sequence[str]) -> int:
    return sum(map(bool, match_headers(cells).values()))
