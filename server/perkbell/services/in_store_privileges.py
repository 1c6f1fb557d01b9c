"""The in-store privileges that a member can use today.

What a tier offers on a date is cached under the organization's `catalog_revision`. A request
evaluates only the privileges that depend on the member's own usage or dates.
"""

from collections import defaultdict
from datetime import date
from functools import lru_cache
from typing import Any, NamedTuple
from uuid import UUID

from cachetools import LRUCache
from sqlalchemy import Row, Text, and_, bindparam, cast, func, select

from perkbell.clock import get_today
from perkbell.domain.enums import Channel, RenewAnchor
from perkbell.domain.period import PrivilegeRule, select_anchor_date
from perkbell.domain.status import evaluate_privilege
from perkbell.extensions import db
from perkbell.models import (
    Membership,
    Organization,
    Privilege,
    Profile,
    UsageEvent,
    UserPrivilegeState,
)
from perkbell.services.eligibility import IS_PRIVILEGE_ELIGIBLE
from perkbell.services.states import RULE_COLUMNS

MAX_CACHED_OFFER_COUNT = 50_000
MAX_CACHED_EVALUATION_COUNT = 10_000

# IDs are selected as text: they end up in JSON, and building a UUID object for each is slow.
SELECT_MEMBERSHIPS = (
    select(
        cast(Membership.org_id, Text).label("org_id"),
        Organization.catalog_revision,
        Membership.tier,
        Membership.membership_start_date,
        select(func.json_agg(UserPrivilegeState.privilege_id))
        .where(UserPrivilegeState.membership_id == Membership.id, UserPrivilegeState.dismissed)
        .label("hidden_privilege_ids"),
        select(
            func.json_agg(
                func.json_build_array(
                    UsageEvent.privilege_id, UsageEvent.usage_date, UsageEvent.amount
                )
            )
        )
        .where(UsageEvent.membership_id == Membership.id, ~UsageEvent.is_reverted)
        .label("usages"),
    )
    .join(Organization)
    .where(Membership.user_id == bindparam("user_id"))
)
SELECT_RULES = (
    select(
        cast(Membership.org_id, Text),
        Organization.catalog_revision,
        Membership.tier,
        cast(Privilege.id, Text),
        *RULE_COLUMNS,
    )
    .select_from(Membership)
    .join(Organization)
    .outerjoin(
        Privilege, and_(IS_PRIVILEGE_ELIGIBLE, Privilege.channels.contains([Channel.IN_STORE]))
    )
    .where(Membership.user_id == bindparam("user_id"), Membership.org_id.in_(bindparam("org_ids")))
    .order_by(Privilege.title, Privilege.id)
)


class UsageRecord(NamedTuple):
    usage_date: date
    amount: int | None
    is_reverted: bool = False


class TierOffers(NamedTuple):
    """The in-store privileges of one tier that some member could use on one date."""

    rule_by_id: dict[str, PrivilegeRule]
    member_anchored_ids: set[str]
    first_counted_date_by_id: dict[str, str]
    """For each limited privilege, the ISO date before which a use cannot affect its status."""


offers_cache: LRUCache[tuple[str, str | None, date], TierOffers] = LRUCache(
    maxsize=MAX_CACHED_OFFER_COUNT, getsizeof=lambda offers: len(offers.rule_by_id) + 1
)


def build_tier_offers(rule_by_id: dict[str, PrivilegeRule], today: date) -> TierOffers:
    offers = TierOffers({}, set(), {})
    for privilege_id, rule in rule_by_id.items():
        first_counted_date = date.min
        if rule.renew_anchor == RenewAnchor.VALID_FROM:
            evaluation = evaluate_privilege(rule, rule.valid_from, [], today)
            if not (evaluation.is_available and evaluation.period):
                continue
            first_counted_date = evaluation.period.start
        else:
            offers.member_anchored_ids.add(privilege_id)
        offers.rule_by_id[privilege_id] = rule
        if rule.is_limited:
            offers.first_counted_date_by_id[privilege_id] = first_counted_date.isoformat()
    return offers


def load_tier_offers(user_id: UUID, org_ids: list[str], today: date) -> dict[str, TierOffers]:
    """Cache each result under the revision and tier that were read in the same statement."""
    rules_by_tier: defaultdict[tuple[str, str, str | None], dict[str, PrivilegeRule]]
    rules_by_tier = defaultdict(dict)
    rows = db.session.execute(SELECT_RULES, {"user_id": user_id, "org_ids": org_ids})
    for org_id, revision, tier, privilege_id, *rule_values in rows:
        rule_by_id = rules_by_tier[org_id, revision, tier]
        if privilege_id:
            rule_by_id[privilege_id] = PrivilegeRule._make(rule_values)

    offers_by_org_id = {}
    for (org_id, revision, tier), rule_by_id in rules_by_tier.items():
        offers = build_tier_offers(rule_by_id, today)
        offers_by_org_id[org_id] = offers_cache[revision, tier, today] = offers
    return offers_by_org_id


@lru_cache(maxsize=MAX_CACHED_EVALUATION_COUNT)
def is_privilege_available(
    rule: PrivilegeRule, anchor: date | None, usages: tuple[UsageRecord, ...], today: date
) -> bool:
    return evaluate_privilege(rule, anchor, usages, today).is_available


def select_available_ids(
    offers: TierOffers, membership: Row[*tuple[Any, ...]], birth_date: date | None, today: date
) -> list[str]:
    usages_by_id = defaultdict(list)
    for privilege_id, usage_date, amount in membership.usages or ():
        first_counted_date = offers.first_counted_date_by_id.get(privilege_id)
        if first_counted_date and usage_date >= first_counted_date:
            usages_by_id[privilege_id].append(UsageRecord(date.fromisoformat(usage_date), amount))

    excluded_ids = set(membership.hidden_privilege_ids or ())
    for privilege_id in offers.member_anchored_ids.union(usages_by_id):
        rule = offers.rule_by_id[privilege_id]
        anchor = select_anchor_date(rule, membership.membership_start_date, birth_date)
        if not is_privilege_available(rule, anchor, tuple(usages_by_id[privilege_id]), today):
            excluded_ids.add(privilege_id)
    return [privilege_id for privilege_id in offers.rule_by_id if privilege_id not in excluded_ids]


def list_available_privilege_ids(profile: Profile) -> dict[str, list[str]]:
    """Return the IDs by organization, without the hidden ones. No list is empty."""
    today = get_today(profile.time_zone)
    memberships = db.session.connection().execute(SELECT_MEMBERSHIPS, {"user_id": profile.id}).all()
    offers_by_org_id = {
        row.org_id: offers_cache.get((row.catalog_revision, row.tier, today)) for row in memberships
    }
    if missing_org_ids := [org_id for org_id, offers in offers_by_org_id.items() if not offers]:
        offers_by_org_id.update(load_tier_offers(profile.id, missing_org_ids, today))
    return {
        row.org_id: privilege_ids
        for row in memberships
        if (offers := offers_by_org_id[row.org_id])
        and (privilege_ids := select_available_ids(offers, row, profile.birth_date, today))
    }
