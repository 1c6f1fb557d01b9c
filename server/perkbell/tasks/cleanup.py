"""Tasks that delete rows at the end of their retention period."""

from datetime import timedelta
from typing import Any

from celery import shared_task
from celery.schedules import crontab
from sqlalchemy import delete

from perkbell.clock import get_now
from perkbell.extensions import db
from perkbell.models import AuthSession, Reminder, VerificationCode
from perkbell.services.sessions import SESSION_IDLE_TIMEOUT

REMINDER_RETENTION = timedelta(days=90)

BEAT_SCHEDULE: dict[str, Any] = {
    task_name: {"task": task_name, "schedule": schedule}
    for task_name, schedule in {
        "cleanup.delete_expired_codes": crontab(minute=15),
        "cleanup.delete_idle_sessions": crontab(hour=3, minute=20),
        "cleanup.delete_old_reminders": crontab(hour=3, minute=40),
    }.items()
}


@shared_task(name="cleanup.delete_expired_codes")
def delete_expired_codes() -> None:
    db.session.execute(delete(VerificationCode).where(VerificationCode.expires_at < get_now()))
    db.session.commit()


@shared_task(name="cleanup.delete_idle_sessions")
def delete_idle_sessions() -> None:
    cutoff_time = get_now() - SESSION_IDLE_TIMEOUT
    db.session.execute(delete(AuthSession).where(AuthSession.last_used_at < cutoff_time))
    db.session.commit()


@shared_task(name="cleanup.delete_old_reminders")
def delete_old_reminders() -> None:
    db.session.execute(delete(Reminder).where(Reminder.fire_at < get_now() - REMINDER_RETENTION))
    db.session.commit()
