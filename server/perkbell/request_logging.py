"""One log line per request."""

import logging

from flask import Flask, Response, request

logger = logging.getLogger(__name__)


def register_request_logging(app: Flask) -> None:
    @app.after_request
    def log_request(response: Response) -> Response:
        # The rule, not the URL: a query string can hold what a member typed.
        logger.info("%s %s %s", request.method, request.url_rule, response.status_code)
        return response
