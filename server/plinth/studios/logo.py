from typing import Any
from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction

from plinth.billing.entitlements import require_feature
from plinth.billing.plans import Feature
from plinth.core.errors import InvalidFieldError
from plinth.media.images import LONG_EDGE_BY_VARIANT
from plinth.media.models import Media
from plinth.media.services import delete_media, inspect_photo, store_upload
from plinth.studios.logo_images import decode_logo, encode_logo
from plinth.studios.models import Member, Studio
from plinth.studios.permissions import require_owner
from plinth.studios.services import lock_studio, update_studio


@transaction.atomic
def replace_logo(studio_id: UUID, logo: Media | None) -> Studio:
    """Set or remove the studio's logo, and delete the previous one."""
    previous_logo_id = lock_studio(studio_id).logo_id
    studio = update_studio(studio_id, {"logo": logo})
    if previous_logo_id:
        delete_media(Media.objects.filter(id=previous_logo_id))
    return studio


def store_logo(member: Member, media: Media, file: Any) -> None:
    """Make the copies within the request, so that a damaged file is refused and never replaces a logo."""
    require_owner(member)
    require_feature(member.studio, Feature.BRANDING)
    if media.parent_id != member.studio_id:
        raise InvalidFieldError("parentId", "invalid", "parentId must be the id of the member's studio.")
    media.content_type = inspect_photo(file)
    image = decode_logo(file)
    media.width, media.height = image.size
    media.status = Media.Status.READY
    store_upload(media, file)
    for variant, long_edge in LONG_EDGE_BY_VARIANT.items():
        default_storage.save(media.get_path(variant), ContentFile(encode_logo(image, long_edge)))
    replace_logo(member.studio_id, media)
