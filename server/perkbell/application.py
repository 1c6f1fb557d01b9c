"""The application factory."""

import gc
import logging
from pathlib import Path
from typing import Any

from apiflask import APIFlask
from flask.json.provider import DefaultJSONProvider
from werkzeug.middleware.proxy_fix import ProxyFix

from perkbell.blueprints import BLUEPRINTS
from perkbell.cli import COMMANDS
from perkbell.config import Settings, build_flask_config
from perkbell.error_handlers import register_error_handlers
from perkbell.extensions import db, jwt, limiter, mail, migrate
from perkbell.gateways.interfaces import Gateways, register_gateways
from perkbell.openapi import configure_openapi
from perkbell.request_logging import register_request_logging
from perkbell.signal_bus import register_signal_bus
from perkbell.sockets import register_sockets
from perkbell.tasks.celery_app import create_celery_app

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

logger = logging.getLogger(__name__)


class JsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        """Flask treats only a ValueError as a malformed body."""
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("The JSON is nested too deeply.") from error


class Application(APIFlask):
    json_provider_class = JsonProvider

    def log_exception(self, exc_info: Any) -> None:
        """Flask's own message quotes the path, which can hold a token."""
        logger.error("Unhandled exception", exc_info=exc_info)


def create_app(settings: Settings, gateways: Gateways) -> APIFlask:
    app = Application(
        "perkbell",
        title="Perkbell API",
        version="1.0.0",
        enable_openapi=False,
        static_folder=None,  # type: ignore[arg-type]
    )
    app.config.update(build_flask_config(settings))
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )

    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    jwt.init_app(app)
    limiter.init_app(app)
    mail.init_app(app)
    create_celery_app(app, settings)

    configure_openapi(app)
    register_gateways(app, gateways)
    register_error_handlers(app)
    register_request_logging(app)
    register_sockets(app, register_signal_bus(app, settings))
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    for command in COMMANDS:
        app.cli.add_command(command)
    # What exists by now lives as long as the process, so the collector need not scan it again.
    gc.freeze()
    return app
