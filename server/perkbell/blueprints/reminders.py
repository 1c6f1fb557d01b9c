"""A member's reminder schedule, inbox and calendar file."""

from apiflask import APIBlueprint
from apiflask.schemas import FileSchema
from flask import Response

from perkbell.authentication import get_current_profile, require_member
from perkbell.schemas.base import PageQuery
from perkbell.schemas.reminders import (
    InstallationInput,
    ReminderHistoryOutput,
    ReminderScheduleOutput,
)
from perkbell.services.reminders import calendar_file, history, installations, schedule

blueprint = APIBlueprint("reminders", __name__, url_prefix="/reminders")


@blueprint.get("")
@require_member
@blueprint.output(ReminderScheduleOutput)
def list_reminders() -> ReminderScheduleOutput:
    items = schedule.compute_member_schedule(get_current_profile())
    return ReminderScheduleOutput.model_validate({"items": items})


@blueprint.get("/history")
@require_member
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(ReminderHistoryOutput)
def list_history(query: PageQuery) -> ReminderHistoryOutput:
    return history.list_history(get_current_profile().id, query.cursor)


@blueprint.get("/calendar")
@require_member
@blueprint.output(FileSchema(), content_type="text/calendar")
def get_calendar() -> Response:
    return Response(
        calendar_file.build_calendar_file(get_current_profile()),
        mimetype="text/calendar",
        headers={"Content-Disposition": "attachment; filename=perkbell-deadlines.ics"},
    )


@blueprint.put("/installation")
@require_member
@blueprint.input(InstallationInput, arg_name="body")
@blueprint.output({}, status_code=204)
def register_installation(body: InstallationInput) -> None:
    installations.register_installation(get_current_profile(), body.token)
