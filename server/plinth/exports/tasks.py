from datetime import timedelta
from tempfile import TemporaryFile

from celery import shared_task
from django.core.files import File
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from plinth.core.jobs import define_job
from plinth.exports.archive import write_archive
from plinth.exports.selectors import RETENTION_PERIOD, select_exports
from plinth.media.models import Media
from plinth.media.services import delete_media
from plinth.media.tasks import finish_processing, mark_processing_failed, select_unprocessed_media


@define_job("exports.build", timeout=timedelta(minutes=30), max_attempts=3, on_failure=mark_processing_failed)
def build_export(media_id: str) -> None:
    export = select_unprocessed_media(media_id).select_related("project__studio").first()
    if export is None or export.project is None:
        return
    with TemporaryFile() as file:
        write_archive(export.project, file)
        byte_count = file.tell()
        default_storage.save(export.get_path("original"), File(file))
    finish_processing(export, status=Media.Status.READY, byte_count=byte_count)


@shared_task
@transaction.atomic
def purge_expired_exports() -> None:
    delete_media(select_exports().filter(created_at__lte=timezone.now() - RETENTION_PERIOD))
