from unittest.mock import patch

import pytest
import time_machine


@pytest.fixture(scope="module", autouse=True)
def freeze_clock():
    """The seed's content depends on the date, the time of day and the machine's time zone."""
    with (
        time_machine.travel("2026-03-11T12:00:00+05:30", tick=False),
        patch("dev.seed.organisation.get_localzone_name", return_value="Asia/Kolkata"),
    ):
        yield
