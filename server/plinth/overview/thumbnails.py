"""The picture of each row in a list that mixes types of record."""

from collections.abc import Sequence
from uuid import UUID

from plinth.core.models import Record
from plinth.drawings.models import Drawing, Revision
from plinth.media.links import get_media_url
from plinth.media.models import Media
from plinth.projects.models import Project
from plinth.projects.selectors import select_cover_photo_id

# Django takes longer to build these queries than PostgreSQL takes to run them, so they are built once.
COVER_PHOTOS = Project.objects.values_list("id", select_cover_photo_id())
FIRST_PHOTOS = (
    Media.objects.filter(kind=Media.Kind.PHOTO, status=Media.Status.READY, is_removed=False)
    .order_by("parent_id", "created_at")
    .distinct("parent_id")
    .values_list("parent_id", "id")
)


def find_thumbnail_urls(records: Sequence[Record]) -> dict[UUID, str]:
    """Return a URL by record id: a project's cover, a drawing's first page, or a record's first photo."""
    covers = COVER_PHOTOS.filter(id__in=[record.id for record in records if isinstance(record, Project)])
    photo_ids = FIRST_PHOTOS.filter(parent_id__in=[record.id for record in records]).union(covers, all=True)
    urls = {record_id: get_media_url(photo_id, "thumbnail") for record_id, photo_id in photo_ids if photo_id}
    for record in records:
        revision = record.current_revision if isinstance(record, Drawing) else record
        if isinstance(revision, Revision) and revision.pages:
            urls[record.id] = get_media_url(revision.media_id, "thumbnail")
    return urls
