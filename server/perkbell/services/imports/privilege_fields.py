"""The columns of a privilege file."""

from collections.abc import Mapping
from typing import Any

from perkbell.models import Privilege
from perkbell.schemas.editor import PrivilegeInput
from perkbell.services.imports import privilege_cells as cells
from perkbell.services.imports.choices import (
    BOOLEANS,
    ITEM_SEPARATORS,
    LINE_SEPARATORS,
    format_choice,
    format_list,
    parse_choice,
    parse_list,
)
from perkbell.services.imports.dates import parse_date
from perkbell.services.imports.fields import ID_FIELD, ImportField, ImportKind, fold_name
from perkbell.services.imports.numbers import parse_currency, parse_integer, parse_money


def create_choice_field(
    attribute: str, label: str, spellings_by_value: Mapping[Any, str], aliases: str = ""
) -> ImportField:
    return ImportField(
        attribute,
        label,
        lambda text, _context: parse_choice(text, spellings_by_value),
        lambda value, _context: format_choice(value, spellings_by_value),
        aliases,
    )


def create_date_field(
    attribute: str, label: str, aliases: str, required: bool = False
) -> ImportField:
    return ImportField(
        attribute,
        label,
        lambda text, context: parse_date(text, context.date_order),
        aliases=aliases,
        required=required,
        is_date=True,
    )


def create_integer_field(attribute: str, label: str, aliases: str) -> ImportField:
    return ImportField(
        attribute, label, lambda text, _context: parse_integer(text), aliases=aliases
    )


FIELDS = [
    ID_FIELD,
    ImportField(
        "title", "Title", aliases="privilege,benefit,offer,offer title,name,perk", required=True
    ),
    create_date_field(
        "valid_from", "Valid from", "start date,starts,start,from,starts at", required=True
    ),
    create_date_field(
        "valid_to", "Valid to", "valid until,end date,ends,end,to,until,expires,expiry,expiry date"
    ),
    ImportField(
        "redeem_url", "Offer link", aliases="offer url,url,link,website,page", required=True
    ),
    create_choice_field("category", "Category", cells.CATEGORIES),
    ImportField(
        "rule_summary",
        "Rules",
        lambda text, _context: parse_list(text, LINE_SEPARATORS),
        lambda rules, _context: format_list(rules, LINE_SEPARATORS),
        aliases="rule,summary",
        part_aliases=tuple(f"rule {number}" for number in range(1, 10)),
        separator="\n",
    ),
    ImportField(
        "terms", "Terms", aliases="terms and conditions,terms & conditions,conditions,full terms"
    ),
    ImportField(
        "eligible_tiers",
        "Tiers",
        cells.parse_tiers,
        lambda tiers, _context: format_list(tiers, ITEM_SEPARATORS),
        aliases="tier",
    ),
    ImportField(
        "channels",
        "Channels",
        cells.parse_channels,
        lambda items, _context: ", ".join(format_choice(item, cells.CHANNELS) for item in items),
        aliases="channel",
    ),
    ImportField(
        "campaign_id",
        "Campaign",
        lambda text, context: context.campaigns.find_id(text),
        lambda campaign_id, context: context.campaigns.get_name(campaign_id),
    ),
    ImportField(
        "renew_period",
        "Renews",
        cells.parse_renewal,
        lambda renewal, _context: format_choice(renewal, cells.RENEWALS),
        aliases="renewal,renewal period,frequency",
    ),
    create_integer_field("renew_interval", "Renewal interval", "interval"),
    create_choice_field("renew_anchor", "Counted from", cells.RENEW_ANCHORS, "anchor"),
    create_integer_field("window_days", "Window in days", "window"),
    create_integer_field("uses_per_period", "Uses per period", "uses,max uses"),
    ImportField(
        "value_amount", "Value", lambda text, _context: parse_money(text), aliases="amount"
    ),
    ImportField("currency", "Currency", lambda text, _context: parse_currency(text)),
    create_choice_field("is_credit", "Credit", BOOLEANS),
    ImportField(
        "valid_weekdays",
        "Weekdays",
        cells.parse_weekdays,
        lambda days, _context: ", ".join(format_choice(day, cells.WEEKDAYS) for day in days),
        aliases="valid days",
    ),
    ImportField("promo_code", "Promo code", aliases="coupon code,coupon,voucher code"),
    create_choice_field("requires_enrollment", "Requires enrollment", BOOLEANS, "enrollment"),
    create_date_field("verification_date", "Checked on", "verified on,verified,last checked"),
]

PRIVILEGE_KIND = ImportKind(
    noun="privilege",
    model=Privilege,
    input_model=PrivilegeInput,
    fields=FIELDS,
    get_match_key=lambda values: f"{fold_name(values['title'])}\n{values['valid_from']}",
    match_key_description="title and start date",
    resolve_values=cells.resolve_values,
    get_cell_values=cells.get_cell_values,
)
