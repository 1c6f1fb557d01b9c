import re
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageColor

from perkbell.domain.color import compute_white_contrast
from tests.support.clients import get_field_error_codes


def encode_image(image, image_format="PNG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def upload_logo(client, content):
    # Encoded here because the test client leaves its temporary file for a large body open.
    header = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.png"\r\n\r\n'
    return client.post(
        "/editor/logos",
        data=header + content + b"\r\n--boundary--\r\n",
        content_type="multipart/form-data; boundary=boundary",
    )


def upload_and_download_logo(client, content):
    with client.get(upload_logo(client, content).json["logoUrl"]) as response:
        return Image.open(BytesIO(response.data))


def test_upload_returns_generated_url_and_dominant_color(editor_client):
    response = upload_logo(editor_client, encode_image(Image.new("RGB", (600, 600), "#0E7490")))

    assert response.status_code == 201
    assert re.fullmatch(r"/logos/[0-9a-f]{32}\.png", response.json["logoUrl"])
    assert response.json["brandColor"] == "#0E7490"


def test_logo_is_public_and_immutable(editor_client, anonymous_client):
    logo_url = upload_logo(editor_client, encode_image(Image.new("RGB", (9, 9)))).json["logoUrl"]

    with anonymous_client.get(logo_url) as response:
        assert response.mimetype == "image/png"
        assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize("size", [(1200, 300), (16, 16), (4000, 1)])
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF"])
def test_any_format_and_size_becomes_square_png(editor_client, image_format, size):
    content = encode_image(Image.new("RGB", size, "navy"), image_format)

    logo = upload_and_download_logo(editor_client, content)

    assert (logo.format, logo.size) == ("PNG", (256, 256))


def test_exif_orientation_is_applied_and_metadata_is_dropped(editor_client):
    image = Image.new("L", (300, 300), "white")
    image.paste("black", (0, 0, 300, 150))
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 3, ExifTags.Base.Artist: "Ada"})

    logo = upload_and_download_logo(editor_client, encode_image(image, "JPEG", exif=exif))

    assert (logo.getpixel((128, 20)), logo.getpixel((128, 236))) == ((255, 255, 255), (0, 0, 0))
    assert logo.info == {}


@pytest.mark.parametrize("background", ["white", "#00000000"])
def test_brand_color_ignores_white_or_transparent_background(editor_client, background):
    image = Image.new("RGBA", (256, 256), background)
    image.paste("#B91C1C", (100, 100, 156, 156))

    assert upload_logo(editor_client, encode_image(image)).json["brandColor"] == "#B91C1C"


@pytest.mark.parametrize("color", ["gold", "skyblue", "white"])
def test_light_brand_color_is_darkened_to_minimum_contrast(editor_client, color):
    response = upload_logo(editor_client, encode_image(Image.new("RGB", (64, 64), color)))

    assert 4.5 <= compute_white_contrast(ImageColor.getrgb(response.json["brandColor"])) < 5


@pytest.mark.parametrize(
    "content",
    [b"", b"name,address", b"<svg/>", encode_image(Image.effect_noise((99, 99), 50))[:500]],
    ids=["empty", "text", "svg", "truncated"],
)
def test_file_that_is_not_an_image_is_a_field_error(editor_client, content):
    assert get_field_error_codes(upload_logo(editor_client, content)) == {"file": "not_an_image"}


def test_missing_file_is_a_field_error(editor_client):
    assert list(get_field_error_codes(editor_client.post("/editor/logos"))) == ["file"]


def test_file_of_exactly_5_mb_is_accepted(editor_client):
    content = encode_image(Image.new("RGB", (9, 9))).ljust(5_000_000, b"\0")

    assert upload_logo(editor_client, content).status_code == 201


@pytest.mark.parametrize(("byte_count", "status_code"), [(5_000_001, 422), (6_000_000, 413)])
def test_file_over_5_mb_is_refused_with_the_limit(editor_client, byte_count, status_code):
    response = upload_logo(editor_client, bytes(byte_count))

    assert response.status_code == status_code
    assert response.json["fieldErrors"]["file"]["params"] == {"max_megabytes": 5}


@pytest.mark.parametrize("size", [(5001, 5000), (14_000, 14_000)])
def test_image_over_25_megapixels_is_refused_with_the_limit(editor_client, size):
    response = upload_logo(editor_client, encode_image(Image.new("1", size)))

    assert get_field_error_codes(response) == {"file": "too_many_pixels"}
    assert response.json["fieldErrors"]["file"]["params"] == {"max_megapixels": 25}


def test_member_cannot_upload(client):
    assert upload_logo(client, encode_image(Image.new("RGB", (9, 9)))).status_code == 403


def test_unknown_logo_is_404(anonymous_client):
    assert anonymous_client.get("/logos/unknown.png").status_code == 404
