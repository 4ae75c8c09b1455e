from django.db.models import QuerySet

from plinth.core.errors import ConflictError
from plinth.media.models import Media
from plinth.media.services import select_photos_of
from plinth.snags.models import Snag


def select_after_photos(snag: Snag) -> QuerySet[Media]:
    """Return the photos that show the repair. One that is still processing counts; a failed one does not."""
    return select_photos_of(snag).filter(side=Media.Side.AFTER).exclude(status=Media.Status.FAILED)


def require_removable_snag_photo(snag: Snag, photo: Media) -> None:
    if snag.status == Snag.Status.CLOSED and list(select_after_photos(snag)) == [photo]:
        raise ConflictError(
            "after_photo_required", f"Closed snag {snag.id} must keep a photo with side after."
        )
