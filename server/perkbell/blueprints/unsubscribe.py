"""The unsubscribe link of reminder emails. Its token stands in for a session."""

from typing import Any

from apiflask import APIBlueprint
from flask import Response, render_template

from perkbell.models import Profile
from perkbell.schemas.reminders import UnsubscribeQuery
from perkbell.services.reminders import unsubscription

blueprint = APIBlueprint("unsubscribe", __name__, url_prefix="/unsubscribe")

HTML_CONTENT = {"text/html": {"schema": {"type": "string"}}}
PAGE_RESPONSES: dict[Any, Any] = {
    200: {"description": "The state of the subscription", "content": HTML_CONTENT},
    404: {"description": "The token is invalid", "content": HTML_CONTENT},
}


def render_page(profile: Profile | None) -> Response:
    return Response(render_template("unsubscribe.html", profile=profile), 200 if profile else 404)


@blueprint.get("")
@blueprint.input(UnsubscribeQuery, location="query", arg_name="query")
@blueprint.doc(responses=PAGE_RESPONSES)
def show_confirmation(query: UnsubscribeQuery) -> Response:
    """Changes nothing, because mail scanners open every link."""
    return render_page(unsubscription.find_token_profile(query.token))


@blueprint.post("")
@blueprint.input(UnsubscribeQuery, location="query", arg_name="query")
@blueprint.doc(responses=PAGE_RESPONSES)
def unsubscribe_member(query: UnsubscribeQuery) -> Response:
    profile = unsubscription.find_token_profile(query.token)
    if profile:
        unsubscription.disable_email_reminders(profile)
    return render_page(profile)
