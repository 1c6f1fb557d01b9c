import json
from functools import partial
from io import BytesIO

from dev.factories import BranchFactory, PrivilegeFactory
from perkbell.models import Branch, Organization
from perkbell.models.editorial import CatalogChange
from tests.support.clients import get_field_error_codes, run_concurrently
from tests.support.database import list_rows, record_queries

HEADER = "Name,Address,Latitude,Longitude\n"
MILL_ROW = "Mill,14 Mill Street,45.52,-122.68\n"


def build_rows(row_count):
    return [f"Shop {index},{index} Mill Street,45.52,-122.68\n" for index in range(row_count)]


def get_counts(response):
    assert response.status_code == 200, response.json
    counts = {name: response.json[f"{name}Count"] for name in ("created", "updated", "unchanged")}
    counts["skipped"] = response.json["skippedCount"]
    return {name: count for name, count in counts.items() if count}


def test_new_branch_is_published_with_all_privileges(import_branches):
    import_branches(HEADER + MILL_ROW)

    [branch] = list_rows(Branch)
    assert (branch.status, branch.has_all_privileges, branch.version) == ("published", True, 1)


def test_dry_run_describes_the_columns(import_branches):
    content = "Store Name,ZIP,City,Street,LAT,LNG,Phone\nMill,97201,Portland,1 Mill St,45.5,-122.6,"

    response = import_branches(content, dryRun="true")

    assert response.json["columns"] == content.splitlines()[0].split(",")
    assert response.json["columnMapping"] == {
        "name": ["Store Name"],
        "address": ["Street", "City", "ZIP"],
        "lat": ["LAT"],
        "lon": ["LNG"],
    }


def test_dry_run_counts_rows_and_saves_nothing(import_branches):
    response = import_branches(HEADER + MILL_ROW, dryRun="true")

    assert (response.json["rowCount"], response.json["createdCount"]) == (1, 1)
    assert list_rows(Branch) == []


def test_import_of_branches_keeps_the_catalog_revision(import_branches, organization):
    expected_revision = organization.catalog_revision

    import_branches(HEADER + MILL_ROW)

    assert list_rows(Organization)[0].catalog_revision == expected_revision


def test_same_file_twice_adds_and_changes_nothing(import_branches):
    import_branches(HEADER + MILL_ROW)

    response = import_branches(HEADER + MILL_ROW)

    assert get_counts(response) == {"unchanged": 1}
    assert [branch.version for branch in list_rows(Branch)] == [1]


def test_same_file_twice_at_once_adds_no_duplicates(import_branches, organization):
    upload = partial(import_branches, HEADER + "".join(build_rows(50)))

    responses = run_concurrently(upload, upload)

    assert sorted(response.json["createdCount"] for response in responses) == [0, 50]


def test_two_shops_at_one_point_and_twelve_with_one_name_are_all_kept(import_branches):
    rows = ["Bakery,The Mall,45.5,-122.6\n", "Florist,The Mall,45.5,-122.6\n"]
    rows += [f"Ember,{index} Main Street,45.{index},-122.6\n" for index in range(12)]

    import_branches(HEADER + "".join(rows))

    assert len(list_rows(Branch)) == 14


def test_three_bad_rows_of_100_are_listed_and_the_rest_imported(import_branches):
    rows = build_rows(100)
    rows[8] = "Swapped,1 Main Street,122.41,37.77\n"
    rows[55] = ",2 Main Street,45.5,-122.6\n"
    rows[99] = "Wordy,3 Main Street,45.5,west\n"

    response = import_branches(HEADER + "".join(rows))

    assert [(e["rowNumber"], e["column"], e["message"]) for e in response.json["errors"]] == [
        (
            10,
            "Latitude",
            "122.41 is not between \u221290 and 90. Are latitude and longitude swapped?",
        ),
        (57, "Name", "The name is empty."),
        (101, "Longitude", "“west” is not in decimal degrees, such as 48.137."),
    ]
    assert len(list_rows(Branch)) == 97


def test_sheet_without_coordinates_is_refused_naming_the_columns(import_branches):
    response = import_branches("Name,Address\nMill,14 Mill Street\n")

    assert get_field_error_codes(response) == {"file": "missing_columns"}
    assert response.json["fieldErrors"]["file"]["params"] == {"labels": "Latitude, Longitude"}


