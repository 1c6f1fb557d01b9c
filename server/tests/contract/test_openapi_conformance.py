"""No request to any operation gets a server error or a response off the OpenAPI document."""

from dataclasses import replace
from io import BytesIO
from uuid import uuid4

import pytest
import schemathesis
from PIL import Image
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev import factories
from perkbell.domain.enums import Role
from perkbell.extensions import db
from perkbell.models import Feedback
from perkbell.models.editorial import FeedbackKind
from tests.contract.generated_requests import (
    generate_edge_requests,
    generate_requests,
    send_request,
)
from tests.support.clients import create_signed_in_client

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
IMPORT_CSV = (
    b"name,address,lat,lon,title,redeemUrl,validFrom\n"
    b"Mill Street,14 Mill Street,45.52,-122.68,Free coffee,https://cafe.example/,2026-01-01\n"
)


def encode_logo():
    buffer = BytesIO()
    Image.new("RGB", (256, 256), "navy").save(buffer, "PNG")
    return buffer.getvalue()


class Scenario:
    """A signed-in profile with one row of each kind, so that requests reach the handlers."""

    def __init__(self, operation, role):
        self.operation = operation
        profile = factories.ProfileFactory(role=role)
        self.client = create_signed_in_client(profile)
        organization = factories.OrganizationFactory()
        privilege = factories.PrivilegeFactory(organization=organization)
        campaign = factories.CampaignFactory(organization=organization)
        branch = factories.BranchFactory(organization=organization)
        membership = factories.MembershipFactory(profile=profile, organization=organization)
        feedback = Feedback(user_id=profile.id, kind=FeedbackKind.WRONG, privilege_id=privilege.id)
        db.session.add(feedback)
        db.session.commit()
        rows = {"privileges": privilege, "campaigns": campaign, "branches": branch}
        self.row = next((rows[name] for name in rows if name in operation.path), organization)
        if operation.label == "POST /memberships":
            organization = factories.OrganizationFactory()
        self.known_values = {
            "rowId": str(self.row.id),
            "orgId": str(organization.id),
            "privilegeId": str(privilege.id),
            "privilegeIds": [str(privilege.id)],
            "campaignId": str(campaign.id),
            "membershipId": str(membership.id),
            "feedbackId": str(feedback.id),
            "version": self.row.version,
            "email": "new@example.com" if operation.path == "/auth/register" else profile.email,
            "password": factories.PASSWORD,
            "phone": "+12025550143",
            "currentPassword": factories.PASSWORD,
            "file": encode_logo() if "logos" in operation.path else IMPORT_CSV,
        }

    def insert_known_values(self, request):
        return replace(
            request,
            **{
                location: {name: self.known_values.get(name, values[name]) for name in values}
                for location, values in vars(request).items()
                if values
            },
        )

    def check_request(self, request):
        """Return whether the server accepted `request`."""
        if isinstance(request.body, dict) and request.body.get("version") == 1:
            db.session.refresh(self.row)
            request = replace(request, body={**request.body, "version": self.row.version})
        response = send_request(self.client, self.operation, request)
        try:
            self.operation.Case(path_parameters=request.path).validate_response(response, CHECKS)
        except BaseExceptionGroup as failures:
            titles = [f"{failure.title} {failure.message}" for failure in failures.exceptions]
            raise AssertionError(f"{self.operation.label}: {titles} for {request!a:.600}") from None
        return response.status_code < 300


@pytest.fixture
def operations(app):
    return [result.ok() for result in schemathesis.openapi.from_dict(app.spec).get_all_operations()]


@pytest.mark.parametrize("role", list(Role))
def test_generated_and_edge_requests_get_documented_responses(operations, subtests, role):
    for operation in operations:
        if operation.path.startswith("/editor/") != (role == Role.EDITOR):
            continue
        with subtests.test(operation.label):
            scenario = Scenario(operation, role)
            requests = [scenario.insert_known_values(item) for item in generate_requests(operation)]
            accepted_requests = [request for request in requests if scenario.check_request(request)]
            for request in generate_edge_requests((accepted_requests or requests)[0], requests):
                scenario.check_request(request)


def test_member_gets_documented_403_from_every_editor_operation(operations, client):
    for operation in operations:
        if operation.path.startswith("/editor/"):
            path = operation.path.format(rowId=uuid4(), feedbackId=uuid4())
            response = client.open(path, method=operation.method.upper())

            assert response.status_code == 403, operation.label
            operation.validate_response(response)
