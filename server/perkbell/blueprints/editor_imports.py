"""Spreadsheet import and export."""

from io import BytesIO

from apiflask import APIBlueprint, FileSchema
from flask import Response, request, send_file
from werkzeug.exceptions import RequestEntityTooLarge

from perkbell.authentication import get_current_profile, require_editor
from perkbell.error_handlers import build_error_response
from perkbell.schemas.imports import (
    BYTES_PER_MEGABYTE,
    MAX_FILE_MEGABYTES,
    ExportQuery,
    ImportColumnsOutput,
    ImportFileInput,
    ImportInput,
    ImportOutput,
)
from perkbell.services.imports import exporter, importer
from perkbell.services.imports.branch_fields import BRANCH_KIND
from perkbell.services.imports.errors import InvalidFileError
from perkbell.services.imports.privilege_fields import PRIVILEGE_KIND

MULTIPART_OVERHEAD_BYTES = 100_000

blueprint = APIBlueprint("editor_imports", __name__)


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE + MULTIPART_OVERHEAD_BYTES


@blueprint.errorhandler(RequestEntityTooLarge)
def handle_oversized_upload(_error: RequestEntityTooLarge) -> Response:
    message = f"The file is larger than {MAX_FILE_MEGABYTES} MB. Split it into smaller files."
    error = InvalidFileError("file_too_large", message, max_megabytes=MAX_FILE_MEGABYTES)
    return build_error_response(413, "body_too_large", message, error.field_errors)


def send_csv(content: bytes, file_name: str) -> Response:
    return send_file(BytesIO(content), "text/csv", as_attachment=True, download_name=file_name)


@blueprint.post("/editor/imports/branches")
@require_editor
@blueprint.input(ImportInput, location="files", arg_name="body")
@blueprint.output(ImportOutput)
def import_branches(body: ImportInput) -> ImportOutput:
    return importer.import_file(BRANCH_KIND, get_current_profile(), body)


@blueprint.post("/editor/imports/privileges")
@require_editor
@blueprint.input(ImportInput, location="files", arg_name="body")
@blueprint.output(ImportOutput)
def import_privileges(body: ImportInput) -> ImportOutput:
    return importer.import_file(PRIVILEGE_KIND, get_current_profile(), body)


@blueprint.post("/editor/imports/branches/columns")
@require_editor
@blueprint.input(ImportFileInput, location="files", arg_name="body")
@blueprint.output(ImportColumnsOutput)
def detect_branch_columns(body: ImportFileInput) -> ImportColumnsOutput:
    """List a file's columns, even if the import refuses it with `missing_columns`."""
    return importer.detect_columns(BRANCH_KIND, body.file)


@blueprint.post("/editor/imports/privileges/columns")
@require_editor
@blueprint.input(ImportFileInput, location="files", arg_name="body")
@blueprint.output(ImportColumnsOutput)
def detect_privilege_columns(body: ImportFileInput) -> ImportColumnsOutput:
    """List a file's columns, even if the import refuses it with `missing_columns`."""
    return importer.detect_columns(PRIVILEGE_KIND, body.file)


@blueprint.get("/editor/exports/branches")
@require_editor
@blueprint.input(ExportQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(), content_type="text/csv")
def export_branches(query: ExportQuery) -> Response:
    return send_csv(exporter.export_rows(BRANCH_KIND, query.org_id), "branches.csv")


@blueprint.get("/editor/exports/privileges")
@require_editor
@blueprint.input(ExportQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(), content_type="text/csv")
def export_privileges(query: ExportQuery) -> Response:
    return send_csv(exporter.export_rows(PRIVILEGE_KIND, query.org_id), "privileges.csv")
