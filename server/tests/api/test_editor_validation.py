from uuid import uuid4

import pytest

from dev.factories import CampaignFactory, OrganizationFactory, PrivilegeFactory
from tests.support.clients import get_field_error_codes
from tests.support.editor import (
    CHILD_RESOURCES,
    FACTORY_BY_RESOURCE,
    REQUIRED_FIELDS_BY_RESOURCE,
    get_row,
    patch_row,
    post_row,
)

PATTERN = "string_pattern_mismatch"
TOO_LONG = "string_too_long"
TOO_SHORT = "string_too_short"
ABOVE_MAXIMUM = "less_than_equal"
BELOW_MINIMUM = "greater_than_equal"

INVALID_CASES = [
    ("organizations", {"name": " "}, "name", TOO_SHORT),
    ("organizations", {"name": "x" * 81}, "name", TOO_LONG),
    ("organizations", {"name": None}, "name", "string_type"),
    ("organizations", {"name": "a\0b"}, "name", "nul_character"),
    ("organizations", {"type": "club"}, "type", "enum"),
    ("organizations", {"description": "x" * 2001}, "description", TOO_LONG),
    ("organizations", {"websiteUrl": "http://bank.example"}, "websiteUrl", PATTERN),
    ("organizations", {"logoUrl": "https://bank.example/a.png"}, "logoUrl", PATTERN),
    ("organizations", {"logoUrl": "/logos/../a.png"}, "logoUrl", PATTERN),
    ("organizations", {"brandColor": "navy"}, "brandColor", PATTERN),
    ("organizations", {"brandColor": "#777777"}, "brandColor", "low_contrast"),
    ("organizations", {"tiers": ["Gold", "gold"]}, "tiers", "duplicate_tier"),
    ("organizations", {"tiers": [""]}, "tiers.0", TOO_SHORT),
    ("organizations", {"tiers": [str(index) for index in range(21)]}, "tiers", "too_long"),
    ("organizations", {"status": "draft"}, "status", "literal_error"),
    ("campaigns", {"title": "ab"}, "title", TOO_SHORT),
    ("campaigns", {"title": "x" * 81}, "title", TOO_LONG),
    ("campaigns", {"pageUrl": "http://bank.example"}, "pageUrl", PATTERN),
    ("campaigns", {"endsAt": "2019-12-31"}, "endsAt", "date_order"),
    ("privileges", {"title": " ab "}, "title", TOO_SHORT),
    ("privileges", {"title": "x" * 81}, "title", TOO_LONG),
    ("privileges", {"category": "pets"}, "category", "enum"),
    ("privileges", {"ruleSummary": ["rule"] * 7}, "ruleSummary", "too_long"),
    ("privileges", {"ruleSummary": ["rule", "x" * 121]}, "ruleSummary.1", TOO_LONG),
    ("privileges", {"terms": "x" * 20_001}, "terms", TOO_LONG),
    ("privileges", {"channels": []}, "channels", "too_short"),
    ("privileges", {"channels": ["phone"]}, "channels.0", "enum"),
    ("privileges", {"validTo": "2019-12-31"}, "validTo", "date_order"),
    ("privileges", {"validTo": "9999-12-31"}, "validTo", "year_out_of_range"),
    ("privileges", {"renewInterval": 0}, "renewInterval", BELOW_MINIMUM),
    ("privileges", {"renewInterval": 101}, "renewInterval", ABOVE_MAXIMUM),
    ("privileges", {"renewAnchor": "birth_date"}, "renewAnchor", "birth_date_requires_yearly"),
    ("privileges", {"windowDays": 0}, "windowDays", BELOW_MINIMUM),
    ("privileges", {"windowDays": 3661}, "windowDays", ABOVE_MAXIMUM),
    ("privileges", {"usesPerPeriod": 0}, "usesPerPeriod", BELOW_MINIMUM),
    ("privileges", {"usesPerPeriod": 1001}, "usesPerPeriod", ABOVE_MAXIMUM),
    ("privileges", {"valueAmount": 0}, "valueAmount", "greater_than"),
    ("privileges", {"valueAmount": 2**31}, "valueAmount", ABOVE_MAXIMUM),
    ("privileges", {"valueAmount": 500}, "currency", "value_requires_currency"),
    ("privileges", {"currency": "USD"}, "valueAmount", "currency_requires_value"),
    ("privileges", {"currency": "ABC"}, "currency", "unknown_currency"),
    ("privileges", {"isCredit": True}, "valueAmount", "credit_requires_value"),
    ("privileges", {"validWeekdays": [0]}, "validWeekdays.0", BELOW_MINIMUM),
    ("privileges", {"validWeekdays": [8]}, "validWeekdays.0", ABOVE_MAXIMUM),
    ("privileges", {"promoCode": "x" * 41}, "promoCode", TOO_LONG),
    ("privileges", {"verificationDate": "2199-01-01"}, "verificationDate", "date_in_future"),
    ("privileges", {"redeemUrl": "http://bank.example"}, "redeemUrl", PATTERN),
    ("privileges", {"redeemUrl": "https://"}, "redeemUrl", PATTERN),
    ("privileges", {"redeemUrl": "https:///offers"}, "redeemUrl", PATTERN),
    ("privileges", {"redeemUrl": "https://bank.example@other.example"}, "redeemUrl", PATTERN),
    ("privileges", {"redeemUrl": "https://:443/"}, "redeemUrl", "invalid_url"),
    ("privileges", {"eligibleTiers": ["Gold"]}, "eligibleTiers", "unknown_tier"),
    ("privileges", {"campaignId": str(uuid4())}, "campaignId", "unknown_reference"),
    ("privileges", {"publishedAt": "2020-01-01T00:00:00Z"}, "publishedAt", "extra_forbidden"),
    ("branches", {"name": ""}, "name", TOO_SHORT),
    ("branches", {"address": "x" * 301}, "address", TOO_LONG),
    ("branches", {"lat": 90.01}, "lat", ABOVE_MAXIMUM),
    ("branches", {"lat": -90.01}, "lat", BELOW_MINIMUM),
    ("branches", {"lon": 180.01}, "lon", ABOVE_MAXIMUM),
    ("branches", {"lon": -180.01}, "lon", BELOW_MINIMUM),
    ("branches", {"status": "draft"}, "status", "literal_error"),
    ("branches", {"privilegeIds": [str(uuid4())]}, "privilegeIds", "unknown_reference"),
]
BOUNDARY_CASES = [
    ("organizations", {"logoUrl": "/logos/3fa9.png", "brandColor": "#767676"}),
    ("campaigns", {"title": "abc", "endsAt": "2020-03-01"}),
    ("privileges", {"title": "é" * 80, "ruleSummary": ["x" * 120] * 6, "terms": "x" * 20_000}),
    ("privileges", {"validTo": "2020-03-01", "redeemUrl": "https://bänk.example:8443/@a?b=c#d"}),
    ("privileges", {"renewAnchor": "birth_date", "renewPeriod": "yearly", "windowDays": 14}),
    ("privileges", {"isCredit": True, "valueAmount": 2_000_000_000, "currency": "JPY"}),
    ("branches", {"lat": -90, "lon": 180}),
]


