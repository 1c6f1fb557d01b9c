"""Builds the Celery application from the Flask application's settings."""

from typing import Any

from celery import Celery, Task
from flask import Flask

from perkbell.config import CONNECT_TIMEOUT_SECONDS, Settings
from perkbell.tasks import accounts, cleanup, reminders


def create_celery_app(app: Flask, settings: Settings) -> Celery:
    class ApplicationContextTask(Task):  # type: ignore[misc]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app = Celery(app.name, task_cls=ApplicationContextTask)
    celery_app.conf.update(
        broker_url=settings.redis_url,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            "socket_connect_timeout": CONNECT_TIMEOUT_SECONDS,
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
