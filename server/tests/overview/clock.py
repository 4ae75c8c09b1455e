"""Half past midnight on 10 January in the studio's time zone, when it is still 9 January in UTC."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

NOW = datetime(2027, 1, 10, 0, 30, tzinfo=ZoneInfo("Asia/Kolkata"))
MIDNIGHT = NOW.replace(minute=0)


def get_past_time(**duration):
    return NOW - timedelta(**duration)


def get_past_date(days):
    return get_past_time(days=days).date()
