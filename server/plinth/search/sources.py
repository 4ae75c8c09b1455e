"""The searchable types of record. This app's migration generates `search_text` from the same `fields`."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property
from typing import Any

from django.db.models import F, QuerySet, TextChoices

from plinth.drawings.models import Drawing
from plinth.extra_work.models import ExtraWork
from plinth.overview.rows import shorten_text
from plinth.projects.models import Project
from plinth.search.expressions import Symbols, select_search_text
from plinth.site_queries.models import SiteQuery
from plinth.snags.models import Snag
from plinth.specs.models import Spec
from plinth.visits.models import Visit


class ResultType(TextChoices):
    PROJECT = "project"
    DRAWING = "drawing"
    SPEC = "spec"
    VISIT = "visit"
    SNAG = "snag"
    QUERY = "query"
    EXTRA_WORK = "extra_work"


@dataclass(frozen=True)
class Source:
    type: ResultType
    records: QuerySet[Any]
    fields: tuple[str, ...]
    get_title: Callable[[Any], str]
    # What a result reads besides `fields`.
    other_fields: tuple[str, ...] = ("project_id",)
    # The path from a record to its project's fields.
    project_path: str = "project__"

    @cached_property
    def searchable_records(self) -> QuerySet[Any]:
        return (
            self.records.only("created_at", *self.fields, *self.other_fields)
            .alias(search_text=select_search_text(self.records.model), search_symbols=Symbols("search_text"))
            .annotate(project_name=F(f"{self.project_path}name"))
            .order_by("-created_at")
        )


SOURCES = [
    Source(
        ResultType.PROJECT,
        Project.objects.annotate(project_id=F("id")),
        ("name", "client_name", "address"),
        lambda project: project.name,
        other_fields=(),
        project_path="",
    ),
    Source(
        ResultType.DRAWING,
        Drawing.objects.select_related("current_revision"),
        ("number", "title"),
        lambda drawing: f"{drawing.number} {drawing.title}".strip(),
        other_fields=("project_id", "current_revision__pages", "current_revision__media_id"),
    ),
    Source(ResultType.SPEC, Spec.objects.all(), ("code", "title", "location", "description"), Spec.get_title),
    Source(
        ResultType.VISIT,
        Visit.objects.all(),
        ("note",),
        lambda visit: shorten_text(visit.note),
        other_fields=("project_id", "date"),
    ),
    Source(ResultType.SNAG, Snag.objects.all(), ("title", "assignee"), lambda snag: shorten_text(snag.title)),
    Source(
        ResultType.QUERY,
        SiteQuery.objects.all(),
        ("question", "answer"),
        lambda query: shorten_text(query.question),
    ),
    Source(ResultType.EXTRA_WORK, ExtraWork.objects.all(), ("description",), ExtraWork.get_title),
]
