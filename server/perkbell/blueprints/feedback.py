"""Members' reports and the editors' review list."""

from uuid import UUID

from apiflask import APIBlueprint
from flask import current_app

from perkbell.authentication import get_current_profile, require_editor, require_member
from perkbell.clock import get_today
from perkbell.extensions import limiter
from perkbell.models import Feedback
from perkbell.schemas.feedback import (
    FeedbackOutput,
    ReportInput,
    ReviewPageOutput,
    ReviewQuery,
    SuggestionInput,
)
from perkbell.services import feedback, review

blueprint = APIBlueprint("feedback", __name__)

limit_feedback_rate = limiter.shared_limit(
    lambda: current_app.config["RATE_LIMIT_FEEDBACK_PER_ACCOUNT"],
    scope="feedback",
    key_func=lambda: str(get_current_profile().id),
)


@blueprint.post("/privileges/<uuid:privilege_id>/reports")
@require_member
@blueprint.input(ReportInput, arg_name="body")
@blueprint.output(FeedbackOutput, status_code=201)
@limit_feedback_rate
def create_report(privilege_id: UUID, body: ReportInput) -> Feedback:
    return feedback.create_report(get_current_profile(), privilege_id, body)


@blueprint.post("/organization-suggestions")
@require_member
@blueprint.input(SuggestionInput, arg_name="body")
@blueprint.output(FeedbackOutput, status_code=201)
@limit_feedback_rate
def create_suggestion(body: SuggestionInput) -> Feedback:
    return feedback.create_suggestion(get_current_profile(), body)


@blueprint.get("/editor/review")
@require_editor
@blueprint.input(ReviewQuery, location="query", arg_name="query")
@blueprint.output(ReviewPageOutput)
def list_review_items(query: ReviewQuery) -> ReviewPageOutput:
    return review.list_review_items(query, get_today(get_current_profile().time_zone))


@blueprint.post("/editor/feedback/<uuid:feedback_id>/resolution")
@require_editor
@blueprint.output({}, status_code=204)
def resolve_feedback(feedback_id: UUID) -> None:
    feedback.resolve_feedback(feedback_id)
