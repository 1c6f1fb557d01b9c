from functools import partial
from uuid import uuid4

import pytest

from dev.factories import BranchFactory, OrganizationFactory, PrivilegeFactory
from perkbell.services.listing import PAGE_SIZE
from tests.support.clients import create_signed_in_client, get_field_error_codes, run_concurrently
from tests.support.database import record_queries
from tests.support.editor import (
    CHILD_RESOURCES,
    FACTORY_BY_RESOURCE,
    RESOURCES,
    get_label_field,
    get_row,
    list_all_items,
    list_changes,
    patch_row,
    post_row,
)

parametrize_resource = pytest.mark.parametrize("resource", RESOURCES)


def list_ids(client, resource, **query):
    return [item["id"] for item in list_all_items(client, f"/editor/{resource}", **query)]


@parametrize_resource
def test_created_row_is_listed_with_version_1(editor_client, resource):
    response = post_row(editor_client, resource)

    assert (response.status_code, response.json["version"]) == (201, 1)
    assert editor_client.get(f"/editor/{resource}").json["items"] == [response.json]


@parametrize_resource
def test_repeated_create_with_one_id_is_refused_and_changes_nothing(editor_client, resource):
    row_id = str(uuid4())
    created_row = post_row(editor_client, resource, id=row_id).json

    response = post_row(editor_client, resource, id=row_id, status="archived")

    assert (response.status_code, response.json["code"]) == (409, "duplicate_id")
    assert editor_client.get(f"/editor/{resource}").json["items"] == [{**created_row, "id": row_id}]


def test_one_of_concurrent_creates_with_one_id_succeeds(editor_client):
    create_row = partial(post_row, editor_client, "organizations", id=str(uuid4()))

    responses = run_concurrently(*[create_row] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize("resource", CHILD_RESOURCES)
def test_list_by_organization_has_its_rows_only(editor_client, resource):
    row, _other_row = FACTORY_BY_RESOURCE[resource].create_batch(2)

    [item] = list_all_items(editor_client, f"/editor/{resource}", orgId=row.org_id)

    assert (item["id"], item["organization"]["name"]) == (str(row.id), row.organization.name)


@parametrize_resource
def test_list_by_status_has_matching_rows_only(editor_client, resource):
    FACTORY_BY_RESOURCE[resource]()
    archived_row = FACTORY_BY_RESOURCE[resource](status="archived")

    assert list_ids(editor_client, resource, status="archived") == [str(archived_row.id)]


@parametrize_resource
def test_search_ignores_case_and_accents(editor_client, resource):
    FACTORY_BY_RESOURCE[resource]()
    row = FACTORY_BY_RESOURCE[resource](**{get_label_field(resource): "Décathlon München"})

    assert list_ids(editor_client, resource, q="munchen DECATHLON") == [str(row.id)]


def test_pages_of_rows_with_one_name_hold_each_row_once(editor_client):
    rows = BranchFactory.create_batch(
        PAGE_SIZE + 1, name="Shop", organization=OrganizationFactory()
    )

    assert list_ids(editor_client, "branches") == sorted(str(row.id) for row in rows)


@parametrize_resource
def test_list_query_count_does_not_grow_with_rows(editor_client, resource):
    query_counts = []
    for row_count in (1, 5):
        FACTORY_BY_RESOURCE[resource].create_batch(row_count)
        with record_queries() as statements:
            editor_client.get(f"/editor/{resource}")
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]


@parametrize_resource
def test_unknown_row_is_404(editor_client, resource):
    path = f"/editor/{resource}/{uuid4()}"

    assert editor_client.get(path).status_code == 404
    assert editor_client.patch(path, json={"version": 1}).status_code == 404


@parametrize_resource
def test_update_changes_only_given_fields_and_version(editor_client, resource):
    row = FACTORY_BY_RESOURCE[resource]()
    original = get_row(editor_client, row)
    changes = {get_label_field(resource): "Renamed"}

    updated = patch_row(editor_client, row, **changes).json

    assert updated == {**original, **changes, "version": 2, "updatedAt": updated["updatedAt"]}
    assert get_row(editor_client, row) == updated


def test_update_without_difference_keeps_version_and_log(editor_client):
    privilege = PrivilegeFactory()

    response = patch_row(editor_client, privilege, title=privilege.title)

    assert response.json["version"] == 1
    assert list_changes(editor_client, privilege.id) == []


def test_update_without_version_is_refused(editor_client):
    response = editor_client.patch(f"/editor/branches/{BranchFactory().id}", json={"lat": 1})

    assert get_field_error_codes(response) == {"version": "missing"}


@parametrize_resource
def test_stale_version_is_409_and_changes_nothing(editor_client, resource):
    row = FACTORY_BY_RESOURCE[resource](version=2)

    response = patch_row(editor_client, row, version=1, status="archived")

    assert (response.status_code, response.json["code"]) == (409, "version_conflict")
    assert get_row(editor_client, row)["status"] == "published"


@parametrize_resource
def test_one_of_concurrent_updates_succeeds(editor_client, resource):
    row = FACTORY_BY_RESOURCE[resource]()
    updates = [
        partial(patch_row, editor_client, row, **{get_label_field(resource): f"Edit {index}"})
        for index in range(4)
    ]

    responses = sorted(run_concurrently(*updates), key=lambda response: response.status_code)

    assert [response.status_code for response in responses] == [200, 409, 409, 409]
    assert get_row(editor_client, row) == responses[0].json


def test_changes_list_actions_and_fields_newest_first(editor_client):
    row_id = post_row(editor_client, "campaigns").json["id"]
    edits = [{"endsAt": "2030-01-01"}]
    edits += [{"status": status} for status in ("published", "archived", "published")]
    for version, edit in enumerate(edits, start=1):
        editor_client.patch(f"/editor/campaigns/{row_id}", json={"version": version, **edit})

    changes = list_changes(editor_client, row_id)

    assert [(change["action"], change["fieldNames"]) for change in changes] == [
        ("restore", ["status"]),
        ("archive", ["status"]),
        ("publish", ["status"]),
        ("update", ["endsAt"]),
        ("create", []),
    ]


def test_change_names_its_editor_and_time(app, editor, time_machine):
    time_machine.move_to("2030-05-06T07:08:09Z", tick=False)
    editor_client = create_signed_in_client(editor)

    [change] = list_changes(editor_client, post_row(editor_client, "branches").json["id"])

    assert change["editor"]["email"] == editor.email
    assert change["changedAt"] == "2030-05-06T07:08:09Z"


def test_pages_of_changes_hold_each_change_once_in_order(editor_client):
    branch = BranchFactory()
    for version in range(1, PAGE_SIZE + 2):
        patch_row(editor_client, branch, version, lat=version)

    changes = list_all_items(editor_client, "/editor/changes", rowId=branch.id)

    assert len({change["id"] for change in changes}) == len(changes) == PAGE_SIZE + 1
    assert changes == sorted(changes, key=lambda change: change["changedAt"], reverse=True)
