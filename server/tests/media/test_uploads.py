from unittest.mock import Mock
from uuid import uuid4

import pytest
from PIL import Image

from plinth.core.jobs import requeue_due_jobs
from plinth.core.limits import MAX_PHOTO_BYTES, MAX_PHOTOS_PER_RECORD
from plinth.core.models import Job
from plinth.media.models import Media
from tests.uploads import encode_image, upload_photo


def encode_truncated_image(image_format):
    content = encode_image(Image.effect_noise((128, 128), 60).convert("RGB"), image_format)
    return content[: len(content) // 2]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_truncated_photo_is_refused_as_damaged(owner_client, visit, image_format):
    response = upload_photo(owner_client, "visit", visit, encode_truncated_image(image_format))

    assert (response.status_code, response.json()["code"]) == (400, "photo_damaged")


def test_photo_that_cannot_be_decoded_fails_in_its_job_without_a_retry(owner_client, visit):
    header, box_type, pixel_data = encode_image(None, "HEIF").rpartition(b"mdat")

    upload_photo(owner_client, "visit", visit, header + box_type + b"\xff" * len(pixel_data))

    assert list(Media.objects.values_list("status", "failure_code")) == [("failed", "photo_damaged")]
    assert not Job.objects.exists()


def test_empty_file_is_refused(owner_client, visit):
    assert upload_photo(owner_client, "visit", visit, b"").json()["fieldErrors"] == {"file": ["empty"]}


@pytest.mark.parametrize(
    "content", [b"%PDF-1.7", b"<svg/>", encode_image(None, "GIF")], ids=["PDF", "SVG", "GIF"]
)
def test_other_format_is_refused_whatever_its_name(owner_client, visit, content):
    assert upload_photo(owner_client, "visit", visit, content).json()["code"] == "photo_unsupported"


def test_photo_over_the_byte_limit_is_refused(owner_client, visit):
    response = upload_photo(owner_client, "visit", visit, encode_image().ljust(MAX_PHOTO_BYTES + 1, b"\0"))

    assert (response.status_code, response.json()["code"]) == (413, "photo_too_large")


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("edge", [11_000, 60_000])
def test_photo_over_the_pixel_limit_is_refused(owner_client, visit, edge):
    height_and_width = b"\x00\x30\x00\x40"
    content = encode_image().replace(height_and_width, edge.to_bytes(2) * 2, 1)

    response = upload_photo(owner_client, "visit", visit, content)

    assert (response.status_code, response.json()["code"]) == (413, "photo_too_many_pixels")


def test_photo_over_the_record_limit_is_refused(owner_client, visit):
    responses = [upload_photo(owner_client, "visit", visit) for _ in range(MAX_PHOTOS_PER_RECORD + 1)]

    assert responses[-1].json()["code"] == "photo_limit_reached"
    assert Media.objects.count() == MAX_PHOTOS_PER_RECORD


def test_refused_upload_stores_nothing(owner_client, visit, media_root):
    upload_photo(owner_client, "visit", visit, encode_truncated_image("JPEG"))

    assert not Media.objects.exists()
    assert not media_root.exists()


def test_parent_of_another_type_returns_404(owner_client, visit):
    assert upload_photo(owner_client, "snag", visit).status_code == 404


def test_replayed_upload_stores_one_photo(owner_client, visit):
    options = {"id": uuid4(), "headers": {"Idempotency-Key": "upload-1"}}

    responses = [upload_photo(owner_client, "visit", visit, **options) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 201]
    assert Media.objects.count() == 1


def test_photo_is_processed_after_a_storage_outage(owner_client, visit, monkeypatch, time_machine):
    with monkeypatch.context() as patch:
        patch.setattr("django.core.files.storage.FileSystemStorage._open", Mock(side_effect=OSError))
        upload_photo(owner_client, "visit", visit)
    time_machine.move_to(Job.objects.get().run_at)

    requeue_due_jobs()

    assert Media.objects.get().status == "ready"


@pytest.mark.parametrize(("end_index", "expected_status"), [(None, 201), (-20, 400)])
def test_progressive_jpeg_is_accepted_only_whole(owner_client, visit, end_index, expected_status):
    content = encode_image(progressive=True)[:end_index]

    assert upload_photo(owner_client, "visit", visit, content).status_code == expected_status
