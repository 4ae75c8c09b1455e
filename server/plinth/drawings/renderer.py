"""The program that decodes drawing files. `plinth.drawings.sandbox` runs it; no server process imports it.

It reads a JSON request from its first argument and prints a JSON result.
"""

import json
import resource
import signal
import sys
from collections.abc import Iterator
from pathlib import Path
from typing import Any

import pypdfium2
from PIL import Image

from plinth.core.limits import MAX_DRAWING_PAGES
from plinth.drawings import pages

PDF_TRAILER_BYTES = 2048
# On floor plans this is as legible as JPEG at half the size. Higher methods take twice as long to save 5%.
WEBP_OPTIONS: dict[str, Any] = {"quality": 80, "method": 2}


class RefusedFileError(Exception):
    """Its one argument is the API's error code."""


def open_pdf(path: Path) -> pypdfium2.PdfDocument:
    with path.open("rb") as file:
        file.seek(max(0, path.stat().st_size - PDF_TRAILER_BYTES))
        # PDFium repairs a truncated file silently, and then draws only a part of the drawing.
        if b"%%EOF" not in file.read():
            raise RefusedFileError("drawing_damaged")
    try:
        document = pypdfium2.PdfDocument(path)
    except pypdfium2.PdfiumError as error:
        if error.err_code in (pypdfium2.raw.FPDF_ERR_PASSWORD, pypdfium2.raw.FPDF_ERR_SECURITY):
            raise RefusedFileError("drawing_password_protected") from error
        raise
    if len(document) > MAX_DRAWING_PAGES:
        raise RefusedFileError("drawing_too_many_pages")
    # A title block can consist of form fields.
    document.init_forms()
    return document


def inspect_pdf(path: Path) -> None:
    document = open_pdf(path)
    for page_index in range(len(document)):
        document.get_page_size(page_index)


def render_pdf(path: Path) -> Iterator[Image.Image]:
    """Yield each page as a viewer displays it: cropped to its CropBox and turned by its /Rotate."""
    for page in open_pdf(path):
        size = page.get_size()
        # pypdfium2 rounds the pixel size up, so an exact scale could add a pixel.
        scale = (pages.get_zoom_long_edge(*size) - 0.001) / max(size)
        yield page.render(scale=scale, rev_byteorder=True).to_pil()
        page.close()


def render_image(path: Path) -> Iterator[Image.Image]:
    # Imported here because it loads Django, which would double the time of a PDF's inspection.
    from plinth.media.images import decode_image

    with path.open("rb") as file:
        image = decode_image(file, pages.ZOOM_LONG_EDGE)
    shrink_image(image, pages.get_zoom_long_edge(*image.size))
    yield image


def shrink_image(image: Image.Image, long_edge: int) -> None:
    image.thumbnail((long_edge, long_edge), Image.Resampling.LANCZOS, reducing_gap=1.5)


def save_variants(image: Image.Image, page_index: int, output_directory: Path) -> None:
    image.save(output_directory / pages.get_zoom_variant(page_index), "WEBP", **WEBP_OPTIONS)
    shrink_image(image, pages.PREVIEW_LONG_EDGE)
    image.save(output_directory / pages.get_preview_variant(page_index), "WEBP", **WEBP_OPTIONS)
    if page_index == 0:
        shrink_image(image, pages.THUMBNAIL_LONG_EDGE)
        image.save(output_directory / "thumbnail", "WEBP", **WEBP_OPTIONS)


def process_file(request: dict[str, Any]) -> list[dict[str, int]]:
    """Write the variants to `output_directory` and return the page sizes. Without it, only check the file."""
    path = Path(request["path"])
    is_pdf = request["content_type"] == pages.PDF_CONTENT_TYPE
    if request["output_directory"] is None:
        if is_pdf:
            inspect_pdf(path)
        else:
            next(render_image(path))
        return []
    page_sizes = []
    for page_index, image in enumerate(render_pdf(path) if is_pdf else render_image(path)):
        page_sizes.append({"width": image.width, "height": image.height})
        save_variants(image, page_index, Path(request["output_directory"]))
        limit_time(request["page_timeout_seconds"])
    return page_sizes


def limit_time(seconds: float) -> None:
    # SIGALRM's default action ends the process, also inside native code and after its parent has died.
    signal.setitimer(signal.ITIMER_REAL, seconds)


def main() -> None:
    request = json.loads(sys.argv[1])
    limit_time(request["page_timeout_seconds"])
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    # macOS refuses memory limits.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (request["memory_bytes"], request["memory_bytes"]))
    result: dict[str, Any]
    try:
        result = {"page_sizes": process_file(request)}
    except RefusedFileError as error:
        result = {"error_code": error.args[0]}
    except MemoryError:
        result = {"error_code": "drawing_too_complex"}
    except (pypdfium2.PdfiumError, OSError, ValueError, EOFError, SyntaxError) as error:
        # An OSError with an errno, such as a full disk, is the server's fault and is retried.
        if getattr(error, "errno", None):
            raise
        result = {"error_code": "drawing_damaged"}
    print(json.dumps(result))


if __name__ == "__main__":
    main()
