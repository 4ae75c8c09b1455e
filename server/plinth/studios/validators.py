import zoneinfo
from functools import cache

import phonenumbers
from babel.numbers import is_currency
from rest_framework.exceptions import ValidationError

get_time_zone_names = cache(zoneinfo.available_timezones)


def validate_currency(code: str) -> None:
    if not is_currency(code):
        raise ValidationError(f"{code!r} is not an ISO 4217 currency code.")


def validate_time_zone(name: str) -> None:
    if name not in get_time_zone_names():
        raise ValidationError(f"{name!r} is not an IANA time zone.")


def validate_country_code(code: str) -> None:
    if code not in phonenumbers.SUPPORTED_REGIONS:
        raise ValidationError(f"{code!r} is not an ISO 3166-1 alpha-2 country code.")
