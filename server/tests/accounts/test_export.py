import pytest
from pydantic.alias_generators import to_camel

from perkbell.extensions import db
from perkbell.models import AuthSession, Feedback, VerificationCode
from tests.support.accounts import create_member_rows, list_member_table_names
from tests.support.database import list_rows, record_queries

SECTION_NAMES = {
    "profiles": "profile",
    "auth_sessions": "sessions",
    "user_privilege_states": "states",
}
# These only link rows that the export already relates by member and organization.
LINK_COLUMNS = {"user_id", "editor_id", "membership_id"}
OMITTED_COLUMNS = {
    "profiles": {"password_hash", "disabled_at"},
    "auth_sessions": {"id"},
    "verification_codes": {"id", "code_hash"},
}


@pytest.fixture
def privilege(member):
    return create_member_rows(member)


@pytest.mark.usefixtures("privilege")
def test_export_has_every_column_of_every_member_table(client):
    export = client.get("/me/export").json

    missing_columns = []
    # A member with a deletion request has no session, and so cannot export.
    for table_name in list_member_table_names() - {"deletion_requests"}:
        section = export[SECTION_NAMES.get(table_name, to_camel(table_name))]
        row = section if table_name == "profiles" else section[0]
        omitted_columns = LINK_COLUMNS | OMITTED_COLUMNS.get(table_name, set())
        missing_columns += [
            str(column)
            for column in db.metadata.tables[table_name].c
            if column.name not in omitted_columns and to_camel(column.name) not in row
        ]
    assert missing_columns == []


@pytest.mark.parametrize("section_name", ["states", "usageEvents", "reminders", "feedback"])
def test_export_names_the_privilege_and_its_organization(client, privilege, section_name):
    [row] = client.get("/me/export").json[section_name]

    assert row["privilegeTitle"] == privilege.title
    assert row["organizationName"] == privilege.organization.name


def test_export_includes_a_suggested_organization(client, member):
    db.session.add(
        Feedback(user_id=member.id, kind="missing_organization", organization_name="Décathlon")
    )
    db.session.commit()

    [row] = client.get("/me/export").json["feedback"]

    assert row["organizationName"] == "Décathlon"


@pytest.mark.usefixtures("privilege")
def test_export_holds_no_secret(client, member):
    [session], [code] = list_rows(AuthSession), list_rows(VerificationCode)

    text = client.get("/me/export").text

    secrets = (member.password_hash, code.code_hash, str(session.id))
    assert [secret for secret in secrets if secret in text] == []


@pytest.mark.usefixtures("privilege")
def test_export_of_a_new_member_has_only_the_own_session(editor_client):
    export = editor_client.get("/me/export").json

    row_counts = {name: len(rows) for name, rows in export.items() if isinstance(rows, list)}
    assert {name: count for name, count in row_counts.items() if count} == {"sessions": 1}


def test_export_states_its_format_version(client):
    assert client.get("/me/export").json["formatVersion"] == 1


@pytest.mark.usefixtures("privilege")
def test_export_query_count_does_not_grow_with_rows(client, member):
    with record_queries() as first_queries:
        client.get("/me/export")
    create_member_rows(member)

    with record_queries() as second_queries:
        client.get("/me/export")

    assert len(second_queries) == len(first_queries)
