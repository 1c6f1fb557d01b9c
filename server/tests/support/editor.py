"""Requests to the editor's routes."""

from dev.factories import BranchFactory, CampaignFactory, OrganizationFactory, PrivilegeFactory

URL = "https://bank.example/offers"
FACTORY_BY_RESOURCE = {
    "organizations": OrganizationFactory,
    "campaigns": CampaignFactory,
    "privileges": PrivilegeFactory,
    "branches": BranchFactory,
}
REQUIRED_FIELDS_BY_RESOURCE = {
    "organizations": {"name": "Harbor Bank", "type": "bank", "websiteUrl": URL},
    "campaigns": {"title": "Spring", "pageUrl": URL, "startsAt": "2020-03-01"},
    "privileges": {"title": "Free coffee", "redeemUrl": URL, "validFrom": "2020-03-01"},
    "branches": {"name": "Downtown", "address": "1 Main Street", "lat": 45.5, "lon": -122.6},
}
RESOURCES = list(FACTORY_BY_RESOURCE)
CHILD_RESOURCES = RESOURCES[1:]


def get_label_field(resource):
    return "title" if "title" in REQUIRED_FIELDS_BY_RESOURCE[resource] else "name"


def post_row(client, resource, organization=None, **fields):
    body = dict(REQUIRED_FIELDS_BY_RESOURCE[resource])
    if resource in CHILD_RESOURCES:
        body["orgId"] = str((organization or OrganizationFactory()).id)
    return client.post(f"/editor/{resource}", json={**body, **fields})


def get_row(client, row):
    return client.get(f"/editor/{row.__tablename__}/{row.id}").json


def patch_row(client, row, version=1, **fields):
    return client.patch(
        f"/editor/{row.__tablename__}/{row.id}", json={"version": version, **fields}
    )


def list_changes(client, row_id):
    return client.get(f"/editor/changes?rowId={row_id}").json["items"]


def list_all_items(client, path, **query):
    """Follow `nextCursor` to the last page."""
    page = client.get(path, query_string=query).json
    if page["nextCursor"] is None:
        return page["items"]
    return page["items"] + list_all_items(client, path, **{**query, "cursor": page["nextCursor"]})
