"""The body of every error response."""

from perkbell.schemas.base import OutputModel


class FieldError(OutputModel):
    code: str
    message: str
    params: dict[str, int | float | str]


class ErrorOutput(OutputModel):
    code: str
    message: str
    field_errors: dict[str, FieldError] | None = None
