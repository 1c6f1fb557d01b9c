"""A member's own settings."""

from perkbell.errors import InvalidFieldError
from perkbell.models import Profile
from perkbell.schemas.profile import ProfileUpdateInput
from perkbell.services.changes import begin_member_change, commit_member_change


def update_profile(profile: Profile, body: ProfileUpdateInput) -> Profile:
    begin_member_change(profile)
    if body.email_reminders_enabled is True and not profile.is_email_confirmed:
        message = "emailRemindersEnabled requires a confirmed email."
        raise InvalidFieldError("emailRemindersEnabled", "email_not_confirmed", message)
    for name, value in body.model_dump().items():
        setattr(profile, name, value)
    commit_member_change(profile, ["profile"])
    return profile
