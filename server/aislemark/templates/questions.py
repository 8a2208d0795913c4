"""Flattens a template's categories."""

from collections.abc import Iterable

from aislemark.models import JsonObject


def list_questions(categories: Iterable[JsonObject]) -> list[JsonObject]:
    return [question for category in categories for question in category["questions"]]
