"""Stores artwork as rendered drawing files, so that seeding needs no worker."""

from dataclasses import dataclass
from functools import cache
from mimetypes import guess_type
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Lock

import pypdfium2
from PIL import Image

from dev.demo.photos import ARTWORK_DIRECTORY, store_artwork
from plinth.drawings.models import Drawing
from plinth.drawings.renderer import save_variants
from plinth.media.models import Media

# About 2,400 px across an A3 sheet: legible, and a quarter of the pixels that the render job would encode.
PDF_SCALE = 2
# PDFium is not thread-safe.
PDFIUM_LOCK = Lock()


@dataclass(frozen=True)
class EncodedDrawing:
    page_sizes: list[dict[str, int]]
    content_by_variant: dict[str, bytes]


def render_pages(path: Path) -> list[Image.Image]:
    if path.suffix != ".pdf":
        return [Image.open(path)]
    with PDFIUM_LOCK, pypdfium2.PdfDocument(path) as document:
        return [page.render(scale=PDF_SCALE).to_pil() for page in document]


@cache
def encode_drawing(file_name: str) -> EncodedDrawing:
    images = render_pages(ARTWORK_DIRECTORY / file_name)
    page_sizes = [{"width": image.width, "height": image.height} for image in images]
    with TemporaryDirectory() as output_directory:
        for page_index, image in enumerate(images):
            save_variants(image, page_index, Path(output_directory))
        content_by_variant = {path.name: path.read_bytes() for path in Path(output_directory).iterdir()}
    return EncodedDrawing(page_sizes, content_by_variant)


def add_drawing_file(drawing: Drawing, file_name: str) -> Media:
    encoded_drawing = encode_drawing(file_name)
    media = Media(
        studio_id=drawing.project.studio_id,
        project=drawing.project,
        kind=Media.Kind.DRAWING,
        parent_type=Media.ParentType.DRAWING,
        parent_id=drawing.id,
        content_type=guess_type(file_name)[0] or "",
        **encoded_drawing.page_sizes[0],
    )
    store_artwork(media, file_name, encoded_drawing.content_by_variant)
    return media
