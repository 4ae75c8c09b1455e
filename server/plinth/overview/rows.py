"""The one row shape of every Overview section, and its builder for each type of record."""

import datetime
from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db.models import TextChoices
from django.utils import timezone

from plinth.drawings.models import Revision
from plinth.fees.selectors import get_overdue_days
from plinth.studios.models import Studio

TITLE_LENGTH = 80


class RowType(TextChoices):
    REVISION = "revision"
    SPEC = "spec"
    EXTRA_WORK = "extra_work"
    STAGE = "stage"
    VISIT = "visit"
    FEE = "fee"
    PROJECT = "project"


@dataclass
class Row:
    type: str
    id: UUID
    title: str
    project_id: UUID
    project_name: str
    date: datetime.date | None
    age_days: int
    drawing_id: UUID | None = None
    thumbnail_url: str | None = None
    verified: bool = False
    balance: Decimal | None = None
    is_overdue: bool = False


def shorten_text(text: str, max_length: int = TITLE_LENGTH) -> str:
    """Return `text` on one line. A longer one ends at a space, so that no letter loses its vowel sign."""
    line = " ".join(text.split())
    return line if len(line) <= max_length else f"{line[:max_length].rsplit(' ', 1)[0]}…"


def build_record_row(record: Any, row_type: str, title: str, date: datetime.date, studio: Studio) -> Row:
    age_days = (studio.get_today() - date).days
    return Row(row_type, record.id, title, record.project_id, record.project_name, date, age_days)


def build_waiting_row(item: Any, studio: Studio) -> Row:
    sent_on = timezone.localdate(item.sent_at, studio.zone_info)
    row = build_record_row(item, item.item_type, item.get_title(), sent_on, studio)
    row.drawing_id = item.drawing_id if isinstance(item, Revision) else None
    return row


def build_visit_row(visit: Any, studio: Studio) -> Row:
    row = build_record_row(visit, RowType.VISIT, shorten_text(visit.note), visit.date, studio)
    row.verified = visit.verified
    return row


def build_fee_row(fee: Any, studio: Studio) -> Row:
    row = build_record_row(fee, RowType.FEE, fee.title, fee.due_date, studio)
    row.balance = fee.balance
    row.is_overdue = get_overdue_days(fee.due_date, fee.balance, studio.get_today()) > 0
    return row


def build_project_row(project: Any, date: datetime.date, studio: Studio) -> Row:
    age_days = (studio.get_today() - date).days
    return Row(RowType.PROJECT, project.id, project.name, project.id, project.name, date, age_days)


def build_unvisited_row(project: Any, studio: Studio) -> Row:
    row = build_project_row(project, project.unvisited_since, studio)
    row.date = project.last_visit_date
    return row


def build_changed_project_row(project: Any, studio: Studio) -> Row:
    return build_project_row(project, timezone.localdate(project.updated_at, studio.zone_info), studio)
