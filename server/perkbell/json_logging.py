"""Production logs: one JSON object per line, without personal data.

Exception texts and the arguments of a library's message can quote any value, such as the email in
a constraint violation or the arguments of a task. Both are left out instead of being filtered.
"""

import logging
import sys
import traceback
from collections.abc import Mapping
from typing import Any

import psycopg
from pythonjsonlogger.json import JsonFormatter

from perkbell.request_logging import get_request_id

# The messages of these loggers hold only routes, IDs and counts.
TRUSTED_LOGGER_PREFIXES = ("perkbell.", "alembic.", "celery.beat")
LOGGER_LEVELS = {
    "perkbell": logging.INFO,
    "alembic.runtime.migration": logging.INFO,
    "celery.beat": logging.INFO,
    # Its warnings quote a malformed request line, query string included.
    "gunicorn.error": logging.ERROR,
}


def describe_exception(error: BaseException) -> dict[str, Any]:
    description: dict[str, Any] = {
        "type": f"{type(error).__module__}.{type(error).__name__}",
        "stack": [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
    if isinstance(error, psycopg.Error):
        description.update(sqlState=error.sqlstate, constraint=error.diag.constraint_name)
    if isinstance(error, OSError):
        description.update(errno=error.errno)
    return description


def describe_exception_chain(error: BaseException | None) -> list[dict[str, Any]]:
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    return [describe_exception(item) for item in chain]


def redact_argument(value: object, is_trusted: bool) -> object:
    if isinstance(value, BaseException):
        return type(value).__name__
    if is_trusted or isinstance(value, int):
        return value
    # A float stays a number, because its placeholder may accept nothing else.
    return 0.0 if isinstance(value, float) else "[redacted]"


def redact_record(record: logging.LogRecord) -> logging.LogRecord:
    is_trusted = record.name.startswith(TRUSTED_LOGGER_PREFIXES)
    # The attributes that a library adds with `extra` are dropped.
    attributes = dict(vars(record)) if is_trusted else {}
    attributes.update(
        name=record.name,
        levelname=record.levelname,
        msg=redact_argument(record.msg, is_trusted=True),
        exc_info=None,
        exc_text=None,
    )
    if isinstance(record.args, Mapping):
        attributes["args"] = {
            name: redact_argument(value, is_trusted) for name, value in record.args.items()
        }
    else:
        attributes["args"] = tuple(redact_argument(item, is_trusted) for item in record.args or ())
    if record.exc_info:
        attributes["exceptions"] = describe_exception_chain(record.exc_info[1])
    if request_id := get_request_id():
        attributes["requestId"] = request_id
    return logging.makeLogRecord(attributes)


class RedactingJsonFormatter(JsonFormatter):
    def __init__(self) -> None:
        super().__init__(
            ["levelname", "name", "message"],
            rename_fields={"levelname": "level", "name": "logger"},
            timestamp=True,
        )

    def format(self, record: logging.LogRecord) -> str:
        return super().format(redact_record(record))


def configure_json_logging() -> None:
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(RedactingJsonFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    for name, level in LOGGER_LEVELS.items():
        logger = logging.getLogger(name)
        logger.setLevel(level)
        logger.handlers.clear()
        logger.propagate = True
