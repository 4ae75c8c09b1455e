import hashlib
from typing import Any

from django.core.files.storage import default_storage
from django.core.files.uploadedfile import UploadedFile
from django.db.models import QuerySet

from plinth.core.errors import ConflictError, PayloadTooLargeError
from plinth.core.limits import MAX_PHOTO_BYTES, MAX_PHOTOS_PER_RECORD
from plinth.media.images import inspect_image, require_intact_image
from plinth.media.models import Media
from plinth.media.tasks import delete_directories, notify_media_change, process_photo
from plinth.projects.models import ProjectRecord

DIRECTORIES_PER_JOB = 100


def select_photos_of(record: ProjectRecord) -> QuerySet[Media]:
    photos = Media.objects.filter(project_id=record.project_id, parent_id=record.id, kind=Media.Kind.PHOTO)
    return photos.filter(is_removed=False).order_by("created_at")


def store_upload(media: Media, file: UploadedFile) -> None:
    """Save `file` unchanged as the original of `media`, and save `media`."""
    if Media.objects.filter(id=media.id).exists():
        raise ConflictError("id_in_use", f"A file with id {media.id} exists.")
    digest = hashlib.sha256()
    for chunk in file.chunks():
        digest.update(chunk)
    media.sha256 = digest.hexdigest()
    media.file_name = file.name or ""
    media.byte_count = file.size or 0
    default_storage.save(media.get_path("original"), file)
    media.save(force_insert=True)
    notify_media_change(media)


def inspect_photo(file: Any) -> str:
    """Return the content type of an uploaded photo. Refuse one that is too large, damaged or not an image."""
    if file.size > MAX_PHOTO_BYTES:
        raise PayloadTooLargeError("photo_too_large", f"file exceeds {MAX_PHOTO_BYTES} bytes.")
    content_type = inspect_image(file)
    require_intact_image(file)
    return content_type


def store_photo(media: Media, file: UploadedFile) -> None:
    """Check and store a photo, and queue the job that makes its copies."""
    media.content_type = inspect_photo(file)
    store_upload(media, file)
    process_photo.enqueue(media_id=str(media.id))


def attach_photo(record: ProjectRecord, media: Media, file: UploadedFile) -> None:
    """Store `file` as a photo of `record`. The studio and the client each have their own photo limit."""
    if select_photos_of(record).filter(uploaded_by=media.uploaded_by).count() >= MAX_PHOTOS_PER_RECORD:
        raise ConflictError("photo_limit_reached", f"Record {record.id} has {MAX_PHOTOS_PER_RECORD} photos.")
    media.studio_id = record.project.studio_id
    media.project = record.project
    media.parent_id = record.id
    store_photo(media, file)


def delete_media(queryset: QuerySet[Media]) -> None:
    """Delete the rows now, and their files after the transaction commits."""
    directories = [media.directory for media in queryset.only("id", "studio_id", "project_id")]
    for start_index in range(0, len(directories), DIRECTORIES_PER_JOB):
        delete_directories.enqueue(directories=directories[start_index : start_index + DIRECTORIES_PER_JOB])
    queryset.delete()


def delete_attachments(record: ProjectRecord) -> None:
    delete_media(Media.objects.filter(project_id=record.project_id, parent_id=record.id))
