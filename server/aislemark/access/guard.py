"""Authenticates and authorises every request before its body is read."""

from flask import current_app, g, request

from aislemark.auth.sessions import authenticate_token
from aislemark.errors import UNAUTHENTICATED, ApiError


def enforce_access_policy() -> None:
    if request.endpoint is None:
        return
    # A view without `require_policy` raises KeyError here, so it is never served.
    policy = vars(current_app.view_functions[request.endpoint])["access_policy"]
    if policy.allows_anonymous:
        return
    if request.authorization is None or not request.authorization.token:
        raise ApiError(UNAUTHENTICATED, "The Authorization header has no bearer token.")
    g.actor = authenticate_token(request.authorization.token)
    policy.check_actor(g.actor)
