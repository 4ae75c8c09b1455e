from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms, ImageDraw

from tests.uploads import encode_image, upload_photo

URL_FIELDS = ["url", "mediumUrl", "thumbnailUrl"]
# How a camera stores an upright scene under each EXIF orientation.
TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def fetch_image(client, url):
    return Image.open(BytesIO(client.get(url, headers={"Accept": "image/*"}).content))


@pytest.fixture
def upload_and_fetch(owner_client, visit):
    return lambda content: fetch_image(
        owner_client, upload_photo(owner_client, "visit", visit, content).json()["url"]
    )


def approximate_color(*channels):
    return pytest.approx(channels, abs=12)


def draw_square(mode, background, foreground):
    """Return a 64 x 48 image with a square in its top left corner."""
    image = Image.new(mode, (64, 48), background)
    image.paste(foreground, (0, 0, 16, 16))
    return image


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "PNG", "WEBP"])
@pytest.mark.parametrize("orientation", range(1, 9))
def test_photo_is_served_upright(upload_and_fetch, image_format, orientation):
    scene = draw_square("RGB", "white", "black")
    stored_image = scene.transpose(TRANSPOSE_BY_ORIENTATION[orientation]) if orientation > 1 else scene
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    image = upload_and_fetch(encode_image(stored_image, image_format, exif=exif.tobytes()))

    assert (image.size, image.getpixel((8, 8))) == ((64, 48), approximate_color(0, 0, 0))


def test_photo_with_a_malformed_exif_tag_is_served_upright(upload_and_fetch):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Phone"
    # The text of Make (0x010F) moves to XResolution (0x011A), which must be a number.
    malformed_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a")

    assert upload_and_fetch(encode_image(exif=malformed_exif, dpi=(72, 72))).size == (48, 64)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
@pytest.mark.parametrize("url_field", URL_FIELDS)
def test_served_copy_has_no_metadata(owner_client, visit, image_format, url_field):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (18.0, 33.0, 32.0)}
    content = encode_image(None, image_format, exif=exif.tobytes(), xmp=b"<gps/>", comment=b"Baner")

    photo = upload_photo(owner_client, "visit", visit, content).json()

    assert [marker for marker, _ in fetch_image(owner_client, photo[url_field]).applist] == ["APP0"]


def test_original_of_a_photo_is_not_served(owner_client, visit):
    photo = upload_photo(owner_client, "visit", visit).json()

    assert owner_client.get(f"/media/{photo['id']}/original").status_code == 404


@pytest.mark.parametrize("mode", ["RGBA", "LA", "P"])
def test_black_lines_on_a_transparent_png_are_served_on_white(upload_and_fetch, mode):
    drawing = draw_square("RGBA", (0, 0, 0, 0), (0, 0, 0, 255)).convert(mode)

    image = upload_and_fetch(encode_image(drawing, "PNG"))

    assert image.getpixel((8, 8)) == approximate_color(0, 0, 0)
    assert image.getpixel((40, 40)) == approximate_color(255, 255, 255)


def test_transparent_color_key_does_not_tint_a_resized_png(upload_and_fetch):
    drawing = Image.new("RGB", (4096, 64), "magenta")
    ImageDraw.Draw(drawing).line((0, 32, 4096, 32), "black")

    red, green, _ = upload_and_fetch(encode_image(drawing, "PNG", transparency=(255, 0, 255))).getpixel(
        (9, 16)
    )

    assert red == pytest.approx(green, abs=12)
    assert green < 200


def test_cmyk_jpeg_is_served_in_rgb(upload_and_fetch):
    image = upload_and_fetch(encode_image(Image.new("CMYK", (64, 48), (0, 255, 255, 0))))

    assert image.getpixel((8, 8)) == approximate_color(255, 0, 0)


def test_16_bit_png_keeps_its_tone(upload_and_fetch):
    image = upload_and_fetch(encode_image(Image.new("I;16", (64, 48), 0x8000), "PNG"))

    assert image.getpixel((8, 8)) == approximate_color(128, 128, 128)


def test_color_profile_is_converted_to_srgb(upload_and_fetch):
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    red_blue_swapped = (
        srgb_profile.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")
    )

    image = upload_and_fetch(encode_image(Image.new("RGB", (64, 48), "red"), icc_profile=red_blue_swapped))

    assert image.getpixel((8, 8)) == approximate_color(0, 0, 255)


def test_photo_with_an_unreadable_color_profile_is_served(upload_and_fetch):
    image = upload_and_fetch(encode_image(icc_profile=b"not a profile"))

    assert image.getpixel((8, 8)) == approximate_color(255, 165, 0)


def test_copies_are_scaled_to_their_long_edges(owner_client, visit):
    photo = upload_photo(owner_client, "visit", visit, encode_image(Image.new("RGB", (300, 3000)))).json()

    assert [fetch_image(owner_client, photo[name]).height for name in URL_FIELDS] == [2048, 960, 400]


def test_uploaded_photo_is_listed_on_its_visit(owner_client, visit):
    photo = upload_photo(owner_client, "visit", visit).json()

    assert owner_client.get(f"/visits/{visit.id}").json()["photos"] == [{**photo, "status": "ready"}]


def test_latest_visit_photo_is_the_project_cover(owner_client, visit):
    photo = upload_photo(owner_client, "visit", visit).json()

    assert owner_client.get(f"/projects/{visit.project_id}").json()["coverUrl"] == photo["mediumUrl"]
