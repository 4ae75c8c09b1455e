"""Making the copies of a logo, which must stay visible in both themes, on the client page and on paper."""

from io import BytesIO
from typing import IO

from PIL import Image, ImageChops, ImageFilter

from plinth.media.images import IMAGE_FORMATS, LONG_EDGE_BY_VARIANT, decode_image

DARK_BACKGROUND = "#1f1f1f"
# A logo is shown small, so its largest copies have the size of a photo's medium one.
MAX_LONG_EDGE = LONG_EDGE_BY_VARIANT["medium"]
# Of the 256 luminance levels, this many at each end count as dark or as light.
EXTREME_LEVEL_COUNT = 64


def choose_background(file: IO[bytes]) -> str:
    """Return white, unless more of the outline that borders on transparency is light than dark."""
    image: Image.Image = Image.open(file, formats=IMAGE_FORMATS)
    if not image.has_transparency_data:
        return "white"
    image = image.convert("RGBA")
    image.thumbnail((MAX_LONG_EDGE, MAX_LONG_EDGE))
    opaque_mask = image.getchannel("A").point(lambda alpha: 255 if alpha >= 128 else 0)
    outline_mask = ImageChops.subtract(opaque_mask, opaque_mask.filter(ImageFilter.MinFilter(3)))
    histogram = image.convert("L").histogram(outline_mask)
    is_light = sum(histogram[-EXTREME_LEVEL_COUNT:]) > sum(histogram[:EXTREME_LEVEL_COUNT])
    return DARK_BACKGROUND if is_light else "white"


def decode_logo(file: IO[bytes]) -> Image.Image:
    return decode_image(file, MAX_LONG_EDGE, choose_background(file))


def encode_logo(image: Image.Image, long_edge: int) -> bytes:
    """Encode as lossless WebP, because JPEG blurs lettering and flat colours."""
    copy = image.copy()
    copy.thumbnail((long_edge, long_edge), Image.Resampling.LANCZOS)
    output = BytesIO()
    copy.save(output, "WEBP", lossless=True)
    return output.getvalue()
