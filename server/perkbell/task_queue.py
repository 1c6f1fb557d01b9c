"""Queues Celery tasks by name, so that services do not import the tasks that call them."""

import logging

from flask import current_app
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


def enqueue_task(task_name: str, *arguments: str) -> bool:
    """Return False if the broker is unreachable. The caller decides what that means."""
    try:
        current_app.extensions["celery"].tasks[task_name].delay(*arguments)
    except OperationalError:
        logger.warning("Task %s was not queued: the broker is unreachable", task_name)
        return False
    return True
