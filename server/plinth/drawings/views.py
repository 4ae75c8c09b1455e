from typing import Any
from uuid import UUID

from django.db.models import F
from drf_spectacular.utils import extend_schema
from rest_framework import mixins
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from plinth.approvals.views import ApprovableViewSet
from plinth.core.serializers import validate_input
from plinth.core.viewsets import StudioViewSet
from plinth.drawings import services
from plinth.drawings.models import Drawing, PinComment, Revision
from plinth.drawings.releases import release_revision, require_unreleased, select_register_entries
from plinth.drawings.selectors import select_drawings, select_revisions
from plinth.drawings.serializers import (
    DrawingSerializer,
    PinCommentSerializer,
    RegisterEntrySerializer,
    ReleaseSerializer,
    RevisionSerializer,
)
from plinth.drawings.supersession import update_current_revision
from plinth.media.models import Media
from plinth.media.selectors import select_photos
from plinth.projects.access import lock_record
from plinth.projects.models import Project
from plinth.projects.record_views import ProjectFilterBackend, ProjectRecordViewSet


class DrawingViewSet(ProjectRecordViewSet):
    queryset = select_drawings()
    serializer_class = DrawingSerializer
    ordering = ("sort_key", "title", "id")

    def update_record(self, drawing: Drawing, changes: dict[str, Any]) -> None:
        services.prepare_rename(self.member, drawing)
        super().update_record(drawing, changes)

    def delete_record(self, drawing: Drawing) -> None:
        for revision in drawing.revisions.all():
            services.delete_revision(revision)
        super().delete_record(drawing)


class RevisionViewSet(ApprovableViewSet):
    queryset = select_revisions()
    serializer_class = RevisionSerializer

    def lock_parent_project(self, values: dict[str, Any]) -> Project:
        return lock_record(self.member.studio, Drawing, values["drawing_id"]).project

    def require_decidable(self, revision: Revision) -> None:
        services.require_rendered(revision)

    def require_revisable(self, revision: Revision) -> None:
        require_unreleased(revision)

    def create_record(self, revision: Revision) -> None:
        services.create_revision(self.member, revision)

    def delete_record(self, revision: Revision) -> None:
        services.delete_revision(revision)
        update_current_revision(revision.drawing, self.member.name)

    @extend_schema(request=ReleaseSerializer)
    @action(detail=True, methods=["post"])
    def release(self, request: Request, id: UUID) -> Response:
        def save_release(revision: Revision) -> None:
            release_revision(self.member, revision, **validate_input(ReleaseSerializer, request.data))

        return self.change_record(save_release)


class PinCommentViewSet(ProjectRecordViewSet):
    """A client creates a pin comment on their link. The studio can only answer it."""

    queryset = PinComment.objects.annotate(
        drawing_id=F("revision__drawing_id"), photos=select_photos(Media.ParentType.DRAWING_COMMENT)
    )
    serializer_class = PinCommentSerializer
    http_method_names = ["get", "patch"]


class RegisterEntryViewSet(mixins.ListModelMixin, StudioViewSet):
    queryset = select_register_entries()
    serializer_class = RegisterEntrySerializer
    filter_backends = [ProjectFilterBackend]
    studio_lookup = "project__studio_id"
    ordering = ("-issued_on", "-created_at", "id")
