"""Puts the errors of `BranchInput` and `PrivilegeInput` into the editor's words."""

from pydantic_core import ErrorDetails

from perkbell.services.imports.errors import quote_value

LATITUDE_MESSAGE = "{input} is not between \u221290 and 90. Are latitude and longitude swapped?"
LONGITUDE_MESSAGE = "{input} is not between \u2212180 and 180."
HTTPS_MESSAGE = "The link must be a web address that starts with https://"
CURRENCY_MESSAGE = "{value} is not a currency code, such as USD."
MESSAGES_BY_FIELD_AND_CODE = {
    ("lat", "greater_than_equal"): LATITUDE_MESSAGE,
    ("lat", "less_than_equal"): LATITUDE_MESSAGE,
    ("lon", "greater_than_equal"): LONGITUDE_MESSAGE,
    ("lon", "less_than_equal"): LONGITUDE_MESSAGE,
    ("valid_from", "missing"): "The start date is empty.",
    ("redeem_url", "string_pattern_mismatch"): HTTPS_MESSAGE,
    ("currency", "string_pattern_mismatch"): CURRENCY_MESSAGE,
    ("rule_summary", "string_too_long"): "The rule {value} is longer than {max_length} characters.",
    ("value_amount", "less_than_equal"): "The value is too large.",
}
MESSAGES_BY_CODE = {
    "missing": "The {label} is empty.",
    "string_too_short": "The {label} needs at least {min_length} characters.",
    "string_too_long": "The {label} cannot be longer than {max_length} characters.",
    "too_long": "There can be at most {max_length} {label}, not {actual_length}.",
    "greater_than": "The {label} must be more than {gt}.",
    "greater_than_equal": "{input} is less than {ge}.",
    "less_than_equal": "{input} is more than {le}.",
    "invalid_url": HTTPS_MESSAGE,
    "unknown_currency": CURRENCY_MESSAGE,
    "year_out_of_range": "The year must be between {min_year} and {max_year}.",
    "date_in_future": "{input} is in the future.",
    "date_order": "The privilege ends before it starts.",
    "birth_date_requires_yearly": "A privilege that is counted from a birthday must renew yearly.",
    "credit_requires_value": "A credit needs a value.",
    "currency_requires_value": "There is a currency but no value.",
    "value_requires_currency": "The value needs a currency, such as USD.",
}
DEFAULT_MESSAGE = "{value} cannot be used here."


def describe_validation_error(error: ErrorDetails, attribute: str, label: str) -> str:
    template = MESSAGES_BY_FIELD_AND_CODE.get((attribute, error["type"])) or MESSAGES_BY_CODE.get(
        error["type"], DEFAULT_MESSAGE
    )
    return template.format(
        label=label, input=error["input"], value=quote_value(error["input"]), **error.get("ctx", {})
    )
