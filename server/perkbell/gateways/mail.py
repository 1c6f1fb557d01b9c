"""Sends email through the SMTP server in the MAIL_* settings."""

from flask_mail import Message

from perkbell.extensions import mail
from perkbell.gateways.interfaces import DeliveryError, MailMessage


class SmtpMailGateway:
    def send(self, message: MailMessage) -> None:
        try:
            mail.send(
                Message(
                    subject=message.subject,
                    recipients=[message.recipient],
                    body=message.body,
                    extra_headers=message.headers,
                )
            )
        except OSError as error:
            # The text of an SMTP error can quote the recipient, which must stay out of logs.
            raise DeliveryError(f"SMTP delivery failed with {type(error).__name__}.") from None
