import pytest
from PIL import Image
from reportlab.lib.pdfencrypt import StandardEncryption

from plinth.drawings import uploads
from plinth.media.models import Media
from tests.drawings.uploads import PAGE_SIZE, encode_pdf, upload_file
from tests.uploads import encode_image


def encode_truncated_image(image_format):
    content = encode_image(Image.effect_noise((128, 128), 64).convert("RGB"), image_format)
    return content[: len(content) * 2 // 3]


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        pytest.param(lambda: b"AC1032" + bytes(200), "drawing_dwg", id="dwg"),
        pytest.param(lambda: b"Plan, Rev A", "drawing_unsupported", id="text"),
        pytest.param(lambda: encode_pdf(encrypt="secret"), "drawing_password_protected", id="password"),
        pytest.param(lambda: encode_pdf()[:-200], "drawing_damaged", id="truncated-pdf"),
        pytest.param(lambda: b"%PDF-1.7\nno objects\n%%EOF", "drawing_damaged", id="malformed-pdf"),
        pytest.param(lambda: encode_truncated_image("JPEG"), "drawing_damaged", id="truncated-jpeg"),
        pytest.param(lambda: encode_truncated_image("HEIF"), "drawing_damaged", id="truncated-heic"),
        pytest.param(lambda: encode_pdf([PAGE_SIZE] * 101), "drawing_too_many_pages", id="101-pages"),
    ],
)
def test_bad_file_is_refused_with_its_cause(owner_client, drawing, build_content, expected_code):
    response = upload_file(owner_client, drawing, build_content())

    assert (response.status_code, response.json()["code"]) == (400, expected_code)
    assert not Media.objects.exists()


def test_file_over_the_size_limit_returns_413(owner_client, drawing, monkeypatch):
    monkeypatch.setattr(uploads, "MAX_DRAWING_BYTES", 100)

    response = upload_file(owner_client, drawing)

    assert (response.status_code, response.json()["code"]) == (413, "drawing_too_large")


def test_pdf_of_100_pages_is_accepted(owner_client, drawing):
    assert upload_file(owner_client, drawing, encode_pdf([PAGE_SIZE] * 100)).status_code == 201


def test_pdf_that_only_restricts_editing_is_accepted(owner_client, drawing):
    encryption = StandardEncryption("", ownerPassword="secret", canModify=0)

    assert upload_file(owner_client, drawing, encode_pdf(encrypt=encryption)).status_code == 201
