"""Encodes uploaded files."""

from io import BytesIO

from PIL import ExifTags, Image
from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart


def encode_upload(content, **form):
    """Return arguments for a test client, which itself spools a large body and never closes it."""
    file = BytesIO(content.encode() if isinstance(content, str) else content)
    boundary, body = encode_multipart({**form, "file": FileStorage(file, "upload")})
    return {"data": body, "content_type": f"multipart/form-data; boundary={boundary}"}


def encode_blank_image(image_format="PNG"):
    image, output = Image.new("RGB", (4, 2)), BytesIO()
    exif = image.getexif()
    exif[ExifTags.Base.Orientation] = 6
    image.save(output, image_format, exif=exif)
    return output.getvalue()
