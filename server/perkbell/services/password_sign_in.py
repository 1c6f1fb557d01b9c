"""Registration and sign-in with an email and a password."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from perkbell.errors import ConflictError, UnauthorizedError
from perkbell.extensions import db
from perkbell.models import Profile
from perkbell.schemas.auth import SessionOutput
from perkbell.services.passwords import hash_password, verify_password
from perkbell.services.sessions import create_session


def register_member(email: str, password: str) -> SessionOutput:
    profile = db.session.scalar(
        insert(Profile)
        .values(email=email, password_hash=hash_password(password))
        .on_conflict_do_nothing(index_elements=[Profile.email])
        .returning(Profile)
    )
    if profile is None:
        raise ConflictError("email_taken", "An account with this email exists.")
    return create_session(profile)


def sign_in_with_password(email: str, password: str) -> SessionOutput:
    profile = db.session.scalar(select(Profile).where(Profile.email == email))
    is_valid = verify_password(profile.password_hash if profile else None, password)
    if profile is None or not is_valid:
        raise UnauthorizedError("invalid_credentials", "The email or the password is wrong.")
    return create_session(profile)
