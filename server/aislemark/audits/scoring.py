"""Audit scores. `contract/vectors/scores.json` keeps them equal to the app's."""

from collections import Counter
from collections.abc import Iterable
from typing import TypedDict
from uuid import UUID

from aislemark.audits.models import AnswerValue
from aislemark.models import JsonObject
from aislemark.templates.models import Severity


class Scores(TypedDict):
    """The `Audit` columns that are derived from its answers."""

    score_pct: float
    has_applicable_answers: bool
    major_fails: int
    minor_fails: int
    category_scores: list[JsonObject]
    failed_question_ids: list[UUID]


def calculate_pct(passed_weight: int, failed_weight: int) -> float:
    """Return the passed share in percent, rounded half up to one decimal in integer arithmetic."""
    applicable_weight = passed_weight + failed_weight
    if applicable_weight == 0:
        return 100
    return (2000 * passed_weight + applicable_weight) // (2 * applicable_weight) / 10


def calculate_scores(categories: Iterable[JsonObject], answers: Iterable[JsonObject]) -> Scores:
    values = {answer["questionId"]: answer["value"] for answer in answers}
    category_scores = []
    failed_questions = []
    total_passed_weight = total_failed_weight = 0
    for category in categories:
        passed_weight = failed_weight = 0
        for question in category["questions"]:
            value = values.get(question["id"])
            if value == AnswerValue.YES:
                passed_weight += question["weight"]
            elif value == AnswerValue.NO:
                failed_weight += question["weight"]
                failed_questions.append(question)
        total_passed_weight += passed_weight
        total_failed_weight += failed_weight
        category_scores.append(
            {
                "categoryId": category["id"],
                "pct": calculate_pct(passed_weight, failed_weight),
                "hasApplicableAnswers": passed_weight + failed_weight > 0,
            }
        )
    fail_counts = Counter(question["severity"] for question in failed_questions)
    return Scores(
        score_pct=calculate_pct(total_passed_weight, total_failed_weight),
        has_applicable_answers=total_passed_weight + total_failed_weight > 0,
        major_fails=fail_counts[Severity.MAJOR],
        minor_fails=fail_counts[Severity.MINOR],
        category_scores=category_scores,
        failed_question_ids=[UUID(question["id"]) for question in failed_questions],
    )
