"""Editing of the catalog. Its four resources have the same four routes."""

from uuid import UUID

from apiflask import APIBlueprint

from perkbell.authentication import get_current_profile, require_editor
from perkbell.models import CatalogChange
from perkbell.models.catalog import CatalogRow
from perkbell.schemas import editor as inputs
from perkbell.schemas import editor_listing as outputs
from perkbell.schemas.base import OutputModel, PageOutput
from perkbell.schemas.editor import CreateInput, UpdateInput
from perkbell.schemas.editor_listing import ChangePageOutput, ChangeQuery, EditorListQuery
from perkbell.services import catalog_audit, catalog_editing
from perkbell.services.catalog_editing import CatalogTable
from perkbell.services.listing import Page

blueprint = APIBlueprint("editor", __name__, url_prefix="/editor")


def register_resource(
    name: str,
    table: CatalogTable,
    create_schema: type[CreateInput],
    update_schema: type[UpdateInput],
    row_schema: type[OutputModel],
    page_schema: type[PageOutput],
) -> None:
    resource_blueprint = APIBlueprint(name, __name__, url_prefix=f"/{name}")

    @resource_blueprint.get("")
    @require_editor
    @resource_blueprint.input(EditorListQuery, location="query", arg_name="query")
    @resource_blueprint.output(page_schema)
    def list_rows(query: EditorListQuery) -> Page[CatalogRow]:
        return catalog_editing.list_rows(table, query)

    @resource_blueprint.post("")
    @require_editor
    @resource_blueprint.input(create_schema, arg_name="body")
    @resource_blueprint.output(row_schema, status_code=201)
    def create_row(body: CreateInput) -> CatalogRow:
        return catalog_editing.create_row(table, get_current_profile(), body)

    @resource_blueprint.get("/<uuid:row_id>")
    @require_editor
    @resource_blueprint.output(row_schema)
    def get_row(row_id: UUID) -> CatalogRow:
        return catalog_editing.load_row(table, row_id)

    @resource_blueprint.patch("/<uuid:row_id>")
    @require_editor
    @resource_blueprint.input(update_schema, arg_name="body")
    @resource_blueprint.output(row_schema)
    def update_row(row_id: UUID, body: UpdateInput) -> CatalogRow:
        return catalog_editing.update_row(table, get_current_profile(), row_id, body)

    blueprint.register_blueprint(resource_blueprint)


register_resource(
    "organizations",
    catalog_editing.ORGANIZATIONS,
    inputs.OrganizationCreateInput,
    inputs.OrganizationUpdateInput,
    outputs.EditorOrganizationOutput,
    outputs.EditorOrganizationPageOutput,
)
register_resource(
    "campaigns",
    catalog_editing.CAMPAIGNS,
    inputs.CampaignCreateInput,
    inputs.CampaignUpdateInput,
    outputs.EditorCampaignOutput,
    outputs.EditorCampaignPageOutput,
)
register_resource(
    "privileges",
    catalog_editing.PRIVILEGES,
    inputs.PrivilegeCreateInput,
    inputs.PrivilegeUpdateInput,
    outputs.EditorPrivilegeOutput,
    outputs.EditorPrivilegePageOutput,
)
register_resource(
    "branches",
    catalog_editing.BRANCHES,
    inputs.BranchCreateInput,
    inputs.BranchUpdateInput,
    outputs.EditorBranchOutput,
    outputs.EditorBranchPageOutput,
)


@blueprint.get("/changes")
@require_editor
@blueprint.input(ChangeQuery, location="query", arg_name="query")
@blueprint.output(ChangePageOutput)
def list_changes(query: ChangeQuery) -> Page[CatalogChange]:
    return catalog_audit.list_catalog_changes(query)
