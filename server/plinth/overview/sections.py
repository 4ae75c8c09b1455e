from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from plinth.billing.entitlements import select_active_projects
from plinth.overview import rows, selectors
from plinth.overview.thumbnails import find_thumbnail_urls
from plinth.studios.models import Member, Studio

FIRST_ROW_COUNT = 5


@dataclass(frozen=True)
class Section:
    select_records: Callable[[Studio], Any]
    ordering: tuple[str, ...]
    build_row: Callable[[Any, Studio], rows.Row]


WAITING_ON_CLIENTS = Section(selectors.select_waiting_items, ("sent_at", "id"), rows.build_waiting_row)
RECENT_VISITS = Section(selectors.select_recent_visits, ("-date", "-created_at", "id"), rows.build_visit_row)
UNVISITED_SITES = Section(
    selectors.select_unvisited_projects, ("unvisited_since", "id"), rows.build_unvisited_row
)
FEES = Section(selectors.select_unpaid_fees, ("due_date", "id"), rows.build_fee_row)
CHANGED_PROJECTS = Section(select_active_projects, ("-updated_at", "id"), rows.build_changed_project_row)


def build_rows(studio: Studio, records_by_section: dict[Section, list[Any]]) -> dict[Section, list[rows.Row]]:
    """Build the rows of several sections together, so that they share the thumbnail queries."""
    url_by_id = find_thumbnail_urls([record for records in records_by_section.values() for record in records])
    rows_by_section = {
        section: [section.build_row(record, studio) for record in records]
        for section, records in records_by_section.items()
    }
    for section_rows in rows_by_section.values():
        for row in section_rows:
            row.thumbnail_url = url_by_id.get(row.id)
    return rows_by_section


def build_overview(member: Member) -> dict[str, Any]:
    studio = member.studio
    sections = [WAITING_ON_CLIENTS, RECENT_VISITS, UNVISITED_SITES, CHANGED_PROJECTS]
    selections = {section: section.select_records(studio) for section in sections}
    counts = {section: records.count() for section, records in selections.items()}
    overdue_amount = None
    if member.is_owner:
        fee_totals = selectors.sum_unpaid_fees(studio)
        selections[FEES] = FEES.select_records(studio)
        counts[FEES], overdue_amount = fee_totals["count"], fee_totals["overdue_amount"]
    first_records = {
        section: list(records.order_by(*section.ordering)[:FIRST_ROW_COUNT])
        for section, records in selections.items()
    }
    summaries = {
        section: {"count": counts[section], "rows": section_rows}
        for section, section_rows in build_rows(studio, first_records).items()
    }
    return {
        "today": studio.get_today(),
        "project_count": studio.projects.count(),
        "overdue_amount": overdue_amount,
        "waiting_on_clients": summaries[WAITING_ON_CLIENTS],
        "recent_visits": summaries[RECENT_VISITS],
        "unvisited_sites": summaries[UNVISITED_SITES],
        "fees": summaries.get(FEES),
        "changed_projects": summaries[CHANGED_PROJECTS],
    }
