"""Limits attempts to guess a credential."""

from flask import Response, request

from aislemark.extensions import limiter
from aislemark.schemas import MAX_EMAIL_LENGTH


def get_account_key() -> str:
    body = request.get_json(silent=True)
    email = body.get("email") if isinstance(body, dict) else None
    return f"account:{str(email).strip().lower()[:MAX_EMAIL_LENGTH]}"


def is_failed_attempt(response: Response) -> bool:
    return response.status_code == 401


# Only failures count, so an office behind one address can all sign in.
limit_failures_by_account = limiter.limit(
    "10 per 15 minutes", key_func=get_account_key, deduct_when=is_failed_attempt
)
limit_failures_by_address = limiter.limit("300 per 15 minutes", deduct_when=is_failed_attempt)
