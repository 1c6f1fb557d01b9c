"""Gateways that log each message and keep it in `outbox`, in place of delivering it."""

import logging
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from perkbell.gateways.interfaces import Gateways, MailMessage
from perkbell.gateways.push import SocketPushGateway

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SmsMessage:
    recipient: str
    body: str


@dataclass(frozen=True)
class PushMessage:
    user_id: UUID
    title: str
    body: str
    fire_at: datetime


class FakeMailGateway:
    def __init__(self) -> None:
        self.outbox: list[MailMessage] = []

    def send(self, message: MailMessage) -> None:
        self.outbox.append(message)
        logger.warning("Email to %s: %s\n%s", message.recipient, message.subject, message.body)


class FakeSmsGateway:
    def __init__(self) -> None:
        self.outbox: list[SmsMessage] = []

    def send(self, phone: str, text: str) -> None:
        self.outbox.append(SmsMessage(phone, text))
        logger.warning("SMS to %s: %s", phone, text)


class FakePushGateway(SocketPushGateway):
    def __init__(self) -> None:
        self.outbox: list[PushMessage] = []

    def send(self, user_id: UUID, title: str, body: str, fire_at: datetime) -> None:
        self.outbox.append(PushMessage(user_id, title, body, fire_at))
        logger.warning("Push to %s at %s: %s. %s", user_id, fire_at, title, body)
        super().send(user_id, title, body, fire_at)


def create_fake_gateways() -> Gateways:
    return Gateways(push=FakePushGateway(), mail=FakeMailGateway(), sms=FakeSmsGateway())
