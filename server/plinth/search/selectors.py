import unicodedata
from typing import Any
from uuid import UUID

from django.db.models import F, Q, QuerySet
from django.utils import timezone

from plinth.overview.thumbnails import find_thumbnail_urls
from plinth.search.excerpts import build_excerpt
from plinth.search.expressions import ContainsAny, IsProjectOfStudio
from plinth.search.sources import SOURCES, Source
from plinth.search.terms import parse_terms
from plinth.studios.models import Studio
from plinth.visits.models import Visit

RESULTS_PER_TYPE = 10


def build_term_filter(term: list[str]) -> Q:
    """A term of symbols has no trigram, so the index of single symbols finds its candidates."""
    contains_term = Q(ContainsAny(F("search_text"), term))
    is_symbolic = all(unicodedata.category(character)[0] in "PS" for character in term[0])
    return contains_term & Q(search_symbols__contains=list(term[0])) if is_symbolic else contains_term


def select_matches(
    source: Source, studio: Studio, terms: list[list[str]], project_id: UUID | None = None
) -> QuerySet[Any]:
    """Return the records that match all `terms`, newest first."""
    conditions = [build_term_filter(term) for term in terms]
    conditions.append(Q(IsProjectOfStudio("project_id", studio.id)))
    if project_id:
        conditions.append(Q(project_id=project_id))
    return source.searchable_records.filter(*conditions, **{f"{source.project_path}studio_id": studio.id})


def build_result(source: Source, record: Any, studio: Studio, terms: list[list[str]]) -> dict[str, Any]:
    title = source.get_title(record)
    is_visit = isinstance(record, Visit)
    return {
        "type": source.type,
        "id": record.id,
        "title": title,
        "excerpt": build_excerpt([getattr(record, name) for name in source.fields], title, terms),
        "project_id": record.project_id,
        "project_name": record.project_name,
        "date": record.date if is_visit else timezone.localdate(record.created_at, studio.zone_info),
    }


def search_studio(studio: Studio, query: str, project_id: UUID | None) -> dict[str, Any]:
    terms = parse_terms(query)
    if not terms:
        return {"results": [], "has_more": False}
    matches = []
    has_more = False
    for source in SOURCES:
        records = list(select_matches(source, studio, terms, project_id)[: RESULTS_PER_TYPE + 1])
        has_more = has_more or len(records) > RESULTS_PER_TYPE
        matches += [(source, record) for record in records[:RESULTS_PER_TYPE]]
    url_by_id = find_thumbnail_urls([record for _, record in matches])
    results = [
        {**build_result(source, record, studio, terms), "thumbnail_url": url_by_id.get(record.id)}
        for source, record in matches
    ]
    return {"results": results, "has_more": has_more}
