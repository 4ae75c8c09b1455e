"""The period of a chart, and its division into buckets."""

from bisect import bisect_right
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from django.db.models import TextChoices

from plinth.insights.metrics import DailyValue


class BucketSize(TextChoices):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


BUCKET_SIZE_BY_DAYS = {30: BucketSize.DAY, 90: BucketSize.WEEK, 365: BucketSize.MONTH}


@dataclass(frozen=True)
class Period:
    """The last `days` days, `end_date` included."""

    days: int
    end_date: date
    zone_info: ZoneInfo

    @property
    def bucket_size(self) -> BucketSize:
        return BUCKET_SIZE_BY_DAYS[self.days]

    @property
    def start_date(self) -> date:
        return self.end_date - timedelta(days=self.days - 1)

    @property
    def start_time(self) -> datetime:
        return datetime.combine(self.start_date, time.min, self.zone_info)

    def is_bucket_start(self, day: date) -> bool:
        if self.bucket_size == BucketSize.MONTH:
            return day.day == 1
        if self.bucket_size == BucketSize.WEEK:
            return day.isoweekday() == 1
        return True

    def list_bucket_starts(self) -> list[date]:
        """Weeks and months follow the calendar, so the first and last bucket can be partial."""
        later_days = (self.start_date + timedelta(days=offset) for offset in range(1, self.days))
        return [self.start_date, *filter(self.is_bucket_start, later_days)]


def sum_into_series(period: Period, daily_values: Iterable[DailyValue], names: list[str]) -> dict[str, Any]:
    """Return the total of each of `names`, and as `series` its sum in every bucket, empty ones included.

    A day after the period counts in the last bucket: the date of a record comes from a phone, whose clock
    can be ahead.
    """
    start_dates = period.list_bucket_starts()
    end_dates = [start_date - timedelta(days=1) for start_date in start_dates[1:]] + [period.end_date]
    series: list[dict[str, Any]] = [
        {"start_date": start_date, "end_date": end_date, **dict.fromkeys(names, 0)}
        for start_date, end_date in zip(start_dates, end_dates, strict=True)
    ]
    for day, name, value in daily_values:
        if name in names:
            series[bisect_right(start_dates, day) - 1][name] += value
    return {"series": series, **{name: sum(bucket[name] for bucket in series) for name in names}}
