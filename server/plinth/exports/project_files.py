"""The photos, voice notes and drawings of an export, each named after its record."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from plinth.drawings.models import PinComment, Revision
from plinth.exports.file_names import PathAllocator
from plinth.exports.tables import ROWS_PER_QUERY
from plinth.extra_work.models import ExtraWork
from plinth.media.models import Media
from plinth.site_queries.models import SiteQuery
from plinth.snags.models import Snag
from plinth.specs.models import Spec
from plinth.stages.models import Stage
from plinth.visits.models import Visit

EXTENSION_BY_CONTENT_TYPE = {
    "application/pdf": ".pdf",
    "audio/aac": ".aac",
    "audio/mp4": ".m4a",
    "audio/mpeg": ".mp3",
    "audio/ogg": ".ogg",
    "audio/wav": ".wav",
    "audio/webm": ".webm",
    "image/heic": ".heic",
    "image/heif": ".heic",
    "image/jpeg": ".jpg",
    "image/mpo": ".jpg",
    "image/png": ".png",
    "image/webp": ".webp",
}


@dataclass(frozen=True)
class ProjectFile:
    media: Media
    record_id: UUID
    storage_path: str
    archive_path: str


def format_revision_title(revision: Revision) -> str:
    # The label precedes the title, so that it survives when a long name is cut.
    return f"{revision.drawing.number} Rev {revision.label} {revision.drawing.title}"


REVISIONS = Revision.objects.select_related("drawing")

PARENTS: list[tuple[QuerySet[Any], Callable[[Any], str]]] = [
    (Visit.objects.all(), lambda visit: f"{visit.date} {visit.note}"),
    (Stage.objects.all(), Stage.get_title),
    (REVISIONS, format_revision_title),
    (
        PinComment.objects.select_related("revision__drawing"),
        lambda comment: f"Comment {comment.number} on {format_revision_title(comment.revision)}",
    ),
    (Spec.objects.all(), Spec.get_title),
    (Snag.objects.all(), lambda snag: f"{snag.number} {snag.title}"),
    (SiteQuery.objects.all(), lambda query: query.question),
    (ExtraWork.objects.all(), ExtraWork.get_title),
]


def build_project_file(media: Media, record: Any, title: str, allocator: PathAllocator) -> ProjectFile:
    if media.kind == Media.Kind.PHOTO:
        # The uploaded photo can hold GPS tags; its largest copy holds no metadata.
        side_suffix = "" if media.side == Media.Side.GENERAL else f"/{media.side}"
        archive_path = allocator.allocate_path(f"photos/{record.resource}{side_suffix}", title, ".jpg")
        return ProjectFile(media, record.id, media.get_path("display"), archive_path)
    directory = "drawings" if media.kind == Media.Kind.DRAWING else "voice-notes"
    extension = EXTENSION_BY_CONTENT_TYPE.get(media.content_type, "")
    archive_path = allocator.allocate_path(directory, title, extension)
    return ProjectFile(media, record.id, media.get_path("original"), archive_path)


def iterate_project_files(project_id: UUID) -> Iterator[ProjectFile]:
    """Yield every file of a record, also a removed photo that a decision refers to."""
    allocator = PathAllocator()
    for revision in REVISIONS.filter(project_id=project_id).select_related("media").iterator(ROWS_PER_QUERY):
        yield build_project_file(revision.media, revision, format_revision_title(revision), allocator)
    attachments = Media.objects.filter(project_id=project_id).order_by("created_at")
    for parents, format_title in PARENTS:
        parent_by_id = parents.filter(project_id=project_id).in_bulk()
        for media in attachments.filter(parent_id__in=parent_by_id).iterator(ROWS_PER_QUERY):
            parent = parent_by_id[media.parent_id]
            yield build_project_file(media, parent, format_title(parent), allocator)
