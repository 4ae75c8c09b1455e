"""The figures of Insights, counted from the records of some projects."""

from collections import defaultdict
from datetime import date
from decimal import Decimal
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

VISIT_FIGURES = {"visit_count": Count("id"), "verified_count": Count("id", filter=Q(verified=True))}
DECISION_FIGURES = {
    "approved_count": Count("id", filter=IS_APPROVAL),
    "change_requested_count": Count("id", filter=Q(outcome=Decision.Outcome.CHANGE)),
    "signed_off_count": Count("id", filter=IS_APPROVAL & Q(item_type=ItemType.STAGE)),
}
PAYMENT_FIGURES = {"received_amount": Sum("amount")}
FEE_FIGURES = {"due_amount": Sum("amount")}
STAGE_FIGURES = {
    "stage_count": Count("id"),
    "signed_off_count": Count("id", filter=Q(approval_status=ApprovalStatus.APPROVED)),
    "awaiting_signoff_count": Count("id", filter=Q(approval_status=ApprovalStatus.SENT)),
}


class DailyValue(NamedTuple):
    day: date
    name: str
    value: Decimal


def count_daily_values(project_ids: list[UUID], zone_info: ZoneInfo) -> dict[UUID, list[DailyValue]]:
    """Return the non-zero values of each project."""
    sources: list[tuple[QuerySet[Any], Any, dict[str, Any]]] = [
        (Visit.objects.all(), F("date"), VISIT_FIGURES),
        (Decision.objects.all(), TruncDate("created_at", tzinfo=zone_info), DECISION_FIGURES),
        (select_valid_payments(), F("paid_on"), PAYMENT_FIGURES),
        (FeeStage.objects.all(), F("due_date"), FEE_FIGURES),
    ]
    values_by_project_id: dict[UUID, list[DailyValue]] = defaultdict(list)
    for records, day, figures in sources:
        rows = records.filter(project_id__in=project_ids).values("project_id", day=day).annotate(**figures)
        for row in rows:
            values = [DailyValue(row["day"], name, row[name]) for name in figures if row[name]]
            values_by_project_id[row["project_id"]] += values
    return values_by_project_id


def count_stages(project_ids: list[UUID]) -> dict[UUID, dict[str, int]]:
    rows = Stage.objects.filter(project_id__in=project_ids).values("project_id").annotate(**STAGE_FIGURES)
    return defaultdict(dict, {row["project_id"]: {name: row[name] for name in STAGE_FIGURES} for row in rows})
