"""Rules of drawings and their revisions. Callers hold the project's lock."""

from uuid import UUID

from django.db.models import Exists, F, OuterRef

from plinth.approvals.models import ApprovalStatus, Decision
from plinth.approvals.services import require_deletable, start_new_version
from plinth.core.errors import ConflictError, InvalidFieldError
from plinth.drawings.models import Drawing, PinComment, RegisterEntry, Revision
from plinth.drawings.supersession import select_newest_first, update_current_revision
from plinth.drawings.tasks import render_revision
from plinth.media.models import Media
from plinth.media.services import delete_media
from plinth.projects.access import notify_change, save_record
from plinth.studios.models import Member


def get_next_label(label: str) -> str:
    """Return the label after `label` in the sequence "", A, ..., Z, AA, AB."""
    if not label:
        return "A"
    if label[-1] == "Z":
        return get_next_label(label[:-1]) + "A"
    return label[:-1] + chr(ord(label[-1]) + 1)


def require_unused_file(drawing: Drawing, media_id: UUID) -> None:
    files = Media.objects.filter(id=media_id, kind=Media.Kind.DRAWING, parent_id=drawing.id)
    if not files.exists():
        raise InvalidFieldError(
            "mediaId", "not_found", f"File {media_id} is no upload of drawing {drawing.id}."
        )
    if files.filter(revision__isnull=False).exists():
        raise InvalidFieldError("mediaId", "media_in_use", f"File {media_id} belongs to another revision.")


def create_revision(member: Member, revision: Revision) -> None:
    require_unused_file(revision.drawing, revision.media_id)
    newest_label = select_newest_first(revision.drawing).values_list("label", flat=True).first()
    revision.label = get_next_label(newest_label or "")
    save_record(revision, member.name)
    update_current_revision(revision.drawing, member.name)
    render_revision.enqueue(media_id=str(revision.media_id))


def require_rendered(revision: Revision) -> None:
    if revision.media.status == Media.Status.FAILED:
        raise ConflictError("revision_failed", f"The file of revision {revision.id} could not be rendered.")
    if revision.media.status != Media.Status.READY:
        raise ConflictError(
            "revision_processing", f"The pages of revision {revision.id} are not rendered yet."
        )


def prepare_rename(member: Member, drawing: Drawing) -> None:
    """Apply the approval rules to a change of title or number, which each revision's snapshot covers."""
    if drawing.current_revision:
        start_new_version(drawing.current_revision)
        save_record(drawing.current_revision, member.name)
    # A superseded revision can be reinstated, and must then refuse a response to the former title.
    decisions = Decision.objects.filter(item_id=OuterRef("id"), item_version=OuterRef("item_version"))
    undecided_revisions = drawing.revisions.filter(
        ~Exists(decisions), approval_status=ApprovalStatus.SUPERSEDED
    )
    undecided_revisions.update(item_version=F("item_version") + 1)
    notify_change(drawing.project, RegisterEntry.resource)


def delete_revision(revision: Revision) -> None:
    """Delete an undecided revision with its file, pin comments and photos."""
    require_deletable(revision)
    parent_ids = [revision.id, *revision.pin_comments.values_list("id", flat=True)]
    delete_media(Media.objects.filter(project_id=revision.project_id, parent_id__in=parent_ids))
    # The revision's row is deleted in cascade with its file's.
    delete_media(Media.objects.filter(id=revision.media_id))
    notify_change(revision.project, Revision.resource)
    notify_change(revision.project, PinComment.resource)
