"""Routes through which the app's tests arrange and inspect the test server."""

from dataclasses import asdict
from typing import Any

from flask import Blueprint, Response, current_app, jsonify, request
from pydantic.alias_generators import to_camel, to_snake
from pydantic_core import to_jsonable_python
from sqlalchemy import select

from dev import factories
from perkbell.extensions import db
from perkbell.gateways.interfaces import get_gateways
from perkbell.models import Organization
from perkbell.schemas import catalog
from perkbell.services.changes import commit_catalog_change
from perkbell.services.sessions import create_session

blueprint = Blueprint("control", __name__, url_prefix="/control")

ROW_TYPES = {
    "campaigns": (factories.CampaignFactory, catalog.CampaignOutput),
    "privileges": (factories.PrivilegeFactory, catalog.PrivilegeOutput),
    "branches": (factories.BranchFactory, catalog.BranchOutput),
}


def read_attributes() -> dict[str, Any]:
    return {to_snake(name): value for name, value in request.get_json().items()}


def create_row(factory: type[factories.RowFactory], **attributes: Any) -> Any:
    row = factory.create(**attributes)
    # Reload, so that the dates and IDs that arrived as JSON strings get their column types.
    db.session.refresh(row)
    return row


@blueprint.post("/members")
def create_member() -> dict[str, Any]:
    profile = create_row(factories.ProfileFactory, **read_attributes())
    session = create_session(profile).model_dump(mode="json", by_alias=True)
    return {**session, "password": factories.PASSWORD}


@blueprint.post("/organizations")
def create_organization() -> dict[str, Any]:
    row = create_row(factories.OrganizationFactory, **read_attributes())
    return catalog.OrganizationOutput.model_validate(row).model_dump(mode="json", by_alias=True)


@blueprint.post("/<any(campaigns, privileges, branches):row_type>")
def create_organization_row(row_type: str) -> dict[str, Any]:
    factory, schema = ROW_TYPES[row_type]
    attributes = read_attributes()
    organization = db.session.get_one(Organization, attributes.pop("org_id"))
    row = create_row(factory, organization=organization, **attributes)
    commit_catalog_change(organization)
    return schema.model_validate(row).model_dump(mode="json", by_alias=True)


@blueprint.get("/tables/<table_name>")
def list_rows(table_name: str) -> Response:
    """Return the rows whose columns equal the query parameters."""
    table = db.metadata.tables[table_name]
    conditions = [table.c[to_snake(name)] == value for name, value in request.args.items()]
    rows = db.session.execute(select(table).where(*conditions)).mappings()
    return jsonify(
        to_jsonable_python([{to_camel(name): row[name] for name in row} for row in rows])
    )


@blueprint.get("/outboxes/<any(mail, sms, push):gateway_name>")
def list_messages(gateway_name: str) -> Response:
    outbox = getattr(get_gateways(), gateway_name).outbox
    return jsonify(to_jsonable_python([asdict(message) for message in outbox]))


@blueprint.post("/commands/<command_name>")
def run_command(command_name: str) -> dict[str, Any]:
    result = current_app.test_cli_runner().invoke(args=[command_name], catch_exceptions=False)
    return {"exitCode": result.exit_code, "output": result.output}
