from django.core.files.uploadedfile import UploadedFile

from plinth.core.errors import PayloadTooLargeError
from plinth.core.limits import MAX_DRAWING_BYTES
from plinth.drawings.models import Drawing
from plinth.media.models import Media
from plinth.media.services import store_upload
from plinth.projects.access import lock_record, require_write_access
from plinth.studios.models import Member


def store_drawing_file(member: Member, media: Media, file: UploadedFile) -> None:
    if (file.size or 0) > MAX_DRAWING_BYTES:
        raise PayloadTooLargeError("drawing_too_large", f"file exceeds {MAX_DRAWING_BYTES} bytes.")
    media.kind = Media.Kind.DRAWING
    media.project = lock_record(member.studio, Drawing, media.parent_id).project
    require_write_access(member, media.project)
    store_upload(media, file)
