from plinth.core.errors import ConflictError
from plinth.media.models import Media
from plinth.media.services import select_photos_of
from plinth.snags.models import Snag


def require_removable_snag_photo(snag: Snag, photo: Media) -> None:
    other_after_photos = select_photos_of(snag).filter(side=Media.Side.AFTER).exclude(id=photo.id)
    if snag.status == Snag.Status.CLOSED and not other_after_photos.exists():
        raise ConflictError(
            "after_photo_required", f"Closed snag {snag.id} must keep a photo with side after."
        )
