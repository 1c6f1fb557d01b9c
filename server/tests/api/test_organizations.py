from datetime import date

import pytest

from dev.factories import BranchFactory, OrganizationFactory, PrivilegeFactory
from perkbell.services.listing import PAGE_SIZE


def list_names(client, path, **query):
    return [item["name"] for item in client.get(path, query_string=query).json["items"]]


@pytest.mark.parametrize(
    ("query_text", "name"),
    [
        ("decathlon", "Décathlon"),
        ("munchen", "Stadtwerke München"),
        ("MÜNCHEN stadt", "Stadtwerke München"),
        ("orsted", "Ørsted"),
    ],
)
def test_search_ignores_case_accents_and_word_order(client, query_text, name):
    OrganizationFactory(name=name)
    OrganizationFactory(name="Another")

    assert list_names(client, "/organizations", q=query_text) == [name]


@pytest.mark.parametrize("query_text", ["%", "_", "\\"])
def test_search_treats_pattern_characters_as_text(client, query_text):
    OrganizationFactory(name=f"100{query_text} Club")
    OrganizationFactory(name="Another")

    assert list_names(client, "/organizations", q=query_text) == [f"100{query_text} Club"]


def test_search_filters_by_type(client):
    OrganizationFactory(name="Insurer", type="insurer")
    OrganizationFactory(name="Bank", type="bank")

    assert list_names(client, "/organizations", type="insurer") == ["Insurer"]


def test_search_omits_archived_organizations(client):
    OrganizationFactory(status="archived")

    assert list_names(client, "/organizations") == []


def test_search_counts_published_privileges_that_have_not_ended(client):
    organization = PrivilegeFactory().organization
    PrivilegeFactory(organization=organization, status="draft")
    PrivilegeFactory(organization=organization, valid_to=date(2021, 1, 1))

    assert client.get("/organizations").json["items"][0]["privilegeCount"] == 1


def test_pages_cover_rows_with_equal_names_once(client):
    organizations = OrganizationFactory.create_batch(PAGE_SIZE + 1, name="Same")

    first_page = client.get("/organizations").json
    last_page = client.get(f"/organizations?cursor={first_page['nextCursor']}").json

    listed_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert listed_ids == sorted(str(organization.id) for organization in organizations)
    assert last_page["nextCursor"] is None


def test_branches_of_a_privilege_are_those_where_it_is_valid(client):
    privilege = PrivilegeFactory()
    organization = privilege.organization
    BranchFactory(organization=organization, name="All")
    BranchFactory(organization=organization, name="Archived", status="archived")
    BranchFactory(organization=organization, name="None", has_all_privileges=False)
    BranchFactory(
        organization=organization,
        name="Listed",
        has_all_privileges=False,
        privilege_ids=[privilege.id],
    )

    path = f"/organizations/{organization.id}/branches"
    assert list_names(client, path, privilegeId=privilege.id) == ["All", "Listed"]


def test_online_privilege_has_no_branches(client):
    privilege = PrivilegeFactory(channels=["online"])
    BranchFactory(organization=privilege.organization)

    path = f"/organizations/{privilege.org_id}/branches"
    assert list_names(client, path, privilegeId=privilege.id) == []


def test_draft_privilege_is_not_found(client):
    assert client.get(f"/privileges/{PrivilegeFactory(status='draft').id}").status_code == 404
