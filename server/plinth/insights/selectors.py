"""The metrics of Insights. What happened in a period includes archived projects; today's state does not."""

from typing import Any

from django.core.cache import caches
from django.db.models import Aggregate, Count, F, FloatField, Min, Sum
from django.db.models.functions import Trunc

from plinth.approvals.models import Decision
from plinth.insights.metrics import (
    DECISION_METRICS,
    FEE_METRICS,
    PAYMENT_METRICS,
    STAGE_METRICS,
    VISIT_METRICS,
    DailyValue,
)
from plinth.insights.periods import Period, sum_into_series
from plinth.insights.totals import update_totals
from plinth.overview.selectors import sum_unpaid_fees
from plinth.projects.models import Project
from plinth.studios.models import Member, Studio

CHARTED_PROJECT_COUNT = 20


class Median(Aggregate):
    template = "percentile_cont(0.5) WITHIN GROUP (ORDER BY %(expressions)s)"
    output_field = FloatField()


def calculate_share(part: int, total: int) -> float | None:
    return part / total if total else None


def add_signed_off_share(counts: dict[str, Any]) -> dict[str, Any]:
    return {**counts, "signed_off_share": calculate_share(counts["signed_off_count"], counts["stage_count"])}


def summarize_progress(studio: Studio) -> dict[str, Any]:
    totals = studio.project_totals.filter(project__status=Project.Status.ACTIVE, stage_count__gt=0)
    sums = totals.aggregate(
        project_count=Count("*"), **{name: Sum(name, default=0) for name in STAGE_METRICS}
    )
    projects = totals.order_by("-project__updated_at", "project_id").values(
        *STAGE_METRICS, id=F("project_id"), name=F("project__name")
    )
    return {
        **add_signed_off_share(sums),
        "projects": [add_signed_off_share(project) for project in projects[:CHARTED_PROJECT_COUNT]],
    }


def list_daily_values(studio: Studio, period: Period) -> list[Any]:
    """Return a `DailyValue` per bucket and metric. A fee that is due after the period has not fallen due."""
    totals = studio.daily_totals.filter(day__gte=period.start_date).exclude(
        name__in=FEE_METRICS, day__gt=period.end_date
    )
    sums = totals.values("name", bucket=Trunc("day", period.bucket_size)).annotate(
        first_day=Min("day"), sum=Sum("value")
    )
    return list(sums.values_list("first_day", "name", "sum"))


def calculate_median_response_hours(studio: Studio, period: Period) -> float | None:
    decisions = Decision.objects.filter(project__studio=studio, created_at__gte=period.start_time)
    median = decisions.aggregate(median=Median("response_seconds"))["median"]
    return None if median is None else median / 3600


def summarize_decisions(studio: Studio, period: Period, daily_values: list[DailyValue]) -> dict[str, Any]:
    sums = sum_into_series(period, daily_values, [*DECISION_METRICS])
    # A median cannot be summed from totals. It is cached under the sums, which change with the decisions.
    key_parts = [
        "median",
        studio.id,
        period.start_time.isoformat(),
        *(sums[name] for name in DECISION_METRICS),
    ]
    median = caches["summaries"].get_or_set(
        ".".join(map(str, key_parts)), lambda: calculate_median_response_hours(studio, period), timeout=None
    )
    return {**sums, "median_response_hours": median}


def summarize_visits(period: Period, daily_values: list[DailyValue]) -> dict[str, Any]:
    counts = sum_into_series(period, daily_values, [*VISIT_METRICS])
    return {**counts, "verified_share": calculate_share(counts["verified_count"], counts["visit_count"])}


def summarize_fees(studio: Studio, period: Period, daily_values: list[DailyValue]) -> dict[str, Any]:
    return {
        **sum_into_series(period, daily_values, [*PAYMENT_METRICS, *FEE_METRICS]),
        **sum_unpaid_fees(studio),
    }


def build_insights(member: Member, days: int) -> dict[str, Any]:
    studio = member.studio
    period = Period(days, studio.get_today(), studio.zone_info)
    update_totals(studio.id)
    daily_values = list_daily_values(studio, period)
    return {
        "period": period,
        "progress": summarize_progress(studio),
        "decisions": summarize_decisions(studio, period, daily_values),
        "visits": summarize_visits(period, daily_values),
        "fees": summarize_fees(studio, period, daily_values) if member.is_owner else None,
    }
