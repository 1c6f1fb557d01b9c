"""Requests and rows for the tests of accounts."""

import re
from datetime import date

from sqlalchemy import Text, cast, literal_column, select

from dev.factories import PASSWORD, MembershipFactory, PrivilegeFactory
from perkbell.clock import get_now
from perkbell.extensions import db
from perkbell.models import (
    CatalogChange,
    Feedback,
    OfferClickEvent,
    Reminder,
    UsageEvent,
    UserPrivilegeState,
)
from perkbell.models.account import CodePurpose
from perkbell.services.verification_codes import request_code

PHONE = "+12025550123"
NEW_PASSWORD = "a new password"


def register_member(client, email, password=PASSWORD):
    return client.post("/auth/register", json={"email": email, "password": password})


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def request_phone_code(client, phone=PHONE, **fields):
    return client.post("/auth/code/request", json={"phone": phone, **fields})


def verify_phone_code(client, code, phone=PHONE, **fields):
    return client.post("/auth/code/verify", json={"phone": phone, "code": code, **fields})


def request_password_reset(client, email):
    return client.post("/auth/password-reset/request", json={"email": email})


def confirm_password_reset(client, email, code, password=NEW_PASSWORD):
    body = {"email": email, "code": code, "password": password}
    return client.post("/auth/password-reset/confirm", json=body)


def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.post("/me/password", json=body)


def read_last_code(gateway):
    return re.search(r"\d{6}", gateway.outbox[-1].body)[0]


def build_wrong_code(code):
    return str((int(code) + 1) % 1_000_000).zfill(6)


def create_member_rows(profile):
    """Give `profile` a row in every table about members, but sessions. Return the privilege."""
    privilege = PrivilegeFactory()
    membership = MembershipFactory(
        profile=profile, organization=privilege.organization, nickname=f"Card {profile.id.hex}"
    )
    now = get_now()
    keys = {"user_id": profile.id, "privilege_id": privilege.id}
    db.session.add_all(
        [
            UserPrivilegeState(**keys, membership_id=membership.id, is_enrolled=True),
            UsageEvent(
                **keys, membership_id=membership.id, usage_date=date(2024, 5, 1), used_at=now
            ),
            OfferClickEvent(user_id=profile.id, category="food", clicked_at=now),
            Reminder(
                **keys, kind="expiry", due_date=now.date(), fire_at=now, days_left=5, status="sent"
            ),
            Feedback(**keys, kind="wrong", comment=f"Comment {profile.id.hex}"),
            CatalogChange(
                row_id=privilege.id, editor_id=profile.id, action="update", field_names=["title"]
            ),
        ]
    )
    request_code(CodePurpose.EMAIL_CONFIRMATION, profile.email)
    return privilege


def find_rows_containing(*values):
    """Return, by table name, the text of every row in the schema that contains one of `values`."""
    matches = {}
    for name, table in db.metadata.tables.items():
        rows = db.session.scalars(select(cast(literal_column(name), Text)).select_from(table))
        if matching_rows := [row for row in rows if any(str(value) in row for value in values)]:
            matches[name] = sorted(matching_rows)
    return matches


def list_member_table_names():
    """Return every table but those that are known to hold nothing about a member."""
    impersonal_names = {"organizations", "campaigns", "privileges", "branches", "job_runs"}
    return set(db.metadata.tables) - impersonal_names


def run_task(app, task_name):
    app.extensions["celery"].tasks[task_name].apply()
