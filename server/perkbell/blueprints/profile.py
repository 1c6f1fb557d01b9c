"""The signed-in member's own account."""

from apiflask import APIBlueprint

from perkbell.authentication import get_current_profile, require_member
from perkbell.models import Profile
from perkbell.schemas.profile import ProfileOutput, ProfileUpdateInput
from perkbell.services import profiles

blueprint = APIBlueprint("profile", __name__, url_prefix="/me")


@blueprint.get("")
@require_member
@blueprint.output(ProfileOutput)
def get_profile() -> Profile:
    return get_current_profile()


@blueprint.patch("")
@require_member
@blueprint.input(ProfileUpdateInput, arg_name="body")
@blueprint.output(ProfileOutput)
def update_profile(body: ProfileUpdateInput) -> Profile:
    return profiles.update_profile(get_current_profile(), body)
