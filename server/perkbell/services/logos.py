"""Re-encodes uploaded logos and stores them on disk under generated names."""

import secrets
from io import BytesIO
from pathlib import Path
from typing import IO, cast

from flask import current_app
from PIL import Image, ImageOps

from perkbell.domain.color import (
    RgbColor,
    compute_white_contrast,
    darken_for_white_text,
    format_hex_color,
)
from perkbell.errors import InvalidFieldError
from perkbell.schemas.logos import MAX_LOGO_BYTES, MAX_LOGO_PIXEL_COUNT, LogoOutput
from perkbell.threads import run_in_thread

LOGO_SIDE_PIXELS = 256
ACCEPTED_FORMATS = ("PNG", "JPEG", "WEBP", "GIF", "AVIF")
PALETTE_SIZE = 8
MAX_NEAR_WHITE_CONTRAST = 1.15

# Pillow would otherwise import its format plugins inside `run_in_thread`.
Image.init()


def get_logo_directory() -> Path:
    upload_directory: Path = current_app.config["UPLOAD_DIRECTORY"]
    return upload_directory / "logos"


def build_size_limit_error() -> InvalidFieldError:
    megabyte_count = MAX_LOGO_BYTES // 1_000_000
    message = f"file exceeds the limit of {megabyte_count} MB."
    return InvalidFieldError("file", "file_too_large", message, max_megabytes=megabyte_count)


def build_pixel_limit_error() -> InvalidFieldError:
    megapixel_count = MAX_LOGO_PIXEL_COUNT // 1_000_000
    message = f"file exceeds the limit of {megapixel_count} megapixels."
    return InvalidFieldError("file", "too_many_pixels", message, max_megapixels=megapixel_count)


def render_square(image: Image.Image) -> Image.Image:
    """Return opaque pixels without metadata. Padding continues the color of the first corner."""
    upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    scale = LOGO_SIDE_PIXELS / max(upright_image.size)
    width, height = (max(round(side * scale), 1) for side in upright_image.size)
    scaled_image = upright_image.resize((width, height), reducing_gap=3)
    opaque_image = Image.new("RGB", scaled_image.size, "white")
    opaque_image.paste(scaled_image, mask=scaled_image)
    square_size = (LOGO_SIDE_PIXELS, LOGO_SIDE_PIXELS)
    corner_color = cast(RgbColor, opaque_image.getpixel((0, 0)))
    return ImageOps.pad(opaque_image, square_size, color=corner_color)


def decode_logo(content: bytes) -> Image.Image:
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_LOGO_PIXEL_COUNT:
                raise build_pixel_limit_error()
            return render_square(image)
    except Image.DecompressionBombError as error:
        raise build_pixel_limit_error() from error
    except (OSError, SyntaxError, ValueError) as error:
        message = f"file is not an image in one of these formats: {', '.join(ACCEPTED_FORMATS)}."
        raise InvalidFieldError("file", "not_an_image", message) from error


def find_dominant_color(logo: Image.Image) -> RgbColor:
    """Return the most frequent color, ignoring a near-white background if there is another."""
    reduced_logo = logo.quantize(PALETTE_SIZE).convert("RGB")
    color_counts = cast(list[tuple[int, RgbColor]], reduced_logo.getcolors())
    _, color = max(
        color_counts,
        key=lambda item: (compute_white_contrast(item[1]) > MAX_NEAR_WHITE_CONTRAST, item[0]),
    )
    return color


def store_logo(stream: IO[bytes]) -> LogoOutput:
    content = stream.read(MAX_LOGO_BYTES + 1)
    if len(content) > MAX_LOGO_BYTES:
        raise build_size_limit_error()
    logo = run_in_thread(lambda: decode_logo(content))

    file_name = f"{secrets.token_hex(16)}.png"
    logo_directory = get_logo_directory()
    logo_directory.mkdir(parents=True, exist_ok=True)
    logo.save(logo_directory / file_name)
    brand_color = darken_for_white_text(find_dominant_color(logo))
    return LogoOutput(logo_url=f"/logos/{file_name}", brand_color=format_hex_color(brand_color))
