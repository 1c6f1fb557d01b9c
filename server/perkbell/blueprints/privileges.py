"""Privileges beyond the member's own organizations."""

from uuid import UUID

from apiflask import APIBlueprint

from perkbell.authentication import require_member
from perkbell.models import Privilege
from perkbell.schemas.catalog import PrivilegeDetailOutput
from perkbell.services import privileges

blueprint = APIBlueprint("privileges", __name__, url_prefix="/privileges")


@blueprint.get("/<uuid:privilege_id>")
@require_member
@blueprint.output(PrivilegeDetailOutput)
def get_privilege(privilege_id: UUID) -> Privilege:
    return privileges.load_privilege(privilege_id)
