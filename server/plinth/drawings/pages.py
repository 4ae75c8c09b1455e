"""The names and sizes of the images that are rendered from a drawing's pages."""

import math

PDF_CONTENT_TYPE = "application/pdf"

ZOOM_LONG_EDGE = 4800
PREVIEW_LONG_EDGE = 1280
THUMBNAIL_LONG_EDGE = 400
# Bounds the memory of a decoded page on a phone.
MAX_ZOOM_PIXELS = 16_700_000


def get_preview_variant(page_index: int) -> str:
    return f"page-{page_index}-preview"


def get_zoom_variant(page_index: int) -> str:
    return f"page-{page_index}-zoom"


def get_zoom_long_edge(width: float, height: float) -> int:
    aspect_ratio = max(width, height) / min(width, height)
    # One pixel less leaves room for rounding the short edge up.
    return min(ZOOM_LONG_EDGE, int(math.sqrt(MAX_ZOOM_PIXELS * aspect_ratio)) - 1)
