import pytest

from dev.factories import CampaignFactory, MembershipFactory, OrganizationFactory, PrivilegeFactory
from perkbell.services.changes import begin_catalog_change, commit_catalog_change


@pytest.fixture
def organization(member):
    organization = OrganizationFactory()
    MembershipFactory(profile=member, organization=organization)
    return organization


def sync_catalog(client, cursor=""):
    return client.get("/catalog", query_string={"since": cursor}).json


def list_titles(catalog, key):
    return [row["title"] for organization in catalog["organizations"] for row in organization[key]]


def test_catalog_covers_only_the_organizations_of_the_member(client, organization):
    OrganizationFactory()

    assert sync_catalog(client)["organizationIds"] == [str(organization.id)]


def test_catalog_has_archived_privileges_and_no_drafts(client, organization):
    PrivilegeFactory(organization=organization, title="Archived", status="archived")
    PrivilegeFactory(organization=organization, title="Draft", status="draft")
    PrivilegeFactory(
        organization=organization, title="Archived draft", status="archived", published_at=None
    )

    assert list_titles(sync_catalog(client), "privileges") == ["Archived"]


def test_catalog_has_only_published_campaigns(client, organization):
    for status in ("draft", "published", "archived"):
        CampaignFactory(organization=organization, title=status, status=status)

    assert list_titles(sync_catalog(client), "campaigns") == ["published"]


def test_unchanged_organization_is_not_sent_again(client, organization):
    cursor = sync_catalog(client)["cursor"]

    assert sync_catalog(client, cursor)["organizations"] == []


def test_edit_that_commits_after_a_sync_arrives_in_the_next_one(client, organization):
    privilege = PrivilegeFactory(organization=organization, title="Before")
    begin_catalog_change(organization.id)
    privilege.title = "After"
    cursor = sync_catalog(client)["cursor"]

    commit_catalog_change(organization)

    assert list_titles(sync_catalog(client, cursor), "privileges") == ["After"]


def test_membership_added_on_another_phone_brings_its_organization(client, member):
    privilege = PrivilegeFactory()
    cursor = sync_catalog(client)["cursor"]

    MembershipFactory(profile=member, organization=privilege.organization)

    assert list_titles(sync_catalog(client, cursor), "privileges") == [privilege.title]


def test_archived_organization_arrives_with_its_status(client, organization):
    cursor = sync_catalog(client)["cursor"]

    begin_catalog_change(organization.id).status = "archived"
    commit_catalog_change(organization)

    assert sync_catalog(client, cursor)["organizations"][0]["status"] == "archived"


def test_unrecognized_cursor_gets_the_whole_catalog(client, organization):
    assert len(sync_catalog(client, "unrecognized")["organizations"]) == 1
