from io import BytesIO

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import Q, QuerySet

from plinth.core.jobs import define_job
from plinth.core.live import publish_change
from plinth.media.images import DECODING_ERRORS, LONG_EDGE_BY_VARIANT, decode_image, encode_cover, encode_jpeg
from plinth.media.models import Media
from plinth.projects.access import notify_change

RESOURCE_BY_PARENT_TYPE: dict[str, str] = {
    Media.ParentType.VISIT: "visits",
    Media.ParentType.SNAG: "snags",
    Media.ParentType.SPEC: "specs",
    Media.ParentType.QUERY: "queries",
    Media.ParentType.EXTRA: "extra-work",
    Media.ParentType.STAGE: "stages",
    Media.ParentType.DRAWING_COMMENT: "pin-comments",
    Media.ParentType.REVISION: "revisions",
    Media.ParentType.DRAWING: "revisions",
    Media.ParentType.STUDIO: "studio",
    Media.ParentType.PROJECT: "exports",
}


def notify_media_change(media: Media) -> None:
    resource = RESOURCE_BY_PARENT_TYPE[media.parent_type]
    if media.project:
        notify_change(media.project, resource)
    else:
        publish_change(media.studio_id, resource)


def read_original(media: Media) -> BytesIO:
    """Read the file before it is decoded, so that a storage error is not mistaken for a damaged file."""
    with default_storage.open(media.get_path("original")) as file:
        return BytesIO(file.read())


def list_directory(directory: str) -> tuple[list[str], list[str]]:
    """Return the names of the subdirectories and of the files."""
    # A file system cannot list a directory that does not exist; S3 has no directories.
    try:
        return default_storage.listdir(directory)
    except FileNotFoundError:
        return [], []


@define_job("media.delete_directories")
def delete_directories(directories: list[str]) -> None:
    for directory in directories:
        _, file_names = list_directory(directory)
        for file_name in file_names:
            default_storage.delete(f"{directory}/{file_name}")
        default_storage.delete(directory)


def select_unprocessed_media(media_id: str) -> QuerySet[Media]:
    """Match the media if it waits for its job, or if its job has failed and is retried in the admin."""
    is_unprocessed = Q(status=Media.Status.PROCESSING) | Q(failure_code="processing_failed")
    return Media.objects.filter(is_unprocessed, id=media_id)


@transaction.atomic
def finish_processing(media: Media, **values: object) -> None:
    """Store the result of a processing job, or remove the job's files if `media` was deleted meanwhile."""
    if not Media.objects.filter(id=media.id).exists():
        delete_directories.enqueue(directories=[media.directory])
        return
    # The project's row is locked before the media's, in the same order as in a request.
    notify_media_change(media)
    Media.objects.filter(id=media.id).update(**{"failure_code": "", **values})


def mark_processing_failed(media_id: str) -> None:
    for media in Media.objects.filter(id=media_id, status=Media.Status.PROCESSING):
        finish_processing(media, status=Media.Status.FAILED, failure_code="processing_failed")


@define_job("media.process_photo", on_failure=mark_processing_failed)
def process_photo(media_id: str) -> None:
    media = select_unprocessed_media(media_id).first()
    if media is None:
        return
    original = read_original(media)
    try:
        image = decode_image(original, LONG_EDGE_BY_VARIANT["display"])
    except DECODING_ERRORS:
        finish_processing(media, status=Media.Status.FAILED, failure_code="photo_damaged")
        return
    for variant, long_edge in LONG_EDGE_BY_VARIANT.items():
        default_storage.save(media.get_path(variant), ContentFile(encode_jpeg(image, long_edge)))
    if media.parent_type == Media.ParentType.VISIT:
        default_storage.save(media.get_path("cover"), ContentFile(encode_cover(image)))
    finish_processing(media, status=Media.Status.READY, width=image.width, height=image.height)
