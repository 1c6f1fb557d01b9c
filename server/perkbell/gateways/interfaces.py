"""What `create_app` needs from its caller in order to reach members."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import Protocol
from uuid import UUID

from flask import Flask, current_app


class DeliveryError(Exception):
    """A gateway could not hand a message over. A later attempt may succeed."""


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    body: str
    headers: dict[str, str] = field(default_factory=dict)
    message_id: str | None = None
    """None lets the gateway generate one."""


class MailGateway(Protocol):
    def send(self, message: MailMessage) -> None: ...


class SmsGateway(Protocol):
    def send(self, phone: str, text: str) -> None: ...


class PushGateway(Protocol):
    def register(self, token: str) -> None:
        """Store `token` as the installation of the member who made the current request."""

    def send(self, user_id: UUID, title: str, body: str, fire_at: datetime) -> None: ...


@dataclass(frozen=True)
class Gateways:
    """A feature whose gateway is None is not offered."""

    push: PushGateway
    mail: MailGateway | None
    sms: SmsGateway | None


def register_gateways(app: Flask, gateways: Gateways) -> None:
    app.extensions["gateways"] = gateways


def get_gateways() -> Gateways:
    gateways: Gateways = current_app.extensions["gateways"]
    return gateways
