"""Registration, sign-in and sign-out."""

from apiflask import APIBlueprint

from perkbell.authentication import get_current_session_id, require_member
from perkbell.schemas.auth import LoginInput, RegistrationInput, SessionOutput
from perkbell.services import password_sign_in, sessions

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/register")
@blueprint.input(RegistrationInput, arg_name="body")
@blueprint.output(SessionOutput, status_code=201)
def register_member(body: RegistrationInput) -> SessionOutput:
    return password_sign_in.register_member(body.email, body.password)


@blueprint.post("/login")
@blueprint.input(LoginInput, arg_name="body")
@blueprint.output(SessionOutput)
def sign_in(body: LoginInput) -> SessionOutput:
    return password_sign_in.sign_in_with_password(body.email, body.password)


@blueprint.post("/logout")
@require_member
@blueprint.output({}, status_code=204)
def sign_out() -> None:
    sessions.revoke_session(get_current_session_id())
