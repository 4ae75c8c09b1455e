"""Keeps a studio's stored totals current, by recounting only the projects that have changed."""

from collections import defaultdict
from datetime import date
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.db.models import Func, TextField, Value

from plinth.insights.metrics import aggregate_daily_values, count_stages
from plinth.insights.models import DailyTotal, ProjectTotals
from plinth.studios.models import Studio
from plinth.studios.services import lock_studio

PROJECT_BATCH_SIZE = 50

# What to add to each total, by day and name.
Deltas = defaultdict[tuple[date, str], Decimal]


def build_version(studio: Studio, project_path: str = "") -> Func:
    """Every write to a project updates one of its timestamps. The time zone sets a decision's day."""
    timestamps = (f"{project_path}updated_at", f"{project_path}owner_records_updated_at")
    return Func(*timestamps, Value(studio.time_zone), function="concat", output_field=TextField())


def remove_outdated_projects(studio: Studio, deltas: Deltas) -> None:
    """Subtract what was counted for projects that have since changed or been deleted."""
    current_totals = studio.project_totals.filter(version=build_version(studio, "project__"))
    outdated_ids = []
    for totals in studio.project_totals.exclude(pk__in=current_totals).iterator(PROJECT_BATCH_SIZE):
        outdated_ids.append(totals.pk)
        for day, name, value in totals.daily_values:
            deltas[date.fromisoformat(day), name] -= Decimal(value)
    ProjectTotals.objects.filter(pk__in=outdated_ids).delete()


def build_project_totals(studio: Studio, version_by_id: dict[UUID, str]) -> list[ProjectTotals]:
    values_by_id = aggregate_daily_values(list(version_by_id), studio.zone_info)
    stage_counts_by_id = count_stages(list(version_by_id))
    return [
        ProjectTotals(
            project_id=id,
            studio=studio,
            version=version,
            daily_values=values_by_id[id],
            **stage_counts_by_id[id],
        )
        for id, version in version_by_id.items()
    ]


def add_uncounted_projects(studio: Studio, deltas: Deltas) -> None:
    # A version is read before the records, so a concurrent write can only cause one more recount.
    versions = list(studio.projects.filter(totals__isnull=True).values_list("id", build_version(studio)))
    for index in range(0, len(versions), PROJECT_BATCH_SIZE):
        batch = build_project_totals(studio, dict(versions[index : index + PROJECT_BATCH_SIZE]))
        for totals in ProjectTotals.objects.bulk_create(batch):
            for day, name, value in totals.daily_values:
                deltas[day, name] += value


def apply_deltas(studio: Studio, deltas: Deltas) -> None:
    new_values = {key: delta for key, delta in deltas.items() if delta}
    if not new_values:
        return
    stored_totals = studio.daily_totals.filter(day__in={day for day, _ in new_values})
    for day, name, value in stored_totals.values_list("day", "name", "value"):
        if (day, name) in new_values:
            new_values[day, name] += value
    DailyTotal.objects.bulk_create(
        (
            DailyTotal(studio=studio, day=day, name=name, value=value)
            for (day, name), value in new_values.items()
        ),
        update_conflicts=True,
        unique_fields=["studio", "day", "name"],
        update_fields=["value"],
    )


@transaction.atomic
def update_totals(studio_id: UUID) -> None:
    studio = lock_studio(studio_id)
    deltas: Deltas = defaultdict(Decimal)
    remove_outdated_projects(studio, deltas)
    add_uncounted_projects(studio, deltas)
    apply_deltas(studio, deltas)
