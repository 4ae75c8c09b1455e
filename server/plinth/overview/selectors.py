"""The records of each Overview section. Archived projects appear in none."""

from datetime import timedelta
from functools import cache
from typing import Any
from zoneinfo import ZoneInfo

from django.db.models import Count, Exists, F, OuterRef, QuerySet, Sum
from django.db.models.functions import Coalesce, TruncDate

from plinth.approvals.item_types import MODEL_BY_ITEM_TYPE
from plinth.approvals.models import ApprovalStatus
from plinth.drawings.models import Revision
from plinth.fees.models import FeeStage
from plinth.fees.selectors import build_overdue_filter
from plinth.overview.merged_query_sets import MergedQuerySets
from plinth.projects.models import Project
from plinth.projects.selectors import select_last_visit_date
from plinth.studios.models import Studio
from plinth.visits.models import Visit

RECENT_VISIT_PERIOD = timedelta(days=30)
UNVISITED_PERIOD = timedelta(days=14)


def restrict_to_active_projects(records: QuerySet[Any]) -> QuerySet[Any]:
    return records.filter(project__status=Project.Status.ACTIVE).annotate(project_name=F("project__name"))


def select_sent_items(model: Any) -> QuerySet[Any]:
    items = restrict_to_active_projects(model.objects.filter(approval_status=ApprovalStatus.SENT))
    if model is Revision:
        revision_fields = ("label", "pages", "media_id", "drawing__number", "drawing__title")
        return items.select_related("drawing").only("project_id", "sent_at", *revision_fields)
    return items.only("project_id", "sent_at", *model.snapshot_fields)


# Django takes longer to build these queries than PostgreSQL takes to run them, so they are built once.
WAITING_ITEMS = MergedQuerySets([select_sent_items(model) for model in MODEL_BY_ITEM_TYPE.values()])
VISITS = restrict_to_active_projects(
    Visit.objects.only("project_id", "date", "created_at", "note", "verified")
)
UNPAID_FEES = restrict_to_active_projects(
    FeeStage.objects.filter(balance__gt=0).only("project_id", "title", "due_date", "balance")
)


def select_waiting_items(studio: Studio) -> MergedQuerySets:
    return WAITING_ITEMS.filter(project__studio_id=studio.id)


def select_recent_visits(studio: Studio) -> QuerySet[Visit]:
    return VISITS.filter(project__studio_id=studio.id, date__gt=studio.get_today() - RECENT_VISIT_PERIOD)


@cache
def select_project_ages(zone_info: ZoneInfo) -> QuerySet[Any]:
    """`unvisited_since` is the date of the last visit, or of the project's creation if it has none."""
    return (
        Project.objects.filter(status=Project.Status.ACTIVE)
        .only("name")
        .annotate(
            last_visit_date=select_last_visit_date(),
            unvisited_since=Coalesce("last_visit_date", TruncDate("created_at", tzinfo=zone_info)),
        )
    )


def select_unvisited_projects(studio: Studio) -> QuerySet[Any]:
    later_visits = Visit.objects.filter(
        project=OuterRef("id"), date__gt=studio.get_today() - UNVISITED_PERIOD
    )
    return select_project_ages(studio.zone_info).filter(~Exists(later_visits), studio_id=studio.id)


def select_unpaid_fees(studio: Studio) -> QuerySet[Any]:
    return UNPAID_FEES.filter(project__studio_id=studio.id)


def sum_unpaid_fees(studio: Studio) -> dict[str, Any]:
    """Return the `count`, `outstanding_amount` and `overdue_amount` of `select_unpaid_fees`."""
    return select_unpaid_fees(studio).aggregate(
        count=Count("*"),
        outstanding_amount=Sum("balance", default=0),
        overdue_amount=Sum("balance", filter=build_overdue_filter(studio.get_today()), default=0),
    )
