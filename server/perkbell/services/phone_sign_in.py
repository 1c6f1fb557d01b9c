"""Sign-in with a code that is sent to a phone."""

from sqlalchemy.dialects.postgresql import insert

from perkbell.extensions import db
from perkbell.models import Profile
from perkbell.models.account import CodePurpose
from perkbell.schemas.auth import PhoneCodeRequestOutput, SessionOutput
from perkbell.services.sessions import create_session
from perkbell.services.verification_codes import consume_code, request_code


def request_phone_code(phone: str) -> PhoneCodeRequestOutput:
    code_request = request_code(CodePurpose.PHONE_SIGN_IN, phone)
    return PhoneCodeRequestOutput(phone=phone, **code_request.model_dump())


def sign_in_with_code(phone: str, code: str) -> SessionOutput:
    """Create the profile at the first sign-in."""
    consume_code(CodePurpose.PHONE_SIGN_IN, phone, code)
    # The update changes nothing. It returns the existing row, locked against a deletion.
    profile = db.session.scalars(
        insert(Profile)
        .values(phone=phone)
        .on_conflict_do_update(index_elements=[Profile.phone], set_={"phone": phone})
        .returning(Profile)
    ).one()
    return create_session(profile)
