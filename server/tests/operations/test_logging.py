"""Production log lines."""

import io
import json
import logging

import pytest
from sqlalchemy.exc import IntegrityError

from dev.factories import ProfileFactory
from perkbell.json_logging import RedactingJsonFormatter
from perkbell.services import health

EMAIL = "ada@example.com"


@pytest.fixture
def log_stream(app, caplog):
    caplog.set_level(logging.INFO, "perkbell")
    handler = logging.StreamHandler(io.StringIO())
    handler.setFormatter(RedactingJsonFormatter())
    logging.root.addHandler(handler)
    yield handler.stream
    logging.root.removeHandler(handler)


def parse_log(log_stream):
    return [json.loads(line) for line in log_stream.getvalue().splitlines()]


def test_request_is_logged_with_its_route_and_the_id_of_its_response(client, log_stream):
    response = client.get("/organizations", query_string={"q": EMAIL})

    [line] = parse_log(log_stream)
    assert line == {
        "level": "INFO",
        "logger": "perkbell.request_logging",
        "message": "GET /organizations 200",
        "method": "GET",
        "route": "/organizations",
        "status": 200,
        "requestId": response.headers["X-Request-ID"],
        "durationMs": line["durationMs"],
        "timestamp": line["timestamp"],
    }


def test_unknown_path_is_not_logged(client, log_stream):
    client.get(f"/{EMAIL}")

    assert [line["message"] for line in parse_log(log_stream)] == ["GET None 404"]


def test_unhandled_exception_is_logged_by_type_without_its_text(client, log_stream, monkeypatch):
    monkeypatch.setattr(health, "check_health", lambda: float(EMAIL))

    response = client.get("/healthz")

    error_line = parse_log(log_stream)[0]
    assert error_line["exceptions"][0]["type"] == "builtins.ValueError"
    assert error_line["requestId"] == response.headers["X-Request-ID"]
    assert EMAIL not in log_stream.getvalue()


def test_database_error_is_logged_by_constraint_without_its_detail(log_stream):
    ProfileFactory(email=EMAIL)
    with pytest.raises(IntegrityError, match=EMAIL) as raised:
        ProfileFactory(email=EMAIL)

    logging.getLogger("perkbell.test").error("Failed: %s", raised.value, exc_info=raised.value)

    [line] = parse_log(log_stream)
    assert line["message"] == "Failed: IntegrityError"
    assert line["exceptions"][1]["constraint"] == "uq_profiles_email"
    assert EMAIL not in log_stream.getvalue()


def test_library_message_is_logged_without_its_arguments(log_stream):
    context = {"exc": f"ValueError({EMAIL!r})", "args": "(45.52, -122.68)"}

    logging.getLogger("celery.app.trace").error("Raised %(exc)s", context, extra={"data": context})

    [line] = parse_log(log_stream)
    assert line.keys() == {"level", "logger", "message", "timestamp"}
    assert line["message"] == "Raised [redacted]"
