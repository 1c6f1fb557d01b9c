from datetime import timedelta

import pytest

from dev.factories import MembershipFactory, OrganizationFactory, PrivilegeFactory
from perkbell.clock import get_today
from tests.support.clients import get_field_error_codes
from tests.support.database import record_queries


def list_titles(client, **query):
    return [item["title"] for item in client.get("/privileges", query_string=query).json["items"]]


def test_privilege_is_listed_with_its_organization(client):
    privilege = PrivilegeFactory()

    [item] = client.get("/privileges").json["items"]

    assert item == client.get(f"/privileges/{privilege.id}").json
    assert item["organization"]["name"] == privilege.organization.name


def test_only_organizations_of_this_member_are_excluded(client, member):
    MembershipFactory(profile=member, organization=PrivilegeFactory().organization)
    MembershipFactory(organization=PrivilegeFactory(title="Not added").organization)

    assert list_titles(client) == ["Not added"]


def test_drafts_and_archived_rows_are_excluded(client):
    PrivilegeFactory(status="draft")
    PrivilegeFactory(status="archived")
    PrivilegeFactory(organization__status="archived")

    assert list_titles(client) == []


def test_ended_privileges_are_excluded(client):
    today = get_today("UTC")
    PrivilegeFactory(title="Ends today", valid_to=today)
    PrivilegeFactory(title="Ended", valid_to=today - timedelta(days=1))
    PrivilegeFactory(title="Window ends today", valid_from=today - timedelta(days=6), window_days=7)
    PrivilegeFactory(title="Window ended", valid_from=today - timedelta(days=7), window_days=7)
    PrivilegeFactory(title="Window renews", renew_period="monthly", window_days=1)

    assert list_titles(client) == ["Ends today", "Window ends today", "Window renews"]


def test_category_filters_the_list(client):
    PrivilegeFactory(title="Lounge", category="travel")
    PrivilegeFactory(title="Lunch", category="food")

    assert list_titles(client, category="travel") == ["Lounge"]


@pytest.mark.parametrize("query_text", ["BIKE", "helmet", "decathlon", "decathlon bike", "10%"])
def test_search_covers_title_rules_and_organization_name(client, query_text):
    PrivilegeFactory(
        title="Bike rental", rule_summary=["10% off a helmet"], organization__name="Décathlon"
    )
    PrivilegeFactory(title="100 free miles", organization__name="Tern Air")

    assert list_titles(client, q=query_text) == ["Bike rental"]


def test_cursor_continues_after_the_first_page(client):
    organization = OrganizationFactory()
    for index in range(31):
        PrivilegeFactory(organization=organization, title=f"Offer {index:02}")

    cursor = client.get("/privileges").json["nextCursor"]

    assert list_titles(client, cursor=cursor) == ["Offer 30"]


def test_query_count_does_not_grow_with_rows(client):
    PrivilegeFactory.create_batch(5)

    with record_queries() as statements:
        assert len(list_titles(client)) == 5

    assert len(statements) == 2


def test_unknown_category_is_422(client):
    assert get_field_error_codes(client.get("/privileges?category=pets")) == {"category": "enum"}
