"""The production Celery application, on a clock that reads the daily job's time."""

import os
from datetime import timedelta
from pathlib import Path

import time_machine
from celery import signals

from tests.support.reminders import JOB_TIME
from wsgi import celery_app

celery_app.conf.worker_lost_wait = 1
traveller = time_machine.travel(JOB_TIME - timedelta(hours=1)).start()


@signals.beat_init.connect
@signals.worker_init.connect
def advance_clock(**_arguments):
    """Beat has noted its start time by now, so it sees that 06:00 has just passed."""
    traveller.move_to(JOB_TIME + timedelta(seconds=1))


@signals.worker_process_init.connect
def write_pool_process_id(**_arguments):
    Path(os.environ["POOL_PID_PATH"]).write_text(str(os.getpid()))
