"""Reads the cells that only a privilege has, and combines those that depend on each other."""

import re
from typing import NamedTuple

from perkbell.domain.enums import Category, Channel, RenewAnchor, RenewPeriod
from perkbell.errors import InvalidFieldError
from perkbell.services.catalog_rules import validate_eligible_tiers
from perkbell.services.imports.choices import (
    ALL_KEYWORDS,
    ITEM_SEPARATORS,
    parse_choice,
    parse_list,
)
from perkbell.services.imports.errors import InvalidCellError, quote_value
from perkbell.services.imports.fields import ImportContext, Values, fold_keyword, fold_name
from perkbell.services.imports.numbers import convert_to_major_units, convert_to_minor_units


class Renewal(NamedTuple):
    period: RenewPeriod
    interval: int = 1


CATEGORIES = {category: category.value for category in Category} | {
    Category.FOOD: "food,dining,food and drink,food & drink,restaurants",
    Category.TRANSPORTATION: "transportation,transport",
    Category.SPORTS: "sports,sport,fitness",
    Category.SHOPPING: "shopping,retail",
}
CHANNELS = {Channel.ONLINE: "online,web,app", Channel.IN_STORE: "in store,store,in person"}
RENEW_ANCHORS = {
    RenewAnchor.VALID_FROM: "valid from,start date",
    RenewAnchor.MEMBERSHIP_START_DATE: "membership start date,membership start,anniversary",
    RenewAnchor.BIRTH_DATE: "birthday,birth date",
}
RENEWALS = {
    Renewal(RenewPeriod.NONE): "never,none,no,once",
    Renewal(RenewPeriod.WEEKLY): "weekly,week,every week",
    Renewal(RenewPeriod.MONTHLY): "monthly,month,every month",
    Renewal(RenewPeriod.MONTHLY, 3): "quarterly,quarter,every quarter",
    Renewal(RenewPeriod.MONTHLY, 6): "half-yearly,semiannual,semiannually",
    Renewal(RenewPeriod.YEARLY): "yearly,year,every year,annual,annually",
}
WEEKDAYS = {
    1: "Mon,Monday,1",
    2: "Tue,Tues,Tuesday,2",
    3: "Wed,Wednesday,3",
    4: "Thu,Thur,Thurs,Thursday,4",
    5: "Fri,Friday,5",
    6: "Sat,Saturday,6",
    7: "Sun,Sunday,7",
}
WEEKDAY_RANGES = {"weekdays": "Mon-Fri", "weekend": "Sat-Sun", "weekends": "Sat-Sun"}


def find_tier(name: str, tiers: list[str]) -> str:
    """Correct the case and spacing of `name`. An unknown name is left for the reference check."""
    if name in tiers:
        return name
    return next((tier for tier in tiers if fold_name(tier) == fold_name(name)), name)


def parse_tiers(text: str, context: ImportContext) -> list[str]:
    known_tiers = context.organization.tiers
    tiers = [find_tier(name, known_tiers) for name in parse_list(text, ITEM_SEPARATORS)]
    try:
        validate_eligible_tiers(context.organization, tiers)
    except InvalidFieldError:
        if fold_keyword(text) in ALL_KEYWORDS:
            return []
        raise InvalidCellError(
            f"{quote_value(text)} names a tier that this organization does not have. "
            f"Its tiers: {', '.join(known_tiers) or 'none'}."
        ) from None
    return tiers


def parse_channels(text: str, _context: ImportContext) -> list[Channel]:
    if fold_keyword(text) in ("both", "all"):
        return list(Channel)
    names = parse_list(re.sub(r"[&/+]|\b(and|or)\b", ",", text.lower()), ITEM_SEPARATORS)
    return [parse_choice(name, CHANNELS) for name in names]


def parse_weekdays(text: str, _context: ImportContext) -> list[int]:
    if fold_keyword(text) in ALL_KEYWORDS:
        return []
    weekdays = []
    for item in parse_list(text.lower(), ITEM_SEPARATORS):
        names = re.split(r"[-\u2013]| to ", WEEKDAY_RANGES.get(item, item), maxsplit=1)
        first, last = parse_choice(names[0], WEEKDAYS), parse_choice(names[-1], WEEKDAYS)
        weekdays += [(first + offset - 1) % 7 + 1 for offset in range((last - first) % 7 + 1)]
    return weekdays


def parse_renewal(text: str, _context: ImportContext) -> Renewal:
    if match := re.fullmatch(r"(?:every )?(\d{1,3}) (week|month|year)s?", fold_name(text)):
        return Renewal(RenewPeriod(f"{match[2]}ly"), int(match[1]))
    return parse_choice(text, RENEWALS)


def resolve_renewal(cell_values: Values) -> Values:
    if "renew_period" not in cell_values:
        return {}
    renewal = cell_values["renew_period"] or Renewal(RenewPeriod.NONE)
    interval = cell_values.get("renew_interval")
    if renewal.interval != 1 and interval not in (None, 1, renewal.interval):
        message = f"An interval of {interval} contradicts how often the privilege renews."
        raise InvalidCellError(message, "renew_interval")
    if renewal.interval != 1 or interval is None:
        interval = renewal.interval
    return {"renew_period": renewal.period, "renew_interval": interval}


def resolve_value(cell_values: Values, stored_values: Values) -> Values:
    if "value_amount" not in cell_values:
        return {}
    money = cell_values["value_amount"]
    if money is None:
        # A sheet often repeats its currency on the rows that have no value.
        return {"value_amount": None, "currency": None}
    currency = cell_values.get("currency") or money.currency or stored_values.get("currency")
    if currency is None:
        raise InvalidCellError("The value needs a currency, such as USD.", "value_amount")
    if money.currency not in (None, currency):
        message = f"The value is in {money.currency}, but the currency is {quote_value(currency)}."
        raise InvalidCellError(message, "value_amount")
    return {"value_amount": convert_to_minor_units(money.amount, currency), "currency": currency}


def resolve_values(cell_values: Values, stored_values: Values) -> Values:
    return cell_values | resolve_renewal(cell_values) | resolve_value(cell_values, stored_values)


def get_cell_values(values: Values) -> Values:
    amount = values["value_amount"]
    return values | {
        "renew_period": Renewal(values["renew_period"]),
        "value_amount": amount and convert_to_major_units(amount, values["currency"]),
    }
