"""A request for every route. `{name}` in a path is an attribute of the result of `create_rows`."""

from functools import partial
from uuid import uuid4

from dev.factories import PASSWORD
from perkbell.clock import get_today
from perkbell.gateways.interfaces import get_gateways
from perkbell.models.account import CodePurpose
from perkbell.services.verification_codes import request_code
from tests.query_counts.rows import POSITION
from tests.support.accounts import NEW_PASSWORD, read_last_code
from tests.support.editor import REQUIRED_FIELDS_BY_RESOURCE, RESOURCES, URL
from tests.support.uploads import encode_blank_image, encode_upload


def receive_email_code(purpose, rows):
    request_code(purpose, rows.profile.email)
    return read_last_code(get_gateways().mail)


def receive_phone_code(rows):
    request_code(CodePurpose.PHONE_SIGN_IN, rows.profile.phone)
    return read_last_code(get_gateways().sms)


def build_child_row(resource, rows):
    return {**REQUIRED_FIELDS_BY_RESOURCE[resource], "orgId": rows.org_id}


def encode_spreadsheet(rows):
    """One file serves both kinds. It renames `row_count` stored rows, and adds as many."""
    row_ids = [*rows.privilege_ids, *rows.branch_ids]
    lines = [f"{row_id},{row_id},Road,1,2,2020-03-01,{URL}" for row_id in row_ids]
    return "\n".join(["ID,Name,Address,Lat,Lon,Valid from,Link", *lines])


def encode_import(rows):
    return encode_upload(encode_spreadsheet(rows), orgId=rows.org_id, dryRun="false")


ROUTES_WITHOUT_BODY = [
    "GET /catalog",
    "GET /cities?q=port",
    "GET /me",
    "GET /me/export",
    "GET /memberships",
    "GET /organizations",
    "GET /organizations/{org_id}",
    "GET /organizations/{org_id}/branches",
    "GET /organizations/{org_id}/branches?privilegeId={privilege_id}",
    "GET /privileges?category=food",
    "GET /privileges?q=privilege",
    "GET /privileges/{privilege_id}",
    "GET /reminders",
    "GET /reminders/calendar",
    "GET /reminders/history",
    "GET /states",
    "POST /auth/logout",
    "POST /me/deletion",
    "DELETE /memberships/{membership_id}",
    "GET /auth/methods",
    "GET /healthz",
    "GET /logos/{logo_name}",
    "GET /unsubscribe?token={token}",
    "POST /unsubscribe?token={token}",
    "POST /me/email-confirmation/request",
    *(f"GET /editor/{resource}" for resource in RESOURCES),
    "GET /editor/organizations/{org_id}",
    "GET /editor/campaigns/{campaign_id}",
    "GET /editor/privileges/{privilege_id}",
    "GET /editor/branches/{branch_id}",
    "GET /editor/changes?rowId={privilege_id}",
    "GET /editor/exports/branches?orgId={org_id}",
    "GET /editor/exports/privileges?orgId={org_id}",
    "GET /editor/review",
    "POST /editor/feedback/{feedback_id}/resolution",
]
JSON_BUILDER_BY_ROUTE = {
    "PATCH /me": lambda _: {"reminderLeadDays": [3, 7]},
    "PATCH /memberships/{membership_id}": lambda _: {"membershipStartDate": "2024-03-01"},
    "POST /memberships": lambda rows: {"orgId": rows.other_org_id, "tier": "Gold"},
    "POST /nearby": lambda _: {**POSITION, "radiusKm": 5},
    "POST /organization-suggestions": lambda _: {"name": "Harbor Bank"},
    "POST /privileges/{privilege_id}/reports": lambda _: {"kind": "ended"},
    "PUT /reminders/installation": lambda _: {"token": str(uuid4())},
    "PUT /states/{privilege_id}": lambda _: {
        "isEnrolled": True,
        "usageEvent": {"id": uuid4(), "usageDate": get_today("UTC").isoformat()},
        "offerClickEvent": {"id": uuid4()},
    },
    "POST /auth/register": lambda rows: {
        "email": f"new-{rows.profile.email}",
        "password": PASSWORD,
    },
    "POST /auth/login": lambda rows: {"email": rows.profile.email, "password": PASSWORD},
    "POST /auth/code/request": lambda rows: {"phone": rows.profile.phone},
    "POST /auth/code/verify": lambda rows: {
        "phone": rows.profile.phone,
        "code": receive_phone_code(rows),
    },
    "POST /auth/password-reset/request": lambda rows: {"email": rows.profile.email},
    "POST /auth/password-reset/confirm": lambda rows: {
        "email": rows.profile.email,
        "code": receive_email_code(CodePurpose.PASSWORD_RESET, rows),
        "password": NEW_PASSWORD,
    },
    "POST /me/email-confirmation/confirm": lambda rows: {
        "code": receive_email_code(CodePurpose.EMAIL_CONFIRMATION, rows)
    },
    "POST /me/password": lambda _: {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD},
    "POST /editor/organizations": lambda _: REQUIRED_FIELDS_BY_RESOURCE["organizations"],
    "POST /editor/campaigns": partial(build_child_row, "campaigns"),
    "POST /editor/privileges": partial(build_child_row, "privileges"),
    "POST /editor/branches": partial(build_child_row, "branches"),
    "PATCH /editor/organizations/{org_id}": lambda _: {
        "version": 1,
        "tierRenames": [{"from": "Gold", "to": "Plus"}],
    },
    "PATCH /editor/campaigns/{campaign_id}": lambda _: {"version": 1, "title": "Spring"},
    "PATCH /editor/privileges/{privilege_id}": lambda _: {"version": 1, "title": "Free tea"},
    "PATCH /editor/branches/{branch_id}": lambda rows: {
        "version": 1,
        "privilegeIds": rows.privilege_ids,
    },
}
UPLOAD_BUILDER_BY_ROUTE = {
    "POST /editor/logos": lambda _: encode_upload(encode_blank_image()),
    "POST /editor/imports/branches": encode_import,
    "POST /editor/imports/privileges": encode_import,
    "POST /editor/imports/branches/columns": lambda rows: encode_upload(encode_spreadsheet(rows)),
    "POST /editor/imports/privileges/columns": lambda rows: encode_upload(encode_spreadsheet(rows)),
}
ROUTES = [*ROUTES_WITHOUT_BODY, *JSON_BUILDER_BY_ROUTE, *UPLOAD_BUILDER_BY_ROUTE]


def build_request(route, rows):
    """Return the arguments of a test client's `open`."""
    method, path = route.format_map(vars(rows)).split()
    request = {"method": method, "path": path}
    if route in JSON_BUILDER_BY_ROUTE:
        request["json"] = JSON_BUILDER_BY_ROUTE[route](rows)
    if route in UPLOAD_BUILDER_BY_ROUTE:
        request.update(UPLOAD_BUILDER_BY_ROUTE[route](rows))
    return request
