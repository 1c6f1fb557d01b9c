"""When a member's reminders fire: the time zone and the quiet hours."""

from datetime import UTC, date, datetime, time, timedelta
from functools import cache, lru_cache
from typing import NamedTuple
from zoneinfo import ZoneInfo

from perkbell.domain.period import ONE_DAY

FIRE_TIME = time(10)
DISPATCH_TOLERANCE = timedelta(minutes=15)
"""How long after a fire time a delivery is on time, even if quiet hours have begun since."""

# ZoneInfo itself keeps only the last 8 zones, and reads any other from disk again.
load_time_zone = cache(ZoneInfo)


class ClockSettings(NamedTuple):
    time_zone: str
    quiet_start: str
    quiet_end: str


def compute_local_date(settings: ClockSettings, instant: datetime) -> date:
    return instant.astimezone(load_time_zone(settings.time_zone)).date()


def is_quiet_time(settings: ClockSettings, local_time: time) -> bool:
    start, end = time.fromisoformat(settings.quiet_start), time.fromisoformat(settings.quiet_end)
    if start <= end:
        return start <= local_time < end
    return local_time >= start or local_time < end


@lru_cache(maxsize=20_000)
def compute_fire_at(settings: ClockSettings, due_date: date) -> datetime:
    """Return the UTC instant. `fold=0` moves a skipped time forward and takes the first repeat."""
    is_quiet = is_quiet_time(settings, FIRE_TIME)
    fire_time = time.fromisoformat(settings.quiet_end) if is_quiet else FIRE_TIME
    fire_date = due_date + ONE_DAY if fire_time < FIRE_TIME else due_date
    return datetime.combine(fire_date, fire_time, load_time_zone(settings.time_zone)).astimezone(
        UTC
    )


def compute_due_date_range(
    settings: ClockSettings, now: datetime, horizon_days: int
) -> tuple[date, date]:
    """Return the first and last of `horizon_days` due dates from today.

    The range starts yesterday while quiet hours still postpone yesterday's reminders.
    """
    today = compute_local_date(settings, now)
    yesterday = today - ONE_DAY
    first_date = yesterday if compute_fire_at(settings, yesterday) > now else today
    return first_date, today + timedelta(days=horizon_days - 1)


def compute_notification_time(settings: ClockSettings, local_date: date) -> datetime:
    """Return the one fire time that falls on `local_date`."""
    fire_at = compute_fire_at(settings, local_date)
    if compute_local_date(settings, fire_at) == local_date:
        return fire_at
    return compute_fire_at(settings, local_date - ONE_DAY)


def compute_delivery_time(settings: ClockSettings, now: datetime) -> datetime:
    """Return the notification time that a delivery at `now` joins. A future one defers it."""
    local_now = now.astimezone(load_time_zone(settings.time_zone))
    fire_at = compute_notification_time(settings, local_now.date())
    if now > fire_at + DISPATCH_TOLERANCE and is_quiet_time(settings, local_now.time()):
        return compute_notification_time(settings, local_now.date() + ONE_DAY)
    return fire_at
