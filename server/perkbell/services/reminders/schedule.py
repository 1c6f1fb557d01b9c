"""Computes a member's reminders from the catalog, the settings and the activity."""

from collections.abc import Iterable, Sequence
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select

from perkbell.clock import get_now
from perkbell.domain.enums import ReminderKind
from perkbell.domain.period import PrivilegeRule, select_anchor_date
from perkbell.domain.reminder_times import ClockSettings, compute_due_date_range, compute_fire_at
from perkbell.domain.reminders import Candidate, list_due_candidates
from perkbell.extensions import db
from perkbell.models import Membership, Privilege, Profile
from perkbell.services.eligibility import IS_PRIVILEGE_ELIGIBLE
from perkbell.services.reminders.activity import Activity, Entitlement, load_activity
from perkbell.services.states import RULE_COLUMNS

PHONE_HORIZON_DAYS = 90

SELECT_ENTITLEMENTS = select(
    Membership.id, Membership.membership_start_date, Privilege.id, *RULE_COLUMNS
).where(IS_PRIVILEGE_ELIGIBLE, Membership.user_id == bindparam("user_id"))
SELECT_ORGANIZATION_ENTITLEMENTS = SELECT_ENTITLEMENTS.where(
    Membership.org_id == bindparam("org_id")
)
SELECT_PRIVILEGE_ENTITLEMENT = SELECT_ENTITLEMENTS.where(Privilege.id == bindparam("privilege_id"))


class Match(NamedTuple):
    """A candidate that the member's lead days make due. The activity can still suppress it."""

    entitlement: Entitlement
    candidate: Candidate
    clock_settings: ClockSettings


class ScheduledReminder(NamedTuple):
    user_id: UUID
    due_date: date
    privilege_id: UUID
    kind: ReminderKind
    days_left: int
    fire_at: datetime


def get_clock_settings(profile: Profile) -> ClockSettings:
    return ClockSettings(profile.time_zone, profile.quiet_start, profile.quiet_end)


def load_entitlements(
    profile: Profile, privilege_id: UUID | None = None, org_id: UUID | None = None
) -> list[Entitlement]:
    statement = SELECT_ENTITLEMENTS
    if privilege_id:
        statement = SELECT_PRIVILEGE_ENTITLEMENT
    elif org_id:
        statement = SELECT_ORGANIZATION_ENTITLEMENTS
    user_id, birth_date = profile.id, profile.birth_date
    rows = db.session.connection().execute(
        statement, {"user_id": user_id, "privilege_id": privilege_id, "org_id": org_id}
    )
    entitlements = []
    for membership_id, start_date, row_privilege_id, *rule_values in rows.all():
        rule = PrivilegeRule._make(rule_values)
        anchor = select_anchor_date(rule, start_date, birth_date)
        entitlements.append(Entitlement(user_id, membership_id, row_privilege_id, rule, anchor))
    return entitlements


def list_matches(
    profile: Profile, entitlements: Iterable[Entitlement], date_range: tuple[date, date]
) -> list[Match]:
    lead_days, clock_settings = tuple(profile.reminder_lead_days), get_clock_settings(profile)
    return [
        Match(item, candidate, clock_settings)
        for item in entitlements
        for candidate in list_due_candidates(item.rule, item.anchor, lead_days, date_range)
    ]


def build_reminders(matches: Iterable[Match], activity: Activity) -> list[ScheduledReminder]:
    return [
        ScheduledReminder(
            entitlement.user_id,
            candidate.due_date,
            entitlement.privilege_id,
            candidate.kind,
            candidate.days_left,
            compute_fire_at(clock_settings, candidate.due_date),
        )
        for entitlement, candidate, clock_settings in matches
        if not activity.is_suppressed(entitlement, candidate.due_date)
    ]


def resolve_matches(matches: Sequence[Match]) -> list[ScheduledReminder]:
    return build_reminders(matches, load_activity([match.entitlement for match in matches]))


def compute_member_schedule(
    profile: Profile, horizon_days: int = PHONE_HORIZON_DAYS
) -> list[ScheduledReminder]:
    """Return the reminders of `horizon_days` dates from today, by due date."""
    date_range = compute_due_date_range(get_clock_settings(profile), get_now(), horizon_days)
    return sorted(resolve_matches(list_matches(profile, load_entitlements(profile), date_range)))
