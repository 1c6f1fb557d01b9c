"""The period of a privilege that holds on a date. docs/rules.md states the rule."""

from calendar import monthrange
from collections.abc import Iterator
from datetime import date, timedelta
from typing import NamedTuple

from perkbell.domain.enums import RenewAnchor, RenewPeriod

ONE_DAY = timedelta(days=1)
MONTHS_PER_PERIOD = {RenewPeriod.MONTHLY: 1, RenewPeriod.YEARLY: 12}


class PrivilegeRule(NamedTuple):
    """The fields of a privilege that decide its period and status. Hashable, so memoizable."""

    valid_from: date
    valid_to: date | None
    renew_period: RenewPeriod
    renew_interval: int
    renew_anchor: RenewAnchor
    window_days: int | None
    uses_per_period: int | None
    is_credit: bool
    value_amount: int | None

    @property
    def is_limited(self) -> bool:
        return self.is_credit or self.uses_per_period is not None or self.window_days is not None


class Period(NamedTuple):
    first_usable_date: date
    """The later of `valid_from` and the anchor."""
    start: date
    end: date | None
    next_occurrence: date | None
    """The exclusive upper bound for usage events, even if it is after `valid_to`."""
    next_renewal: date | None
    effective_end_date: date | None


def select_anchor_date(
    rule: PrivilegeRule, membership_start_date: date | None, birth_date: date | None
) -> date | None:
    if rule.renew_anchor == RenewAnchor.MEMBERSHIP_START_DATE:
        return membership_start_date
    if rule.renew_anchor == RenewAnchor.BIRTH_DATE:
        return birth_date
    return rule.valid_from


def add_months(anchor: date, month_count: int) -> date:
    """Clamp to the month's last day. `relativedelta` is too slow for the daily job."""
    year, month_index = divmod(anchor.year * 12 + anchor.month - 1 + month_count, 12)
    month = month_index + 1
    day = anchor.day if anchor.day <= 28 else min(anchor.day, monthrange(year, month)[1])
    return date(year, month, day)


def compute_occurrence(rule: PrivilegeRule, anchor: date, index: int) -> date:
    period_count = index * rule.renew_interval
    if rule.renew_period == RenewPeriod.WEEKLY:
        return anchor + timedelta(weeks=period_count)
    return add_months(anchor, period_count * MONTHS_PER_PERIOD[rule.renew_period])


def find_occurrence_index(rule: PrivilegeRule, anchor: date, reference_date: date) -> int:
    """Return the index of the latest occurrence on or before `reference_date`, at least 0."""
    if rule.renew_period == RenewPeriod.WEEKLY:
        period_count = (reference_date - anchor).days // 7
    else:
        month_count = (reference_date.year - anchor.year) * 12 + reference_date.month - anchor.month
        period_count = month_count // MONTHS_PER_PERIOD[rule.renew_period]
    index = period_count // rule.renew_interval
    if index > 0 and compute_occurrence(rule, anchor, index) > reference_date:
        index -= 1
    return max(index, 0)


def compute_period(rule: PrivilegeRule, anchor: date, today: date) -> Period:
    first_usable_date = max(rule.valid_from, anchor)
    reference_date = min(max(today, first_usable_date), rule.valid_to or date.max)

    start, next_occurrence = anchor, None
    if rule.renew_period != RenewPeriod.NONE:
        index = find_occurrence_index(rule, anchor, reference_date)
        start = compute_occurrence(rule, anchor, index)
        next_occurrence = compute_occurrence(rule, anchor, index + 1)

    is_renewing = next_occurrence is not None and next_occurrence <= (rule.valid_to or date.max)
    next_renewal = next_occurrence if is_renewing else None
    end_candidates = [
        next_renewal - ONE_DAY if next_renewal else None,
        start + timedelta(days=rule.window_days - 1) if rule.window_days else None,
        rule.valid_to,
    ]
    end = min(filter(None, end_candidates), default=None)
    return Period(
        first_usable_date=first_usable_date,
        start=start,
        end=end,
        next_occurrence=next_occurrence,
        next_renewal=next_renewal,
        effective_end_date=rule.valid_to if next_renewal else end,
    )


def iterate_periods(
    rule: PrivilegeRule, anchor: date, first_date: date, last_date: date
) -> Iterator[Period]:
    """Yield the period that holds on `first_date`, and each that starts up to `last_date`."""
    period = compute_period(rule, anchor, first_date)
    yield period
    while period.next_renewal and period.next_renewal <= last_date:
        period = compute_period(rule, anchor, period.next_renewal)
        yield period
