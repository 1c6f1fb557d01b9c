"""Reads a member's privilege states, with the fields that derive from usage events."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, func, select

from perkbell.clock import get_today
from perkbell.domain.period import PrivilegeRule, select_anchor_date
from perkbell.domain.status import evaluate_privilege
from perkbell.extensions import db
from perkbell.models import (
    Membership,
    OfferClickEvent,
    Privilege,
    Profile,
    UsageEvent,
    UserPrivilegeState,
)
from perkbell.schemas.states import (
    OfferClickTotalOutput,
    StateListOutput,
    StateOutput,
    UsageEventOutput,
)

RULE_COLUMNS = [getattr(Privilege, name) for name in PrivilegeRule._fields]

SELECT_STATES = (
    select(UserPrivilegeState, Membership.membership_start_date, *RULE_COLUMNS)
    .join(Membership, Membership.id == UserPrivilegeState.membership_id)
    .join(Privilege, Privilege.id == UserPrivilegeState.privilege_id)
    .where(UserPrivilegeState.user_id == bindparam("user_id"))
    .order_by(UserPrivilegeState.privilege_id)
)
SELECT_USAGE_EVENTS = (
    select(UsageEvent)
    .where(UsageEvent.user_id == bindparam("user_id"))
    .order_by(UsageEvent.used_at, UsageEvent.id)
)
SELECT_OFFER_CLICK_TOTALS = (
    select(
        OfferClickEvent.category,
        func.count().label("click_count"),
        func.max(OfferClickEvent.clicked_at).label("last_clicked_at"),
    )
    .where(OfferClickEvent.user_id == bindparam("user_id"))
    .group_by(OfferClickEvent.category)
    .order_by(OfferClickEvent.category)
)


def build_state_output(
    profile: Profile,
    state: UserPrivilegeState,
    rule: PrivilegeRule,
    membership_start_date: date | None,
    events: Sequence[UsageEvent],
) -> StateOutput:
    anchor = select_anchor_date(rule, membership_start_date, profile.birth_date)
    evaluation = evaluate_privilege(rule, anchor, events, get_today(profile.time_zone))
    return StateOutput(
        id=state.id,
        privilege_id=state.privilege_id,
        remind=state.remind,
        dismissed=state.dismissed,
        is_enrolled=state.is_enrolled,
        period_start=evaluation.period.start if evaluation.period else None,
        used_count=evaluation.used_count,
        last_used_at=max(
            (event.used_at for event in events if not event.is_reverted), default=None
        ),
        usage_events=[UsageEventOutput.model_validate(event) for event in events],
    )


def list_states(profile: Profile) -> StateListOutput:
    parameters = {"user_id": profile.id}
    events_by_privilege_id: defaultdict[UUID, list[UsageEvent]] = defaultdict(list)
    for event in db.session.scalars(SELECT_USAGE_EVENTS, parameters):
        events_by_privilege_id[event.privilege_id].append(event)

    items = [
        build_state_output(
            profile,
            state,
            PrivilegeRule._make(rule_values),
            membership_start_date,
            events_by_privilege_id[state.privilege_id],
        )
        for state, membership_start_date, *rule_values in db.session.execute(
            SELECT_STATES, parameters
        )
    ]
    offer_click_totals = [
        OfferClickTotalOutput.model_validate(row)
        for row in db.session.execute(SELECT_OFFER_CLICK_TOTALS, parameters)
    ]
    return StateListOutput(items=items, offer_click_totals=offer_click_totals)
