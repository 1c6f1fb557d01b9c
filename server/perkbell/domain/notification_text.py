"""The words of a day's notification."""

from collections.abc import Sequence
from typing import NamedTuple

from perkbell.domain.enums import ReminderKind


class NotificationItem(NamedTuple):
    days_left: int
    """From the day of delivery. Negative for a renewal that is delivered late."""
    privilege_title: str
    organization_name: str
    kind: ReminderKind


VERB_BY_KIND = {
    ReminderKind.EXPIRY: "Ends",
    ReminderKind.RESET: "Resets",
    ReminderKind.RENEWAL: "Renewed",
}
NAME_BY_DAY_OFFSET = {-1: "yesterday", 0: "today", 1: "tomorrow"}


def format_day_offset(day_offset: int) -> str:
    if day_offset in NAME_BY_DAY_OFFSET:
        return NAME_BY_DAY_OFFSET[day_offset]
    return f"in {day_offset} days" if day_offset > 0 else f"{-day_offset} days ago"


def format_group_title(items: Sequence[NotificationItem]) -> str:
    renewal_count = sum(item.kind == ReminderKind.RENEWAL for item in items)
    if renewal_count == 0:
        return f"{len(items)} benefits end soon"
    if renewal_count == len(items):
        return f"{len(items)} benefits renewed"
    return f"{len(items)} benefits need a look"


def format_notification(items: Sequence[NotificationItem]) -> tuple[str, str]:
    """Return the title and the body for one or more `items`."""
    if len(items) > 1:
        return format_group_title(items), ", ".join(item.privilege_title for item in sorted(items))
    [item] = items
    title = f"{VERB_BY_KIND[item.kind]} {format_day_offset(item.days_left)}"
    return title, f"{item.privilege_title} · {item.organization_name}"
