"""The figures of Insights. What happened in a period includes archived projects; today's state does not."""

from typing import Any

from django.db.models import Aggregate, Count, F, Q, QuerySet, Sum, Value
from django.db.models.functions import TruncDate

from plinth.approvals.models import ApprovalStatus, Decision, ItemType
from plinth.billing.entitlements import select_active_projects
from plinth.fees.models import FeeStage
from plinth.fees.selectors import select_valid_payments
from plinth.insights.periods import Period, sum_into_series
from plinth.overview.selectors import sum_unpaid_fees
from plinth.studios.models import Member, Studio
from plinth.visits.models import Visit

CHARTED_PROJECT_COUNT = 20


class Median(Aggregate):
    function = "percentile_cont"
    template = "%(function)s(0.5) WITHIN GROUP (ORDER BY %(expressions)s)"


def calculate_share(part: int, total: int) -> float | None:
    return part / total if total else None


def aggregate_into_series(
    period: Period, records: QuerySet[Any], day: Any, **aggregates: Aggregate
) -> dict[str, Any]:
    return sum_into_series(period, records.values(day=day).annotate(**aggregates), aggregates)


def summarize_progress(studio: Studio) -> dict[str, Any]:
    stage_counts = {
        "stage_count": Count("stage_set"),
        "signed_off_count": Count("stage_set", filter=Q(stage_set__approval_status=ApprovalStatus.APPROVED)),
        "awaiting_signoff_count": Count(
            "stage_set", filter=Q(stage_set__approval_status=ApprovalStatus.SENT)
        ),
    }
    staged_projects = select_active_projects(studio).filter(stage_set__isnull=False)
    projects = list(
        staged_projects.values("id", "name").annotate(**stage_counts).order_by("-updated_at", "id")
    )
    totals = {name: sum(project[name] for project in projects) for name in stage_counts}

    def add_share(counts: Any) -> dict[str, Any]:
        return {
            **counts,
            "signed_off_share": calculate_share(counts["signed_off_count"], counts["stage_count"]),
        }

    return {
        **add_share(totals),
        "project_count": len(projects),
        "projects": [add_share(project) for project in projects[:CHARTED_PROJECT_COUNT]],
    }


def summarize_decisions(studio: Studio, period: Period) -> dict[str, Any]:
    decisions = Decision.objects.filter(project__studio=studio, created_at__gte=period.start_time)
    is_approval = Q(outcome=Decision.Outcome.APPROVE)
    counts = aggregate_into_series(
        period,
        decisions,
        TruncDate("created_at", tzinfo=period.zone_info),
        approved_count=Count("id", filter=is_approval),
        change_requested_count=Count("id", filter=Q(outcome=Decision.Outcome.CHANGE)),
        signed_off_count=Count("id", filter=is_approval & Q(item_type=ItemType.STAGE)),
    )
    # A decision that the studio recorded on an unsent item has no `sent_at`, and so no response time.
    median = decisions.aggregate(median=Median(F("created_at") - F("sent_at")))["median"]
    return {**counts, "median_response_hours": None if median is None else median.total_seconds() / 3600}


def summarize_visits(studio: Studio, period: Period) -> dict[str, Any]:
    counts = aggregate_into_series(
        period,
        Visit.objects.filter(project__studio=studio, date__gte=period.start_date),
        F("date"),
        visit_count=Count("id"),
        verified_count=Count("id", filter=Q(verified=True)),
    )
    return {**counts, "verified_share": calculate_share(counts["verified_count"], counts["visit_count"])}


def summarize_fees(studio: Studio, period: Period) -> dict[str, Any]:
    payments = select_valid_payments().filter(project__studio=studio, paid_on__gte=period.start_date)
    due_fees = FeeStage.objects.filter(
        project__studio=studio, due_date__range=(period.start_date, period.end_date)
    )
    daily_rows = [
        *payments.values(day=F("paid_on")).annotate(received_amount=Sum("amount"), due_amount=Value(0)),
        *due_fees.values(day=F("due_date")).annotate(received_amount=Value(0), due_amount=Sum("amount")),
    ]
    return {
        **sum_into_series(period, daily_rows, ("received_amount", "due_amount")),
        **sum_unpaid_fees(studio),
    }


def build_insights(member: Member, days: int) -> dict[str, Any]:
    studio = member.studio
    period = Period(days, studio.get_today(), studio.zone_info)
    return {
        "period": period,
        "progress": summarize_progress(studio),
        "decisions": summarize_decisions(studio, period),
        "visits": summarize_visits(studio, period),
        "fees": summarize_fees(studio, period) if member.is_owner else None,
    }
