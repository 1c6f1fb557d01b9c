from datetime import timedelta
from uuid import uuid4

import pytest

from dev.factories import OrganizationFactory, PrivilegeFactory, ProfileFactory
from perkbell.clock import get_now, get_today
from perkbell.services.listing import PAGE_SIZE
from tests.support.clients import create_signed_in_client, get_field_error_codes
from tests.support.database import record_queries
from tests.support.editor import list_all_items, patch_row


def post_report(client, privilege, **fields):
    return client.post(f"/privileges/{privilege.id}/reports", json={"kind": "wrong", **fields})


def post_suggestion(client, **fields):
    return client.post("/organization-suggestions", json={"name": "Corner Gym", **fields})


def create_verified_privilege(age_days, **fields):
    return PrivilegeFactory(verification_date=get_today("UTC") - timedelta(days=age_days), **fields)


def list_review_ids(client, **query):
    return [item["id"] for item in list_all_items(client, "/editor/review", **query)]


def test_report_is_listed_with_its_privilege(client, editor_client):
    privilege = PrivilegeFactory()

    response = post_report(client, privilege, kind="ended", comment="The café refused it")

    [item] = editor_client.get("/editor/review").json["items"]
    assert response.status_code == 201
    assert (item["type"], item["privilege"]["id"]) == ("report", str(privilege.id))
    assert item["feedback"].items() >= {"kind": "ended", "comment": "The café refused it"}.items()


def test_suggestion_is_listed_with_its_name(client, editor_client):
    response = post_suggestion(client)

    [item] = editor_client.get("/editor/review").json["items"]
    assert response.status_code == 201
    assert (item["type"], item["feedback"]["organizationName"]) == ("suggestion", "Corner Gym")


def test_report_of_draft_is_404(client):
    assert post_report(client, PrivilegeFactory(status="draft")).status_code == 404


def test_report_with_invalid_fields_is_refused(client):
    response = post_report(
        client, PrivilegeFactory(), kind="missing_organization", comment="x" * 501
    )

    assert get_field_error_codes(response) == {
        "kind": "literal_error",
        "comment": "string_too_long",
    }


def test_suggestion_with_blank_name_is_refused(client):
    assert get_field_error_codes(post_suggestion(client, name=" ")) == {"name": "string_too_short"}


def test_reports_and_suggestions_share_one_limit_per_account(app, client, monkeypatch):
    monkeypatch.setitem(app.config, "RATE_LIMIT_FEEDBACK_PER_ACCOUNT", "2 per day")
    privilege = PrivilegeFactory()

    responses = [
        post_report(client, privilege),
        post_suggestion(client),
        post_report(client, privilege),
        post_suggestion(client),
        post_suggestion(create_signed_in_client(ProfileFactory())),
    ]

    assert [response.status_code for response in responses] == [201, 201, 429, 429, 201]


def test_refused_body_does_not_count_toward_limit(app, client, monkeypatch):
    monkeypatch.setitem(app.config, "RATE_LIMIT_FEEDBACK_PER_ACCOUNT", "1 per day")
    post_suggestion(client, name="")

    assert post_suggestion(client).status_code == 201


def test_review_orders_by_type_then_age(client, editor_client):
    newer, older = create_verified_privilege(100), create_verified_privilege(200)
    suggestion_id = post_suggestion(client).json["id"]
    report_ids = [post_report(client, newer).json["id"] for _ in range(2)]

    expected_ids = [*report_ids, suggestion_id, str(older.id), str(newer.id)]
    assert list_review_ids(editor_client) == expected_ids


def test_review_by_type_keeps_counts_of_all_types(client, editor_client):
    privilege = create_verified_privilege(100)
    post_report(client, privilege)
    post_report(client, privilege)

    page = editor_client.get("/editor/review?type=unverified").json

    assert [item["id"] for item in page["items"]] == [str(privilege.id)]
    assert (page["reportCount"], page["suggestionCount"], page["unverifiedCount"]) == (2, 0, 1)


def test_only_offered_privileges_unverified_for_90_days_are_listed(editor_client):
    due = create_verified_privilege(90)
    never_verified = PrivilegeFactory(published_at=get_now() - timedelta(days=120))
    create_verified_privilege(89)
    create_verified_privilege(90, status="draft")
    create_verified_privilege(90, status="archived")
    create_verified_privilege(90, valid_to=get_today("UTC") - timedelta(days=2))
    create_verified_privilege(90, organization=OrganizationFactory(status="archived"))

    assert list_review_ids(editor_client) == [str(never_verified.id), str(due.id)]


def test_verifying_last_item_of_page_does_not_shift_next_page(editor_client):
    privileges = [create_verified_privilege(200 - index) for index in range(PAGE_SIZE + 1)]
    cursor = editor_client.get("/editor/review").json["nextCursor"]

    patch_row(editor_client, privileges[-2], verificationDate=get_today("UTC").isoformat())

    assert list_review_ids(editor_client, cursor=cursor) == [str(privileges[-1].id)]
    assert editor_client.get("/editor/review").json["unverifiedCount"] == PAGE_SIZE


def test_malformed_review_cursor_is_refused(editor_client):
    response = editor_client.get("/editor/review?cursor=2_x")

    assert get_field_error_codes(response) == {"cursor": "string_pattern_mismatch"}


@pytest.mark.parametrize("request_count", [1, 2])
def test_resolved_feedback_leaves_review(client, editor_client, request_count):
    path = f"/editor/feedback/{post_suggestion(client).json['id']}/resolution"

    status_codes = {editor_client.post(path).status_code for _ in range(request_count)}

    assert status_codes == {204}
    assert list_review_ids(editor_client) == []


def test_resolving_unknown_feedback_is_404(editor_client):
    assert editor_client.post(f"/editor/feedback/{uuid4()}/resolution").status_code == 404


def test_review_query_count_does_not_grow_with_items(client, editor_client):
    query_counts = []
    for privilege_count in (1, 4):
        for _ in range(privilege_count):
            post_report(client, create_verified_privilege(100))
        with record_queries() as statements:
            editor_client.get("/editor/review")
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]
