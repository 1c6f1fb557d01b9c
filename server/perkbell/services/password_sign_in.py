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


def lock_profile_with_password(email: str, password: str) -> Profile | None:
    """Return the locked profile if `password` is its password, also after the slow comparison."""
    password_hash = db.session.scalar(select(Profile.password_hash).where(Profile.email == email))
    # Return the connection to the pool for as long as the hash takes.
    db.session.commit()
    if not verify_password(password_hash, password):
        return None
    # A concurrent reset either commits first, so that the hash differs, or waits for this lock
    # and then revokes the caller's session.
    return db.session.scalar(
        select(Profile)
        .where(Profile.email == email, Profile.password_hash == password_hash)
        .with_for_update(key_share=True)
    )


def sign_in_with_password(email: str, password: str) -> SessionOutput:
    profile = lock_profile_with_password(email, password)
    if profile is None:
        raise UnauthorizedError("invalid_credentials", "The email or the password is wrong.")
    return create_session(profile)
