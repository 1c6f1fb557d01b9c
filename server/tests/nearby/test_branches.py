import pytest

from dev.factories import (
    BranchFactory,
    MembershipFactory,
    PrivilegeFactory,
)
from perkbell.extensions import db
from perkbell.schemas.nearby import NearbyOutput
from tests.support.clients import get_field_error_codes
from tests.support.database import record_queries
from tests.support.nearby import LAT, create_branch, list_distances, record_usage, search_nearby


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
