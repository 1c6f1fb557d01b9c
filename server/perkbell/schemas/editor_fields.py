"""Validated field types of the catalog rows that editors write."""

from functools import cache
from typing import Annotated, Any, Literal

from babel.numbers import list_currencies
from pydantic import AfterValidator, HttpUrl, StringConstraints, ValidationError
from pydantic_core import PydanticCustomError

from perkbell.domain.color import MIN_TEXT_CONTRAST, compute_white_contrast
from perkbell.domain.enums import PublicationStatus

list_currency_codes = cache(list_currencies)


def validate_url_host(value: str) -> str:
    try:
        HttpUrl(value)
    except ValidationError:
        raise PydanticCustomError("invalid_url", "The URL has no valid host or port.") from None
    return value


def validate_currency(value: str) -> str:
    if value not in list_currency_codes():
        raise PydanticCustomError("unknown_currency", "The value is not an ISO 4217 code.")
    return value


def validate_contrast(value: str) -> str:
    red, green, blue = bytes.fromhex(value.removeprefix("#"))
    if compute_white_contrast((red, green, blue)) < MIN_TEXT_CONTRAST:
        raise PydanticCustomError(
            "low_contrast",
            "The contrast ratio with white must be at least {min_ratio}.",
            {"min_ratio": MIN_TEXT_CONTRAST},
        )
    return value


def validate_distinct_tiers(tiers: list[str]) -> list[str]:
    folded_tiers = [tier.casefold() for tier in tiers]
    for tier in tiers:
        if folded_tiers.count(tier.casefold()) > 1:
            raise PydanticCustomError(
                "duplicate_tier", "The tier {tier} is listed more than once.", {"tier": tier}
            )
    return tiers


def remove_duplicates(items: list[Any]) -> list[Any]:
    return list(dict.fromkeys(items))


Deduplicated = AfterValidator(remove_duplicates)
DistinctTiers = AfterValidator(validate_distinct_tiers)
NonDraftStatus = Literal[PublicationStatus.PUBLISHED, PublicationStatus.ARCHIVED]
Title = Annotated[str, StringConstraints(min_length=3, max_length=80)]
OrganizationName = Annotated[str, StringConstraints(min_length=1, max_length=80)]
# "@" is excluded from the authority because https://bank.example@other.example hides its host.
HttpsUrl = Annotated[
    str,
    StringConstraints(max_length=2000, pattern=r"^https://[^\s/?#@\\]+([/?#]\S*)?$"),
    AfterValidator(validate_url_host),
]
CurrencyCode = Annotated[
    str, StringConstraints(pattern=r"^[A-Z]{3}$"), AfterValidator(validate_currency)
]
LogoPath = Annotated[str, StringConstraints(max_length=100, pattern=r"^/logos/[\w-]+\.png$")]
BrandColor = Annotated[
    str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$"), AfterValidator(validate_contrast)
]
