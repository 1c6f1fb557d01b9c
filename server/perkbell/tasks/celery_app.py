"""Builds the Celery application from the Flask application's settings."""

import logging
from typing import Any

from celery import Celery, Task, signals
from flask import Flask, g

from perkbell.config import CONNECT_TIMEOUT_SECONDS, Settings
from perkbell.request_logging import get_request_id
from perkbell.tasks import accounts, cleanup, reminders

logger = logging.getLogger(__name__)


@signals.setup_logging.connect
def keep_logging_configuration(**_arguments: Any) -> None:
    """Celery replaces the entry point's log handlers unless this signal has a receiver."""


@signals.before_task_publish.connect
def add_request_id_header(headers: dict[str, Any], **_arguments: Any) -> None:
    headers["request_id"] = get_request_id()


def create_celery_app(app: Flask, settings: Settings) -> Celery:
    class ApplicationContextTask(Task):  # type: ignore[misc]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                g.request_id = self.request.get("request_id") or self.request.id
                try:
                    result = self.run(*args, **kwargs)
                except Exception as error:
                    logger.warning("Task %s raised %s", self.name, error)
                    raise
                logger.info("Task %s succeeded", self.name)
                return result

    celery_app = Celery(app.name, task_cls=ApplicationContextTask)
    celery_app.conf.update(
        broker_url=settings.redis_url,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            "socket_connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "socket_timeout": CONNECT_TIMEOUT_SECONDS,
            # Applies to queueing only: a request must not wait for the broker to return.
            "max_retries": 0,
        },
        task_ignore_result=True,
        task_publish_retry=False,
        # Acknowledge after the task ends, so that the task of a killed worker runs again.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
        timezone="UTC",
        beat_schedule={
            **accounts.BEAT_SCHEDULE,
            **cleanup.BEAT_SCHEDULE,
            **reminders.BEAT_SCHEDULE,
        },
    )
    celery_app.set_default()
    app.extensions["celery"] = celery_app
    return celery_app
