"""The day's reminder email."""

import logging
from datetime import datetime, timedelta
from textwrap import shorten
from urllib.parse import urlsplit
from uuid import UUID

from flask import current_app
from redis import RedisError

from perkbell.domain.reminder_times import compute_local_date
from perkbell.extensions import db
from perkbell.gateways.interfaces import DeliveryError, MailMessage, get_gateways
from perkbell.models import Profile
from perkbell.services.keyed_hashes import compute_keyed_hash
from perkbell.services.reminders.schedule import get_clock_settings
from perkbell.services.reminders.unsubscription import build_unsubscribe_url
from perkbell.signal_bus import get_signal_bus

MAX_SUBJECT_LENGTH = 120
RECEIPT_LIFETIME = timedelta(days=2)
MAIL_BODY = """{title}
{body}

Open Perkbell to see the details.

You get this email because you turned on email reminders. To turn them off:
{unsubscribe_url}
"""

logger = logging.getLogger(__name__)


def build_message_id(profile: Profile, fire_at: datetime) -> str:
    """The same for one member and date, so that a mailbox can discard a repeated email."""
    local_date = compute_local_date(get_clock_settings(profile), fire_at)
    unique_part = compute_keyed_hash(f"reminder-email:{profile.id}:{local_date}")
    return f"<{unique_part}@{urlsplit(current_app.config['PUBLIC_URL']).hostname}>"


def build_receipt_key(message_id: str) -> str:
    return f"{current_app.config['REDIS_KEY_PREFIX']}:sent-email:{message_id}"


def has_receipt(message_id: str) -> bool:
    try:
        return bool(get_signal_bus().redis.exists(build_receipt_key(message_id)))
    except RedisError as error:
        raise DeliveryError(f"The receipt lookup failed with {type(error).__name__}.") from error


def store_receipt(message_id: str) -> None:
    """In Redis, so that it outlives the transaction of a dispatcher that is killed later."""
    try:
        get_signal_bus().redis.set(build_receipt_key(message_id), 1, ex=RECEIPT_LIFETIME)
    except RedisError as error:
        # The email is out, so the dispatcher must still commit its rows as sent.
        logger.warning("A receipt was not stored: Redis failed with %s", type(error).__name__)


def send_reminder_email(user_id: UUID, title: str, body: str, fire_at: datetime) -> None:
    """The caller holds the member's dispatch lock, so no other worker sends at the same time."""
    profile, gateway = db.session.get_one(Profile, user_id), get_gateways().mail
    is_subscribed = profile.email_reminders_enabled and profile.is_email_confirmed
    if not (gateway and profile.email and is_subscribed):
        return
    message_id = build_message_id(profile, fire_at)
    if has_receipt(message_id):
        return
    unsubscribe_url = build_unsubscribe_url(user_id)
    gateway.send(
        MailMessage(
            recipient=profile.email,
            # `shorten` also collapses line breaks, which a header must not contain.
            subject=shorten(f"{title}: {body}", MAX_SUBJECT_LENGTH, placeholder="…"),
            body=MAIL_BODY.format(title=title, body=body, unsubscribe_url=unsubscribe_url),
            headers={
                "List-Unsubscribe": f"<{unsubscribe_url}>",
                "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
            },
            message_id=message_id,
        )
    )
    store_receipt(message_id)
