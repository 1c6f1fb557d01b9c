"""Replaces a password, given an emailed code or the current password."""

from uuid import UUID

from sqlalchemy import update

from perkbell.errors import InvalidFieldError
from perkbell.extensions import db
from perkbell.models import Profile
from perkbell.models.account import CodePurpose
from perkbell.schemas.auth import PasswordChangeInput, PasswordResetInput, SessionOutput
from perkbell.services.live_updates import close_session_sockets
from perkbell.services.password_sign_in import lock_profile_with_password
from perkbell.services.passwords import hash_password
from perkbell.services.profiles import get_email
from perkbell.services.sessions import create_session, delete_member_sessions
from perkbell.services.verification_codes import consume_code


def reset_password(body: PasswordResetInput) -> SessionOutput:
    """Return a new session and revoke all others. The code also proves the email."""
    consume_code(CodePurpose.PASSWORD_RESET, body.email, body.code)
    profile = db.session.scalar(
        update(Profile)
        .where(Profile.email == body.email)
        .values(password_hash=hash_password(body.password), is_email_confirmed=True)
        .returning(Profile)
    )
    if profile is None:
        raise InvalidFieldError("code", "expired_code", "The code's account has been deleted.")
    session_ids = delete_member_sessions(profile.id)
    session = create_session(profile)
    close_session_sockets(session_ids)
    return session


def change_password(profile: Profile, session_id: UUID, body: PasswordChangeInput) -> None:
    """Revoke every session but `session_id`."""
    email = get_email(profile)
    # Return the connection that authenticated the request for as long as the hash takes.
    db.session.commit()
    password_hash = hash_password(body.new_password)
    if lock_profile_with_password(email, body.current_password) is not profile:
        raise InvalidFieldError("currentPassword", "wrong_password", "currentPassword is wrong.")
    profile.password_hash = password_hash
    session_ids = delete_member_sessions(profile.id, kept_session_id=session_id)
    db.session.commit()
    close_session_sockets(session_ids)
