"""Arranges and reads reminders."""

from datetime import UTC, date, datetime, timedelta

from dev.factories import MembershipFactory, OrganizationFactory, PrivilegeFactory
from perkbell.models import Reminder
from perkbell.tasks.reminders import start_dispatch
from tests.support.database import list_rows

TODAY = date(2027, 3, 10)
JOB_TIME = datetime(2027, 3, 10, 6, tzinfo=UTC)
FIRE_TIME = datetime(2027, 3, 10, 10, tzinfo=UTC)


def create_expiring_privilege(profile, days_left=5, **attributes):
    """Return a privilege of a new organization of which `profile` is a member."""
    organization = OrganizationFactory(name="Harbor Bank")
    MembershipFactory(profile=profile, organization=organization)
    attributes = {"title": "Free coffee", "valid_to": TODAY + timedelta(days_left), **attributes}
    return PrivilegeFactory(organization=organization, **attributes)


def list_statuses(**filters):
    rows = sorted(list_rows(Reminder, **filters), key=lambda row: row.due_date)
    return [row.status for row in rows]


def call_in_context(app, function):
    with app.app_context():
        return function()


def dispatch_due_reminders():
    start_dispatch.delay()
