import pytest

from aislemark.auth.schemas import CodeRequestSchema
from aislemark.schemas import Text
from tests.support.accounts import create_email, request_code
from tests.support.vectors import load_vectors

VECTORS = load_vectors("text")


@pytest.mark.parametrize("vector", VECTORS["lengths"], ids=lambda vector: vector["name"])
def test_text_is_trimmed_and_counted_as_in_the_app(vector):
    assert len(Text(min_length=0).deserialize(vector["text"])) == vector["length"]


@pytest.mark.parametrize("vector", VECTORS["emails"], ids=lambda vector: vector["email"])
def test_email_is_validated_as_in_the_app(vector):
    errors = CodeRequestSchema().validate({"email": vector["email"]})

    assert (errors == {}) == vector["isValid"]


def test_whitespace_around_an_email_does_not_reset_its_rate_limit(anonymous_client):
    email = create_email()

    responses = [request_code(anonymous_client, email + suffix) for suffix in " \t\u00a0\ufeff"]

    assert [response.status_code for response in responses] == [204, 204, 204, 429]
