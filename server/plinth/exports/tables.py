"""The CSV files of an export. Columns are listed by hand, so that no secret is exported by default."""

from collections.abc import Iterator
from dataclasses import dataclass
from operator import attrgetter
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from plinth.approvals.models import Decision
from plinth.drawings.models import Drawing, PinComment, RegisterEntry, Revision
from plinth.extra_work.models import ExtraWork
from plinth.fees.models import FeeStage, Payment
from plinth.notifications.models import Event
from plinth.projects.models import Project
from plinth.site_queries.models import SiteQuery
from plinth.snags.models import Snag
from plinth.specs.models import Spec
from plinth.stages.models import ClientTodo, Stage
from plinth.transcription.models import VoiceNote
from plinth.visits.models import Visit

ROWS_PER_QUERY = 200

RECORD_COLUMNS = ("created_at", "created_by_name", "updated_at", "updated_by_name", "id")
APPROVAL_COLUMNS = ("status", "item_version", "sent_at")
REVISION_COLUMNS = ("revision.drawing.number", "revision.drawing.title", "revision.label")


@dataclass(frozen=True)
class Table:
    file_name: str
    records: QuerySet[Any]
    # Attribute paths, such as "drawing.number".
    columns: tuple[str, ...]
    ordering: str = "created_at"
    project_lookup: str = "project_id"

    def iterate_rows(self, project_id: UUID) -> Iterator[tuple[Any, ...]]:
        records = self.records.filter(**{self.project_lookup: project_id}).order_by(
            self.ordering, "created_at"
        )
        return map(attrgetter(*self.columns), records.iterator(ROWS_PER_QUERY))


TABLES = [
    Table(
        "project.csv",
        Project.objects.all(),
        (
            *("name", "client_name", "client_whatsapp", "address", "pin_lat", "pin_lng", "status"),
            *("studio.name", "studio.currency", "studio.time_zone", "created_at", "updated_at", "id"),
        ),
        project_lookup="id",
    ),
    Table(
        "visits.csv",
        Visit.objects.all(),
        (
            *("date", "note", "show_to_client", "verified", "unverified_reason"),
            *("lat", "lng", "accuracy_m", "distance_m", *RECORD_COLUMNS),
        ),
        ordering="date",
    ),
    Table(
        "voice-notes.csv",
        VoiceNote.objects.filter(visit__isnull=False).select_related("visit"),
        ("visit.date", "transcript", "duration_seconds", "status", *RECORD_COLUMNS, "visit_id"),
    ),
    Table(
        "stages.csv",
        Stage.objects.all(),
        ("title", "area", "start_date", "end_date", *APPROVAL_COLUMNS, *RECORD_COLUMNS),
        ordering="order",
    ),
    Table(
        "client-todos.csv",
        ClientTodo.objects.select_related("stage"),
        ("stage.title", "text", "done", *RECORD_COLUMNS, "stage_id"),
    ),
    Table("drawings.csv", Drawing.objects.all(), ("number", "title", *RECORD_COLUMNS, "current_revision_id")),
    Table(
        "revisions.csv",
        Revision.objects.select_related("drawing"),
        (
            *("drawing.number", "drawing.title", "label", "note", *APPROVAL_COLUMNS, "released_at"),
            *(*RECORD_COLUMNS, "drawing_id"),
        ),
    ),
    Table(
        "drawing-comments.csv",
        PinComment.objects.select_related("revision__drawing"),
        (*REVISION_COLUMNS, "number", "author", "text", "answer", "page_index", "x", "y", *RECORD_COLUMNS),
    ),
    Table(
        "drawing-register.csv",
        RegisterEntry.objects.select_related("revision__drawing"),
        (*REVISION_COLUMNS, "recipient", "company", "issued_on", *RECORD_COLUMNS),
        ordering="issued_on",
    ),
    Table(
        "specs.csv",
        Spec.objects.all(),
        ("code", "title", "description", "location", *APPROVAL_COLUMNS, *RECORD_COLUMNS),
    ),
    Table(
        "snags.csv",
        Snag.objects.all(),
        ("number", "title", "assignee", "status", "closed_at", *RECORD_COLUMNS),
        ordering="number",
    ),
    Table(
        "queries.csv",
        SiteQuery.objects.all(),
        ("question", "needed_by", "status", "answer", "answered_by_name", "answered_at", *RECORD_COLUMNS),
    ),
    Table(
        "extra-work.csv",
        ExtraWork.objects.all(),
        ("description", "cost", "days", *APPROVAL_COLUMNS, *RECORD_COLUMNS),
    ),
    Table(
        "decisions.csv",
        Decision.objects.all(),
        (
            *("item_type", "item_title", "item_version", "outcome", "comment", "responder_name", "channel"),
            *("recorded_by_name", "sent_at", "created_at", "snapshot", "id", "item_id"),
        ),
    ),
    Table(
        "client-activity.csv",
        Event.objects.all(),
        ("created_at", "actor", "type", "ref_type", "ref_title", "text", "id", "ref_id"),
    ),
    Table(
        "fees.csv",
        FeeStage.objects.all(),
        ("title", "due_date", "amount", "paid_amount", "balance", *RECORD_COLUMNS),
        ordering="due_date",
    ),
    Table(
        "payments.csv",
        Payment.objects.select_related("fee_stage"),
        (
            *("receipt_no", "fee_stage.title", "amount", "paid_on", "method", "reference"),
            *("voided_at", "void_reason", *RECORD_COLUMNS, "fee_stage_id"),
        ),
    ),
]
