"""Caches figures that read a whole studio, for as long as its projects and fees stay unchanged."""

from collections.abc import Callable
from typing import Any

from django.core.cache import cache
from django.db.models import DecimalField, F, Func, OuterRef, QuerySet, Subquery

from plinth.fees.models import FeeStage, Payment
from plinth.projects.models import Project
from plinth.studios.models import Member, Studio

TIMEOUT_SECONDS = 10 * 60


def select_checksum(records: QuerySet[Any]) -> Subquery:
    """Sum `updated_at`. Unlike the maximum, the sum also changes on a deletion or an out-of-order commit."""
    template = "sum(extract(epoch FROM %(expressions)s))"
    return Subquery(
        records.values(checksum=Func(F("updated_at"), template=template, output_field=DecimalField()))
    )


# A project's `updated_at` covers all its records except fee stages and payments.
STUDIO_CHECKSUMS = Studio.objects.values_list(
    "updated_at",
    select_checksum(Project.objects.filter(studio=OuterRef("id"))),
    select_checksum(FeeStage.objects.filter(project__studio=OuterRef("id"))),
    select_checksum(Payment.objects.filter(project__studio=OuterRef("id"))),
)


def get_or_build_summary(member: Member, name: str, build: Callable[[], dict[str, Any]]) -> dict[str, Any]:
    """Return the result of `build`, which members of the same studio and role share under `name`."""
    key = f"summary.{name}.{member.studio_id}.{member.role}"
    # The version is read before the data, so a concurrent write can only cause an extra rebuild.
    version = (member.studio.get_today(), STUDIO_CHECKSUMS.get(id=member.studio_id))
    cached_version, summary = cache.get(key, (None, None))
    if cached_version != version:
        summary = build()
        cache.set(key, (version, summary), TIMEOUT_SECONDS)
    return summary
