"""Bodies of the routes that take passwords and codes."""

from typing import Annotated

import phonenumbers
from pydantic import AfterValidator, EmailStr, StringConstraints, ValidationInfo
from pydantic_core import PydanticCustomError

from perkbell.schemas.base import InputModel, OutputModel
from perkbell.schemas.profile import ProfileOutput


def normalize_email(value: str) -> str:
    """Refuse a local part that SMTP cannot carry, since no reset code could reach it."""
    if not value.rpartition("@")[0].isascii():
        raise ValueError("The part before the @-sign must be ASCII.")
    return value.lower()


def normalize_phone(value: str, info: ValidationInfo) -> str:
    """Return `value` in E.164. Without a country code it is a number of the `region` field."""
    error = PydanticCustomError("invalid_phone", "The value is not a complete phone number.")
    try:
        number = phonenumbers.parse(value, info.data.get("region"))
    except phonenumbers.NumberParseException:
        raise error from None
    # Only the length is checked: a list of assigned ranges would refuse newly issued numbers.
    result = phonenumbers.is_possible_number_with_reason(number)
    if result != phonenumbers.ValidationResult.IS_POSSIBLE:
        raise error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


Phone = Annotated[str, StringConstraints(max_length=40), AfterValidator(normalize_phone)]
Region = Annotated[str, StringConstraints(max_length=3, to_upper=True)]
Code = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]
Email = Annotated[EmailStr, AfterValidator(normalize_email)]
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


class PhoneInput(InputModel):
    # Declared first, since `normalize_phone` reads it.
    region: Region | None = None
    phone: Phone


class PhoneCodeInput(PhoneInput):
    code: Code


class PasswordResetRequestInput(InputModel):
    email: Email


class PasswordResetInput(PasswordResetRequestInput):
    code: Code
    password: NewPassword


class PasswordChangeInput(InputModel):
    current_password: Password
    new_password: NewPassword


class EmailConfirmationInput(InputModel):
    code: Code


class AuthMethodsOutput(OutputModel):
    password: bool
    phone: bool
    password_reset: bool
    email_reminders: bool


class CodeRequestOutput(OutputModel):
    resend_after_seconds: int
    expires_in_seconds: int


class PhoneCodeRequestOutput(CodeRequestOutput):
    phone: str


class SessionOutput(OutputModel):
    token: str
    profile: ProfileOutput
