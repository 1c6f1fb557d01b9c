"""Branches near a position, and city search."""

from apiflask import APIBlueprint
from flask import Response

from perkbell.authentication import get_current_profile, require_member
from perkbell.schemas.nearby import CityListOutput, CityQuery, NearbyInput, NearbyOutput
from perkbell.services import cities, nearby

blueprint = APIBlueprint("nearby", __name__)


@blueprint.post("/nearby")
@require_member
@blueprint.input(NearbyInput, arg_name="body")
@blueprint.output(NearbyOutput)
def list_nearby_branches(body: NearbyInput) -> Response:
    nearby_json = nearby.build_nearby_json(get_current_profile(), body)
    return Response(nearby_json, mimetype="application/json")


@blueprint.get("/cities")
@require_member
@blueprint.input(CityQuery, location="query", arg_name="query")
@blueprint.output(CityListOutput)
def search_cities(query: CityQuery) -> CityListOutput:
    return cities.search_cities(query.q)
