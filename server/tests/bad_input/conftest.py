import os
from datetime import UTC, date, datetime

import schemathesis
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st

from aislemark.schemas import MAX_YEAR, MIN_YEAR

DEFAULT_EXAMPLE_COUNT = 5

settings.register_profile(
    "api",
    database=None,
    deadline=None,
    derandomize="FUZZ_EXAMPLE_COUNT" not in os.environ,
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", DEFAULT_EXAMPLE_COUNT)),
    suppress_health_check=[HealthCheck.too_slow, HealthCheck.filter_too_much],
)
settings.load_profile("api")

# OpenAPI cannot bound a date, and most requests with an unbounded one would not reach a handler.
DATES = st.dates(date(MIN_YEAR, 1, 1), date(MAX_YEAR, 1, 1))
INSTANTS = st.builds(datetime.combine, DATES, st.times(), st.just(UTC))
schemathesis.openapi.format("date", DATES.map(date.isoformat))
schemathesis.openapi.format("date-time", INSTANTS.map(datetime.isoformat))
