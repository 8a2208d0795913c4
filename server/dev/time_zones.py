"""Writes the app's time zones, which Hermes cannot list. Run: python -m dev.time_zones"""

import json
from importlib.resources import files

from dev.config import REPOSITORY_DIRECTORY

TIME_ZONES_PATH = REPOSITORY_DIRECTORY / "src" / "Config" / "timeZones.json"


def read_tzdata_table(file_name: str) -> list[list[str]]:
    lines = (files("tzdata.zoneinfo") / file_name).read_text("utf-8").splitlines()
    return [line.split("\t") for line in lines if not line.startswith("#")]


def read_countries_by_time_zone() -> dict[str, str]:
    """Return each zone's country, with its area if the country has several zones."""
    country_names = {row[0]: row[1] for row in read_tzdata_table("iso3166.tab")}
    # tzdata's "Britain (UK)" is not the name that users search for.
    country_names["GB"] = "United Kingdom"
    return {
        time_zone: " - ".join([country_names[country_code], *area])
        for country_code, _coordinates, time_zone, *area in read_tzdata_table("zone.tab")
    }


if __name__ == "__main__":
    content = json.dumps(read_countries_by_time_zone(), indent=4, sort_keys=True)
    TIME_ZONES_PATH.write_text(f"{content}\n")
