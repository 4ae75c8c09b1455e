"""Checking an uploaded photo, and encoding the copies that are served in its place."""

from io import BytesIO
from typing import IO

import pillow_heif
from PIL import Image, ImageCms, ImageOps

from plinth.core.errors import InvalidRequestError, PayloadTooLargeError
from plinth.core.limits import MAX_PHOTO_PIXELS

pillow_heif.register_heif_opener()
Image.MAX_IMAGE_PIXELS = MAX_PHOTO_PIXELS

IMAGE_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
LONG_EDGE_BY_VARIANT = {"display": 2048, "medium": 960, "thumbnail": 400}
JPEG_QUALITY = 78
# What `decode_image` raises for a damaged file.
DECODING_ERRORS = (OSError, ValueError, EOFError, SyntaxError, ImageCms.PyCMSError)
COVER_SIZE = (720, 300)
COVER_QUALITY = 55


def inspect_image(file: IO[bytes]) -> str:
    """Return the image's content type, read from its header. Refuse other formats and too many pixels."""
    too_many_pixels = PayloadTooLargeError(
        "photo_too_many_pixels", f"file exceeds {MAX_PHOTO_PIXELS} pixels."
    )
    try:
        image = Image.open(file, formats=IMAGE_FORMATS)
    except Image.DecompressionBombError as error:
        raise too_many_pixels from error
    except (OSError, ValueError) as error:
        raise InvalidRequestError("photo_unsupported", f"file is not one of {IMAGE_FORMATS}.") from error
    if image.width * image.height > MAX_PHOTO_PIXELS:
        raise too_many_pixels
    return image.get_format_mimetype() or ""


def decode_image(file: IO[bytes], long_edge: int, background: str = "white") -> Image.Image:
    """Return the image upright, in sRGB, on `background`, without metadata and within `long_edge` pixels."""
    image: Image.Image = Image.open(file, formats=IMAGE_FORMATS)
    color_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
    if image.mode == "I;16":
        image = image.point(lambda value: value / 256).convert("L")
    if image.mode in ("P", "1"):
        # Pillow resizes these modes without interpolation, which drops thin lines.
        image = image.convert("RGBA")
    image.thumbnail((long_edge, long_edge), Image.Resampling.LANCZOS)
    upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    result = Image.new("RGB", upright_image.size, background)
    result.paste(upright_image, mask=upright_image)
    if color_profile:
        ImageCms.profileToProfile(
            result, BytesIO(color_profile), ImageCms.createProfile("sRGB"), inPlace=True
        )
    result.info.clear()
    return result


def encode_jpeg(image: Image.Image, long_edge: int) -> bytes:
    copy = image.copy()
    copy.thumbnail((long_edge, long_edge), Image.Resampling.LANCZOS)
    output = BytesIO()
    copy.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()


def encode_cover(image: Image.Image) -> bytes:
    """Return the crop that heads the client page on a phone, where its size decides the load time."""
    output = BytesIO()
    ImageOps.fit(image, COVER_SIZE, Image.Resampling.LANCZOS).save(output, "WEBP", quality=COVER_QUALITY)
    return output.getvalue()
