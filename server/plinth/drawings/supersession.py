"""Which revision of a drawing is current. Callers hold the project's lock."""

from django.db.models import QuerySet
from django.db.models.functions import Length

from plinth.approvals.models import ApprovalStatus
from plinth.approvals.services import reinstate_item
from plinth.drawings.models import Drawing, Revision
from plinth.media.models import Media
from plinth.projects.access import save_record

NEWEST_FIRST = (Length("label").desc(), "-label")


def select_newest_first(drawing: Drawing) -> QuerySet[Revision]:
    return drawing.revisions.order_by(*NEWEST_FIRST)


def update_current_revision(drawing: Drawing, author_name: str) -> None:
    """Make the newest revision whose file has not failed current, and supersede those before it.

    An upload supersedes at once, so that a client cannot approve a drawing that the studio has replaced.
    When that upload fails to render or is deleted, the previous revision returns with its former status.
    """
    revisions = select_newest_first(drawing)
    current = revisions.exclude(media__status=Media.Status.FAILED).first() or revisions.first()
    drawing.current_revision = current
    save_record(drawing, author_name)
    if current is None:
        return
    if current.approval_status == ApprovalStatus.SUPERSEDED:
        reinstate_item(current)
        save_record(current, author_name)
    all_revisions = list(revisions)
    for revision in all_revisions[all_revisions.index(current) + 1 :]:
        if revision.approval_status != ApprovalStatus.SUPERSEDED:
            revision.approval_status = ApprovalStatus.SUPERSEDED
            save_record(revision, author_name)
