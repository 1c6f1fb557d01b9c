"""The failures of an import. Editors read these messages as they are."""

from typing import Any

from perkbell.errors import InvalidFieldError

MAX_QUOTED_LENGTH = 40


class InvalidFileError(InvalidFieldError):
    """Refuses the whole file."""

    def __init__(self, code: str, message: str, **params: Any) -> None:
        super().__init__("file", code, message, **params)


class InvalidCellError(Exception):
    """Skips one row. `attribute` names the field, unless the caller knows it."""

    def __init__(self, message: str, attribute: str | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.attribute = attribute


def quote_value(value: object) -> str:
    text = str(value)
    return f"“{text[:MAX_QUOTED_LENGTH]}…”" if len(text) > MAX_QUOTED_LENGTH else f"“{text}”"


def build_unreadable_file_error() -> InvalidFileError:
    return InvalidFileError("not_a_table", "This file is not a table. Choose a CSV or XLSX file.")
