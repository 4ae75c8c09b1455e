"""Loads the records of each view of the client page, in a number of queries that rows do not affect."""

from typing import Any
from uuid import UUID

from django.core.paginator import Paginator
from django.db.models import QuerySet
from django.db.models.functions import Length

from plinth.approvals.item_types import MODEL_BY_ITEM_TYPE
from plinth.approvals.models import ApprovalStatus
from plinth.client_page.access import MODEL_BY_LINK_TYPE, PARENT_TYPE_BY_MODEL, select_visible
from plinth.drawings.models import PinComment, Revision
from plinth.media.selectors import select_photos
from plinth.projects.models import Project, ProjectRecord
from plinth.projects.selectors import select_cover_photo_id, select_stage_summaries
from plinth.projects.serializers import describe_current_stage
from plinth.stages.models import ClientTodo, Stage
from plinth.visits.models import Visit

VISITS_PER_PAGE = 6
DECISIONS_PER_PAGE = 5


def select_with_photos(project: Project, model: type[ProjectRecord]) -> QuerySet[Any]:
    records = select_visible(project, model).annotate(photos=select_photos(PARENT_TYPE_BY_MODEL[model]))
    return records.select_related("drawing", "media") if model is Revision else records


def get_page(records: QuerySet[Any], page_size: int, page_number: str | None) -> tuple[list[Any], int | None]:
    """Return the rows of page `page_number`, and the number of the next page if there is one."""
    page = Paginator(records, page_size).get_page(page_number)
    return list(page), page.next_page_number() if page.has_next() else None


def list_pending_items(project: Project) -> list[Any]:
    items = [
        item
        for model in MODEL_BY_ITEM_TYPE.values()
        for item in select_with_photos(project, model).filter(approval_status=ApprovalStatus.SENT)
    ]
    return sorted(items, key=lambda item: item.sent_at)


def load_home_page(project: Project, visit_page: str | None, decision_page: str | None) -> dict[str, Any]:
    summary = Project.objects.values(
        cover_photo_id=select_cover_photo_id(), stage_summaries=select_stage_summaries()
    ).get(id=project.id)
    all_visits = select_with_photos(project, Visit).order_by("-date", "-created_at")
    visits, next_visit_page = get_page(all_visits, VISITS_PER_PAGE, visit_page)
    all_decisions = project.decisions.order_by("-created_at")
    decisions, next_decision_page = get_page(all_decisions, DECISIONS_PER_PAGE, decision_page)
    todos = ClientTodo.objects.filter(project=project).select_related("stage")
    return {
        "project": project,
        "cover_photo_id": summary["cover_photo_id"],
        "current_stage": describe_current_stage(summary["stage_summaries"]),
        "pending_items": list_pending_items(project),
        "stages": select_with_photos(project, Stage).order_by("order", "created_at"),
        "todos": todos.order_by("stage__order", "stage__created_at", "created_at"),
        "visits": visits,
        "next_visit_page": next_visit_page,
        "decisions": decisions,
        "next_decision_page": next_decision_page,
    }


def find_linked_record(project: Project, reference: str) -> Any:
    """Return the visible item or visit that `reference`, `<itemType>:<itemId>`, names, or None."""
    link_type, _, record_id = reference.partition(":")
    try:
        model, parsed_id = MODEL_BY_LINK_TYPE[link_type], UUID(record_id)
    except (KeyError, ValueError):
        return None
    return select_with_photos(project, model).filter(id=parsed_id).first()


def load_item_page(project: Project, item: Any) -> dict[str, Any]:
    decisions = project.decisions.filter(item_type=item.item_type, item_id=item.id)
    revisions = select_visible(project, Revision).order_by(Length("label").desc(), "-label")
    pin_comments = select_with_photos(project, PinComment).order_by("number")
    is_revision = isinstance(item, Revision)
    return {
        "project": project,
        "item": item,
        "decisions": decisions.order_by("-created_at"),
        "revisions": revisions.filter(drawing_id=item.drawing_id) if is_revision else [],
        "pin_comments": pin_comments.filter(revision=item) if is_revision else [],
        "pages": describe_pages(item) if is_revision else [],
    }


def describe_pages(revision: Revision) -> list[dict[str, Any]]:
    return [
        {**size, "media_id": revision.media_id, "index": index} for index, size in enumerate(revision.pages)
    ]
