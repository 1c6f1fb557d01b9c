import pytest

from dev.factories import MembershipFactory, OrganizationFactory, PrivilegeFactory
from perkbell.models import Membership
from tests.support.clients import get_field_error_codes
from tests.support.database import list_rows, record_queries
from tests.support.editor import get_row, list_changes, patch_row


@pytest.fixture
def organization(app):
    return OrganizationFactory(tiers=["Gold", "Silver"])


def build_renames(**new_name_by_old_name):
    return [{"from": old, "to": new} for old, new in new_name_by_old_name.items()]


def get_tier(membership):
    return list_rows(Membership, id=membership.id)[0].tier


def test_rename_reaches_memberships_and_privileges(editor_client, organization):
    membership = MembershipFactory(organization=organization, tier="Gold")
    privilege = PrivilegeFactory(organization=organization, eligible_tiers=["Gold", "Silver"])

    response = patch_row(editor_client, organization, tierRenames=build_renames(Gold="Elite"))

    row = get_row(editor_client, privilege)
    assert response.json["tiers"] == row["eligibleTiers"] == ["Elite", "Silver"]
    assert (row["version"], get_tier(membership)) == (2, "Elite")
    assert list_changes(editor_client, privilege.id)[0]["fieldNames"] == ["eligibleTiers"]


def test_rename_leaves_other_tiers_and_organizations(editor_client, organization):
    silver_privilege = PrivilegeFactory(organization=organization, eligible_tiers=["Silver"])
    other_organization = OrganizationFactory(tiers=["Gold"])
    other_privilege = PrivilegeFactory(organization=other_organization, eligible_tiers=["Gold"])
    other_membership = MembershipFactory(organization=other_organization, tier="Gold")

    patch_row(editor_client, organization, tierRenames=build_renames(Gold="Elite"))

    assert get_row(editor_client, silver_privilege)["version"] == 1
    assert get_row(editor_client, other_privilege)["eligibleTiers"] == ["Gold"]
    assert get_tier(other_membership) == "Gold"


def test_swap_with_unchanged_tier_list_exchanges_names(editor_client, organization):
    memberships = [
        MembershipFactory(organization=organization, tier=tier) for tier in ("Gold", "Silver")
    ]
    privilege = PrivilegeFactory(organization=organization, eligible_tiers=["Gold"])
    renames = build_renames(Gold="Silver", Silver="Gold")

    response = patch_row(editor_client, organization, tiers=["Gold", "Silver"], tierRenames=renames)

    assert response.json["version"] == 2
    assert [get_tier(membership) for membership in memberships] == ["Silver", "Gold"]
    assert get_row(editor_client, privilege)["eligibleTiers"] == ["Silver"]


@pytest.mark.parametrize(("membership_count", "privilege_count"), [(2, 1), (1, 0), (0, 1)])
def test_removing_tier_in_use_is_refused_with_counts(
    editor_client, organization, membership_count, privilege_count
):
    MembershipFactory.create_batch(membership_count, organization=organization, tier="Gold")
    PrivilegeFactory.create_batch(
        privilege_count, organization=organization, eligible_tiers=["Gold"]
    )

    response = patch_row(editor_client, organization, tiers=["Silver"])

    assert get_field_error_codes(response) == {"tiers": "tier_in_use"}
    assert response.json["fieldErrors"]["tiers"]["params"] == {
        "tier": "Gold",
        "membership_count": membership_count,
        "privilege_count": privilege_count,
    }


def test_unused_tier_can_be_removed(editor_client, organization):
    MembershipFactory(organization=organization, tier="Silver")

    assert patch_row(editor_client, organization, tiers=["Silver"]).json["tiers"] == ["Silver"]


def test_rename_onto_removed_tier_in_use_is_refused(editor_client, organization):
    MembershipFactory(organization=organization, tier="Silver")

    response = patch_row(
        editor_client, organization, tiers=["Silver"], tierRenames=build_renames(Gold="Silver")
    )

    assert get_field_error_codes(response) == {"tiers": "tier_in_use"}


@pytest.mark.parametrize(
    ("renames", "code"),
    [
        (build_renames(Bronze="Elite"), "unknown_tier"),
        (build_renames(Gold="Bronze"), "unknown_tier"),
        (build_renames(Gold="Elite", Silver="Elite"), "duplicate_rename"),
        (build_renames(Gold="Elite") + build_renames(Gold="Silver"), "duplicate_rename"),
    ],
)
def test_inconsistent_renames_are_refused(editor_client, organization, renames, code):
    response = patch_row(
        editor_client, organization, tiers=["Elite", "Silver"], tierRenames=renames
    )

    assert get_field_error_codes(response) == {"tierRenames": code}


def test_rename_query_count_does_not_grow_with_privileges(editor_client):
    query_counts = []
    for privilege_count in (1, 5):
        organization = OrganizationFactory(tiers=["Gold"])
        PrivilegeFactory.create_batch(
            privilege_count, organization=organization, eligible_tiers=["Gold"]
        )
        with record_queries() as statements:
            patch_row(editor_client, organization, tierRenames=build_renames(Gold="Elite"))
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]
