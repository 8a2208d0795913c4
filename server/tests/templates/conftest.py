import pytest

from aislemark.access.roles import Role
from tests.support.factories import UserFactory


@pytest.fixture
def other_client(sign_in):
    return sign_in(UserFactory(role=Role.ADMIN))
