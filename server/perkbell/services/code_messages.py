"""The text messages and emails that carry a code."""

from datetime import timedelta

from perkbell.errors import ConflictError
from perkbell.gateways.interfaces import MailGateway, MailMessage, SmsGateway, get_gateways
from perkbell.models.account import CodePurpose

# The code comes first and is named as a code, which is what a phone's autofill looks for.
SMS_TEXT = "{code} is your Perkbell code. It works for {minutes} minutes. Never share it."
MAIL_BODY = """{code} is your Perkbell code.

Enter it in the app to {action}. It works once, for {minutes} minutes. Never share it.

If you didn't ask for it, you can ignore this email. Nothing has changed.
"""
MAIL_SUBJECTS_AND_ACTIONS = {
    CodePurpose.PASSWORD_RESET: ("Reset your Perkbell password", "choose a new password"),
    CodePurpose.EMAIL_CONFIRMATION: ("Confirm your email for Perkbell", "confirm your email"),
}


def get_sms_gateway() -> SmsGateway:
    gateway = get_gateways().sms
    if gateway is None:
        raise ConflictError("sms_not_configured", "This server has no SMS gateway.")
    return gateway


def get_mail_gateway() -> MailGateway:
    gateway = get_gateways().mail
    if gateway is None:
        raise ConflictError("mail_not_configured", "This server has no mail gateway.")
    return gateway


def require_gateway(purpose: CodePurpose) -> None:
    if purpose == CodePurpose.PHONE_SIGN_IN:
        get_sms_gateway()
    else:
        get_mail_gateway()


def send_code_message(purpose: CodePurpose, recipient: str, code: str, lifetime: timedelta) -> None:
    minutes = lifetime // timedelta(minutes=1)
    if purpose == CodePurpose.PHONE_SIGN_IN:
        get_sms_gateway().send(recipient, SMS_TEXT.format(code=code, minutes=minutes))
    else:
        subject, action = MAIL_SUBJECTS_AND_ACTIONS[purpose]
        body = MAIL_BODY.format(code=code, action=action, minutes=minutes)
        get_mail_gateway().send(MailMessage(recipient, subject, body))
