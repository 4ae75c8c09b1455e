from django.core.files.uploadedfile import UploadedFile

from plinth.billing.entitlements import require_feature
from plinth.billing.plans import Feature
from plinth.core.errors import InvalidFieldError
from plinth.media.models import Media
from plinth.media.services import delete_media, store_photo
from plinth.studios.models import Member, Studio
from plinth.studios.permissions import require_owner
from plinth.studios.services import lock_studio


def store_logo(member: Member, media: Media, file: UploadedFile) -> None:
    require_owner(member)
    studio = lock_studio(member.studio_id)
    require_feature(studio, Feature.BRANDING)
    if media.parent_id != studio.id:
        raise InvalidFieldError("parentId", "invalid", "parentId must be the id of the member's studio.")
    store_photo(media, file)
    Studio.objects.filter(id=studio.id).update(logo=media)
    delete_media(studio.media.filter(parent_type=Media.ParentType.STUDIO).exclude(id=media.id))
