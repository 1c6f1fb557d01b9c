"""Brings the stored rows in line with a computed schedule.

Every writer of a member's rows holds a lock on that member's profile.
"""

from collections.abc import Iterable, Sequence
from datetime import date, datetime
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import any_, bindparam, select, text, update

from perkbell.clock import get_now
from perkbell.domain.enums import ReminderStatus
from perkbell.domain.reminder_times import compute_due_date_range
from perkbell.extensions import db
from perkbell.models import Privilege, Profile, Reminder
from perkbell.services.reminders.schedule import (
    ScheduledReminder,
    get_clock_settings,
    list_matches,
    load_entitlements,
    resolve_matches,
)
from perkbell.services.uuid_arrays import bind_uuid_array

StoredRow = Sequence[Any]
"""The fields of `ScheduledReminder`, then the row's ID and status."""

STORED_HORIZON_DAYS = 3
"""Today and the next 48 hours: 10:00 has passed east of UTC+4 when the daily job runs."""

SELECT_STORED_ROWS = select(
    *(getattr(Reminder, name) for name in ScheduledReminder._fields), Reminder.id, Reminder.status
).where(Reminder.due_date >= bindparam("first_date"), Reminder.status != ReminderStatus.CANCELLED)
SELECT_MEMBER_ROWS = SELECT_STORED_ROWS.where(Reminder.user_id == bindparam("user_id"))
SELECT_MEMBER_ORGANIZATION_ROWS = SELECT_MEMBER_ROWS.join(Privilege).where(
    Privilege.org_id == bindparam("org_id")
)
SELECT_MEMBER_PRIVILEGE_ROWS = SELECT_MEMBER_ROWS.where(
    Reminder.privilege_id == bindparam("privilege_id")
)
UPDATE_ROWS = update(Reminder).where(Reminder.id == any_(bind_uuid_array("reminder_ids")))

# One JSON parameter holds any number of rows, and is far cheaper to bind than a VALUES list.
UPSERT_ROWS = text("""
    INSERT INTO reminders
        (user_id, due_date, privilege_id, kind, days_left, fire_at, status, is_inbox_only)
    SELECT user_id, due_date, privilege_id, kind, days_left, fire_at, 'scheduled', fire_at < :now
    FROM json_populate_recordset(NULL::reminders, :rows)
    ON CONFLICT (user_id, due_date, privilege_id) DO UPDATE SET
        kind = excluded.kind,
        days_left = excluded.days_left,
        fire_at = excluded.fire_at,
        status = excluded.status,
        retry_at = NULL,
        is_inbox_only = excluded.is_inbox_only
            AND (reminders.is_inbox_only OR reminders.status = 'cancelled')
""")


def update_rows(reminder_ids: list[UUID], **values: Any) -> None:
    if reminder_ids:
        db.session.connection().execute(UPDATE_ROWS, {"reminder_ids": reminder_ids, **values})


def load_member_rows(
    user_id: UUID, first_date: date, privilege_id: UUID | None, org_id: UUID | None
) -> Sequence[StoredRow]:
    """Rows that were due before `first_date` are left to the dispatcher's check."""
    statement = SELECT_MEMBER_ROWS
    if privilege_id:
        statement = SELECT_MEMBER_PRIVILEGE_ROWS
    elif org_id:
        statement = SELECT_MEMBER_ORGANIZATION_ROWS
    parameters = {
        "user_id": user_id,
        "first_date": first_date,
        "privilege_id": privilege_id,
        "org_id": org_id,
    }
    return db.session.connection().execute(statement, parameters).all()


def store_reminders(
    reminders: Iterable[ScheduledReminder], stored_rows: Iterable[StoredRow], now: datetime
) -> None:
    """Write only the differences. A sent row is final, and a failed one awaits its retry."""
    unstored_by_key = {(item.user_id, item.due_date, item.privilege_id): item for item in reminders}
    obsolete_ids = []
    for *values, reminder_id, status in stored_rows:
        stored = ScheduledReminder._make(values)
        key = (stored.user_id, stored.due_date, stored.privilege_id)
        expected = unstored_by_key.get(key)
        if expected is None:
            if status != ReminderStatus.SENT:
                obsolete_ids.append(reminder_id)
        elif expected == stored or status != ReminderStatus.SCHEDULED:
            del unstored_by_key[key]

    update_rows(obsolete_ids, status=ReminderStatus.CANCELLED)
    if unstored_by_key:
        rows_json = to_json([item._asdict() for item in unstored_by_key.values()]).decode()
        db.session.connection().execute(UPSERT_ROWS, {"rows": rows_json, "now": now})


def reschedule_member(
    profile: Profile, privilege_id: UUID | None = None, org_id: UUID | None = None
) -> None:
    """`privilege_id` or `org_id` limits the work to the rows of that privilege or organization."""
    db.session.flush()
    now = get_now()
    date_range = compute_due_date_range(get_clock_settings(profile), now, STORED_HORIZON_DAYS)
    entitlements = load_entitlements(profile, privilege_id, org_id)
    store_reminders(
        resolve_matches(list_matches(profile, entitlements, date_range)),
        load_member_rows(profile.id, date_range[0], privilege_id, org_id),
        now,
    )
