from typing import Any

from plinth.media.models import Media
from plinth.media.selectors import select_photos
from plinth.projects.record_views import ProjectRecordViewSet
from plinth.site_queries.models import SiteQuery
from plinth.site_queries.serializers import SiteQuerySerializer
from plinth.site_queries.services import set_answer


class SiteQueryViewSet(ProjectRecordViewSet):
    """Questions from the site. A query is answered while its `answer` is not empty."""

    queryset = SiteQuery.objects.annotate(photos=select_photos(Media.ParentType.QUERY))
    serializer_class = SiteQuerySerializer

    def create_record(self, query: SiteQuery) -> None:
        set_answer(self.member, query, query.answer)
        super().create_record(query)

    def update_record(self, query: SiteQuery, changes: dict[str, Any]) -> None:
        if "answer" in changes:
            set_answer(self.member, query, changes["answer"])
        super().update_record(query, changes)
