"""The inbox: a member's reminders whose time has come."""

from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.orm import aliased

from perkbell.clock import get_now
from perkbell.domain.enums import ReminderStatus
from perkbell.extensions import db
from perkbell.models import Organization, Privilege, Reminder
from perkbell.schemas.reminders import ReminderHistoryOutput
from perkbell.services.listing import PAGE_SIZE

SELECT_HISTORY = (
    select(
        Reminder.id,
        Reminder.privilege_id,
        Privilege.title.label("privilege_title"),
        Privilege.org_id,
        Organization.name.label("organization_name"),
        Reminder.kind,
        Reminder.due_date,
        Reminder.fire_at,
        Reminder.days_left,
        Reminder.status,
    )
    .join_from(Reminder, Privilege)
    .join(Organization, Organization.id == Privilege.org_id)
    .where(Reminder.status != ReminderStatus.CANCELLED)
    .order_by(Reminder.fire_at.desc(), Reminder.id.desc())
    .limit(PAGE_SIZE + 1)
)


def list_history(user_id: UUID, cursor: UUID | None) -> ReminderHistoryOutput:
    statement = SELECT_HISTORY.where(Reminder.user_id == user_id, Reminder.fire_at <= get_now())
    if cursor is not None:
        cursor_row = aliased(Reminder)
        cursor_time = select(cursor_row.fire_at).filter_by(id=cursor, user_id=user_id)
        statement = statement.where(
            tuple_(Reminder.fire_at, Reminder.id) < tuple_(cursor_time.scalar_subquery(), cursor)
        )
    rows = db.session.execute(statement).all()
    items = rows[:PAGE_SIZE]
    next_cursor = items[-1].id if len(rows) > PAGE_SIZE else None
    return ReminderHistoryOutput.model_validate({"items": items, "next_cursor": next_cursor})
