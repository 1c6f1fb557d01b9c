"""Maps every failure to a `{code, message, fieldErrors?}` response."""

import logging

from apiflask import APIFlask, HTTPError
from flask import Response, jsonify, request
from flask_limiter import RateLimitExceeded
from pydantic import ValidationError
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import BadRequest, HTTPException, RequestEntityTooLarge

from perkbell.errors import (
    ApiError,
    InvalidFieldError,
    RateLimitedError,
    ServiceUnavailableError,
    convert_validation_error,
)
from perkbell.extensions import limiter
from perkbell.schemas.errors import ErrorOutput, FieldError

logger = logging.getLogger(__name__)


def build_error_response(
    status_code: int, code: str, message: str, field_errors: dict[str, FieldError] | None = None
) -> Response:
    body = ErrorOutput(code=code, message=message, field_errors=field_errors)
    response = jsonify(body.model_dump(mode="json", by_alias=True, exclude_none=True))
    response.status_code = status_code
    return response


def handle_api_error(error: ApiError) -> Response:
    return build_error_response(error.status_code, error.code, error.message, error.field_errors)


def handle_rate_limited_error(error: RateLimitedError) -> Response:
    response = handle_api_error(error)
    response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def handle_route_rate_limit(error: RateLimitExceeded) -> Response:
    """Flask-Limiter's decorators raise an error that lacks the reset time."""
    if limiter.current_limit is None:
        raise error
    return handle_rate_limited_error(RateLimitedError(limiter.current_limit.reset_at))


def handle_schema_error(error: HTTPError) -> Response:
    """APIFlask keeps only the messages of a pydantic error; the codes are on its cause."""
    if not isinstance(error.__cause__, ValidationError):
        raise error
    return handle_api_error(convert_validation_error(error.__cause__))


def handle_malformed_body(_error: BadRequest) -> Response:
    return handle_api_error(InvalidFieldError("body", "malformed", "The body cannot be parsed."))


def handle_oversized_body(_error: RequestEntityTooLarge) -> Response:
    message = f"The request body exceeds the limit of {request.max_content_length} bytes."
    return build_error_response(413, "body_too_large", message)


def handle_http_exception(error: HTTPException) -> Response:
    code = error.name.lower().replace(" ", "_")
    response = build_error_response(error.code or 500, code, error.description or error.name)
    response.headers.update([item for item in error.get_headers() if item[0] != "Content-Type"])
    return response


def handle_database_outage(error: OperationalError | PoolTimeoutError) -> Response:
    logger.error("Database unavailable", exc_info=error)
    return handle_api_error(
        ServiceUnavailableError("service_unavailable", "The database is unavailable.")
    )


def handle_redis_outage(error: RedisError) -> Response:
    """A rate-limited route refuses a request that it cannot count."""
    logger.error("Redis unavailable", exc_info=error)
    return handle_api_error(ServiceUnavailableError("service_unavailable", "Redis is unavailable."))


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(RateLimitedError, handle_rate_limited_error)
    app.register_error_handler(RateLimitExceeded, handle_route_rate_limit)
    app.register_error_handler(HTTPError, handle_schema_error)
    app.register_error_handler(BadRequest, handle_malformed_body)
    app.register_error_handler(RequestEntityTooLarge, handle_oversized_body)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)
    app.register_error_handler(RedisError, handle_redis_outage)
