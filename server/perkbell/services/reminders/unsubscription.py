"""The link in a reminder email that turns these emails off."""

import hmac
from uuid import UUID

from flask import current_app

from perkbell.extensions import db
from perkbell.models import Profile
from perkbell.services.changes import begin_member_change, commit_member_change
from perkbell.services.keyed_hashes import compute_keyed_hash


def create_unsubscribe_token(user_id: str) -> str:
    return f"{user_id}.{compute_keyed_hash(f'unsubscribe:{user_id}')}"


def build_unsubscribe_url(user_id: UUID) -> str:
    public_url = current_app.config["PUBLIC_URL"].rstrip("/")
    return f"{public_url}/unsubscribe?token={create_unsubscribe_token(str(user_id))}"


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
