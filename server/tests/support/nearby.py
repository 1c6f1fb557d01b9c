"""Arranges branches around one position, and searches there."""

from uuid import uuid4

from dev.factories import (
    BranchFactory,
)
from perkbell.clock import get_today

LAT, LON = 45.52, -122.68
KM_PER_DEGREE = 111.195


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
