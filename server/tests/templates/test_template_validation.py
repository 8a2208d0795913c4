import pytest

from aislemark.templates.publishing import find_publish_problems
from aislemark.templates.schemas import MAX_WEIGHT, MIN_WEIGHT
from tests.support.factories import build_category, build_question
from tests.support.templates import build_payload, get_templates
from tests.support.vectors import load_vectors

VECTORS = load_vectors("templates")


def build_categories(category_count, question_count):
    return [
        build_category(*(build_question() for _ in range(question_count)))
        for _ in range(category_count)
    ]


def send_create(client, **overrides):
    return client.send_item("template", "create", build_payload(**overrides))


def test_weight_limits_equal_the_apps():
    assert VECTORS["weight"] == {"min": MIN_WEIGHT, "max": MAX_WEIGHT}


@pytest.mark.parametrize("vector", VECTORS["publishing"], ids=lambda vector: vector["name"])
def test_publish_problems_equal_the_apps(vector):
    assert list(map(list, find_publish_problems(vector["categories"]))) == vector["problems"]


def test_draft_may_have_an_empty_category(manager_client):
    assert send_create(manager_client, categories=[build_category()]).status_code == 200


def test_publish_names_the_empty_category(manager_client):
    category = build_category()

    response = send_create(manager_client, categories=[category], published=True)

    assert response.json["fieldErrors"] == {"categories": [f"empty_category {category['id']}"]}


def test_template_at_both_limits_is_stored_unchanged(manager_client):
    categories = build_categories(50, 10)

    [template] = get_templates(send_create(manager_client, categories=categories, published=True))

    assert template["categories"] == categories


@pytest.mark.parametrize(
    ("categories", "expected_message"),
    [
        (build_categories(51, 1), "Longer than maximum length 50."),
        (build_categories(3, 167), "Must have at most 500 questions."),
        (build_categories(1, 1) * 2, "Category and question IDs must be unique."),
    ],
)
def test_invalid_categories_are_refused(manager_client, categories, expected_message):
    response = send_create(manager_client, categories=categories)

    assert response.json["fieldErrors"] == {"categories": [expected_message]}


@pytest.mark.parametrize(
    "values",
    [
        {"text": " "},
        {"text": "a\0"},
        {"weight": 0},
        {"weight": 11},
        {"weight": 1.5},
        {"maxPhotos": 6},
        {"severity": "critical"},
    ],
)
def test_invalid_question_returns_422(manager_client, values):
    response = send_create(manager_client, categories=[build_category(build_question(**values))])

    assert response.status_code == 422
