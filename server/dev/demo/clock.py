"""Demo dates, relative to today in the studio's time zone."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import time_machine
from django.utils import timezone

TIME_ZONE = ZoneInfo("Asia/Kolkata")


def get_date(day_offset: int) -> date:
    """Return the date `day_offset` days after today; a negative offset is in the past."""
    return timezone.localdate(timezone=TIME_ZONE) + timedelta(days=day_offset)


def get_timestamp(day_offset: int, hour: int = 10) -> datetime:
    """Return a time within `hour` on the day at `day_offset`, but no later than now."""
    time_of_day = time(hour, minute=day_offset * 17 % 60)
    return min(datetime.combine(get_date(day_offset), time_of_day, TIME_ZONE), timezone.now())


@contextmanager
def backdate(day_offset: int, hour: int = 10) -> Iterator[None]:
    """Set the clock back, so that services store past timestamps. Offsets inside count from that day."""
    with time_machine.travel(get_timestamp(day_offset, hour).astimezone(UTC).timestamp()):
        yield
