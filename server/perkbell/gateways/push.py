"""Delivers reminders without a push vendor."""

from datetime import datetime
from uuid import UUID

from perkbell.authentication import get_current_profile
from perkbell.services.live_updates import signal_member


class SocketPushGateway:
    def register(self, token: str) -> None:
        get_current_profile().push_token = token

    def send(self, user_id: UUID, title: str, body: str, fire_at: datetime) -> None:
        signal_member(user_id, ["reminders"])
