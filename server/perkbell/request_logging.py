"""One log line per request, and the ID that ties the lines of a request together."""

import logging
import secrets
import time

from flask import Flask, Response, g, has_app_context, request, request_started

logger = logging.getLogger(__name__)


def get_request_id() -> str | None:
    """Return the ID of the current request, or of the request that queued the current task."""
    request_id: str | None = g.get("request_id") if has_app_context() else None
    return request_id


def begin_request(_app: Flask) -> None:
    g.request_id = secrets.token_hex(8)
    g.request_start_time = time.perf_counter()


def log_request(response: Response) -> Response:
    # The rule, not the URL: a path or query string can hold a token or what a member typed.
    route = request.url_rule.rule if request.url_rule else None
    fields = {
        "method": request.method,
        "route": route,
        "status": response.status_code,
        "durationMs": round((time.perf_counter() - g.request_start_time) * 1000, 1),
    }
    logger.info("%s %s %s", request.method, route, response.status_code, extra=fields)
    response.headers["X-Request-ID"] = g.request_id
    return response


def register_request_logging(app: Flask) -> None:
    # A signal, because an earlier `before_request` function can end the request.
    request_started.connect(begin_request, app)
    app.after_request(log_request)
