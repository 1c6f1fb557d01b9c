"""The signed-in member's own account."""

from apiflask import APIBlueprint

from perkbell import rate_limits
from perkbell.authentication import get_current_profile, get_current_session_id, require_member
from perkbell.models import DeletionRequest, Profile
from perkbell.models.account import CodePurpose
from perkbell.rate_limits import enforce_rate_limits
from perkbell.schemas.auth import CodeRequestOutput, EmailConfirmationInput, PasswordChangeInput
from perkbell.schemas.export import ExportOutput
from perkbell.schemas.profile import DeletionRequestOutput, ProfileOutput, ProfileUpdateInput
from perkbell.services import (
    account_deletion,
    account_export,
    password_changes,
    profiles,
    verification_codes,
)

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


@blueprint.post("/password")
@require_member
@blueprint.input(PasswordChangeInput, arg_name="body")
@blueprint.output({}, status_code=204)
def change_password(body: PasswordChangeInput) -> None:
    profile = get_current_profile()
    enforce_rate_limits(rate_limits.PASSWORD_CHANGE, profile.auth_uid)
    password_changes.change_password(profile, get_current_session_id(), body)


@blueprint.post("/email-confirmation/request")
@require_member
@blueprint.output(CodeRequestOutput)
def request_email_confirmation() -> CodeRequestOutput:
    email = profiles.get_email(get_current_profile())
    enforce_rate_limits(rate_limits.CODE_REQUEST, email)
    return verification_codes.request_code(CodePurpose.EMAIL_CONFIRMATION, email)


@blueprint.post("/email-confirmation/confirm")
@require_member
@blueprint.input(EmailConfirmationInput, arg_name="body")
@blueprint.output(ProfileOutput)
def confirm_email(body: EmailConfirmationInput) -> Profile:
    profile = get_current_profile()
    enforce_rate_limits(rate_limits.CODE_ATTEMPT, profile.auth_uid)
    return profiles.confirm_email(profile, body.code)


@blueprint.get("/export")
@require_member
@blueprint.output(ExportOutput)
def export_data() -> ExportOutput:
    return account_export.export_member_data(get_current_profile())


@blueprint.post("/deletion")
@require_member
@blueprint.output(DeletionRequestOutput, status_code=202)
def request_deletion() -> DeletionRequest:
    return account_deletion.request_deletion(get_current_profile())
