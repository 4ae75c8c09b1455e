from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

from django.core.files import File
from django.core.files.storage import default_storage
from django.db import transaction

from plinth.core.jobs import define_job
from plinth.drawings.models import Revision
from plinth.drawings.sandbox import FILE_TIMEOUT_SECONDS, DrawingFileError, render_file
from plinth.drawings.supersession import update_current_revision
from plinth.media.models import Media
from plinth.media.tasks import finish_processing, select_unprocessed_media

STORAGE_TIMEOUT = timedelta(minutes=3)


def store_variants(media: Media) -> list[dict[str, int]]:
    with TemporaryDirectory() as output_directory:
        with default_storage.open(media.get_path("original")) as original:
            page_sizes = render_file(original, media.content_type, Path(output_directory))
        for path in Path(output_directory).iterdir():
            with path.open("rb") as file:
                default_storage.save(media.get_path(path.name), File(file))
    return page_sizes


def update_drawing_of(media: Media) -> None:
    for revision in Revision.objects.filter(media=media):
        update_current_revision(revision.drawing, revision.created_by_name)


@transaction.atomic
def save_pages(media: Media, page_sizes: list[dict[str, int]]) -> None:
    finish_processing(media, status=Media.Status.READY, **page_sizes[0])
    Revision.objects.filter(media=media).update(pages=page_sizes)
    if media.status == Media.Status.FAILED:
        update_drawing_of(media)


@transaction.atomic
def save_failure(media_id: str, failure_code: str = "processing_failed") -> None:
    media = select_unprocessed_media(media_id).first()
    if media is None:
        return
    # This takes the project's lock, so the revision is read after it.
    finish_processing(media, status=Media.Status.FAILED, failure_code=failure_code)
    update_drawing_of(media)


@define_job(
    "drawings.render_revision",
    timeout=timedelta(seconds=FILE_TIMEOUT_SECONDS) + STORAGE_TIMEOUT,
    max_attempts=6,
    on_failure=save_failure,
)
def render_revision(media_id: str) -> None:
    media = select_unprocessed_media(media_id).first()
    if media is None:
        return
    try:
        page_sizes = store_variants(media)
    except DrawingFileError as error:
        save_failure(media_id, error.code)
    else:
        save_pages(media, page_sizes)
