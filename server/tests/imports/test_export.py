import csv
from datetime import date
from io import BytesIO, StringIO
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from dev.factories import BranchFactory, CampaignFactory, OrganizationFactory, PrivilegeFactory
from perkbell.domain.enums import Category, RenewPeriod
from perkbell.models import Branch, Privilege
from perkbell.schemas.editor import BranchInput, PrivilegeInput
from tests.support.database import list_rows

TIERS = ["Gold", "All", "Gold, Plus", '"Black"', "=A|B"]
FRAGMENTS = [*"'\"=+-@|,;\r\n\t 01aé#", "#N/A", "all", "none", "e5"]
ROUND_TRIP_SETTINGS = settings(
    max_examples=40,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


def create_text_strategy(min_length=1):
    character = st.characters(exclude_categories=["Cc", "Cs"])
    parts = st.lists(st.sampled_from(FRAGMENTS) | character, min_size=min_length, max_size=8)
    return parts.map("".join).map(str.strip).filter(lambda text: len(text) >= min_length)


def create_subset_strategy(items, min_size=0):
    return st.lists(st.sampled_from(items), min_size=min_size, unique=True)


BRANCH_VALUES = st.fixed_dictionaries(
    {
        "name": create_text_strategy(),
        "address": create_text_strategy(),
        "lat": st.floats(-90, 90),
        "lon": st.floats(-180, 180),
        "has_all_privileges": st.booleans(),
    }
)
PRIVILEGE_VALUES = st.fixed_dictionaries(
    {
        "title": create_text_strategy(min_length=3),
        "category": st.sampled_from(Category),
        "rule_summary": st.lists(create_text_strategy(), max_size=6),
        "terms": create_text_strategy(min_length=0),
        "eligible_tiers": create_subset_strategy(TIERS),
        "channels": create_subset_strategy(["online", "in_store"], min_size=1),
        "valid_from": st.dates(date(1900, 1, 1), date(2100, 1, 1)),
        "valid_to": st.none() | st.dates(date(2100, 1, 1), date(2200, 1, 1)),
        "renew_period": st.sampled_from(RenewPeriod),
        "renew_interval": st.integers(1, 100),
        "renew_anchor": st.sampled_from(["valid_from", "membership_start_date"]),
        "window_days": st.none() | st.integers(1, 3660),
        "uses_per_period": st.none() | st.integers(1, 1000),
        "value_amount": st.integers(1, 2_000_000_000),
        "currency": st.sampled_from(["USD", "JPY", "KWD"]),
        "is_credit": st.booleans(),
        "valid_weekdays": create_subset_strategy(range(1, 8)),
        "promo_code": st.none() | create_text_strategy(),
        "requires_enrollment": st.booleans(),
        "verification_date": st.none() | st.just(date(2020, 2, 3)),
    }
)


@pytest.fixture
def export_file(editor_client):
    return lambda kind, org_id: editor_client.get(f"/editor/exports/{kind}?orgId={org_id}")


def list_values(model, input_model, org_id):
    names = input_model.model_fields.keys() - {"org_id", "status"}
    return [{name: getattr(row, name) for name in names} for row in list_rows(model, org_id=org_id)]


def read_first_row(response):
    return next(csv.DictReader(StringIO(response.data.decode("utf-8-sig"), newline="")))


@ROUND_TRIP_SETTINGS
@given(values=BRANCH_VALUES)
def test_exported_branch_imports_to_the_same_values(export_file, import_branches, values):
    source_id, target_id = BranchFactory(**values).org_id, OrganizationFactory().id

    import_branches(export_file("branches", source_id).data, orgId=target_id)

    expected = list_values(Branch, BranchInput, source_id)
    assert list_values(Branch, BranchInput, target_id) == expected


@ROUND_TRIP_SETTINGS
@given(values=PRIVILEGE_VALUES)
def test_exported_privilege_imports_to_the_same_values(export_file, import_privileges, values):
    source, target = OrganizationFactory.create_batch(2, tiers=TIERS)
    PrivilegeFactory(organization=source, **values)

    import_privileges(export_file("privileges", source.id).data, orgId=target.id)

    expected = list_values(Privilege, PrivilegeInput, source.id)
    assert list_values(Privilege, PrivilegeInput, target.id) == expected


def test_exported_branch_references_import_unchanged(export_file, import_branches, organization):
    titles = ["Twin", "Twin", "All", "Tea | coffee"]
    ids = [PrivilegeFactory(organization=organization, title=title).id for title in titles]
    for privilege_ids in (ids, ids[2:3], []):
        BranchFactory(
            organization=organization, has_all_privileges=False, privilege_ids=privilege_ids
        )

    response = import_branches(export_file("branches", organization.id).data)

    assert response.json["unchangedCount"] == 3


def test_exported_privileges_with_one_title_and_campaign_import_unchanged(
    export_file, import_privileges, organization
):
    campaign = CampaignFactory(organization=organization)
    PrivilegeFactory.create_batch(
        2, organization=organization, title="Twin", campaign_id=campaign.id
    )

    response = import_privileges(export_file("privileges", organization.id).data)

    assert response.json["unchangedCount"] == 2


@pytest.mark.parametrize("name", ["=1+1", "+1+1", "-1+1", "@SUM(A1)", "00123", "3-4"])
def test_text_that_a_spreadsheet_would_interpret_gets_an_apostrophe(export_file, app, name):
    response = export_file("branches", BranchFactory(name=name).org_id)

    assert read_first_row(response)["Name"] == f"'{name}"


@pytest.mark.parametrize("separator", [";", "\t", "\n", "\r\n"])
@pytest.mark.parametrize("formula", ["=1+1", " @SUM(A1)", '"=1+1'])
def test_formula_after_a_separator_gets_an_apostrophe(export_file, separator, formula):
    response = export_file("privileges", PrivilegeFactory(terms=f"A{separator}{formula}").org_id)

    assert read_first_row(response)["Terms"] == f"A{separator}'{formula}"


def test_negative_coordinate_stays_a_number(export_file):
    response = export_file("branches", BranchFactory(lon=-122.68).org_id)

    assert read_first_row(response)["Longitude"] == "-122.68"


def test_export_without_rows_is_a_template_that_excel_reads_as_utf_8(export_file, organization):
    BranchFactory()

    response = export_file("branches", organization.id)

    assert response.headers["Content-Disposition"] == "attachment; filename=branches.csv"
    assert response.data == (
        b'\xef\xbb\xbf"ID","Name","Address","Latitude","Longitude","Privileges",'
        b'"Status (not imported)"\r\n'
    )


def test_export_of_an_unknown_organization_is_404(export_file):
    assert export_file("privileges", uuid4()).status_code == 404


@pytest.mark.parametrize("kind", ["branches", "privileges"])
def test_member_cannot_import_or_export(client, organization, kind):
    responses = [
        client.get(f"/editor/exports/{kind}?orgId={organization.id}"),
        client.post(f"/editor/imports/{kind}", data={"file": (BytesIO(), "a.csv")}),
        client.post(f"/editor/imports/{kind}/columns", data={"file": (BytesIO(), "a.csv")}),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]
