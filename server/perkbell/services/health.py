"""Reports whether the server's dependencies work."""

from datetime import timedelta

from redis import RedisError

from perkbell.clock import get_now
from perkbell.extensions import db
from perkbell.models import JobRun
from perkbell.schemas.health import HealthOutput
from perkbell.signal_bus import get_signal_bus

DAILY_JOB_NAME = "schedule-reminders"
MAX_DAILY_JOB_AGE = timedelta(hours=26)


def is_redis_reachable() -> bool:
    try:
        get_signal_bus().redis.ping()
    except RedisError:
        return False
    return True


def check_health() -> HealthOutput:
    """An unreachable database raises, and is answered with 503 as on every other route."""
    is_redis_up = is_redis_reachable()
    job_run = db.session.get(JobRun, DAILY_JOB_NAME)
    job_age = get_now() - job_run.finished_at if job_run else None
    is_job_current = job_age is not None and job_age <= MAX_DAILY_JOB_AGE
    return HealthOutput(
        status="ok" if is_redis_up and is_job_current else "degraded",
        database="up",
        redis="up" if is_redis_up else "down",
        daily_job_age_seconds=None if job_age is None else int(job_age.total_seconds()),
    )
