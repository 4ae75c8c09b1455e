import hashlib
import sys
from io import BytesIO

import pypdfium2
import pytest
from PIL import Image, ImageOps
from reportlab.pdfgen.canvas import Canvas

from plinth.core.limits import MEGABYTE
from plinth.drawings import sandbox
from plinth.drawings.pages import MAX_ZOOM_PIXELS
from plinth.media.models import Media
from tests.drawings.uploads import PAGE_SIZE, encode_pdf, post_revision, upload_file, upload_revision
from tests.uploads import encode_image


def fetch_image(client, url):
    return Image.open(BytesIO(client.get(url).content))


def encode_marked_pdf(rotation):
    """Return a page with a dot at (0.25, 0.10) from its top left corner before `rotation`."""
    width, height = PAGE_SIZE
    unrotated, rotated = BytesIO(), BytesIO()
    canvas = Canvas(unrotated, PAGE_SIZE)
    canvas.circle(0.25 * width, 0.9 * height, 4, fill=True)
    canvas.save()
    with pypdfium2.PdfDocument(unrotated.getvalue()) as document:
        document[0].set_rotation(rotation)
        document.save(rotated)
    return rotated.getvalue()


def locate_mark(image):
    left, top, right, bottom = ImageOps.invert(image.convert("L")).point(lambda value: value > 128).getbbox()
    return (left + right) / 2 / image.width, (top + bottom) / 2 / image.height


def test_each_page_is_rendered_at_its_own_size(owner_client, drawing):
    revision = upload_revision(owner_client, drawing, encode_pdf([(1000, 100), (50, 1000)]))

    pages = revision["pages"]
    expected = [(4800, 480), (240, 4800)]
    assert [(page["width"], page["height"]) for page in pages] == expected
    assert [fetch_image(owner_client, page["zoomUrl"]).size for page in pages] == expected
    assert [fetch_image(owner_client, page["previewUrl"]).size for page in pages] == [(1280, 128), (64, 1280)]
    assert fetch_image(owner_client, revision["thumbnailUrl"]).size == (400, 40)


def test_square_page_stays_under_the_pixel_limit(owner_client, drawing):
    [page] = upload_revision(owner_client, drawing, encode_pdf([(900, 900)]))["pages"]

    assert 0.99 * MAX_ZOOM_PIXELS < page["width"] * page["height"] <= MAX_ZOOM_PIXELS


def test_rotated_page_shows_a_mark_at_the_displayed_position(owner_client, drawing):
    [page] = upload_revision(owner_client, drawing, encode_marked_pdf(90))["pages"]

    positions = [locate_mark(fetch_image(owner_client, page[name])) for name in ("previewUrl", "zoomUrl")]

    assert positions == [pytest.approx((0.9, 0.25), abs=0.005)] * 2


def test_transparent_image_is_rendered_on_white(owner_client, drawing):
    content = encode_image(Image.new("RGBA", (64, 48)), "PNG")

    [page] = upload_revision(owner_client, drawing, content)["pages"]

    assert min(fetch_image(owner_client, page["zoomUrl"]).getpixel((10, 10))) > 250


def test_original_is_stored_unchanged_with_its_hash(owner_client, drawing, media_root):
    content = encode_pdf()

    revision = upload_revision(owner_client, drawing, content)

    assert (media_root / Media.objects.get().get_path("original")).read_bytes() == content
    assert revision["sha256"] == hashlib.sha256(content).hexdigest()


@pytest.mark.parametrize(
    ("limit_name", "limit"),
    [
        ("PAGE_TIMEOUT_SECONDS", 0.001),
        ("FILE_TIMEOUT_SECONDS", 0.001),
        pytest.param(
            "MEMORY_LIMIT_BYTES",
            40 * MEGABYTE,
            marks=pytest.mark.skipif(sys.platform != "linux", reason="Only Linux enforces the limit."),
        ),
    ],
)
def test_render_beyond_a_limit_fails_the_revision(owner_client, drawing, monkeypatch, limit_name, limit):
    media_id = upload_file(owner_client, drawing, encode_pdf([(900, 900)])).json()["id"]
    monkeypatch.setattr(sandbox, limit_name, limit)

    revision_id = post_revision(owner_client, drawing, media_id).json()["id"]

    revision = owner_client.get(f"/revisions/{revision_id}").json()
    assert (revision["processingStatus"], revision["failureCode"]) == ("failed", "drawing_too_complex")
