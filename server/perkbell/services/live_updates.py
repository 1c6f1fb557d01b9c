"""Tells connected phones what to refetch. Nothing depends on a signal for correctness."""

from collections.abc import Iterable, Mapping
from typing import Literal
from uuid import UUID

from pydantic import BaseModel

from perkbell.signal_bus import get_signal_bus

Resource = Literal["catalog", "memberships", "states", "profile", "reminders"]


class MemberSignal(BaseModel):
    user_id: UUID
    event_name: str
    payload: Mapping[str, object]


class OrganizationSignal(BaseModel):
    org_id: UUID
    resources: list[Resource]


class RevocationSignal(BaseModel):
    session_ids: set[UUID]


Signal = MemberSignal | OrganizationSignal | RevocationSignal


def publish_signal(signal: Signal) -> None:
    get_signal_bus().publish(signal.model_dump_json())


def send_member_event(user_id: UUID, event_name: str, payload: Mapping[str, object]) -> None:
    publish_signal(MemberSignal(user_id=user_id, event_name=event_name, payload=payload))


def signal_member(user_id: UUID, resources: list[Resource]) -> None:
    send_member_event(user_id, "refetch", {"resources": resources})


def signal_organization_members(org_id: UUID, resources: list[Resource]) -> None:
    publish_signal(OrganizationSignal(org_id=org_id, resources=resources))


def close_session_sockets(session_ids: Iterable[UUID]) -> None:
    publish_signal(RevocationSignal(session_ids=set(session_ids)))
