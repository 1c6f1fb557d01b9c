"""Route guards, and access to the member whom they authenticated."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar
from uuid import UUID

from flask import g
from flask_jwt_extended import get_jwt, verify_jwt_in_request
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from perkbell.domain.enums import Role
from perkbell.errors import ForbiddenError, UnauthorizedError
from perkbell.models import Profile
from perkbell.services.sessions import load_session_profile

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def get_current_profile() -> Profile:
    profile: Profile = g.profile
    return profile


def get_current_session_id() -> UUID:
    return UUID(get_jwt()["jti"])


def authenticate_request() -> None:
    try:
        verify_jwt_in_request()
    except (JWTExtendedException, PyJWTError) as error:
        raise UnauthorizedError("unauthorized", "A valid Bearer token is required.") from error
    g.profile = load_session_profile(get_current_session_id(), UUID(get_jwt()["sub"]))


def require_member(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    """Answer 401 without a live session. Place it above `input`, so that it runs first."""

    @wraps(view)
    def call_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
        authenticate_request()
        return view(*args, **kwargs)

    # Read by `openapi`, which documents the route's security from it.
    call_view.requires_token = True  # type: ignore[attr-defined]
    return call_view


def require_editor(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    """Like `require_member`, and answer 403 unless the stored role is editor."""

    @require_member
    @wraps(view)
    def call_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
        if get_current_profile().role != Role.EDITOR:
            raise ForbiddenError("forbidden", "This route requires the editor role.")
        return view(*args, **kwargs)

    return call_view
