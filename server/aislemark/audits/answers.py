"""Checks submitted answers against their questions."""

from collections.abc import Iterable, Mapping, Sequence
from uuid import UUID

from aislemark.errors import INVALID_ANSWERS, ApiError
from aislemark.models import JsonObject

AnswersByQuestionId = Mapping[str, JsonObject]


def find_answer_error(question: JsonObject, answer: JsonObject | None) -> str | None:
    if answer is None:
        return "The question has no answer."
    photo_count = len(answer["photoIds"])
    if question["photoRequired"] and photo_count == 0:
        return "photoIds is empty, and the question has photoRequired."
    if photo_count > question["maxPhotos"]:
        return f"photoIds has {photo_count} items; maxPhotos is {question['maxPhotos']}."
    return None


def match_answers(
    questions: Sequence[JsonObject], answers: Sequence[JsonObject]
) -> AnswersByQuestionId:
    """Index `answers`, which must be exactly one valid answer for each of `questions`."""
    answers_by_id = {answer["questionId"]: answer for answer in answers}
    field_errors = {
        f"answers.{question['id']}": [error]
        for question in questions
        if (error := find_answer_error(question, answers_by_id.get(question["id"])))
    }
    if len(answers) != len(questions):
        field_errors["answers"] = [f"Has {len(answers)} items; expected {len(questions)}."]
    if field_errors:
        message = "answers does not match the questions; see fieldErrors."
        raise ApiError(INVALID_ANSWERS, message, field_errors=field_errors)
    return answers_by_id


def collect_photo_ids(answers: Iterable[JsonObject]) -> set[UUID]:
    return {UUID(photo_id) for answer in answers for photo_id in answer["photoIds"]}
