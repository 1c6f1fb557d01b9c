"""The daily job: a fixed number of batches that divide the organizations among them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, text
from sqlalchemy.dialects.postgresql import insert

from perkbell.clock import get_now
from perkbell.extensions import db
from perkbell.models import JobRun, Membership, Organization
from perkbell.services.health import DAILY_JOB_NAME
from perkbell.services.reminders.organization_job import reschedule_organization

BATCH_COUNT = 16
BATCH_NAMES = [f"{DAILY_JOB_NAME}/{batch_index}" for batch_index in range(BATCH_COUNT)]


def record_job_run(name: str) -> None:
    values = {"finished_at": get_now()}
    db.session.execute(
        insert(JobRun)
        .values(name=name, **values)
        .on_conflict_do_update(index_elements=[JobRun.name], set_=values)
    )
    db.session.commit()


def get_batch_index(org_id: UUID) -> int:
    return org_id.int % BATCH_COUNT


def list_batch_indexes() -> list[int]:
    """Return the batch with the most memberships first, so that the workers finish together."""
    membership_counts = [0] * BATCH_COUNT
    statement = select(Membership.org_id, func.count()).group_by(Membership.org_id)
    for org_id, membership_count in db.session.execute(statement):
        membership_counts[get_batch_index(org_id)] += membership_count
    return sorted(range(BATCH_COUNT), key=lambda index: -membership_counts[index])


def run_batch(batch_index: int, job_started_at: datetime) -> None:
    """Each batch commits its own `JobRun` before it counts, so the last one sees them all."""
    for org_id in db.session.scalars(select(Organization.id)).all():
        if get_batch_index(org_id) == batch_index:
            reschedule_organization(org_id)
    # A first run multiplies the table's size faster than autovacuum updates its statistics.
    db.session.execute(text("ANALYZE (SKIP_LOCKED) reminders (user_id, privilege_id)"))
    record_job_run(BATCH_NAMES[batch_index])
    finished_batch_count = db.session.scalar(
        select(func.count()).where(
            JobRun.name.in_(BATCH_NAMES), JobRun.finished_at >= job_started_at
        )
    )
    if finished_batch_count == BATCH_COUNT:
        record_job_run(DAILY_JOB_NAME)


def run_daily_job() -> None:
    """Run every batch in this process."""
    job_started_at = get_now()
    for batch_index in range(BATCH_COUNT):
        run_batch(batch_index, job_started_at)
