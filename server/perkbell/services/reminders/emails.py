"""The day's reminder email, and the link in it that turns these emails off."""

import hmac
from datetime import datetime, timedelta
from textwrap import shorten
from uuid import UUID

from flask import current_app
from redis import RedisError

from perkbell.domain.reminder_times import compute_local_date
from perkbell.extensions import db
from perkbell.gateways.interfaces import DeliveryError, MailMessage, get_gateways
from perkbell.models import Profile
from perkbell.services.changes import begin_member_change, commit_member_change
from perkbell.services.keyed_hashes import compute_keyed_hash
from perkbell.services.reminders.schedule import get_clock_settings
from perkbell.signal_bus import get_signal_bus

MAX_SUBJECT_LENGTH = 120
CLAIM_LIFETIME = timedelta(days=2)
MAIL_BODY = """{title}
{body}

Open Perkbell to see the details.

You get this email because you turned on email reminders. To turn them off:
{unsubscribe_url}
"""


def create_unsubscribe_token(user_id: str) -> str:
    return f"{user_id}.{compute_keyed_hash(f'unsubscribe:{user_id}')}"


def find_token_profile(token: str) -> Profile | None:
    user_id = token.partition(".")[0]
    if not hmac.compare_digest(token.encode(), create_unsubscribe_token(user_id).encode()):
        return None
    profile = db.session.get(Profile, UUID(user_id))
    return profile if profile and profile.disabled_at is None else None


def disable_email_reminders(profile: Profile) -> None:
    begin_member_change(profile)
    profile.email_reminders_enabled = False
    commit_member_change(profile, ["profile"])


def claim_daily_email(profile: Profile, fire_at: datetime) -> bool:
    """Return True once per member and date.

    The claim is in Redis so that it outlives the transaction of a killed dispatcher, whose rows
    are dispatched again: a phone discards a repeated notification, but a mailbox does not.
    """
    local_date = compute_local_date(get_clock_settings(profile), fire_at)
    key_hash = compute_keyed_hash(f"{profile.id}:{local_date}")
    key = f"{current_app.config['REDIS_KEY_PREFIX']}:reminder-email:{key_hash}"
    try:
        return bool(get_signal_bus().redis.set(key, 1, nx=True, ex=CLAIM_LIFETIME))
    except RedisError as error:
        raise DeliveryError(f"The email claim failed with {type(error).__name__}.") from error


def send_reminder_email(user_id: UUID, title: str, body: str, fire_at: datetime) -> None:
    profile, gateway = db.session.get_one(Profile, user_id), get_gateways().mail
    is_subscribed = profile.email_reminders_enabled and profile.is_email_confirmed
    if not (gateway and profile.email and is_subscribed and claim_daily_email(profile, fire_at)):
        return
    public_url = current_app.config["PUBLIC_URL"].rstrip("/")
    unsubscribe_url = f"{public_url}/unsubscribe?token={create_unsubscribe_token(str(user_id))}"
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
        )
    )
