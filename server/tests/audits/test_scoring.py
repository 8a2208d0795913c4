import pytest

from aislemark.audits.scoring import calculate_scores
from tests.support.factories import build_answer, build_category, build_question
from tests.support.vectors import load_vectors


def score_vector(vector):
    categories = [
        build_category(*(build_question(**question) for question in questions))
        for questions in vector["categories"]
    ]
    answers = [
        build_answer(question, value=question["value"])
        for category in categories
        for question in category["questions"]
    ]
    return calculate_scores(categories, answers)


@pytest.mark.parametrize("vector", load_vectors("scores"), ids=lambda vector: vector["name"])
def test_scores_match_the_shared_vector(vector):
    scores = score_vector(vector)

    assert vector["expected"] == {
        "scorePct": scores["score_pct"],
        "hasApplicableAnswers": scores["has_applicable_answers"],
        "majorFails": scores["major_fails"],
        "minorFails": scores["minor_fails"],
        "categoryPcts": [category["pct"] for category in scores["category_scores"]],
    }
