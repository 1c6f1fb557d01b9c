"""Reads a member's privilege states, with the fields that derive from usage events."""

from collections import defaultdict
from datetime import date
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Executable, Row, bindparam, func, select
from sqlalchemy.orm import Bundle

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
from perkbell.schemas.base import OutputModel
from perkbell.schemas.states import (
    OfferClickTotalOutput,
    StateListOutput,
    StateOutput,
    UsageEventOutput,
)

OutputT = TypeVar("OutputT", bound=OutputModel)

RULE_COLUMNS = [getattr(Privilege, name) for name in PrivilegeRule._fields]
STORED_FIELD_NAMES = ["id", "privilege_id", "remind", "dismissed", "is_enrolled"]

# Columns, not entities: a year of events is too many rows to build an ORM object for each.
SELECT_STATES = (
    select(
        Bundle("state", *(getattr(UserPrivilegeState, name) for name in STORED_FIELD_NAMES)),
        Membership.membership_start_date,
        *RULE_COLUMNS,
    )
    .join_from(UserPrivilegeState, Membership)
    .join(Privilege, Privilege.id == UserPrivilegeState.privilege_id)
    .where(UserPrivilegeState.user_id == bindparam("user_id"))
    .order_by(UserPrivilegeState.privilege_id)
)
SELECT_USAGE_EVENTS = (
    select(*(getattr(UsageEvent, name) for name in UsageEventOutput.model_fields))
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


def fetch_outputs(model: type[OutputT], statement: Executable, user_id: UUID) -> list[OutputT]:
    result = db.session.execute(statement, {"user_id": user_id})
    names = list(result.keys())
    # pydantic reads a dictionary many times faster than the attributes of a `Row`.
    return [model.model_validate(dict(zip(names, row, strict=True))) for row in result.all()]


def build_state_output(
    profile: Profile,
    state: UserPrivilegeState | Row[Any],
    rule: PrivilegeRule,
    membership_start_date: date | None,
    events: list[UsageEventOutput],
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
        usage_events=events,
    )


def list_states(profile: Profile) -> StateListOutput:
    events_by_privilege_id: defaultdict[UUID, list[UsageEventOutput]] = defaultdict(list)
    for event in fetch_outputs(UsageEventOutput, SELECT_USAGE_EVENTS, profile.id):
        events_by_privilege_id[event.privilege_id].append(event)

    state_rows = db.session.execute(SELECT_STATES, {"user_id": profile.id}).all()
    items = [
        build_state_output(
            profile,
            state,
            PrivilegeRule._make(rule_values),
            membership_start_date,
            events_by_privilege_id[state.privilege_id],
        )
        for state, membership_start_date, *rule_values in state_rows
    ]
    offer_click_totals = fetch_outputs(OfferClickTotalOutput, SELECT_OFFER_CLICK_TOTALS, profile.id)
    return StateListOutput(items=items, offer_click_totals=offer_click_totals)
