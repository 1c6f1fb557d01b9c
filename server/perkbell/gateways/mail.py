"""Sends email through the SMTP server in the MAIL_* settings."""

import smtplib
import ssl
from contextlib import closing, suppress
from email import message_from_bytes, policy

from email_validator import validate_email
from flask import current_app
from flask_mail import Connection, Message

from perkbell.gateways.interfaces import DeliveryError, MailMessage

TIMEOUT_SECONDS = 10
LONG_LINE_POLICY = policy.SMTP.clone(max_line_length=998, refold_source="all")


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any certificate."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=TIMEOUT_SECONDS)
        try:
            if self.mail.use_tls:
                host.starttls(context=ssl.create_default_context())
            if self.mail.username and self.mail.password:
                host.login(self.mail.username, self.mail.password)
        except OSError:
            host.close()
            raise
        return host

    def __exit__(self, *_exception: object) -> None:
        """Do not wait for the reply to QUIT: it cannot change whether a message was accepted."""
        if self.host:
            with closing(self.host), suppress(OSError):
                self.host.putcmd("quit")


class LongLineMessage(Message):
    """Flask-Mail encodes a header of over 78 characters, which breaks a List-Unsubscribe URL."""

    def as_bytes(self) -> bytes:
        return message_from_bytes(super().as_bytes(), policy=LONG_LINE_POLICY).as_bytes()


class SmtpMailGateway:
    def send(self, message: MailMessage) -> None:
        # Flask-Mail encodes a domain by IDNA 2003, which turns some into a different domain.
        address = validate_email(message.recipient, check_deliverability=False)
        email = LongLineMessage(
            subject=message.subject,
            recipients=[f"{address.local_part}@{address.ascii_domain}"],
            body=message.body,
            extra_headers=message.headers,
        )
        email.msgId = message.message_id or email.msgId
        try:
            with VerifiedConnection(current_app.extensions["mail"]) as connection:
                connection.send(email)
        except OSError as error:
            # The text of an SMTP error can quote the recipient, which must stay out of logs.
            raise DeliveryError(f"SMTP delivery failed with {type(error).__name__}.") from None
