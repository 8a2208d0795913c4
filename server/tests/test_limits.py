import pytest

from aislemark import limits
from tests.support.vectors import load_vectors


@pytest.mark.parametrize(("name", "expected_value"), list(load_vectors("limits").items()))
def test_limit_equals_the_apps(name, expected_value):
    assert getattr(limits, name) == expected_value
