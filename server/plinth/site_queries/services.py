from django.utils import timezone

from plinth.site_queries.models import SiteQuery
from plinth.studios.models import Member


def set_answer(member: Member, query: SiteQuery, answer: str) -> None:
    """Set the answer with its author and time. An empty `answer` reopens the query. The caller saves it."""
    query.answer = answer
    query.answered_by_name = member.name if answer else ""
    query.answered_at = timezone.now() if answer else None
