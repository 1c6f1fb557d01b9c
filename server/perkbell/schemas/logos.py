"""Bodies of the logo routes."""

from apiflask.fields import UploadFile
from pydantic import Field

from perkbell.schemas.base import InputModel, OutputModel

MAX_LOGO_BYTES = 5_000_000
MAX_LOGO_PIXEL_COUNT = 25_000_000


class LogoInput(InputModel):
    file: UploadFile = Field(
        description=f"An image of at most {MAX_LOGO_BYTES} bytes and {MAX_LOGO_PIXEL_COUNT} pixels."
    )


class LogoOutput(OutputModel):
    logo_url: str
    brand_color: str
