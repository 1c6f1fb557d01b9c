"""Deletes a member's account and data."""

from uuid import UUID

from sqlalchemy import bindparam, delete, select

from perkbell.clock import get_now
from perkbell.extensions import db
from perkbell.models import (
    DeletionRequest,
    Feedback,
    Membership,
    OfferClickEvent,
    Profile,
    Reminder,
    VerificationCode,
)
from perkbell.models.account import DeletionStatus
from perkbell.services.changes import begin_member_change
from perkbell.services.live_updates import close_session_sockets
from perkbell.services.sessions import delete_member_sessions
from perkbell.task_queue import enqueue_task

FINISH_DELETION_TASK = "accounts.finish_deletion"

# One statement, because each costs a round trip. States and usage events cascade from memberships.
DELETE_MEMBER_ROWS = (
    delete(VerificationCode)
    .where(VerificationCode.recipient.in_([bindparam("email"), bindparam("phone")]))
    .add_cte(
        *(
            delete(model).filter_by(user_id=bindparam("user_id")).cte()
            for model in (Membership, Reminder, OfferClickEvent, Feedback)
        )
    )
)


def disable_profile(profile: Profile) -> None:
    """Also clear what identifies the member, which frees the email and the phone at once."""
    profile.disabled_at = get_now()
    profile.email = profile.phone = profile.password_hash = None
    profile.display_name = profile.birth_date = profile.push_token = None
    profile.email_reminders_enabled = False


def request_deletion(profile: Profile) -> DeletionRequest:
    begin_member_change(profile)
    parameters = {"user_id": profile.id, "email": profile.email, "phone": profile.phone}
    db.session.connection().execute(DELETE_MEMBER_ROWS, parameters)
    session_ids = delete_member_sessions(profile.id)
    disable_profile(profile)
    deletion_request = DeletionRequest(user_id=profile.id)
    db.session.add(deletion_request)
    db.session.commit()
    close_session_sockets(session_ids)
    # If the broker is down, the daily sweep finishes the request.
    enqueue_task(FINISH_DELETION_TASK, str(deletion_request.id))
    return deletion_request


def finish_deletion(request_id: UUID) -> None:
    """Delete the disabled profile, and by cascade any row that a running job has added since."""
    deletion_request = db.session.get_one(DeletionRequest, request_id)
    db.session.execute(delete(Profile).where(Profile.id == deletion_request.user_id))
    deletion_request.status = DeletionStatus.DONE
    db.session.commit()


def list_pending_request_ids() -> list[UUID]:
    statement = select(DeletionRequest.id).where(DeletionRequest.status == DeletionStatus.PENDING)
    return list(db.session.scalars(statement))
