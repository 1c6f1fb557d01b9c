from datetime import date, timedelta
from uuid import uuid4

import pytest
import time_machine

from dev.factories import (
    BranchFactory,
    MembershipFactory,
    OrganizationFactory,
    PrivilegeFactory,
    ProfileFactory,
)
from perkbell.clock import get_now, get_today
from perkbell.extensions import db
from perkbell.schemas.nearby import NearbyOutput
from perkbell.services.changes import commit_catalog_change
from tests.support.clients import create_signed_in_client, get_field_error_codes
from tests.support.database import record_queries

LAT, LON = 45.52, -122.68
KM_PER_DEGREE = 111.195


@pytest.fixture
def organization(member):
    organization = OrganizationFactory(tiers=["Silver", "Gold"])
    MembershipFactory(
        profile=member,
        organization=organization,
        tier="Silver",
        membership_start_date=date(2021, 3, 5),
    )
    return organization


@pytest.fixture
def privilege(organization):
    return PrivilegeFactory(organization=organization, uses_per_period=1)


def create_branch(organization, distance_km=0.8, **attributes):
    lat = LAT + distance_km / KM_PER_DEGREE
    return BranchFactory(organization=organization, lat=lat, lon=LON, **attributes)


def search_nearby(client, **body):
    return client.post("/nearby", json={"lat": LAT, "lon": LON, **body})


def list_distances(client, **body):
    return [item["distanceKm"] for item in search_nearby(client, **body).json["items"]]


def record_usage(client, privilege, **event):
    event = {"id": str(uuid4()), "usageDate": get_today("UTC").isoformat(), **event}
    assert client.put(f"/states/{privilege.id}", json={"usageEvent": event}).status_code == 200


def test_branch_in_radius_is_listed_with_distance_and_privileges(client, organization, privilege):
    branch = create_branch(organization)

    body = search_nearby(client, radiusKm=1).json

    [item] = body["items"]
    assert (item["id"], item["distanceKm"]) == (str(branch.id), 0.8)
    assert item["privilegeIds"] == [str(privilege.id)]
    assert (body["totalCount"], body["nextCursor"], body["nearestDistanceKm"]) == (1, None, None)


def test_response_has_exactly_the_documented_fields(client, organization, privilege):
    create_branch(organization)

    body = search_nearby(client).json

    assert NearbyOutput.model_validate(body).model_dump(mode="json", by_alias=True) == body


def test_default_radius_is_5_km_and_nearest_is_first(client, organization, privilege):
    for distance_km in (4.9, 5.1, 0, 2):
        create_branch(organization, distance_km)

    assert list_distances(client) == [0, 2, 4.9]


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


def test_nothing_in_range_reports_nearest_matching_distance(client, organization, privilege):
    create_branch(organization, 30, has_all_privileges=False)
    create_branch(organization, 42)
    create_branch(organization, 300)

    body = search_nearby(client).json

    assert (body["items"], body["nearestDistanceKm"]) == ([], 42)


def test_pages_list_each_branch_once_despite_equal_distances(client, organization, privilege):
    branches = [
        BranchFactory.build(organization=organization, lat=LAT + index % 3 / 1000)
        for index in range(200)
    ]
    db.session.add_all(branches)
    db.session.commit()

    first_page = search_nearby(client).json
    second_page = search_nearby(client, cursor=first_page["nextCursor"]).json

    expected_ids = [str(row.id) for row in sorted(branches, key=lambda row: (row.lat, row.id))]
    assert [item["id"] for item in first_page["items"]] == expected_ids[:100]
    assert [item["id"] for item in second_page["items"]] == expected_ids[100:]
    assert (second_page["totalCount"], second_page["nextCursor"]) == (200, None)


def test_privilege_id_lists_its_branches_despite_radius_and_usage(client, organization, privilege):
    other_privilege = PrivilegeFactory(organization=organization)
    create_branch(organization, 1, has_all_privileges=False, privilege_ids=[other_privilege.id])
    create_branch(organization, 900)
    create_branch(organization, 70, has_all_privileges=False, privilege_ids=[privilege.id])
    record_usage(client, privilege)

    items = search_nearby(client, privilegeId=str(privilege.id)).json["items"]

    assert [round(item["distanceKm"]) for item in items] == [70, 900]
    assert [item["privilegeIds"] for item in items] == [[str(privilege.id)]] * 2


def test_privilege_id_of_online_privilege_has_no_branches(client, organization):
    privilege = PrivilegeFactory(organization=organization, channels=["online"])
    create_branch(organization)

    assert list_distances(client, privilegeId=str(privilege.id)) == []


def test_privilege_id_of_draft_is_404(client, organization):
    draft = PrivilegeFactory(organization=organization, status="draft")

    assert search_nearby(client, privilegeId=str(draft.id)).status_code == 404


def test_repeated_request_takes_three_queries_for_any_number_of_memberships(client, member):
    for privilege in PrivilegeFactory.create_batch(4):
        MembershipFactory(profile=member, organization=privilege.organization)
        create_branch(privilege.organization)
    search_nearby(client)

    with record_queries() as statements:
        assert len(list_distances(client)) == 4

    assert len(statements) == 3


@pytest.mark.parametrize(
    "body", [{"lat": 90.1}, {"lon": -180.1}, {"lat": None}, {"radiusKm": 0}, {"radiusKm": 20.1}]
)
def test_value_out_of_range_is_422(client, body):
    assert list(get_field_error_codes(search_nearby(client, **body))) == list(body)


def test_anonymous_request_is_401(anonymous_client):
    assert search_nearby(anonymous_client).status_code == 401
