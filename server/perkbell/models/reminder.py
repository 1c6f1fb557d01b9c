"""Stored reminders, and the record of the job that writes them."""

import uuid
from datetime import date, datetime

from sqlalchemy import ForeignKey, Index, UniqueConstraint, false, func, text
from sqlalchemy.orm import Mapped, mapped_column

from perkbell.domain.enums import ReminderKind, ReminderStatus
from perkbell.models.base import Base, UserReference


class Reminder(Base):
    __tablename__ = "reminders"
    __table_args__ = (
        # The daily job writes one organization at a time, so it touches few pages of this index.
        UniqueConstraint("privilege_id", "due_date", "user_id"),
        Index(None, "user_id", "due_date"),
        Index(None, "fire_at", postgresql_where=text("status IN ('scheduled', 'failed')")),
    )

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, server_default=func.generate_uuid_v7())
    """Ordered by time, so that inserts append to the index."""
    user_id: Mapped[UserReference]
    privilege_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("privileges.id"))
    kind: Mapped[ReminderKind]
    due_date: Mapped[date]
    fire_at: Mapped[datetime]
    days_left: Mapped[int]
    status: Mapped[ReminderStatus] = mapped_column(default=ReminderStatus.SCHEDULED)
    is_inbox_only: Mapped[bool] = mapped_column(default=False, server_default=false())
    """True if `fire_at` had passed when the row was scheduled. It causes no notification."""
    retry_at: Mapped[datetime | None]
    """Set after a failed or deferred delivery: the dispatcher skips the row until then."""
    notified_at: Mapped[datetime | None]


class JobRun(Base):
    """When the job called `name` last finished."""

    __tablename__ = "job_runs"

    name: Mapped[str] = mapped_column(primary_key=True)
    finished_at: Mapped[datetime]
