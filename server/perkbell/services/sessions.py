"""Revocable sessions. A token's `jti` claim is the ID of its session row."""

from datetime import timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token
from sqlalchemy import bindparam, delete, exists, select, update

from perkbell.clock import get_now
from perkbell.errors import UnauthorizedError
from perkbell.extensions import db
from perkbell.models import AuthSession, DeletionRequest, Profile
from perkbell.schemas.auth import SessionOutput
from perkbell.schemas.profile import ProfileOutput
from perkbell.services.live_updates import close_session_sockets

SESSION_IDLE_TIMEOUT = timedelta(days=180)
LAST_USE_WRITE_INTERVAL = timedelta(days=1)

SELECT_SESSION_PROFILE = (
    select(Profile, AuthSession.last_used_at)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("session_id"), Profile.disabled_at.is_(None))
)
DELETE_MEMBER_SESSIONS = (
    delete(AuthSession)
    .where(
        AuthSession.user_id == bindparam("user_id"),
        AuthSession.id.is_distinct_from(bindparam("kept_session_id")),
    )
    .returning(AuthSession.id)
)


def create_session(profile: Profile) -> SessionOutput:
    session = AuthSession(user_id=profile.id)
    db.session.add(session)
    db.session.commit()
    token = create_access_token(profile.auth_uid, additional_claims={"jti": str(session.id)})
    return SessionOutput(token=token, profile=ProfileOutput.model_validate(profile))


def build_ended_session_error(user_id: UUID) -> UnauthorizedError:
    if db.session.scalar(select(exists().where(DeletionRequest.user_id == user_id))):
        return UnauthorizedError("account_deleted", "The account has been deleted.")
    return UnauthorizedError("session_ended", "The session was revoked or has expired.")


def load_session_profile(session_id: UUID, user_id: UUID) -> Profile:
    row = db.session.execute(SELECT_SESSION_PROFILE, {"session_id": session_id}).one_or_none()
    now = get_now()
    if row is None or now - row.last_used_at > SESSION_IDLE_TIMEOUT:
        raise build_ended_session_error(user_id)
    profile, last_used_at = row
    if now - last_used_at > LAST_USE_WRITE_INTERVAL:
        db.session.execute(
            update(AuthSession).where(AuthSession.id == session_id).values(last_used_at=now)
        )
        db.session.commit()
    return profile


def delete_member_sessions(user_id: UUID, kept_session_id: UUID | None = None) -> list[UUID]:
    """Return the deleted IDs. The caller commits, then passes them to `close_session_sockets`."""
    parameters = {"user_id": user_id, "kept_session_id": kept_session_id}
    return list(db.session.scalars(DELETE_MEMBER_SESSIONS, parameters))


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == session_id))
    db.session.commit()
    close_session_sockets([session_id])
