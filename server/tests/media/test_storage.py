"""Each test runs on the file system and on moto's S3 server."""

from uuid import uuid4

import boto3
import pytest
from moto.server import ThreadedMotoServer

from plinth.core.jobs import requeue_due_jobs
from plinth.core.models import Job
from plinth.media import tasks
from plinth.media.models import Media
from tests.uploads import encode_image, upload_photo

CREDENTIALS = {"aws_access_key_id": "test", "aws_secret_access_key": "test", "region_name": "us-east-1"}


@pytest.fixture(scope="module")
def s3_endpoint_url():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    yield f"http://127.0.0.1:{server.get_host_and_port()[1]}"
    server.stop()


@pytest.fixture(params=["file_system", "s3"])
def list_variants(request, settings, media_root, s3_endpoint_url):
    """Select the storage, and return a function that lists the names of its files."""
    if request.param == "file_system":
        return lambda: sorted(path.name for path in media_root.rglob("*") if path.is_file())
    bucket = boto3.resource("s3", endpoint_url=s3_endpoint_url, **CREDENTIALS).create_bucket(
        Bucket=str(uuid4())
    )
    options = {
        "bucket_name": bucket.name,
        "endpoint_url": s3_endpoint_url,
        "region_name": CREDENTIALS["region_name"],
        "access_key": CREDENTIALS["aws_access_key_id"],
        "secret_key": CREDENTIALS["aws_secret_access_key"],
    }
    storage = {"BACKEND": "storages.backends.s3.S3Storage", "OPTIONS": options}
    settings.STORAGES = {**settings.STORAGES, "default": storage}
    return lambda: sorted(file.key.rpartition("/")[2] for file in bucket.objects.all())


@pytest.fixture
def photo(list_variants, owner_client, visit):
    return upload_photo(owner_client, "visit", visit).json()


def test_upload_stores_the_original_and_its_copies(photo, list_variants):
    assert list_variants() == ["cover", "display", "medium", "original", "thumbnail"]


def test_copy_is_served_as_a_private_jpeg(owner_client, photo):
    response = owner_client.get(photo["url"])

    assert (response.status_code, response["Content-Type"]) == (200, "image/jpeg")
    assert response["Cache-Control"].startswith("private")


def test_unknown_variant_returns_404(owner_client, photo):
    assert owner_client.get(f"/media/{photo['id']}/poster").status_code == 404


def test_repeated_job_overwrites_its_copies(photo, list_variants):
    expected_variants = list_variants()
    Media.objects.update(status="processing")

    tasks.process_photo.run(media_id=photo["id"])

    assert list_variants() == expected_variants


def test_deleting_a_photo_deletes_its_files(owner_client, photo, list_variants):
    owner_client.delete(f"/media/{photo['id']}")

    assert list_variants() == []
    assert not Job.objects.exists()


def test_deleting_a_record_deletes_the_files_of_its_photos(owner_client, visit, photo, list_variants):
    owner_client.delete(f"/visits/{visit.id}")

    assert list_variants() == []


def test_photo_deleted_during_its_job_leaves_no_file(owner_client, visit, list_variants, monkeypatch):
    def delete_visit_and_encode(image, long_edge):
        owner_client.delete(f"/visits/{visit.id}")
        return encode_image()

    monkeypatch.setattr(tasks, "encode_jpeg", delete_visit_and_encode)

    upload_photo(owner_client, "visit", visit)
    requeue_due_jobs()

    assert list_variants() == []
