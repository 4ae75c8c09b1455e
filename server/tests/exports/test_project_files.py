import tracemalloc
from datetime import date
from io import BytesIO

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from PIL import ExifTags, Image

from plinth.core.limits import MEGABYTE
from plinth.exports.file_names import PathAllocator, build_safe_stem
from plinth.exports.project_files import EXTENSION_BY_CONTENT_TYPE
from plinth.transcription.audio import CONTENT_TYPE_BY_DEMUXER
from tests.drawings.factories import RevisionFactory
from tests.exports.downloads import create_export, download_archive, read_csv
from tests.factories import VisitFactory
from tests.snags.factories import SnagFactory
from tests.transcription.factories import VoiceNoteFactory
from tests.uploads import encode_image, upload_photo

VISIT_NAME = "2027-01-09 रसोई की टाइलें"


@pytest.fixture
def visit(project):
    return VisitFactory(project=project, date=date(2027, 1, 9), note="रसोई की टाइलें")


def store_original(media, content):
    default_storage.save(media.get_path("original"), ContentFile(content))


def test_drawing_is_the_original_file_under_its_number(owner_client, project):
    revision = RevisionFactory(drawing__project=project, drawing__number="AR/GF/01")
    store_original(revision.media, b"%PDF original")

    archive = download_archive(owner_client, project)

    assert archive.read("drawings/AR-GF-01 Rev A Ground floor plan.pdf") == b"%PDF original"


def test_photo_has_no_metadata(owner_client, project, visit):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    upload_photo(owner_client, "visit", visit, encode_image(exif=exif))

    content = download_archive(owner_client, project).read(f"photos/visits/{VISIT_NAME}.jpg")

    assert dict(Image.open(BytesIO(content)).getexif()) == {}


def test_snag_photos_are_separated_by_side(owner_client, project):
    snag = SnagFactory(project=project, title="Chipped tile")
    for side in ("before", "after"):
        upload_photo(owner_client, "snag", snag, side=side)

    files = read_csv(download_archive(owner_client, project), "files.csv")

    assert [(file["Path"], file["Record id"]) for file in files] == [
        ("photos/snags/before/1 Chipped tile.jpg", str(snag.id)),
        ("photos/snags/after/1 Chipped tile.jpg", str(snag.id)),
    ]


def test_voice_note_is_named_after_its_visit(owner_client, project, visit):
    store_original(VoiceNoteFactory(visit=visit, audio__content_type="audio/mp4").audio, b"audio")

    assert download_archive(owner_client, project).read(f"voice-notes/{VISIT_NAME}.m4a") == b"audio"


def test_every_accepted_audio_format_has_an_extension():
    assert set(CONTENT_TYPE_BY_DEMUXER.values()) <= set(EXTENSION_BY_CONTENT_TYPE)


def test_photo_without_a_copy_is_listed_without_a_path(owner_client, project, visit):
    project.media.create(studio=project.studio, parent_type="visit", parent_id=visit.id, status="failed")

    files = read_csv(download_archive(owner_client, project), "files.csv")

    assert [(file["Path"], file["Status"]) for file in files] == [("", "failed")]


def test_export_does_not_hold_an_earlier_export(owner_client, project):
    create_export(owner_client, project)

    assert read_csv(download_archive(owner_client, project), "files.csv") == []


def test_memory_stays_below_the_size_of_a_drawing(owner_client, project):
    store_original(RevisionFactory(drawing__project=project).media, bytes(20 * MEGABYTE))
    owner_client.get("/exports")

    tracemalloc.start()
    export = create_export(owner_client, project)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert export["byteCount"] > 20 * MEGABYTE
    assert peak_bytes < 5 * MEGABYTE


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("../../plan", "plan"),
        ('Hall: "east"\nwall?', "Hall- -east- wall"),
        ("C:\\plan.", "C--plan"),
        ("AUX", "_AUX"),
        (" ... ", "Untitled"),
        ("क" * 200, "क" * 40),
    ],
)
def test_stem_is_a_valid_file_name(title, expected):
    assert build_safe_stem(title) == expected


def test_repeated_path_is_numbered_whatever_its_case():
    allocator = PathAllocator()

    paths = [allocator.allocate_path("photos", title, ".jpg") for title in ("Hall", "hall", "Hall (2)")]

    assert paths == ["photos/Hall.jpg", "photos/hall (2).jpg", "photos/Hall (2) (2).jpg"]
