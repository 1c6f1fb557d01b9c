"""The branches near a position at which a member can use a privilege."""

from itertools import chain
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    ColumnElement,
    Double,
    Row,
    Select,
    Text,
    and_,
    any_,
    bindparam,
    cast,
    func,
    literal_column,
    or_,
    select,
    tuple_,
)
from sqlalchemy.orm import aliased

from perkbell.domain.enums import Channel, PublicationStatus
from perkbell.domain.geography import EARTH_RADIUS_KM, compute_bounding_box
from perkbell.extensions import db
from perkbell.models import Branch, Profile
from perkbell.schemas.nearby import NearbyInput
from perkbell.services.in_store_privileges import list_available_privilege_ids
from perkbell.services.privileges import load_privilege
from perkbell.services.uuid_arrays import bind_uuid_array

PAGE_SIZE = 100
DISTANCE_DECIMAL_COUNT = 3

LAT, LON = bindparam("lat", type_=Double), bindparam("lon", type_=Double)


def build_distance_km(branch: type[Branch]) -> ColumnElement[float]:
    """The haversine formula in cosines, because PostgreSQL raises when a square underflows."""
    cosine = func.cosd(branch.lat - LAT) - func.cosd(branch.lat) * func.cosd(LAT) * (
        literal_column("1") - func.cosd(branch.lon - LON)
    )
    angle = func.acos(func.greatest(cosine, literal_column("-1")), type_=Double)
    return angle * literal_column(str(EARTH_RADIUS_KM), Double)


DISTANCE_KM = build_distance_km(Branch)
HAS_MATCHING_PRIVILEGE = and_(
    Branch.org_id == any_(bind_uuid_array("org_ids")),
    Branch.status == PublicationStatus.PUBLISHED,
    or_(Branch.has_all_privileges, Branch.privilege_ids.overlap(bind_uuid_array("privilege_ids"))),
)
IS_IN_RADIUS = and_(
    Branch.lat.between(bindparam("min_lat"), bindparam("max_lat")),
    Branch.lon.between(bindparam("min_lon"), bindparam("max_lon")),
    bindparam("radius_km", type_=Double) >= DISTANCE_KM,
)

SELECT_BRANCHES = (
    select(
        cast(Branch.id, Text).label("branch_id"),
        cast(Branch.org_id, Text),
        Branch.name,
        Branch.address,
        Branch.lat,
        Branch.lon,
        Branch.has_all_privileges,
        func.array_to_string(Branch.privilege_ids, literal_column("' '")),
        DISTANCE_KM.label("distance_km"),
        func.count().over().label("total_count"),
    )
    .where(HAS_MATCHING_PRIVILEGE)
    .order_by("distance_km", Branch.id)
    .limit(literal_column(str(PAGE_SIZE)))
)
SELECT_BRANCHES_IN_RADIUS = SELECT_BRANCHES.where(IS_IN_RADIUS)
SELECT_NEAREST_DISTANCE = select(func.min(DISTANCE_KM)).where(HAS_MATCHING_PRIVILEGE)

BranchRow = Row[*tuple[Any, ...]]


def filter_after_cursor(
    statement: Select[*tuple[Any, ...]], cursor: UUID
) -> Select[*tuple[Any, ...]]:
    cursor_branch = aliased(Branch)
    cursor_distance = select(build_distance_km(cursor_branch)).where(cursor_branch.id == cursor)
    return statement.where(
        tuple_(DISTANCE_KM, Branch.id) > tuple_(cursor_distance.scalar_subquery(), cursor)
    )


def find_privilege_ids(profile: Profile, privilege_id: UUID | None) -> dict[str, list[str]]:
    """Return the privileges whose branches are listed, by organization."""
    if privilege_id is None:
        return list_available_privilege_ids(profile)
    privilege = load_privilege(privilege_id)
    is_in_store = Channel.IN_STORE in privilege.channels
    return {str(privilege.org_id): [str(privilege_id)]} if is_in_store else {}


def build_item(row: BranchRow, privilege_ids_by_org_id: dict[str, list[str]]) -> dict[str, Any]:
    branch_id, org_id, name, address, lat, lon, has_all, listed_ids, distance_km, _ = row
    privilege_ids = privilege_ids_by_org_id[org_id]
    if not has_all:
        listed_id_set = set(listed_ids.split())
        privilege_ids = [item for item in privilege_ids if item in listed_id_set]
    return {
        "id": branch_id,
        "orgId": org_id,
        "name": name,
        "address": address,
        "lat": lat,
        "lon": lon,
        "hasAllPrivileges": has_all,
        "privilegeIds": privilege_ids,
        "status": PublicationStatus.PUBLISHED.value,
        "distanceKm": round(distance_km, DISTANCE_DECIMAL_COUNT),
    }


def build_nearby_json(profile: Profile, body: NearbyInput) -> bytes:
    """Return a `NearbyOutput`. Validating a model per branch would double the request's cost."""
    privilege_ids_by_org_id = find_privilege_ids(profile, body.privilege_id)
    parameters = {
        "lat": body.lat,
        "lon": body.lon,
        "radius_km": body.radius_km,
        **compute_bounding_box(body.lat, body.lon, body.radius_km)._asdict(),
        "org_ids": list(privilege_ids_by_org_id),
        "privilege_ids": list(chain(*privilege_ids_by_org_id.values())),
    }
    connection = db.session.connection()
    statement = SELECT_BRANCHES if body.privilege_id else SELECT_BRANCHES_IN_RADIUS
    rows = connection.execute(statement, parameters).all()
    total_count = rows[0].total_count if rows else 0
    if body.cursor:
        rows = connection.execute(filter_after_cursor(statement, body.cursor), parameters).all()
    has_next_page = rows and rows[0].total_count > PAGE_SIZE
    nearest_km = None if total_count else connection.scalar(SELECT_NEAREST_DISTANCE, parameters)
    return to_json(
        {
            "items": [build_item(row, privilege_ids_by_org_id) for row in rows],
            "nextCursor": rows[-1].branch_id if has_next_page else None,
            "totalCount": total_count,
            "nearestDistanceKm": nearest_km and round(nearest_km, DISTANCE_DECIMAL_COUNT),
        }
    )
