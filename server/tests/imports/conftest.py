"""Fixtures that upload a file for one organization."""

from functools import partial

import pytest

from dev.factories import OrganizationFactory
from tests.support.uploads import encode_upload


@pytest.fixture
def organization(app):
    return OrganizationFactory(tiers=["Gold", "Platinum"])


@pytest.fixture
def upload_file(editor_client, organization):
    def post_file(kind, content, **form):
        fields = {"orgId": organization.id, "dryRun": "false", **form}
        return editor_client.post(f"/editor/imports/{kind}", **encode_upload(content, **fields))

    return post_file


@pytest.fixture
def import_branches(upload_file):
    return partial(upload_file, "branches")


@pytest.fixture
def import_privileges(upload_file):
    return partial(upload_file, "privileges")
