"""Payloads of the audit outbox items."""

from datetime import timedelta

from aislemark.clock import get_current_time
from aislemark.templates.questions import list_questions


def build_answer_input(question, **overrides):
    return {
        "questionId": question["id"],
        "value": "yes",
        "comment": None,
        "photoIds": [],
        **overrides,
    }


def build_submission(check_in, template, **overrides):
    """Return an `audit/create` payload with every answer "yes"."""
    submitted_at = overrides.get("submittedAt", get_current_time())
    return {
        "visitId": check_in.visit_id,
        "checkInId": check_in.id,
        "templateId": template.id,
        "startedAt": submitted_at - timedelta(minutes=20),
        "submittedAt": submitted_at,
        "answers": [build_answer_input(item) for item in list_questions(template.categories)],
        **overrides,
    }
