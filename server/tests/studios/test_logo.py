from io import BytesIO
from unittest.mock import patch

import pytest
from PIL import Image, ImageDraw

from plinth.media.models import Media
from plinth.studios.tasks import process_logo
from tests.uploads import encode_image, upload_photo


def draw_transparent_logo(color):
    image = Image.new("RGBA", (120, 40))
    ImageDraw.Draw(image).rectangle((10, 10, 110, 30), fill=color)
    return encode_image(image, "PNG")


def get_logo_url(client):
    return client.get("/me").json()["studio"]["logoUrl"]


def download_logo(client):
    return Image.open(BytesIO(client.get(get_logo_url(client)).content))


def upload_logo_without_job(client, studio, content=None):
    with patch("plinth.core.jobs.publish_job"):
        return upload_photo(client, "studio", studio, content).json()["id"]


@pytest.mark.parametrize(
    ("color", "expected_background"),
    [((0, 0, 0), (255, 255, 255)), ((200, 30, 30), (255, 255, 255)), ((255, 255, 255), (31, 31, 31))],
)
def test_transparent_logo_keeps_its_colour_on_a_contrasting_background(
    owner_client, studio, color, expected_background
):
    upload_photo(owner_client, "studio", studio, draw_transparent_logo(color))

    logo = download_logo(owner_client)

    assert (logo.getpixel((60, 20)), logo.getpixel((2, 2))) == (color, expected_background)


def test_wide_logo_keeps_its_proportions(owner_client, studio):
    upload_photo(owner_client, "studio", studio, encode_image(Image.new("RGB", (2000, 500))))

    assert download_logo(owner_client).size == (400, 100)


def test_new_logo_deletes_the_previous_one(owner_client, studio):
    upload_photo(owner_client, "studio", studio)

    new_logo = upload_photo(owner_client, "studio", studio).json()

    assert str(Media.objects.get().id) == new_logo["id"]


def test_truncated_file_is_refused_and_keeps_the_previous_logo(owner_client, studio):
    upload_photo(owner_client, "studio", studio)
    previous_url = get_logo_url(owner_client)

    response = upload_photo(owner_client, "studio", studio, draw_transparent_logo("black")[:-60])

    assert (response.json()["code"], get_logo_url(owner_client)) == ("photo_damaged", previous_url)


def test_teammate_cannot_upload_a_logo(teammate_client, studio):
    assert upload_photo(teammate_client, "studio", studio).json()["code"] == "owner_only"


def test_logo_and_its_files_are_deleted_on_any_plan(owner_client, studio, media_root):
    upload_photo(owner_client, "studio", studio)
    owner_client.post("/billing/purchases", {"store": "app_store", "purchaseToken": "solo"})

    response = owner_client.delete("/studio/logo")

    assert response.json()["studio"]["logoUrl"] is None
    assert [path for path in media_root.rglob("*") if path.is_file()] == []


def test_request_does_not_decode_the_logo(owner_client, studio):
    content = draw_transparent_logo("black")

    with patch("PIL.ImageFile.ImageFile.load") as load_pixels:
        upload_logo_without_job(owner_client, studio, content)

    load_pixels.assert_not_called()


def test_previous_logo_stays_until_the_job_has_run(owner_client, studio):
    previous_logo = upload_photo(owner_client, "studio", studio).json()

    upload_logo_without_job(owner_client, studio)

    assert get_logo_url(owner_client) == previous_logo["thumbnailUrl"]


@pytest.mark.parametrize("job_order", [(0, 1), (1, 0)])
def test_latest_upload_becomes_the_logo_in_any_job_order(owner_client, studio, job_order):
    logo_ids = [upload_logo_without_job(owner_client, studio) for _ in range(2)]

    for index in job_order:
        process_logo.run(media_id=logo_ids[index])

    assert logo_ids[1] in get_logo_url(owner_client)


def test_removal_cancels_an_upload_that_waits_for_its_job(owner_client, studio):
    logo_id = upload_logo_without_job(owner_client, studio)
    owner_client.delete("/studio/logo")

    process_logo.run(media_id=logo_id)

    assert get_logo_url(owner_client) is None
