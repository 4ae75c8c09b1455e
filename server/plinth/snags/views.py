from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from plinth.media.models import Media
from plinth.media.selectors import select_photos
from plinth.projects.record_views import ProjectRecordViewSet
from plinth.snags import services
from plinth.snags.models import Snag
from plinth.snags.serializers import SnagSerializer


class SnagViewSet(ProjectRecordViewSet):
    """Defects found on site, numbered per project."""

    queryset = Snag.objects.annotate(photos=select_photos(Media.ParentType.SNAG))
    serializer_class = SnagSerializer

    def create_record(self, snag: Snag) -> None:
        services.create_snag(self.member, snag)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def fix(self, request: Request, id: UUID) -> Response:
        """Mark an open snag as fixed. A closed snag stays closed."""
        return self.change_record(lambda snag: services.fix_snag(self.member, snag))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def close(self, request: Request, id: UUID) -> Response:
        """Close an open or fixed snag. Without an "after" photo, respond with `after_photo_required`."""
        return self.change_record(lambda snag: services.close_snag(self.member, snag))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def reopen(self, request: Request, id: UUID) -> Response:
        """Return a fixed or closed snag to open. Its photos stay."""
        return self.change_record(lambda snag: services.reopen_snag(self.member, snag))
