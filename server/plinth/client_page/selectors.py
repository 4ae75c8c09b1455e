"""Loads the records of each view of the client page, in a number of queries that rows do not affect."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from django.core.paginator import Paginator
from django.db.models import F, QuerySet

from plinth.approvals.models import ApprovalStatus
from plinth.client_page.access import MODEL_BY_LINK_TYPE, select_visible
from plinth.drawings.models import PinComment, Revision
from plinth.drawings.supersession import NEWEST_FIRST
from plinth.extra_work.models import ExtraWork
from plinth.media.attachments import PARENT_TYPE_BY_MODEL
from plinth.media.models import Media
from plinth.projects.models import Project, ProjectRecord
from plinth.projects.selectors import select_cover_photo_id
from plinth.projects.serializers import describe_current_stage
from plinth.specs.models import Spec
from plinth.stages.models import ClientTodo, Stage
from plinth.visits.models import Visit

VISITS_PER_PAGE = 6
DECISIONS_PER_PAGE = 5


def select_records(project: Project, model: type[ProjectRecord]) -> QuerySet[Any]:
    records = select_visible(project, model)
    return records.select_related("drawing", "media") if model is Revision else records


def load_photos(project: Project, records: list[Any]) -> None:
    """Set `photos` on each record, in one query: compiling a subquery per record type is slower."""
    parent_ids = [record.id for record in records]
    photos = project.media.filter(parent_id__in=parent_ids, kind=Media.Kind.PHOTO, is_removed=False)
    columns = ("id", "parent_type", "parent_id", "status", "uploaded_by", "uploader_name")
    photos_by_parent = defaultdict(list)
    for photo in photos.order_by("created_at").values(*columns):
        photos_by_parent[photo["parent_type"], photo["parent_id"]].append(photo)
    for record in records:
        record.photos = photos_by_parent[PARENT_TYPE_BY_MODEL[type(record)], record.id]


def get_page(records: QuerySet[Any], page_size: int, page_number: str | None) -> tuple[list[Any], int | None]:
    """Return the rows of page `page_number`, and the number of the next page if there is one."""
    page = Paginator(records, page_size).get_page(page_number)
    return list(page), page.next_page_number() if page.has_next() else None


def list_pending_items(project: Project, stages: list[Stage]) -> list[Any]:
    items: list[Any] = [stage for stage in stages if stage.approval_status == ApprovalStatus.SENT]
    for model in (Revision, Spec, ExtraWork):
        items += select_records(project, model).filter(approval_status=ApprovalStatus.SENT)
    return sorted(items, key=lambda item: item.sent_at)


def list_todos(project: Project) -> list[Any]:
    todos = ClientTodo.objects.filter(project=project).order_by(
        "stage__order", "stage__created_at", "created_at"
    )
    return list(todos.values("id", "text", "done", stage_title=F("stage__title")))


def load_home_page(project: Project, visit_page: str | None, decision_page: str | None) -> dict[str, Any]:
    all_visits = select_records(project, Visit).order_by("-date", "-created_at")
    visits, next_visit_page = get_page(all_visits, VISITS_PER_PAGE, visit_page)
    all_decisions = project.decisions.order_by("-created_at")
    decisions, next_decision_page = get_page(all_decisions, DECISIONS_PER_PAGE, decision_page)
    stages = list(select_records(project, Stage).order_by("order", "created_at"))
    pending_items = list_pending_items(project, stages)
    load_photos(project, [*visits, *stages, *pending_items])
    return {
        "project": project,
        "cover_photo_id": Project.objects.values_list(select_cover_photo_id(), flat=True).get(id=project.id),
        "current_stage": describe_current_stage([[stage.title, stage.approval_status] for stage in stages]),
        "pending_items": pending_items,
        "stages": stages,
        "todos": list_todos(project),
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
    return select_records(project, model).filter(id=parsed_id).first()


def load_visit_page(project: Project, visit: Visit) -> dict[str, Any]:
    load_photos(project, [visit])
    return {"project": project, "visit": visit}


def load_item_page(project: Project, item: Any) -> dict[str, Any]:
    decisions = project.decisions.filter(item_type=item.item_type, item_id=item.id)
    revisions, pin_comments, pages = [], [], []
    if isinstance(item, Revision):
        revisions = list(
            select_visible(project, Revision).filter(drawing=item.drawing).order_by(*NEWEST_FIRST)
        )
        pin_comments = list(select_visible(project, PinComment).filter(revision=item).order_by("number"))
        pages = describe_pages(item)
    load_photos(project, [item, *pin_comments])
    return {
        "project": project,
        "item": item,
        "decisions": decisions.order_by("-created_at"),
        "revisions": revisions,
        "pin_comments": pin_comments,
        "pages": pages,
    }


def describe_pages(revision: Revision) -> list[dict[str, Any]]:
    return [
        {**size, "media_id": revision.media_id, "index": index} for index, size in enumerate(revision.pages)
    ]
