from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.factories import VisitFactory
from tests.uploads import encode_image, upload_photo


@pytest.fixture
def visit(project):
    return VisitFactory(project=project)


def fetch_image(client, url):
    return Image.open(BytesIO(client.get(url, headers={"Accept": "image/*"}).content))


def test_rotated_jpeg_is_served_upright(owner_client, visit):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = upload_photo(owner_client, "visit", visit, encode_image(exif=exif)).json()

    assert fetch_image(owner_client, photo["url"]).size == (48, 64)


def test_uploaded_photo_is_listed_on_its_visit(owner_client, visit):
    photo = upload_photo(owner_client, "visit", visit).json()

    assert owner_client.get(f"/visits/{visit.id}").json()["photos"] == [{**photo, "status": "ready"}]


def test_latest_visit_photo_is_the_project_cover(owner_client, visit):
    photo = upload_photo(owner_client, "visit", visit).json()

    assert owner_client.get(f"/projects/{visit.project_id}").json()["coverUrl"] == photo["mediumUrl"]
