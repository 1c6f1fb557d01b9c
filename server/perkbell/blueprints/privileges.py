"""Privileges beyond the member's own organizations."""

from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from perkbell.authentication import get_current_profile, require_member
from perkbell.models import Privilege
from perkbell.schemas.catalog import PrivilegeDetailOutput
from perkbell.schemas.privileges import PrivilegePageOutput, PrivilegeSearchQuery
from perkbell.services import privileges

blueprint = APIBlueprint("privileges", __name__, url_prefix="/privileges")


@blueprint.get("")
@require_member
@blueprint.input(PrivilegeSearchQuery, location="query", arg_name="query")
@blueprint.output(PrivilegePageOutput)
def search_privileges(query: PrivilegeSearchQuery) -> Response:
    page = privileges.search_privileges(get_current_profile(), query)
    return Response(page.model_dump_json(by_alias=True), mimetype="application/json")


@blueprint.get("/<uuid:privilege_id>")
@require_member
@blueprint.output(PrivilegeDetailOutput)
def get_privilege(privilege_id: UUID) -> Privilege:
    return privileges.load_privilege(privilege_id)
