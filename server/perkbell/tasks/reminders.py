"""Tasks that schedule and dispatch reminders."""

from datetime import datetime
from typing import Any
from uuid import UUID

from celery import shared_task
from celery.schedules import crontab
from sqlalchemy.exc import OperationalError

from perkbell.clock import get_now
from perkbell.services.changes import RESCHEDULE_ORGANIZATION_TASK
from perkbell.services.reminders import daily_job, dispatch, organization_job

DAILY_JOB_TASK = "reminders.start_daily_job"
DISPATCH_TASK = "reminders.start_dispatch"
DISPATCH_BATCH_MEMBER_COUNT = 200
# About an hour of attempts, which outlasts a database restart or failover.
DATABASE_RETRY_OPTIONS = {
    "autoretry_for": (OperationalError,),
    "retry_backoff": True,
    "max_retries": 20,
}

BEAT_SCHEDULE: dict[str, Any] = {
    DAILY_JOB_TASK: {"task": DAILY_JOB_TASK, "schedule": crontab(hour=6, minute=0)},
    DISPATCH_TASK: {"task": DISPATCH_TASK, "schedule": crontab(minute="*/2")},
}


@shared_task(name=DAILY_JOB_TASK, **DATABASE_RETRY_OPTIONS)
def start_daily_job() -> None:
    job_started_at = get_now()
    for batch_index in daily_job.list_batch_indexes():
        run_daily_batch.delay(batch_index, job_started_at)


@shared_task(name="reminders.run_daily_batch", **DATABASE_RETRY_OPTIONS)
def run_daily_batch(batch_index: int, job_started_at: datetime) -> None:
    daily_job.run_batch(batch_index, job_started_at)


@shared_task(name=RESCHEDULE_ORGANIZATION_TASK, **DATABASE_RETRY_OPTIONS)
def reschedule_organization(org_id: str) -> None:
    organization_job.reschedule_organization(UUID(org_id))


@shared_task(name=DISPATCH_TASK)
def start_dispatch() -> None:
    """No dispatch task retries: the next run finds every row that is still due."""
    user_ids = [str(user_id) for user_id in dispatch.list_due_user_ids()]
    for start in range(0, len(user_ids), DISPATCH_BATCH_MEMBER_COUNT):
        dispatch_batch.delay(user_ids[start : start + DISPATCH_BATCH_MEMBER_COUNT])


@shared_task(name="reminders.dispatch_batch")
def dispatch_batch(user_ids: list[str]) -> None:
    dispatch.dispatch_members(map(UUID, user_ids))
