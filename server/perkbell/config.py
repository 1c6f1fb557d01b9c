"""Settings, read from environment variables of the same name in upper case."""

import hmac
from pathlib import Path
from typing import Annotated, Any

from jwt import Key
from limits import parse_many
from pydantic import AfterValidator, Field, ValidationError, ValidationInfo, field_validator
from pydantic_settings import BaseSettings
from sqlalchemy import make_url

MAX_JSON_BODY_BYTES = 256_000
CONNECT_TIMEOUT_SECONDS = 2


def validate_rate_limit(value: str) -> str:
    parse_many(value)
    return value


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]


class Settings(BaseSettings):
    database_url: str
    redis_url: str
    jwt_secret_key: str = Field(min_length=32)

    public_url: str | None = None
    redis_key_prefix: str = "perkbell"
    upload_directory: Path = Path("uploads")
    trusted_proxy_count: int = Field(default=0, ge=0)

    sms_gateway_url: str | None = None
    mail_default_sender: str | None = None
    mail_server: str | None = None
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: str | None = None

    rate_limit_sign_in_per_account: RateLimit = "10 per 15 minutes"
    rate_limit_sign_in_per_address: RateLimit = "100 per 15 minutes"
    rate_limit_code_per_account: RateLimit = "5 per hour; 20 per day"
    rate_limit_code_per_address: RateLimit = "30 per hour"
    rate_limit_feedback_per_account: RateLimit = "20 per day"

    @field_validator("mail_server")
    @classmethod
    def require_mail_settings(cls, value: str | None, info: ValidationInfo) -> str | None:
        """Every email needs a sender, and a reminder email needs an unsubscribe link."""
        names = [name for name in ("mail_default_sender", "public_url") if not info.data.get(name)]
        if value and names:
            raise ValueError(f"also requires {' and '.join(name.upper() for name in names)}")
        return value


def load_settings() -> Settings:
    """Read the environment, or exit with one line per missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None


def build_flask_config(settings: Settings) -> dict[str, Any]:
    """Return every setting under its upper-case name, plus the keys that the extensions read."""
    return {
        **{name.upper(): value for name, value in settings.model_dump().items()},
        "UPLOAD_DIRECTORY": settings.upload_directory.resolve(),
        "MAX_CONTENT_LENGTH": MAX_JSON_BODY_BYTES,
        "SQLALCHEMY_DATABASE_URI": make_url(settings.database_url).set(
            drivername="postgresql+psycopg"
        ),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            # Bound parameters hold emails, phones and coordinates, which must stay out of logs.
            "hide_parameters": True,
            "connect_args": {
                "connect_timeout": CONNECT_TIMEOUT_SECONDS,
                "options": "-c timezone=UTC",
            },
        },
        "JWT_SECRET_KEY": Key.load(settings.jwt_secret_key, "HS256"),
        # A token is valid for as long as the session row that it names.
        "JWT_ACCESS_TOKEN_EXPIRES": False,
        "JWT_ENCODE_NBF": False,
        # Derived, so that a keyed hash can never equal the signature of a token.
        "KEYED_HASH_KEY": hmac.digest(settings.jwt_secret_key.encode(), b"keyed-hash", "sha256"),
        "RATELIMIT_STORAGE_URI": settings.redis_url,
        "RATELIMIT_STORAGE_OPTIONS": {
            "key_prefix": f"{settings.redis_key_prefix}:limits",
            "socket_connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "socket_timeout": CONNECT_TIMEOUT_SECONDS,
        },
    }
