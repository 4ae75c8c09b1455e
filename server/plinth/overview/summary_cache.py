"""Caches the Overview, for as long as the studio's projects and fees stay unchanged."""

from collections.abc import Callable
from typing import Any

from django.core.cache import caches
from django.db.models import DecimalField, Sum

from plinth.studios.models import Member, Studio

TIMEOUT_SECONDS = 10 * 60


def build_checksum(field_name: str) -> Sum:
    """Sum a timestamp. Unlike the maximum, the sum also changes on a deletion or an out-of-order commit."""
    return Sum(field_name, template="sum(extract(epoch FROM %(expressions)s))", output_field=DecimalField())


def get_data_version(studio: Studio) -> tuple[Any, ...]:
    checksums = studio.projects.aggregate(
        records=build_checksum("updated_at"), owner_records=build_checksum("owner_records_updated_at")
    )
    return studio.get_today(), studio.updated_at, *checksums.values()


def get_or_build_summary(member: Member, build: Callable[[], dict[str, Any]]) -> dict[str, Any]:
    """Return the result of `build`, which members of the same studio and role share."""
    cache = caches["summaries"]
    key = f"overview.{member.studio_id}.{member.role}"
    # The version is read before the data, so a concurrent write can only cause an extra rebuild.
    version = get_data_version(member.studio)
    cached_version, summary = cache.get(key, (None, None))
    if cached_version != version:
        summary = build()
        cache.set(key, (version, summary), TIMEOUT_SECONDS)
    return summary
