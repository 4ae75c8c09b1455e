from uuid import UUID

from django.core.files.uploadedfile import UploadedFile
from django.db import transaction

from plinth.billing.entitlements import require_feature
from plinth.billing.plans import Feature
from plinth.core.errors import InvalidFieldError
from plinth.media.models import Media
from plinth.media.services import delete_media, inspect_photo, store_upload
from plinth.studios.models import Member, Studio
from plinth.studios.permissions import require_owner
from plinth.studios.selectors import select_logo_uploads
from plinth.studios.services import update_studio
from plinth.studios.tasks import process_logo


def store_logo(member: Member, media: Media, file: UploadedFile) -> None:
    """Check and store a logo. The previous one stays in use until the job has made this one's copies."""
    require_owner(member)
    require_feature(member.studio, Feature.BRANDING)
    if media.parent_id != member.studio_id:
        raise InvalidFieldError("parentId", "invalid", "parentId must be the id of the member's studio.")
    media.content_type = inspect_photo(file)
    store_upload(media, file)
    process_logo.enqueue(media_id=str(media.id))


@transaction.atomic
def remove_logo(studio_id: UUID) -> Studio:
    """Delete the logo, and any upload that still waits for its job."""
    studio = update_studio(studio_id, {"logo": None})
    delete_media(select_logo_uploads(studio_id))
    return studio
