"""Members' reports about privileges and suggestions of organizations."""

from uuid import UUID

from perkbell.clock import get_now
from perkbell.errors import NotFoundError
from perkbell.extensions import db
from perkbell.models import Feedback, Profile
from perkbell.models.editorial import FeedbackKind
from perkbell.schemas.feedback import ReportInput, SuggestionInput
from perkbell.services.changes import begin_member_change, commit_member_change
from perkbell.services.privileges import load_privilege


def save_feedback(profile: Profile, feedback: Feedback) -> Feedback:
    begin_member_change(profile)
    feedback.user_id = profile.id
    db.session.add(feedback)
    commit_member_change(profile, [], feedback.privilege_id)
    return feedback


def create_report(profile: Profile, privilege_id: UUID, body: ReportInput) -> Feedback:
    privilege = load_privilege(privilege_id)
    report = Feedback(kind=body.kind, privilege_id=privilege.id, comment=body.comment)
    return save_feedback(profile, report)


def create_suggestion(profile: Profile, body: SuggestionInput) -> Feedback:
    suggestion = Feedback(
        kind=FeedbackKind.MISSING_ORGANIZATION, organization_name=body.name, comment=body.comment
    )
    return save_feedback(profile, suggestion)


def resolve_feedback(feedback_id: UUID) -> None:
    """Resolving a row again keeps the first time."""
    feedback = db.session.get(Feedback, feedback_id, with_for_update=True)
    if feedback is None:
        raise NotFoundError("Feedback")
    feedback.resolved_at = feedback.resolved_at or get_now()
    db.session.commit()
