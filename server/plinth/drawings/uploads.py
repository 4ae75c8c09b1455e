from django.core.files.uploadedfile import UploadedFile

from plinth.core.errors import InvalidRequestError, PayloadTooLargeError
from plinth.core.limits import MAX_DRAWING_BYTES
from plinth.drawings.models import Drawing
from plinth.drawings.pages import PDF_CONTENT_TYPE
from plinth.drawings.sandbox import DrawingFileError, check_file
from plinth.media.heif import is_heif_truncated
from plinth.media.images import DamagedPhotoError, inspect_image
from plinth.media.models import Media
from plinth.media.services import store_upload
from plinth.projects.access import lock_record, require_write_access
from plinth.studios.models import Member

# PDF readers accept the signature anywhere in this many leading bytes.
HEADER_BYTES = 1024


def detect_content_type(file: UploadedFile) -> str:
    header = file.read(HEADER_BYTES)
    file.seek(0)
    if header.startswith(b"AC10"):
        raise DrawingFileError("drawing_dwg")
    if b"%PDF-" in header:
        return PDF_CONTENT_TYPE
    try:
        content_type = inspect_image(file)
    except DamagedPhotoError as error:
        raise DrawingFileError("drawing_damaged") from error
    except InvalidRequestError as error:
        raise DrawingFileError("drawing_unsupported") from error
    if content_type.startswith("image/hei") and is_heif_truncated(file):
        raise DrawingFileError("drawing_damaged")
    return content_type


def store_drawing_file(member: Member, media: Media, file: UploadedFile) -> None:
    if (file.size or 0) > MAX_DRAWING_BYTES:
        raise PayloadTooLargeError("drawing_too_large", f"file exceeds {MAX_DRAWING_BYTES} bytes.")
    # The check starts a process, so it runs before the project is locked.
    media.content_type = detect_content_type(file)
    check_file(file, media.content_type)
    media.kind = Media.Kind.DRAWING
    media.project = lock_record(member.studio, Drawing, media.parent_id).project
    require_write_access(member, media.project)
    store_upload(media, file)
