import pytest

from dev.factories import (
    BranchFactory,
    MembershipFactory,
    OrganizationFactory,
    PrivilegeFactory,
    ProfileFactory,
)
from tests.support.clients import create_signed_in_client, get_field_error_codes
from tests.support.editor import patch_row, post_row


@pytest.fixture
def organization(member):
    """An organization that `member` has added."""
    organization = OrganizationFactory(tiers=["Gold"])
    MembershipFactory(profile=member, organization=organization, tier="Gold")
    return organization


@pytest.fixture
def honolulu_client(app, time_machine):
    """An editor for whom it is 31 March, while it is 1 April in UTC and in Auckland."""
    time_machine.move_to("2030-04-01T03:00:00Z", tick=False)
    return create_signed_in_client(ProfileFactory(role="editor", time_zone="Pacific/Honolulu"))


def sync_organizations(client, cursor=""):
    return client.get("/catalog", query_string={"since": cursor}).json["organizations"]


def test_published_rows_reach_member_catalog(editor_client, client, organization):
    cursor = client.get("/catalog").json["cursor"]
    campaign = post_row(editor_client, "campaigns", organization, status="published").json
    privilege = post_row(
        editor_client,
        "privileges",
        organization,
        status="published",
        campaignId=campaign["id"],
        eligibleTiers=["Gold"],
    ).json

    [synced] = sync_organizations(client, cursor)

    assert [item["id"] for item in synced["campaigns"]] == [campaign["id"]]
    assert [item["id"] for item in synced["privileges"]] == [privilege["id"]]


def test_new_rows_are_drafts_that_member_does_not_see(editor_client, client, organization):
    post_row(editor_client, "campaigns", organization)
    post_row(editor_client, "privileges", organization)

    [synced] = sync_organizations(client)

    assert (synced["campaigns"], synced["privileges"]) == ([], [])


def test_archived_privilege_reaches_member_catalog(editor_client, client, organization):
    privilege = PrivilegeFactory(organization=organization)
    cursor = client.get("/catalog").json["cursor"]

    patch_row(editor_client, privilege, status="archived")

    assert sync_organizations(client, cursor)[0]["privileges"][0]["status"] == "archived"


def test_branch_edit_is_visible_without_catalog_sync(editor_client, client, organization):
    branch = BranchFactory(organization=organization)
    privilege_ids = [str(PrivilegeFactory(organization=organization).id)]
    cursor = client.get("/catalog").json["cursor"]

    patch_row(editor_client, branch, hasAllPrivileges=False, privilegeIds=privilege_ids)

    [item] = client.get(f"/organizations/{organization.id}/branches").json["items"]
    assert item["privilegeIds"] == privilege_ids
    assert sync_organizations(client, cursor) == []


def test_date_from_honolulu_is_same_date_in_auckland(honolulu_client):
    member, organization = ProfileFactory(time_zone="Pacific/Auckland"), OrganizationFactory()
    MembershipFactory(profile=member, organization=organization)

    post_row(honolulu_client, "privileges", organization, status="published", validTo="2030-03-31")

    [synced] = sync_organizations(create_signed_in_client(member))
    assert synced["privileges"][0]["validTo"] == "2030-03-31"


def test_publishing_sets_time_and_editor_local_verification_date(honolulu_client):
    row = patch_row(honolulu_client, PrivilegeFactory(status="draft"), status="published").json

    assert (row["publishedAt"], row["verificationDate"]) == ("2030-04-01T03:00:00Z", "2030-03-31")


def test_publishing_keeps_given_verification_date(editor_client):
    row = post_row(editor_client, "privileges", status="published", verificationDate="2020-05-01")

    assert row.json["verificationDate"] == "2020-05-01"


def test_restoring_keeps_first_publication_time(editor_client):
    privilege = PrivilegeFactory()
    archived = patch_row(editor_client, privilege, status="archived").json

    restored = patch_row(editor_client, privilege, version=2, status="published").json

    assert restored["publishedAt"] == archived["publishedAt"]


@pytest.mark.parametrize("status", ["published", "archived"])
def test_once_published_privilege_cannot_return_to_draft(editor_client, status):
    response = patch_row(editor_client, PrivilegeFactory(status=status), status="draft")

    assert get_field_error_codes(response) == {"status": "already_published"}


def test_never_published_archived_privilege_can_return_to_draft(editor_client):
    privilege = PrivilegeFactory(status="archived", published_at=None)

    row = patch_row(editor_client, privilege, status="draft").json

    assert (row["status"], row["publishedAt"]) == ("draft", None)
