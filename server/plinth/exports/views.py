from uuid import UUID

from django.http import HttpResponseBase
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from plinth.core.errors import ConflictError
from plinth.core.viewsets import StudioViewSet
from plinth.exports.selectors import select_exports
from plinth.exports.serializers import ExportSerializer
from plinth.exports.services import start_export
from plinth.media.models import Media
from plinth.media.responses import FileNegotiation, respond_with_download
from plinth.projects.access import lock_project
from plinth.projects.record_views import ProjectFilterBackend
from plinth.studios.permissions import IsOwner


class ExportViewSet(mixins.ListModelMixin, mixins.RetrieveModelMixin, StudioViewSet):
    """A project's ZIP. The owner can export on every plan, also an archived or read-only project."""

    queryset = select_exports()
    serializer_class = ExportSerializer
    permission_classes = [IsOwner]
    filter_backends = [ProjectFilterBackend]
    ordering = ("-created_at", "id")

    def create(self, request: Request) -> Response:
        def write_export() -> UUID:
            project = lock_project(self.member.studio, self.validate_body().validated_data["project_id"])
            return start_export(self.member, project).id

        return self.write_record(write_export, status.HTTP_201_CREATED)

    @extend_schema(responses={(200, "application/zip"): bytes})
    @action(detail=True, content_negotiation_class=FileNegotiation)
    def download(self, request: Request, id: UUID) -> HttpResponseBase:
        export = self.get_object()
        if export.status != Media.Status.READY:
            raise ConflictError("export_not_ready", f"Export {export.id} has the status {export.status}.")
        return respond_with_download(export.get_path("original"), export.file_name, export.content_type)
