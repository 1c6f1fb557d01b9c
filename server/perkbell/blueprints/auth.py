"""Registration, sign-in, password reset and sign-out."""

from apiflask import APIBlueprint

from perkbell import rate_limits
from perkbell.authentication import get_current_session_id, require_member
from perkbell.gateways.interfaces import get_gateways
from perkbell.models.account import CodePurpose
from perkbell.rate_limits import clear_account_limit, enforce_rate_limits
from perkbell.schemas.auth import (
    AuthMethodsOutput,
    CodeRequestOutput,
    LoginInput,
    PasswordResetInput,
    PasswordResetRequestInput,
    PhoneCodeInput,
    PhoneCodeRequestOutput,
    PhoneInput,
    RegistrationInput,
    SessionOutput,
)
from perkbell.services import (
    password_changes,
    password_sign_in,
    phone_sign_in,
    sessions,
    verification_codes,
)

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


@blueprint.get("/methods")
@blueprint.output(AuthMethodsOutput)
def get_methods() -> AuthMethodsOutput:
    gateways = get_gateways()
    return AuthMethodsOutput(
        password=True,
        phone=gateways.sms is not None,
        password_reset=gateways.mail is not None,
        email_reminders=gateways.mail is not None,
    )


@blueprint.post("/register")
@blueprint.input(RegistrationInput, arg_name="body")
@blueprint.output(SessionOutput, status_code=201)
def register_member(body: RegistrationInput) -> SessionOutput:
    enforce_rate_limits(rate_limits.REGISTRATION, body.email)
    return password_sign_in.register_member(body.email, body.password)


@blueprint.post("/login")
@blueprint.input(LoginInput, arg_name="body")
@blueprint.output(SessionOutput)
def sign_in(body: LoginInput) -> SessionOutput:
    enforce_rate_limits(rate_limits.SIGN_IN, body.email)
    session = password_sign_in.sign_in_with_password(body.email, body.password)
    clear_account_limit(rate_limits.SIGN_IN, body.email)
    return session


@blueprint.post("/code/request")
@blueprint.input(PhoneInput, arg_name="body")
@blueprint.output(PhoneCodeRequestOutput)
def request_phone_code(body: PhoneInput) -> PhoneCodeRequestOutput:
    enforce_rate_limits(rate_limits.CODE_REQUEST, body.phone)
    return phone_sign_in.request_phone_code(body.phone)


@blueprint.post("/code/verify")
@blueprint.input(PhoneCodeInput, arg_name="body")
@blueprint.output(SessionOutput)
def verify_phone_code(body: PhoneCodeInput) -> SessionOutput:
    enforce_rate_limits(rate_limits.CODE_ATTEMPT, body.phone)
    return phone_sign_in.sign_in_with_code(body.phone, body.code)


@blueprint.post("/password-reset/request")
@blueprint.input(PasswordResetRequestInput, arg_name="body")
@blueprint.output(CodeRequestOutput)
def request_password_reset(body: PasswordResetRequestInput) -> CodeRequestOutput:
    enforce_rate_limits(rate_limits.CODE_REQUEST, body.email)
    return verification_codes.request_code(CodePurpose.PASSWORD_RESET, body.email)


@blueprint.post("/password-reset/confirm")
@blueprint.input(PasswordResetInput, arg_name="body")
@blueprint.output(SessionOutput)
def confirm_password_reset(body: PasswordResetInput) -> SessionOutput:
    enforce_rate_limits(rate_limits.CODE_ATTEMPT, body.email)
    return password_changes.reset_password(body)


@blueprint.post("/logout")
@require_member
@blueprint.output({}, status_code=204)
def sign_out() -> None:
    sessions.revoke_session(get_current_session_id())
