from datetime import date, datetime
from decimal import Decimal
from functools import cache, lru_cache
from typing import Any

from babel import dates, numbers
from django.template import Context, Library
from django.utils.html import format_html

from plinth.client_page.translations import translate_message

LOCALE_BY_LANGUAGE = {"en": "en_GB", "hi": "hi_IN"}

register = Library()

format_date_with_cache = lru_cache(maxsize=4096)(dates.format_date)
format_interval_with_cache = lru_cache(maxsize=4096)(dates.format_interval)


def get_date_locale(context: Context) -> str:
    return LOCALE_BY_LANGUAGE[context["language"]]


@register.simple_tag(name="t", takes_context=True)
def translate_key(context: Context, *key_parts: str, **values: Any) -> str:
    return translate_message(context["language"], ".".join(key_parts), **values)


@register.simple_tag(takes_context=True)
def format_date(context: Context, iso_date: str, with_weekday: bool = False) -> str:
    """Format a calendar date, with its year unless that is the studio's current year."""
    value = date.fromisoformat(iso_date)
    is_current_year = value.year == context["current_year"]
    pattern = ("EEE, " if with_weekday else "") + ("d MMMM" if is_current_year else "d MMMM y")
    return format_date_with_cache(value, pattern, get_date_locale(context))


def format_date_range(context: Context, iso_start: str | None, iso_end: str | None) -> str:
    if iso_start and iso_end:
        start, end = date.fromisoformat(iso_start), date.fromisoformat(iso_end)
        return format_interval_with_cache(start, end, "yMMMd", locale=get_date_locale(context))
    if iso_start:
        return translate_key(context, "stages.from", date=format_date(context, iso_start))
    return translate_key(context, "stages.until", date=format_date(context, iso_end)) if iso_end else ""


@register.simple_tag(takes_context=True)
def render_stage_facts(context: Context, stage: dict[str, Any]) -> str:
    date_range = format_date_range(context, stage.get("startDate"), stage.get("endDate"))
    template = '<span class="area">{}</span> <span class="date-range">{}</span>'
    return format_html(template, stage.get("area", ""), date_range)


@register.simple_tag(takes_context=True)
def format_timestamp_date(context: Context, iso_timestamp: str) -> str:
    local_date = datetime.fromisoformat(iso_timestamp).astimezone(context["time_zone"]).date()
    return format_date(context, local_date.isoformat())


@register.simple_tag(takes_context=True)
def format_timestamp(context: Context, iso_timestamp: str) -> str:
    value = datetime.fromisoformat(iso_timestamp)
    pattern = "d MMMM y, h:mm\N{NO-BREAK SPACE}a"
    return dates.format_datetime(value, pattern, context["time_zone"], get_date_locale(context))


@register.simple_tag
@lru_cache(maxsize=4096)
def format_money(amount_text: str, currency: str) -> str:
    """Format an amount without a fraction of zero, and never round a fraction away."""
    amount = Decimal(amount_text)
    grouping = "#,##,##0" if currency == "INR" else "#,##0"
    fraction = "" if amount == amount.to_integral_value() else ".00"
    return numbers.format_currency(amount, currency, f"¤{grouping}{fraction}", "en", currency_digits=False)


@register.simple_tag
@cache
def render_icon(name: str) -> str:
    return format_html('<svg class="icon" aria-hidden="true"><use href="#icon-{}"/></svg>', name)


@register.filter
def get_initials(name: str) -> str:
    return "".join([word[0] for word in name.split() if word[0].isalnum()][:2]).upper()


@register.filter
def remove_prefix(text: str, prefix: str) -> str:
    return text.removeprefix(prefix).strip()