def test_columns_route_lists_columns_that_are_not_recognized(editor_client):
    data = {"file": (BytesIO(b"Our shops\nName,Where,North,East\nMill,Here,1,2\n"), "shops.csv")}

    body = editor_client.post("/editor/imports/branches/columns", data=data).json

    assert body["columns"] == ["Name", "Where", "North", "East"]
    assert body["columnMapping"] == {"name": ["Name"]}
    required_names = [field["name"] for field in body["fields"] if field["required"]]
    assert required_names == ["name", "address", "lat", "lon"]


def test_column_mapping_replaces_the_detected_one(import_branches):
    mapping = {"name": ["Sign"], "address": ["B", "A"], "lat": ["North"], "lon": ["East"]}

    import_branches("Name,Sign,A,B,North,East\nx,Mill,a,b,1,2", columnMapping=json.dumps(mapping))

    [branch] = list_rows(Branch)
    assert (branch.name, branch.address, branch.lat, branch.lon) == ("Mill", "b, a", 1, 2)


def test_column_mapping_with_an_absent_column_is_refused(import_branches):
    response = import_branches(HEADER + MILL_ROW, columnMapping='{"name": ["Sign"]}')

    assert get_field_error_codes(response) == {"columnMapping": "unknown_column"}


def test_row_with_id_updates_that_branch_and_keeps_unmapped_fields(import_branches, organization):
    branch = BranchFactory(organization=organization, status="archived", has_all_privileges=False)

    import_branches(f"ID,{HEADER}{branch.id},Moved,1 New Road,1,2")

    [branch] = list_rows(Branch)
    assert (branch.name, branch.version) == ("Moved", 2)
    assert (branch.status, branch.has_all_privileges) == ("archived", False)


def test_id_of_another_organization_leaves_its_branch_alone(import_branches):
    other_branch = BranchFactory(name="Theirs")

    import_branches(f"ID,{HEADER}{other_branch.id},{MILL_ROW}")

    assert sorted(branch.name for branch in list_rows(Branch)) == ["Mill", "Theirs"]


def test_id_column_of_store_numbers_is_not_mapped(import_branches):
    assert get_counts(import_branches(f"ID,{HEADER}17,{MILL_ROW}")) == {"created": 1}


def test_repeated_row_is_listed_with_the_first_one(import_branches):
    response = import_branches(HEADER + MILL_ROW + MILL_ROW.upper())

    assert response.json["errors"] == [
        {
            "rowNumber": 3,
            "column": None,
            "message": "Row 2 has the same name, address and position.",
        }
    ]


def test_repeated_id_updates_the_branch_once(import_branches, organization):
    branch = BranchFactory(organization=organization)

    response = import_branches(f"ID,{HEADER}{branch.id},{MILL_ROW}{branch.id},Copy,Road,1,2")

    assert get_counts(response) == {"updated": 1, "skipped": 1}


def test_row_that_matches_two_branches_is_skipped(import_branches, organization):
    BranchFactory.create_batch(2, organization=organization, name="Mill")

    assert get_counts(import_branches(HEADER + MILL_ROW)) == {"skipped": 1}


def test_privileges_column_takes_titles_of_the_same_organization(import_branches, organization):
    privilege = PrivilegeFactory(organization=organization, title="Free refill")
    foreign_id = PrivilegeFactory().id

    response = import_branches(f"Privileges,{HEADER}free refill,{MILL_ROW}{foreign_id},B,Road,1,2")

    [branch] = list_rows(Branch)
    assert (branch.has_all_privileges, branch.privilege_ids) == (False, [privilege.id])
    assert [error["column"] for error in response.json["errors"]] == ["Privileges"]


def test_update_is_logged_with_its_editor_and_changed_fields(import_branches, organization, editor):
    branch = BranchFactory(organization=organization)

    import_branches(f"ID,{HEADER}{branch.id},{MILL_ROW}")

    [change] = list_rows(CatalogChange, row_id=branch.id)
    assert (change.editor_id, change.action, change.field_names) == (editor.id, "import", ["name"])


def test_failure_after_the_insert_imports_nothing(import_branches, monkeypatch):
    def raise_error(*_arguments):
        raise RuntimeError

    monkeypatch.setattr("perkbell.services.imports.importer.record_catalog_changes", raise_error)

    response = import_branches(HEADER + MILL_ROW)

    assert (response.status_code, list_rows(Branch)) == (500, [])


def test_query_count_does_not_grow_with_rows(import_branches):
    with record_queries() as short_file_queries:
        import_branches(HEADER + MILL_ROW)
    with record_queries() as long_file_queries:
        import_branches(HEADER + "".join(build_rows(2000)))

    assert len(long_file_queries) == len(short_file_queries)
