"""The organizations that a member has added."""

from uuid import UUID

from apiflask import APIBlueprint

from perkbell.authentication import get_current_profile, require_member
from perkbell.models import Membership
from perkbell.schemas.memberships import (
    MembershipInput,
    MembershipListOutput,
    MembershipOutput,
    MembershipUpdateInput,
)
from perkbell.services import memberships

blueprint = APIBlueprint("memberships", __name__, url_prefix="/memberships")


@blueprint.get("")
@require_member
@blueprint.output(MembershipListOutput)
def list_memberships() -> MembershipListOutput:
    items = memberships.list_memberships(get_current_profile().id)
    return MembershipListOutput.model_validate({"items": items})


@blueprint.post("")
@require_member
@blueprint.input(MembershipInput, arg_name="body")
@blueprint.output(MembershipOutput, status_code=201)
def create_membership(body: MembershipInput) -> Membership:
    return memberships.create_membership(get_current_profile(), body)


@blueprint.patch("/<uuid:membership_id>")
@require_member
@blueprint.input(MembershipUpdateInput, arg_name="body")
@blueprint.output(MembershipOutput)
def update_membership(membership_id: UUID, body: MembershipUpdateInput) -> Membership:
    return memberships.update_membership(get_current_profile(), membership_id, body)


@blueprint.delete("/<uuid:membership_id>")
@require_member
@blueprint.output({}, status_code=204)
def delete_membership(membership_id: UUID) -> None:
    memberships.delete_membership(get_current_profile(), membership_id)
