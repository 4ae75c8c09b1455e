"""The metrics of Insights, counted from the records of some projects."""

from collections import defaultdict
from datetime import date
from decimal import Decimal
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Count, F, Q, QuerySet, Sum
from django.db.models.functions import TruncDate

from plinth.approvals.models import ApprovalStatus, Decision, ItemType
from plinth.fees.models import FeeStage
from plinth.fees.selectors import select_valid_payments
from plinth.stages.models import Stage
from plinth.visits.models import Visit

IS_APPROVAL = Q(outcome=Decision.Outcome.APPROVE)

VISIT_METRICS = {"visit_count": Count("id"), "verified_count": Count("id", filter=Q(verified=True))}
DECISION_METRICS = {
    "approved_count": Count("id", filter=IS_APPROVAL),
    "change_requested_count": Count("id", filter=Q(outcome=Decision.Outcome.CHANGE)),
    "signed_off_count": Count("id", filter=IS_APPROVAL & Q(item_type=ItemType.STAGE)),
    "response_seconds_sum": Sum("response_seconds"),
}
PAYMENT_METRICS = {"received_amount": Sum("amount")}
FEE_METRICS = {"due_amount": Sum("amount")}
STAGE_METRICS = {
    "stage_count": Count("id"),
    "signed_off_count": Count("id", filter=Q(approval_status=ApprovalStatus.APPROVED)),
    "awaiting_signoff_count": Count("id", filter=Q(approval_status=ApprovalStatus.SENT)),
}


class DailyValue(NamedTuple):
    day: date
    name: str
    value: Decimal


# Django takes longer to build these queries than PostgreSQL takes to run them, so they are built once.
STAGE_COUNTS = Stage.objects.values("project_id").annotate(**STAGE_METRICS)


@cache
def list_daily_queries(zone_info: ZoneInfo) -> list[QuerySet[Any]]:
    """Each query returns `project_id`, `day` and the metrics of one type of record."""
    decision_day = TruncDate("created_at", tzinfo=zone_info)
    return [
        Visit.objects.values("project_id", day=F("date")).annotate(**VISIT_METRICS),
        Decision.objects.values("project_id", day=decision_day).annotate(**DECISION_METRICS),
        select_valid_payments().values("project_id", day=F("paid_on")).annotate(**PAYMENT_METRICS),
        FeeStage.objects.values("project_id", day=F("due_date")).annotate(**FEE_METRICS),
    ]


def aggregate_daily_values(project_ids: list[UUID], zone_info: ZoneInfo) -> dict[UUID, list[DailyValue]]:
    """Return the non-zero values of each project."""
    values_by_project_id: dict[UUID, list[DailyValue]] = defaultdict(list)
    for query in list_daily_queries(zone_info):
        for row in query.filter(project_id__in=project_ids):
            project_id, day = row.pop("project_id"), row.pop("day")
            values_by_project_id[project_id] += [
                DailyValue(day, name, value) for name, value in row.items() if value
            ]
    return values_by_project_id


def count_stages(project_ids: list[UUID]) -> dict[UUID, dict[str, int]]:
    rows = STAGE_COUNTS.filter(project_id__in=project_ids)
    return defaultdict(dict, {row["project_id"]: {name: row[name] for name in STAGE_METRICS} for row in rows})
