"""What members did that suppresses a reminder: their flags and their usage events."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Executable, any_, null, or_, select, union_all

from perkbell.domain.period import PrivilegeRule
from perkbell.domain.status import Evaluation, Usage, evaluate_privilege
from perkbell.extensions import db
from perkbell.models import UsageEvent, UserPrivilegeState
from perkbell.services.uuid_arrays import bind_uuid_array

ActivityKey = tuple[UUID, UUID]
"""A user ID and a privilege ID."""

MEMBERSHIP_IDS = bind_uuid_array("membership_ids")
PRIVILEGE_IDS = bind_uuid_array("privilege_ids")
SELECT_USAGE_EVENTS = select(
    UsageEvent.user_id,
    UsageEvent.privilege_id,
    null().label("dismissed"),
    UsageEvent.usage_date,
    UsageEvent.amount,
    UsageEvent.is_reverted,
).where(
    UsageEvent.membership_id == any_(MEMBERSHIP_IDS), UsageEvent.privilege_id == any_(PRIVILEGE_IDS)
)
SELECT_MUTED_STATES = select(
    UserPrivilegeState.user_id,
    UserPrivilegeState.privilege_id,
    UserPrivilegeState.dismissed,
    null(),
    null(),
    null(),
).where(
    UserPrivilegeState.membership_id == any_(MEMBERSHIP_IDS),
    or_(UserPrivilegeState.dismissed, ~UserPrivilegeState.remind),
)
# One round trip, because every write of a member runs it. A state's row has no `usage_date`.
SELECT_ACTIVITY: Executable = union_all(SELECT_USAGE_EVENTS, SELECT_MUTED_STATES)


class Entitlement(NamedTuple):
    """One privilege for which one member is eligible."""

    user_id: UUID
    membership_id: UUID
    privilege_id: UUID
    rule: PrivilegeRule
    anchor: date | None

    @property
    def key(self) -> ActivityKey:
        return self.user_id, self.privilege_id


@dataclass(frozen=True)
class Activity:
    muted_keys: set[ActivityKey] = field(default_factory=set)
    """Where `remind` is false or `dismissed` is true."""
    dismissed_keys: set[ActivityKey] = field(default_factory=set)
    usages_by_key: dict[ActivityKey, list[Usage]] = field(default_factory=lambda: defaultdict(list))

    def evaluate_entitlement(self, entitlement: Entitlement, on_date: date) -> Evaluation:
        usages = self.usages_by_key.get(entitlement.key, ())
        return evaluate_privilege(entitlement.rule, entitlement.anchor, usages, on_date)

    def is_suppressed(self, entitlement: Entitlement, due_date: date) -> bool:
        """`due_date` is a candidate's, on which only usage can make the privilege unavailable."""
        key = entitlement.key
        return key in self.muted_keys or (
            key in self.usages_by_key
            and not self.evaluate_entitlement(entitlement, due_date).is_available
        )


def load_activity(entitlements: Collection[Entitlement]) -> Activity:
    activity = Activity()
    if not entitlements:
        return activity
    parameters = {
        "membership_ids": {item.membership_id for item in entitlements},
        "privilege_ids": {item.privilege_id for item in entitlements},
    }
    for row in db.session.connection().execute(SELECT_ACTIVITY, parameters).all():
        key = (row.user_id, row.privilege_id)
        if row.usage_date:
            activity.usages_by_key[key].append(row)
        else:
            activity.muted_keys.add(key)
            if row.dismissed:
                activity.dismissed_keys.add(key)
    return activity