@pytest.mark.parametrize(("resource", "fields", "field", "code"), INVALID_CASES)
def test_create_with_invalid_field_is_refused(editor_client, resource, fields, field, code):
    assert get_field_error_codes(post_row(editor_client, resource, **fields)) == {field: code}


@pytest.mark.parametrize(("resource", "fields", "field", "code"), INVALID_CASES)
def test_update_with_invalid_field_is_refused(editor_client, resource, fields, field, code):
    row = FACTORY_BY_RESOURCE[resource]()

    assert get_field_error_codes(patch_row(editor_client, row, **fields)) == {field: code}


@pytest.mark.parametrize(("resource", "fields"), BOUNDARY_CASES)
def test_values_at_limits_are_stored(editor_client, resource, fields):
    row_id = post_row(editor_client, resource, **fields).json["id"]

    assert editor_client.get(f"/editor/{resource}/{row_id}").json.items() >= fields.items()


@pytest.mark.parametrize("resource", CHILD_RESOURCES)
def test_empty_body_names_each_required_field(editor_client, resource):
    codes = get_field_error_codes(editor_client.post(f"/editor/{resource}", json={}))

    assert codes == dict.fromkeys(["orgId", *REQUIRED_FIELDS_BY_RESOURCE[resource]], "missing")


def test_update_is_validated_against_stored_fields(editor_client):
    privilege = PrivilegeFactory(is_credit=True, value_amount=1000)

    response = patch_row(editor_client, privilege, valueAmount=None, currency=None)

    assert get_field_error_codes(response) == {"valueAmount": "credit_requires_value"}
    assert get_row(editor_client, privilege)["valueAmount"] == 1000


def test_repeated_list_items_are_stored_once(editor_client):
    response = post_row(editor_client, "privileges", validWeekdays=[6, 7, 6])

    assert response.json["validWeekdays"] == [6, 7]


@pytest.mark.parametrize("resource", CHILD_RESOURCES)
def test_unknown_organization_is_refused(editor_client, resource):
    response = post_row(editor_client, resource, orgId=str(uuid4()))

    assert get_field_error_codes(response) == {"orgId": "unknown_reference"}


@pytest.mark.parametrize("resource", CHILD_RESOURCES)
def test_move_to_another_organization_is_refused(editor_client, resource):
    row = FACTORY_BY_RESOURCE[resource]()

    response = patch_row(editor_client, row, orgId=str(OrganizationFactory().id))

    assert get_field_error_codes(response) == {"orgId": "immutable"}


def test_campaign_of_another_organization_is_refused(editor_client):
    response = post_row(editor_client, "privileges", campaignId=str(CampaignFactory().id))

    assert get_field_error_codes(response) == {"campaignId": "unknown_reference"}


def test_privilege_of_another_organization_is_refused(editor_client):
    own_privilege = PrivilegeFactory()
    privilege_ids = [str(own_privilege.id), str(PrivilegeFactory().id)]

    response = post_row(
        editor_client, "branches", own_privilege.organization, privilegeIds=privilege_ids
    )

    assert get_field_error_codes(response) == {"privilegeIds": "unknown_reference"}


@pytest.mark.parametrize("schema_name", ["PrivilegeCreateInput", "PrivilegeUpdateInput"])
def test_openapi_document_has_field_limits(app, schema_name):
    properties = app.spec["components"]["schemas"][schema_name]["properties"]

    assert properties["title"] == {"type": "string", "minLength": 3, "maxLength": 80}
    assert properties["ruleSummary"]["maxItems"] == 6
    assert properties["ruleSummary"]["items"]["maxLength"] == 120
    assert properties["redeemUrl"]["pattern"].startswith("^https://")
    assert properties["renewInterval"]["minimum"] == 1
