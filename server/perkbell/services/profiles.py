"""A member's own settings."""

from perkbell.errors import ConflictError, InvalidFieldError
from perkbell.models import Profile
from perkbell.models.account import CodePurpose
from perkbell.schemas.profile import ProfileUpdateInput
from perkbell.services.changes import begin_member_change, commit_member_change
from perkbell.services.verification_codes import consume_code


def get_email(profile: Profile) -> str:
    if profile.email is None:
        raise ConflictError("no_email", "The account signs in by phone and has no email.")
    return profile.email


def confirm_email(profile: Profile, code: str) -> Profile:
    consume_code(CodePurpose.EMAIL_CONFIRMATION, get_email(profile), code)
    begin_member_change(profile)
    profile.is_email_confirmed = True
    commit_member_change(profile, ["profile"])
    return profile


def update_profile(profile: Profile, body: ProfileUpdateInput) -> Profile:
    begin_member_change(profile)
    if body.email_reminders_enabled is True and not profile.is_email_confirmed:
        message = "emailRemindersEnabled requires a confirmed email."
        raise InvalidFieldError("emailRemindersEnabled", "email_not_confirmed", message)
    for name, value in body.model_dump().items():
        setattr(profile, name, value)
    commit_member_change(profile, ["profile"])
    return profile
