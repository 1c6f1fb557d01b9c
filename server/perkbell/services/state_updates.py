"""Applies one queued change from a phone. Applying a change twice equals applying it once."""

from datetime import date
from uuid import UUID

from sqlalchemy import and_, bindparam, or_, select
from sqlalchemy.dialects.postgresql import insert

from perkbell.domain.period import select_anchor_date
from perkbell.domain.status import evaluate_privilege
from perkbell.errors import InvalidFieldError, NotFoundError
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
    OfferClickEventInput,
    StateInput,
    StateOutput,
    UsageEventInput,
    UsageEventOutput,
)
from perkbell.services.changes import begin_member_change, commit_member_change
from perkbell.services.eligibility import IS_PRIVILEGE_VISIBLE
from perkbell.services.states import build_state_output

FLAG_NAMES = {"remind", "dismissed", "is_enrolled"}

SELECT_STATE = (
    select(UserPrivilegeState, Privilege, Membership)
    .select_from(Privilege)
    .join(Membership, Membership.org_id == Privilege.org_id)
    .outerjoin(
        UserPrivilegeState,
        and_(
            UserPrivilegeState.user_id == Membership.user_id,
            UserPrivilegeState.privilege_id == Privilege.id,
        ),
    )
    .where(
        Privilege.id == bindparam("privilege_id"),
        Membership.user_id == bindparam("user_id"),
        IS_PRIVILEGE_VISIBLE,
    )
)
SELECT_USAGE_EVENTS = (
    select(UsageEvent)
    .where(
        UsageEvent.user_id == bindparam("user_id"),
        or_(
            UsageEvent.privilege_id == bindparam("privilege_id"),
            UsageEvent.id == bindparam("event_id"),
        ),
    )
    .order_by(UsageEvent.used_at, UsageEvent.id)
)


def load_state(
    user_id: UUID, privilege_id: UUID
) -> tuple[UserPrivilegeState, Privilege, Membership]:
    """Ignore tier, dates and archiving: a use made offline arrives after they may have changed."""
    parameters = {"user_id": user_id, "privilege_id": privilege_id}
    row = db.session.execute(SELECT_STATE, parameters).one_or_none()
    if row is None:
        raise NotFoundError("Privilege")
    state, privilege, membership = row
    if state is None:
        state = UserPrivilegeState(
            user_id=user_id, membership_id=membership.id, privilege_id=privilege_id
        )
        db.session.add(state)
    return state, privilege, membership


def load_usage_events(user_id: UUID, privilege_id: UUID, event_id: UUID | None) -> list[UsageEvent]:
    parameters = {"user_id": user_id, "privilege_id": privilege_id, "event_id": event_id}
    events = db.session.scalars(SELECT_USAGE_EVENTS, parameters).all()
    if any(event.privilege_id != privilege_id for event in events):
        message = f"Usage event {event_id} belongs to another privilege."
        raise InvalidFieldError("usageEvent.id", "id_in_use", message)
    return list(events)


def compute_usage_value(
    privilege: Privilege, anchor: date | None, events: list[UsageEvent], body: UsageEventInput
) -> int | None:
    if not privilege.is_credit:
        return privilege.value_amount
    if body.amount is not None:
        return body.amount
    return evaluate_privilege(privilege.rule, anchor, events, body.usage_date).remaining_amount


def upsert_usage_event(
    profile: Profile,
    membership: Membership,
    privilege: Privilege,
    events: list[UsageEvent],
    body: UsageEventInput,
) -> None:
    """Append a new event to `events`, or revert a stored one. Nothing else of it can change."""
    stored_event = next((event for event in events if event.id == body.id), None)
    if stored_event:
        stored_event.is_reverted = stored_event.is_reverted or body.is_reverted
        return
    anchor = select_anchor_date(
        privilege.rule, membership.membership_start_date, profile.birth_date
    )
    event = UsageEvent(
        **body.model_dump(),
        user_id=profile.id,
        membership_id=membership.id,
        privilege_id=privilege.id,
        value_amount=compute_usage_value(privilege, anchor, events, body),
        currency=privilege.currency,
    )
    db.session.add(event)
    events.append(event)


def insert_offer_click(user_id: UUID, privilege: Privilege, body: OfferClickEventInput) -> None:
    db.session.execute(
        insert(OfferClickEvent)
        .values(**body.model_dump(), user_id=user_id, category=privilege.category)
        .on_conflict_do_nothing()
    )


def update_state(profile: Profile, privilege_id: UUID, body: StateInput) -> StateOutput:
    begin_member_change(profile)
    event_id = body.usage_event.id if body.usage_event else None
    events = load_usage_events(profile.id, privilege_id, event_id)
    state, privilege, membership = load_state(profile.id, privilege_id)

    for name, value in body.model_dump(include=FLAG_NAMES).items():
        setattr(state, name, value)
    if body.usage_event:
        upsert_usage_event(profile, membership, privilege, events, body.usage_event)
    if body.offer_click_event:
        insert_offer_click(profile.id, privilege, body.offer_click_event)

    commit_member_change(profile, ["states"], privilege_id)
    event_outputs = [UsageEventOutput.model_validate(event) for event in events]
    return build_state_output(
        profile, state, privilege.rule, membership.membership_start_date, event_outputs
    )
