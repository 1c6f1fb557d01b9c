"""A member's flags and usage events for each privilege."""

from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from perkbell.authentication import get_current_profile, require_member
from perkbell.schemas.states import StateInput, StateListOutput, StateOutput
from perkbell.services import state_updates, states

blueprint = APIBlueprint("states", __name__, url_prefix="/states")


@blueprint.get("")
@require_member
@blueprint.output(StateListOutput)
def list_states() -> Response:
    # `output` would convert the model to dictionaries first, which is slow for a year of events.
    body = states.list_states(get_current_profile()).model_dump_json(by_alias=True)
    return Response(body, mimetype="application/json")


@blueprint.put("/<uuid:privilege_id>")
@require_member
@blueprint.input(StateInput, arg_name="body")
@blueprint.output(StateOutput)
def update_state(privilege_id: UUID, body: StateInput) -> StateOutput:
    return state_updates.update_state(get_current_profile(), privilege_id, body)
