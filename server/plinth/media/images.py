"""Checking an uploaded photo, and encoding the copies that are served in its place."""

from contextlib import suppress
from io import BytesIO
from typing import IO

import pillow_heif
from PIL import ExifTags, Image, ImageCms, ImageOps, UnidentifiedImageError
from PIL.JpegImagePlugin import JpegImageFile

from plinth.core.errors import InvalidRequestError, PayloadTooLargeError
from plinth.core.limits import MAX_PHOTO_PIXELS
from plinth.media.heif import is_heif_truncated

pillow_heif.register_heif_opener()
Image.MAX_IMAGE_PIXELS = MAX_PHOTO_PIXELS

IMAGE_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
LONG_EDGE_BY_VARIANT = {"display": 2048, "medium": 960, "thumbnail": 400}
JPEG_QUALITY = 78
JPEG_END_MARKER = b"\xff\xd9"
# What `decode_image` raises for a damaged file.
DECODING_ERRORS = (OSError, ValueError, EOFError, SyntaxError)
COVER_SIZE = (672, 280)
COVER_QUALITY = 45


class DamagedPhotoError(InvalidRequestError):
    def __init__(self) -> None:
        super().__init__("photo_damaged", "file is truncated or corrupt.")


def inspect_image(file: IO[bytes]) -> str:
    """Return the image's content type, read from its header. Refuse other formats and too many pixels."""
    too_many_pixels = PayloadTooLargeError(
        "photo_too_many_pixels", f"file exceeds {MAX_PHOTO_PIXELS} pixels."
    )
    try:
        image = Image.open(file, formats=IMAGE_FORMATS)
    except Image.DecompressionBombError as error:
        raise too_many_pixels from error
    except UnidentifiedImageError as error:
        raise InvalidRequestError("photo_unsupported", f"file is not one of {IMAGE_FORMATS}.") from error
    except DECODING_ERRORS as error:
        raise DamagedPhotoError from error
    if image.width * image.height > MAX_PHOTO_PIXELS:
        raise too_many_pixels
    return image.get_format_mimetype() or ""


def require_intact_image(file: IO[bytes]) -> None:
    """Refuse a truncated image while its sender still has the file, without decoding it at full size."""
    image = Image.open(file, formats=IMAGE_FORMATS)
    if image.format == "HEIF" and is_heif_truncated(file):
        raise DamagedPhotoError
    try:
        if image.info.get("progressive"):
            # Decoding takes 3 to 6 bytes a pixel at any scale. `Image.open` has read up to the first scan.
            if JPEG_END_MARKER not in file.read():
                raise DamagedPhotoError
        elif isinstance(image, JpegImageFile):
            image.draft(None, (1, 1))
            image.load()
        else:
            image.verify()
    except DECODING_ERRORS as error:
        raise DamagedPhotoError from error


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Return the image in RGBA mode. An unreadable colour profile is ignored, as browsers ignore it."""
    color_profile = image.info.get("icc_profile")
    if color_profile and image.mode in ("RGB", "RGBA", "CMYK"):
        with suppress(ImageCms.PyCMSError):
            output_mode = "RGBA" if image.mode == "RGBA" else "RGB"
            transform = ImageCms.buildTransform(
                BytesIO(color_profile), ImageCms.createProfile("sRGB"), image.mode, output_mode
            )
            image = transform.apply(image)
    return image.convert("RGBA")


def decode_image(file: IO[bytes], long_edge: int, background: str = "white") -> Image.Image:
    """Return the image upright, in sRGB, on `background`, without metadata and within `long_edge` pixels."""
    image: Image.Image = Image.open(file, formats=IMAGE_FORMATS)
    orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    if image.mode == "I;16":
        image = image.point(lambda value: value / 256).convert("L")
    if image.mode in ("P", "1") or "transparency" in image.info:
        # Pillow resizes a palette without interpolation, which drops thin lines, and blends a colour key.
        image = image.convert("RGBA")
    image.thumbnail((long_edge, long_edge), Image.Resampling.LANCZOS)
    foreground = convert_to_srgb(image)
    result = Image.new("RGB", foreground.size, background)
    result.paste(foreground, mask=foreground)
    # `exif_transpose` encodes an image's tags again and fails on a malformed one, so it gets one tag.
    result.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(result)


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
