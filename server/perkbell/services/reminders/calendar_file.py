"""A member's deadlines as an iCalendar file of all-day events."""

from collections.abc import Iterator
from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from icalendar import Calendar, Event

from perkbell.clock import get_now, get_today
from perkbell.domain.period import ONE_DAY, iterate_periods
from perkbell.extensions import db
from perkbell.models import Profile
from perkbell.services.reminders.activity import Activity, Entitlement, load_activity
from perkbell.services.reminders.labels import Label, load_labels
from perkbell.services.reminders.schedule import load_entitlements
from perkbell.threads import run_in_thread

RENEWAL_HORIZON = timedelta(days=365)


class Deadline(NamedTuple):
    last_date: date
    privilege_id: UUID
    period_start: date
    is_final: bool


def iterate_deadlines(
    entitlement: Entitlement, activity: Activity, today: date
) -> Iterator[Deadline]:
    """Yield the last day of each period after which something unused would be lost."""
    rule, anchor = entitlement.rule, entitlement.anchor
    if anchor is None or entitlement.key in activity.dismissed_keys:
        return
    for period in iterate_periods(rule, anchor, today, today + RENEWAL_HORIZON):
        is_final = period.next_renewal is None
        if (
            period.end
            and period.end >= today
            and (is_final or rule.is_limited)
            and activity.evaluate_entitlement(entitlement, period.end).is_available
        ):
            yield Deadline(period.end, entitlement.privilege_id, period.start, is_final)


def build_event(deadline: Deadline, label: Label) -> Event:
    # The UID omits the end date, so that a second import moves an extended deadline.
    period_name = "end" if deadline.is_final else deadline.period_start.isoformat()
    prefix = "Last day" if deadline.is_final else "Use before it resets"
    event = Event()
    event.add("uid", f"{deadline.privilege_id}-{period_name}@perkbell")
    event.add("dtstamp", get_now())
    event.add("dtstart", deadline.last_date)
    event.add("dtend", deadline.last_date + ONE_DAY)
    event.add("summary", f"{prefix}: {label.title} · {label.organization_name}")
    event.add("description", "\n".join([*label.rule_summary, label.redeem_url]))
    event.add("transp", "TRANSPARENT")
    return event


def encode_calendar(deadlines: list[Deadline], labels: dict[UUID, Label]) -> bytes:
    calendar = Calendar()
    calendar.add("version", "2.0")
    calendar.add("prodid", "-//Perkbell//Deadlines//EN")
    for deadline in deadlines:
        calendar.add_component(build_event(deadline, labels[deadline.privilege_id]))
    content: bytes = calendar.to_ical()
    return content


def build_calendar_file(profile: Profile) -> bytes:
    entitlements = load_entitlements(profile)
    activity, today = load_activity(entitlements), get_today(profile.time_zone)
    deadlines = sorted(
        deadline for item in entitlements for deadline in iterate_deadlines(item, activity, today)
    )
    labels = load_labels(deadline.privilege_id for deadline in deadlines)
    # Return the connection to the pool for as long as the encoding takes.
    db.session.commit()
    return run_in_thread(lambda: encode_calendar(deadlines, labels))
