"""Catalog sync and organizations."""

from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from perkbell.authentication import get_current_profile, require_member
from perkbell.clock import get_today
from perkbell.schemas.catalog import (
    BranchPageOutput,
    BranchQuery,
    CatalogOutput,
    CatalogQuery,
    OrganizationCatalogOutput,
    OrganizationPageOutput,
    OrganizationSearchQuery,
)
from perkbell.services import catalog, organizations

blueprint = APIBlueprint("catalog", __name__)


@blueprint.get("/catalog")
@require_member
@blueprint.input(CatalogQuery, location="query", arg_name="query")
@blueprint.output(CatalogOutput)
def get_catalog(query: CatalogQuery) -> Response:
    body = catalog.build_catalog_json(get_current_profile().id, query.since)
    return Response(body, mimetype="application/json")


@blueprint.get("/organizations")
@require_member
@blueprint.input(OrganizationSearchQuery, location="query", arg_name="query")
@blueprint.output(OrganizationPageOutput)
def search_organizations(query: OrganizationSearchQuery) -> OrganizationPageOutput:
    return organizations.search_organizations(query, get_today(get_current_profile().time_zone))


@blueprint.get("/organizations/<uuid:org_id>")
@require_member
@blueprint.output(OrganizationCatalogOutput)
def get_organization(org_id: UUID) -> Response:
    return Response(catalog.build_organization_json(org_id), mimetype="application/json")


@blueprint.get("/organizations/<uuid:org_id>/branches")
@require_member
@blueprint.input(BranchQuery, location="query", arg_name="query")
@blueprint.output(BranchPageOutput)
def list_branches(org_id: UUID, query: BranchQuery) -> BranchPageOutput:
    return organizations.list_branches(org_id, query)
