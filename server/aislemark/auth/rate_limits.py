"""Limits attempts to guess a credential, and requests that send e-mail."""

from flask import Response, request

from aislemark.access.actor import get_actor
from aislemark.extensions import limiter
from aislemark.schemas import MAX_EMAIL_LENGTH, normalise_email


def get_account_key() -> str:
    body = request.get_json(silent=True)
    email = body.get("email") if isinstance(body, dict) else None
    return f"account:{normalise_email(str(email))[:MAX_EMAIL_LENGTH]}"


def get_actor_key() -> str:
    return f"user:{get_actor().id}"


def is_failed_attempt(response: Response) -> bool:
    return response.status_code in (401, 403)


# Only failures count, so an office behind one address can all sign in.
limit_failures_by_account = limiter.limit(
    "10 per 15 minutes", key_func=get_account_key, deduct_when=is_failed_attempt
)
limit_failures_by_address = limiter.limit("300 per 15 minutes", deduct_when=is_failed_attempt)
limit_failures_by_actor = limiter.limit(
    "10 per 15 minutes", key_func=get_actor_key, deduct_when=is_failed_attempt
)

# Every request counts, whether or not its account exists, so a 429 reveals nothing.
limit_code_requests_by_account = limiter.limit("3 per 15 minutes", key_func=get_account_key)
limit_code_requests_by_address = limiter.limit("100 per 15 minutes")
