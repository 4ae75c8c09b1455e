"""Deletes the uploads that no record uses."""

from datetime import timedelta

from celery import shared_task
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from plinth.core.jobs import define_job
from plinth.core.models import IdempotencyKey
from plinth.media.models import Media
from plinth.media.services import delete_media
from plinth.media.tasks import delete_directories, list_directory
from plinth.studios.models import Studio

UNATTACHED_LIFETIME = timedelta(days=7)


@shared_task
@transaction.atomic
def purge_unattached_drawing_files() -> None:
    """Delete the drawing files whose revision was never created."""
    files = Media.objects.filter(
        kind=Media.Kind.DRAWING, revision=None, created_at__lt=timezone.now() - UNATTACHED_LIFETIME
    )
    locked_ids = list(files.select_for_update(of=["self"], skip_locked=True).values_list("id", flat=True))
    # The second query sees a revision that committed just before the lock.
    file_ids = list(files.filter(id__in=locked_ids).values_list("id", flat=True))
    # An outbox can still hold the operation. Without its key, the replay uploads the file again.
    IdempotencyKey.objects.filter(record_id__in=file_ids).delete()
    delete_media(Media.objects.filter(id__in=file_ids))


def is_directory_stale(directory: str) -> bool:
    _, file_names = list_directory(directory)
    modified_times = [default_storage.get_modified_time(f"{directory}/{name}") for name in file_names]
    return bool(modified_times) and max(modified_times) < timezone.now() - UNATTACHED_LIFETIME


@define_job("media.delete_orphaned_files", timeout=timedelta(minutes=30), max_attempts=3)
def delete_orphaned_files(studio_id: str) -> None:
    """Delete the stored files without a `Media` row, which a rolled-back request leaves."""
    directory_names, _ = list_directory(studio_id)
    media_ids = Media.objects.filter(studio_id=studio_id).values_list("id", flat=True)
    for name in set(directory_names) - set(map(str, media_ids)):
        if is_directory_stale(f"{studio_id}/{name}"):
            delete_directories.run([f"{studio_id}/{name}"])


@shared_task
def purge_orphaned_files() -> None:
    # Only the directories of known studios are listed, so an empty or wrong database deletes nothing.
    for studio_id in Studio.objects.values_list("id", flat=True):
        delete_orphaned_files.enqueue(studio_id=str(studio_id))
