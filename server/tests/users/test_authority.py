import pytest

from aislemark.access.roles import Role
from aislemark.errors import ApiError
from aislemark.users.authority import Account, check_account_change
from tests.support.vectors import load_vectors

VECTORS = load_vectors("userAuthority")


def build_account(name, changes=None):
    values = VECTORS["accounts"][name] | (changes or {})
    return Account(
        email=values["email"],
        role=Role(values["role"]),
        modules=frozenset(values["modules"]),
        active=values["active"],
        is_invited=values["isInvited"],
    )


def get_error_code(case):
    before = None if case["changes"] is None else build_account(case["account"])
    after = build_account(case["account"], case["changes"])
    try:
        check_account_change(build_account(case["editor"]), before, after, case["otherAdminCount"])
    except ApiError as error:
        return error.error_type.code
    return None


@pytest.mark.parametrize("case", VECTORS["cases"], ids=lambda case: case["name"])
def test_authority_matches_the_vector(case):
    assert get_error_code(case) == case["expectedErrorCode"]
