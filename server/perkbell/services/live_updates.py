"""Tells connected phones what to refetch. Nothing depends on a signal for correctness."""

from collections.abc import Iterable, Mapping
from typing import Literal
from uuid import UUID

from perkbell.extensions import socketio

Resource = Literal["catalog", "memberships", "states", "profile", "reminders"]


def send_member_event(user_id: UUID, event_name: str, payload: Mapping[str, object]) -> None:
    socketio.emit(event_name, payload, to=f"member:{user_id}")


def signal_member(user_id: UUID, resources: list[Resource]) -> None:
    send_member_event(user_id, "refetch", {"resources": resources})


def signal_organization_members(org_id: UUID, resources: list[Resource]) -> None:
    socketio.emit("refetch", {"resources": resources}, to=f"organization:{org_id}")


def close_session_sockets(session_ids: Iterable[UUID]) -> None:
    for session_id in session_ids:
        socketio.close_room(f"session:{session_id}", namespace="/")
