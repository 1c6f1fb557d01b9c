"""Reschedules all members of one organization, with no query per member."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from functools import cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select

from perkbell.clock import get_now
from perkbell.domain.enums import RenewAnchor
from perkbell.domain.period import PrivilegeRule, select_anchor_date
from perkbell.domain.reminder_times import ClockSettings, compute_due_date_range
from perkbell.domain.reminders import Candidate, list_candidates, select_candidates
from perkbell.extensions import db
from perkbell.models import Membership, Privilege, Profile
from perkbell.services.eligibility import IS_PRIVILEGE_ELIGIBLE
from perkbell.services.reminders.activity import MEMBERSHIP_IDS, Entitlement
from perkbell.services.reminders.schedule import Match, resolve_matches
from perkbell.services.reminders.storage import (
    SELECT_STORED_ROWS,
    STORED_HORIZON_DAYS,
    StoredRow,
    store_reminders,
)
from perkbell.services.states import RULE_COLUMNS
from perkbell.services.uuid_arrays import bind_uuid_array

CHUNK_MEMBER_COUNT = 1_000
"""Bounds a transaction's memory, and how long a member's write can wait for its locks."""

USER_IDS = bind_uuid_array("user_ids")
SELECT_MEMBER_IDS = (
    select(Membership.user_id)
    .where(Membership.org_id == bindparam("org_id"))
    .order_by(Membership.user_id)
)
LOCK_ORGANIZATION = select(func.pg_advisory_xact_lock(func.hashtext(bindparam("lock_name"))))
# Shared, so that jobs for other organizations of the same members run in parallel.
LOCK_PROFILES = select(func.count()).select_from(
    select(Profile.id).where(Profile.id == any_(USER_IDS)).with_for_update(read=True).subquery()
)
SELECT_MEMBERS = (
    select(
        Membership.user_id,
        Membership.id,
        Membership.tier,
        Membership.membership_start_date,
        Profile.birth_date,
        Profile.reminder_lead_days,
        Profile.time_zone,
        Profile.quiet_start,
        Profile.quiet_end,
    )
    .join(Profile)
    .where(Membership.org_id == bindparam("org_id"), Membership.user_id == any_(USER_IDS))
)
SELECT_ELIGIBLE_RULES = select(Membership.id, Privilege.id, *RULE_COLUMNS).where(
    IS_PRIVILEGE_ELIGIBLE, Membership.id == any_(MEMBERSHIP_IDS)
)
# Materialized, or a prepared plan scans the ID range across all organizations.
ORGANIZATION_ROWS = (
    SELECT_STORED_ROWS.join(Privilege)
    .where(Privilege.org_id == bindparam("org_id"))
    .cte()
    .prefix_with("MATERIALIZED")
)
SELECT_CHUNK_ROWS = select(ORGANIZATION_ROWS).where(
    ORGANIZATION_ROWS.c.user_id.between(bindparam("min_user_id"), bindparam("max_user_id"))
)


class Member(NamedTuple):
    user_id: UUID
    membership_id: UUID
    tier: str | None
    membership_start_date: date | None
    birth_date: date | None
    lead_days: list[int]
    clock_settings: ClockSettings
    date_range: tuple[date, date]


@dataclass
class TierPlan:
    shared: list[tuple[UUID, PrivilegeRule, list[Candidate]]] = field(default_factory=list)
    """Privileges whose candidates are the same for every member. Those with none are omitted."""
    personal: list[tuple[UUID, PrivilegeRule]] = field(default_factory=list)
    """Privileges that are anchored to a date of the member."""


def load_members(org_id: UUID, user_ids: Sequence[UUID], now: datetime) -> list[Member]:
    rows = db.session.execute(SELECT_MEMBERS, {"org_id": org_id, "user_ids": user_ids})
    range_by_settings: dict[ClockSettings, tuple[date, date]] = {}
    members = []
    for *values, time_zone, quiet_start, quiet_end in rows.all():
        settings = ClockSettings(time_zone, quiet_start, quiet_end)
        if settings not in range_by_settings:
            range_by_settings[settings] = compute_due_date_range(settings, now, STORED_HORIZON_DAYS)
        members.append(Member._make((*values, settings, range_by_settings[settings])))
    return members


def build_tier_plans(members: Sequence[Member]) -> dict[str | None, TierPlan]:
    """Members of one tier are eligible for the same privileges, so one stands for all."""
    membership_id_by_tier = {member.tier: member.membership_id for member in members}
    lead_days = {lead_day for member in members for lead_day in member.lead_days}
    first_date = min(member.date_range[0] for member in members)
    last_date = max(member.date_range[1] for member in members)

    plan_by_membership_id: defaultdict[UUID, TierPlan] = defaultdict(TierPlan)
    rows = db.session.execute(
        SELECT_ELIGIBLE_RULES, {"membership_ids": list(membership_id_by_tier.values())}
    )
    for membership_id, privilege_id, *rule_values in rows.all():
        plan, rule = plan_by_membership_id[membership_id], PrivilegeRule._make(rule_values)
        if rule.renew_anchor != RenewAnchor.VALID_FROM:
            plan.personal.append((privilege_id, rule))
        elif candidates := list_candidates(rule, rule.valid_from, lead_days, first_date, last_date):
            plan.shared.append((privilege_id, rule, candidates))
    return {tier: plan_by_membership_id[key] for tier, key in membership_id_by_tier.items()}


def iterate_matches(members: Sequence[Member]) -> Iterator[Match]:
    plan_by_tier = build_tier_plans(members)

    @cache
    def select_shared_candidates(
        tier: str | None, lead_days: tuple[int, ...], date_range: tuple[date, date]
    ) -> list[tuple[UUID, PrivilegeRule, Candidate]]:
        return [
            (privilege_id, rule, candidate)
            for privilege_id, rule, candidates in plan_by_tier[tier].shared
            for candidate in select_candidates(candidates, lead_days, *date_range)
        ]

    for member in members:
        user_id, membership_id, tier = member.user_id, member.membership_id, member.tier
        lead_days, date_range = tuple(member.lead_days), member.date_range
        for privilege_id, rule, candidate in select_shared_candidates(tier, lead_days, date_range):
            entitlement = Entitlement(user_id, membership_id, privilege_id, rule, rule.valid_from)
            yield Match(entitlement, candidate, member.clock_settings)
        for privilege_id, rule in plan_by_tier[tier].personal:
            anchor = select_anchor_date(rule, member.membership_start_date, member.birth_date)
            candidates = list_candidates(rule, anchor, lead_days, *date_range)
            for candidate in select_candidates(candidates, lead_days, *date_range):
                entitlement = Entitlement(user_id, membership_id, privilege_id, rule, anchor)
                yield Match(entitlement, candidate, member.clock_settings)


def load_chunk_rows(org_id: UUID, members: Sequence[Member]) -> list[StoredRow]:
    first_date_by_user_id = {member.user_id: member.date_range[0] for member in members}
    parameters = {
        "org_id": org_id,
        "first_date": min(first_date_by_user_id.values()),
        "min_user_id": min(first_date_by_user_id),
        "max_user_id": max(first_date_by_user_id),
    }
    # The ID range can include a member who has joined since, and whose profile is not locked.
    return [
        row
        for row in db.session.execute(SELECT_CHUNK_ROWS, parameters).all()
        if row.due_date >= first_date_by_user_id.get(row.user_id, date.max)
    ]


def reschedule_chunk(org_id: UUID, user_ids: Sequence[UUID]) -> None:
    """Read only after both locks, so that no result is older than a committed change.

    The lock on the organization is advisory: a member's write locks the profile and then the
    organization's row, so waiting for a profile while holding that row could deadlock.
    """
    db.session.execute(LOCK_ORGANIZATION, {"lock_name": f"reschedule:{org_id}"})
    db.session.execute(LOCK_PROFILES, {"user_ids": user_ids})
    now = get_now()
    if members := load_members(org_id, user_ids, now):
        reminders = resolve_matches(list(iterate_matches(members)))
        store_reminders(reminders, load_chunk_rows(org_id, members), now)
    db.session.commit()


def reschedule_organization(org_id: UUID) -> None:
    user_ids = db.session.scalars(SELECT_MEMBER_IDS, {"org_id": org_id}).all()
    for start in range(0, len(user_ids), CHUNK_MEMBER_COUNT):
        reschedule_chunk(org_id, user_ids[start : start + CHUNK_MEMBER_COUNT])
