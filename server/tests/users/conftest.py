import pytest

from aislemark.access.roles import Role
from tests.support.factories import UserFactory


@pytest.fixture
def manager_client(sign_in):
    return sign_in(UserFactory(role=Role.MANAGER))
