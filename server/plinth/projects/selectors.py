from functools import cache

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Func, OuterRef, QuerySet, Subquery, TextField
from django.db.models.expressions import Combinable

from plinth.approvals.item_types import MODEL_BY_ITEM_TYPE
from plinth.approvals.models import ApprovalStatus
from plinth.core.expressions import select_row_count
from plinth.media.models import Media
from plinth.projects.models import Project
from plinth.stages.models import Stage
from plinth.visits.models import Visit


@cache
def select_last_visit_date() -> Subquery:
    return Subquery(Visit.objects.filter(project=OuterRef("id")).order_by("-date").values("date")[:1])


@cache
def select_cover_photo_id(project_id_field: str = "id") -> Subquery:
    """Select the first photo of the latest visit that the client can see and that has one."""
    first_photo_id = Subquery(
        Media.objects.filter(
            parent_type=Media.ParentType.VISIT,
            parent_id=OuterRef("id"),
            kind=Media.Kind.PHOTO,
            status=Media.Status.READY,
            uploaded_by=Media.Uploader.STUDIO,
        )
        .order_by("created_at")
        .values("id")[:1]
    )
    visits = Visit.objects.filter(project=OuterRef(project_id_field), show_to_client=True)
    visits_with_photo = visits.annotate(photo_id=first_photo_id).filter(photo_id__isnull=False)
    return Subquery(visits_with_photo.order_by("-date", "-created_at").values("photo_id")[:1])


def select_waiting_count() -> Combinable:
    first_count, *other_counts = (
        select_row_count(
            model._default_manager.filter(project=OuterRef("id"), approval_status=ApprovalStatus.SENT)
        )
        for model in MODEL_BY_ITEM_TYPE.values()
    )
    return sum(other_counts, start=first_count)


@cache
def select_stage_summaries() -> ArraySubquery:
    """Select `[title, approval_status]` of each stage. An array is faster than a JSON object."""
    stages = Stage.objects.filter(project=OuterRef("id")).order_by("order", "created_at")
    summary = Func("title", "approval_status", template="ARRAY[%(expressions)s]", output_field=TextField())
    return ArraySubquery(stages.values(summary=summary))


def select_projects() -> QuerySet[Project]:
    return Project.objects.annotate(
        last_visit_date=select_last_visit_date(),
        cover_photo_id=select_cover_photo_id(),
        waiting_count=select_waiting_count(),
        stage_summaries=select_stage_summaries(),
    )
