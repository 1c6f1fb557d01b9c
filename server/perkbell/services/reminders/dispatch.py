"""Passes due reminders to the push gateway, as one notification per member and day."""

import logging
from collections.abc import Iterable, Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select, text
from sqlalchemy.exc import OperationalError

from perkbell.clock import get_now
from perkbell.domain.enums import ReminderKind, ReminderStatus
from perkbell.domain.notification_text import NotificationItem, format_notification
from perkbell.domain.period import ONE_DAY
from perkbell.domain.reminder_times import (
    compute_delivery_time,
    compute_local_date,
    compute_notification_time,
)
from perkbell.domain.reminders import Candidate
from perkbell.extensions import db
from perkbell.gateways.interfaces import DeliveryError, get_gateways
from perkbell.models import Profile, Reminder
from perkbell.services.reminders.activity import Activity, Entitlement, load_activity
from perkbell.services.reminders.labels import load_labels
from perkbell.services.reminders.schedule import get_clock_settings, list_matches, load_entitlements
from perkbell.services.reminders.storage import update_rows

logger = logging.getLogger(__name__)

# A literal, because a prepared statement with parameters here cannot use the partial index.
IS_PENDING = text("reminders.status IN ('scheduled', 'failed')")


def build_due_condition(now: datetime) -> ColumnElement[bool]:
    is_retry_due = or_(Reminder.retry_at.is_(None), Reminder.retry_at <= now)
    return and_(IS_PENDING, Reminder.fire_at <= now, is_retry_due)


def list_due_user_ids() -> Sequence[UUID]:
    statement = select(Reminder.user_id).where(build_due_condition(get_now())).distinct()
    return db.session.scalars(statement).all()


def find_valid_candidate(
    profile: Profile, entitlement: Entitlement, activity: Activity, due_date: date, today: date
) -> Candidate | None:
    """Return the reminder that the current data gives for `due_date`, if it holds `today` too."""
    matches = list_matches(profile, [entitlement], (due_date, due_date))
    if not matches or activity.is_suppressed(entitlement, due_date):
        return None
    candidate = matches[0].candidate
    evaluation = activity.evaluate_entitlement(entitlement, max(today, due_date))
    is_same_period = evaluation.period is not None and evaluation.period.start <= due_date
    is_valid = evaluation.is_available and (is_same_period or candidate.kind == ReminderKind.EXPIRY)
    return candidate if is_valid else None


def revalidate_rows(
    profile: Profile, rows: Sequence[Reminder], today: date
) -> dict[Reminder, Candidate]:
    """A row can be stale: the task of a catalog change may be waiting, or was never queued."""
    entitlement_by_id = {item.privilege_id: item for item in load_entitlements(profile)}
    activity = load_activity(entitlement_by_id.values())
    return {
        row: candidate
        for row in rows
        if (entitlement := entitlement_by_id.get(row.privilege_id))
        and (candidate := find_valid_candidate(profile, entitlement, activity, row.due_date, today))
    }


def send_notification(
    user_id: UUID, candidate_by_row: dict[Reminder, Candidate], today: date, fire_at: datetime
) -> None:
    # A retry can coincide with a later reminder of the same privilege, which replaces it.
    candidate_by_privilege_id = {row.privilege_id: item for row, item in candidate_by_row.items()}
    labels = load_labels(candidate_by_privilege_id)
    items = [
        NotificationItem(
            candidate.days_left - (today - candidate.due_date).days,
            labels[privilege_id].title,
            labels[privilege_id].organization_name,
            candidate.kind,
        )
        for privilege_id, candidate in candidate_by_privilege_id.items()
    ]
    title, body = format_notification(items)
    get_gateways().push.send(user_id, title, body, fire_at)


def is_notified_on(profile: Profile, local_date: date) -> bool:
    notified_at = db.session.scalar(
        select(func.max(Reminder.notified_at)).where(Reminder.user_id == profile.id)
    )
    settings = get_clock_settings(profile)
    return notified_at is not None and compute_local_date(settings, notified_at) == local_date


def deliver_rows(
    profile: Profile, candidate_by_row: dict[Reminder, Candidate], now: datetime
) -> dict[str, object]:
    """Return the column values that record the outcome."""
    settings = get_clock_settings(profile)
    today, fire_at = compute_local_date(settings, now), compute_delivery_time(settings, now)
    if fire_at > now:
        return {"retry_at": fire_at}
    if is_notified_on(profile, today):
        return {"status": ReminderStatus.SENT, "is_inbox_only": True}
    try:
        send_notification(profile.id, candidate_by_row, today, fire_at)
    except DeliveryError as error:
        logger.warning("A reminder was not delivered: %s", error)
        retry_at = compute_notification_time(settings, today + ONE_DAY)
        return {"status": ReminderStatus.FAILED, "retry_at": retry_at}
    return {"status": ReminderStatus.SENT, "notified_at": now}


def dispatch_rows(user_id: UUID, rows: Sequence[Reminder], now: datetime) -> None:
    profile = db.session.get_one(Profile, user_id, populate_existing=True)
    today = compute_local_date(get_clock_settings(profile), now)
    valid_rows = revalidate_rows(profile, rows, today)
    notifiable_rows = {row: item for row, item in valid_rows.items() if not row.is_inbox_only}
    outcome = deliver_rows(profile, notifiable_rows, now) if notifiable_rows else {}

    # Locked only now, so that a slow mail server does not block the member's writes.
    db.session.execute(select(Profile.id).filter_by(id=user_id).with_for_update(key_share=True))
    update_rows([row.id for row in rows if row not in valid_rows], status=ReminderStatus.CANCELLED)
    update_rows([row.id for row in valid_rows if row.is_inbox_only], status=ReminderStatus.SENT)
    update_rows([row.id for row in notifiable_rows], **outcome)


def dispatch_member(user_id: UUID) -> None:
    """Do nothing if another worker is dispatching for this member."""
    lock = func.pg_try_advisory_xact_lock(func.hashtext(f"dispatch:{user_id}"))
    if db.session.scalar(select(lock)):
        now = get_now()
        rows = db.session.scalars(
            select(Reminder)
            .where(Reminder.user_id == user_id, build_due_condition(now))
            .order_by(Reminder.due_date)
            .execution_options(populate_existing=True)
        ).all()
        if rows:
            dispatch_rows(user_id, rows, now)
    db.session.commit()


def dispatch_members(user_ids: Iterable[UUID]) -> None:
    """An error that recurs for one member must not keep the others from their reminders."""
    for user_id in user_ids:
        try:
            dispatch_member(user_id)
        except OperationalError:
            raise
        except Exception:
            logger.exception("The reminders of one member were not dispatched")
            db.session.rollback()
