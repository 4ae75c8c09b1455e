"""What a member's upload or removal of a file means for each type of parent."""

from django.core.files.uploadedfile import UploadedFile

from plinth.approvals.models import ApprovableRecord
from plinth.approvals.services import has_decisions, start_new_version
from plinth.core.errors import InvalidFieldError
from plinth.drawings.models import PinComment, Revision
from plinth.drawings.uploads import store_drawing_file
from plinth.extra_work.models import ExtraWork
from plinth.media.models import Media
from plinth.media.services import attach_photo, delete_media
from plinth.projects.access import lock_record, require_write_access, save_record
from plinth.projects.models import ProjectRecord
from plinth.site_queries.models import SiteQuery
from plinth.snags.models import Snag
from plinth.snags.photo_rules import require_removable_snag_photo
from plinth.specs.models import Spec
from plinth.stages.models import Stage
from plinth.studios.logo import store_logo
from plinth.studios.models import Member
from plinth.visits.models import Visit
from plinth.visits.services import require_visit_editor

MODEL_BY_PARENT_TYPE: dict[str, type[ProjectRecord]] = {
    Media.ParentType.VISIT: Visit,
    Media.ParentType.SNAG: Snag,
    Media.ParentType.SPEC: Spec,
    Media.ParentType.QUERY: SiteQuery,
    Media.ParentType.EXTRA: ExtraWork,
    Media.ParentType.STAGE: Stage,
    Media.ParentType.DRAWING_COMMENT: PinComment,
    Media.ParentType.REVISION: Revision,
}
PARENT_TYPE_BY_MODEL = {model: parent_type for parent_type, model in MODEL_BY_PARENT_TYPE.items()}


def begin_photo_change(member: Member, photo: Media) -> ProjectRecord:
    """Lock and authorise the parent of `photo`, and save it as changed by `member`."""
    record = lock_record(member.studio, MODEL_BY_PARENT_TYPE[photo.parent_type], photo.parent_id)
    require_write_access(member, record.project)
    if isinstance(record, Visit):
        require_visit_editor(member, record)
    if isinstance(record, ApprovableRecord) and photo.uploaded_by == Media.Uploader.STUDIO:
        start_new_version(record)
    save_record(record, member.name)
    return record


def store_member_upload(member: Member, media: Media, file: UploadedFile) -> None:
    media.studio = member.studio
    media.uploader_name = member.name
    if media.parent_type == Media.ParentType.DRAWING:
        store_drawing_file(member, media, file)
    elif media.parent_type == Media.ParentType.STUDIO:
        store_logo(member, media, file)
    else:
        attach_photo(begin_photo_change(member, media), media, file)


def remove_photo(member: Member, photo: Media) -> None:
    if photo.kind != Media.Kind.PHOTO or photo.parent_type not in MODEL_BY_PARENT_TYPE:
        raise InvalidFieldError("id", "not_a_photo", f"File {photo.id} is not the photo of a record.")
    record = begin_photo_change(member, photo)
    if isinstance(record, Snag):
        require_removable_snag_photo(record, photo)
    rows = Media.objects.filter(id=photo.id)
    if isinstance(record, ApprovableRecord) and has_decisions(record):
        rows.update(is_removed=True)
    else:
        delete_media(rows)
