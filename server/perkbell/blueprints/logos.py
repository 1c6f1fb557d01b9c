"""Logo upload and download."""

from apiflask import APIBlueprint, FileSchema
from flask import Response, request, send_from_directory
from werkzeug.exceptions import RequestEntityTooLarge

from perkbell.authentication import require_editor
from perkbell.error_handlers import build_error_response
from perkbell.schemas.logos import MAX_LOGO_BYTES, LogoInput, LogoOutput
from perkbell.services import logos

MULTIPART_OVERHEAD_BYTES = 10_000
CACHE_MAX_AGE_SECONDS = 365 * 24 * 60 * 60

blueprint = APIBlueprint("logos", __name__)


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = MAX_LOGO_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.errorhandler(RequestEntityTooLarge)
def handle_oversized_upload(_error: RequestEntityTooLarge) -> Response:
    error = logos.build_size_limit_error()
    return build_error_response(413, "body_too_large", error.message, error.field_errors)


@blueprint.post("/editor/logos")
@require_editor
@blueprint.input(LogoInput, location="files", arg_name="body")
@blueprint.output(LogoOutput, status_code=201)
def upload_logo(body: LogoInput) -> LogoOutput:
    return logos.store_logo(body.file.stream)


@blueprint.get("/logos/<file_name>")
@blueprint.output(FileSchema(), content_type="image/png")
def get_logo(file_name: str) -> Response:
    response = send_from_directory(
        logos.get_logo_directory(), file_name, max_age=CACHE_MAX_AGE_SECONDS
    )
    response.cache_control.immutable = True
    return response
