"""Bodies of the /auth routes."""

from typing import Annotated

from pydantic import AfterValidator, EmailStr, StringConstraints

from perkbell.schemas.base import InputModel, OutputModel
from perkbell.schemas.profile import ProfileOutput

Email = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, StringConstraints(strip_whitespace=False, min_length=1, max_length=128)]
NewPassword = Annotated[
    str, StringConstraints(strip_whitespace=False, min_length=8, max_length=128)
]


class RegistrationInput(InputModel):
    email: Email
    password: NewPassword


class LoginInput(InputModel):
    email: Email
    password: Password


class SessionOutput(OutputModel):
    token: str
    profile: ProfileOutput
