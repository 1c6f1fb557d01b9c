"""Delivers reminders without a push vendor."""

from datetime import datetime
from uuid import UUID

from perkbell.authentication import get_current_profile
from perkbell.services.live_updates import send_member_event
from perkbell.services.reminders.emails import send_reminder_email


class SocketPushGateway:
    def register(self, token: str) -> None:
        get_current_profile().push_token = token

    def send(self, user_id: UUID, title: str, body: str, fire_at: datetime) -> None:
        send_member_event(user_id, "reminder", {"title": title, "body": body, "fireAt": fire_at})
        send_reminder_email(user_id, title, body, fire_at)
