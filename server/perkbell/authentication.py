"""Route guards, and access to the member whom they authenticated."""

from collections.abc import Callable
from functools import wraps
from typing import NamedTuple, ParamSpec, TypeVar
from uuid import UUID

from flask import g, request
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from perkbell.domain.enums import Role
from perkbell.errors import ForbiddenError, UnauthorizedError
from perkbell.models import Profile
from perkbell.services.sessions import load_session_profile

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


class SessionClaims(NamedTuple):
    session_id: UUID
    user_id: UUID


def get_current_profile() -> Profile:
    profile: Profile = g.profile
    return profile


def get_current_session_id() -> UUID:
    session_id: UUID = g.session_id
    return session_id


def decode_session_claims(token: object) -> SessionClaims:
    """Verify the signature of `token`. `load_session_profile` checks that its session is live."""
    try:
        claims = decode_token(token if isinstance(token, str) and token.isascii() else "")
    except (JWTExtendedException, PyJWTError) as error:
        raise UnauthorizedError("unauthorized", "A valid Bearer token is required.") from error
    return SessionClaims(session_id=UUID(claims["jti"]), user_id=UUID(claims["sub"]))


def authenticate_request() -> None:
    header = request.authorization
    claims = decode_session_claims(header.token if header and header.type == "bearer" else None)
    g.profile = load_session_profile(claims.session_id, claims.user_id)
    g.session_id = claims.session_id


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
