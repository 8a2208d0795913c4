import pytest


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to("2026-03-15T12:00:00Z", tick=False)


@pytest.fixture
def get_insight(manager_client):
    """Return a function that reads `/insights/<name>` as a manager."""
    return lambda name, **query: manager_client.get(f"/insights/{name}", query_string=query).json


@pytest.fixture
def list_rows(get_insight):
    """Return a function that reads the values of `keys` from each item of a list route."""

    def read_rows(name, *keys, **query):
        return [tuple(item[key] for key in keys) for item in get_insight(name, **query)["items"]]

    return read_rows
