"""Fixtures that upload a file for one organization."""

from functools import partial
from io import BytesIO

import pytest
from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart

from dev.factories import OrganizationFactory


@pytest.fixture
def organization(app):
    return OrganizationFactory(tiers=["Gold", "Platinum"])


@pytest.fixture
def upload_file(editor_client, organization):
    def post_file(kind, content, **form):
        file = BytesIO(content.encode() if isinstance(content, str) else content)
        fields = {"orgId": organization.id, "dryRun": "false", **form}
        # The client would spool a large body to a temporary file that it never closes.
        boundary, body = encode_multipart({**fields, "file": FileStorage(file, "upload.csv")})
        content_type = f"multipart/form-data; boundary={boundary}"
        return editor_client.post(f"/editor/imports/{kind}", data=body, content_type=content_type)

    return post_file


@pytest.fixture
def import_branches(upload_file):
    return partial(upload_file, "branches")


@pytest.fixture
def import_privileges(upload_file):
    return partial(upload_file, "privileges")
