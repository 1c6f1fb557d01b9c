"""Errors that services raise. `error_handlers` turns them into JSON responses."""

import math
import time
from typing import Any

from babel.dates import format_timedelta
from pydantic import ValidationError

from perkbell.schemas.errors import FieldError


class ApiError(Exception):
    status_code = 400

    def __init__(
        self, code: str, message: str, field_errors: dict[str, FieldError] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors = field_errors


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, resource_name: str) -> None:
        super().__init__("not_found", f"{resource_name} not found.")


class ConflictError(ApiError):
    status_code = 409


class RateLimitedError(ApiError):
    """`reset_time` is the Unix time at which the exceeded limit admits requests again."""

    status_code = 429

    def __init__(self, reset_time: float) -> None:
        self.retry_after_seconds = max(1, math.ceil(reset_time - time.time()))
        delay = format_timedelta(self.retry_after_seconds, threshold=2, locale="en")
        super().__init__("rate_limited", f"Too many attempts. Try again in {delay}.")


class ServiceUnavailableError(ApiError):
    status_code = 503


class InvalidInputError(ApiError):
    status_code = 422

    def __init__(self, field_errors: dict[str, FieldError]) -> None:
        super().__init__(
            "invalid_input", f"Invalid fields: {', '.join(field_errors)}.", field_errors
        )


class InvalidFieldError(InvalidInputError):
    """One invalid field. `field` is its camelCase name; `params` fill in the app's message."""

    def __init__(self, field: str, code: str, message: str, **params: Any) -> None:
        super().__init__({field: FieldError(code=code, message=message, params=params)})


def convert_validation_error(error: ValidationError) -> InvalidInputError:
    """Key each pydantic error by its dotted path, such as `ruleSummary.2`."""
    field_errors = {}
    for item in error.errors():
        path = ".".join(str(part) for part in item["loc"]) or "body"
        params = {
            name: value
            for name, value in item.get("ctx", {}).items()
            if isinstance(value, int | float | str)
        }
        field_errors[path] = FieldError(code=item["type"], message=item["msg"], params=params)
    return InvalidInputError(field_errors)
