"""Compares /nearby with a brute-force filter that uses another distance formula."""

import math

import pytest
from hypothesis import HealthCheck, example, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from dev.factories import BranchFactory, MembershipFactory, PrivilegeFactory
from perkbell.domain.geography import EARTH_RADIUS_KM
from perkbell.extensions import db
from perkbell.models import Branch

TOLERANCE_KM = 0.001

latitudes = st.floats(-90, 90) | st.floats(89.7, 90) | st.floats(-90, -89.7)
longitudes = st.floats(-180, 180) | st.floats(179.8, 180) | st.floats(-180, -179.8)
lon_offsets = st.floats(-0.3, 0.3) | st.floats(-180, 180)
offset_lists = st.lists(st.tuples(st.floats(-0.2, 0.2), lon_offsets), min_size=1, max_size=30)


def compute_unit_vector(lat, lon):
    lat, lon = math.radians(lat), math.radians(lon)
    return math.cos(lat) * math.cos(lon), math.cos(lat) * math.sin(lon), math.sin(lat)


def compute_distance_km(first_position, second_position):
    chord = math.dist(compute_unit_vector(*first_position), compute_unit_vector(*second_position))
    return 2 * EARTH_RADIUS_KM * math.asin(min(chord / 2, 1))


def replace_branches(organization, lat, lon, offsets):
    db.session.execute(delete(Branch))
    branches = [
        BranchFactory.build(
            organization=organization,
            lat=max(-90, min(90, lat + lat_offset)),
            lon=(lon + lon_offset + 180) % 360 - 180,
        )
        for lat_offset, lon_offset in offsets
    ]
    db.session.add_all(branches)
    db.session.commit()
    return branches


@pytest.fixture
def organization(member):
    organization = PrivilegeFactory().organization
    MembershipFactory(profile=member, organization=organization)
    return organization


@settings(deadline=None, database=None, suppress_health_check=list(HealthCheck))
@given(lat=latitudes, lon=longitudes, radius_km=st.floats(0.01, 20), offsets=offset_lists)
@example(lat=-16.8, lon=179.99, radius_km=5, offsets=[(0, 0.03), (0, 0.06)])
@example(lat=89.99, lon=0, radius_km=5, offsets=[(0, 180), (-0.1, 180)])
@example(lat=-90, lon=180, radius_km=1, offsets=[(0.005, 77), (0.01, 0)])
@example(lat=5e-324, lon=1e-200, radius_km=1, offsets=[(0, 0), (0, 180)])
def test_result_equals_brute_force_filter(client, organization, lat, lon, radius_km, offsets):
    distance_by_id = {
        str(branch.id): compute_distance_km((lat, lon), (branch.lat, branch.lon))
        for branch in replace_branches(organization, lat, lon, offsets)
    }

    body = client.post("/nearby", json={"lat": lat, "lon": lon, "radiusKm": radius_km}).json

    listed_distances = {item["id"]: item["distanceKm"] for item in body["items"]}
    for branch_id, distance_km in distance_by_id.items():
        if abs(distance_km - radius_km) > TOLERANCE_KM:
            expected = distance_km if distance_km < radius_km else None
            assert listed_distances.get(branch_id) == pytest.approx(expected, abs=TOLERANCE_KM)
    assert list(listed_distances.values()) == sorted(listed_distances.values())
    expected_nearest = None if listed_distances else min(distance_by_id.values())
    assert body["nearestDistanceKm"] == pytest.approx(expected_nearest, abs=TOLERANCE_KM)
