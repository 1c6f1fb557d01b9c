"""Which privileges make a branch match."""

from datetime import date, timedelta

import pytest
import time_machine

from dev.factories import (
    MembershipFactory,
    PrivilegeFactory,
    ProfileFactory,
)
from perkbell.clock import get_now, get_today
from perkbell.services.changes import commit_catalog_change
from tests.support.clients import create_signed_in_client
from tests.support.nearby import create_branch, list_distances, record_usage, search_nearby


@pytest.mark.parametrize(
    "attributes",
    [
        {"channels": ["online"]},
        {"status": "draft"},
        {"status": "archived"},
        {"eligible_tiers": ["Gold"]},
        {"valid_to": date(2021, 1, 1)},
        {"valid_from": date(2199, 1, 1)},
        {"renew_period": "yearly", "renew_anchor": "birth_date"},
        {"renew_anchor": "membership_start_date", "window_days": 90},
    ],
    ids=str,
)
def test_branch_without_available_in_store_privilege_is_omitted(client, organization, attributes):
    PrivilegeFactory(organization=organization, **attributes)
    create_branch(organization)

    body = search_nearby(client).json

    assert (body["items"], body["totalCount"], body["nearestDistanceKm"]) == ([], 0, None)


def test_archived_branch_and_branch_of_other_organization_are_omitted(client, privilege):
    create_branch(privilege.organization, status="archived")
    create_branch(PrivilegeFactory().organization)

    assert list_distances(client) == []


def test_branch_with_privilege_list_matches_only_listed_available_ones(client, privilege):
    organization = privilege.organization
    PrivilegeFactory(organization=organization)
    archived_privilege = PrivilegeFactory(organization=organization, status="archived")
    for listed_ids in ([privilege.id, archived_privilege.id], [archived_privilege.id], []):
        create_branch(organization, has_all_privileges=False, privilege_ids=listed_ids)

    items = search_nearby(client).json["items"]

    assert [item["privilegeIds"] for item in items] == [[str(privilege.id)]]


def test_hidden_privilege_does_not_match(client, organization, privilege):
    create_branch(organization)
    client.put(f"/states/{privilege.id}", json={"dismissed": True})

    assert list_distances(client) == []


@pytest.mark.parametrize("renew_anchor", ["valid_from", "membership_start_date"])
@pytest.mark.parametrize(
    ("event", "expected_distances"),
    [
        ({"amount": 1000}, []),
        ({}, []),
        ({"amount": 999}, [0.8]),
        ({"isReverted": True}, [0.8]),
        ({"usageDate": "2022-01-01"}, [0.8]),
    ],
    ids=str,
)
def test_credit_matches_until_spent_in_current_period(
    client, organization, renew_anchor, event, expected_distances
):
    credit = PrivilegeFactory(
        organization=organization,
        renew_period="monthly",
        renew_anchor=renew_anchor,
        is_credit=True,
        value_amount=1000,
    )
    create_branch(organization)
    record_usage(client, credit, **event)

    assert list_distances(client) == expected_distances


def test_use_on_first_day_of_period_counts(client, organization):
    privilege = PrivilegeFactory(
        organization=organization, valid_from=get_today("UTC"), uses_per_period=1
    )
    create_branch(organization)
    record_usage(client, privilege)

    assert list_distances(client) == []


def test_usage_of_one_member_does_not_affect_another(client, organization, privilege):
    create_branch(organization)
    other_member = ProfileFactory()
    MembershipFactory(profile=other_member, organization=organization, tier="Silver")
    record_usage(client, privilege)

    assert list_distances(client) == []
    assert list_distances(create_signed_in_client(other_member)) == [0.8]


def test_catalog_change_applies_to_next_request(client, organization, privilege):
    create_branch(organization)
    assert list_distances(client) == [0.8]

    organization.status = "archived"
    commit_catalog_change(organization)

    assert list_distances(client) == []


def test_tier_change_applies_to_next_request(client, organization):
    PrivilegeFactory(organization=organization, eligible_tiers=["Gold"])
    create_branch(organization)
    assert list_distances(client) == []

    [membership] = client.get("/memberships").json["items"]
    client.patch(f"/memberships/{membership['id']}", json={"tier": "Gold"})

    assert list_distances(client) == [0.8]


def test_privilege_stops_matching_on_the_day_after_it_ends(client, organization):
    PrivilegeFactory(organization=organization, valid_to=get_today("UTC"))
    create_branch(organization)
    assert list_distances(client) == [0.8]

    with time_machine.travel(get_now() + timedelta(days=1)):
        assert list_distances(client) == []
