from collections.abc import Callable
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from plinth.core.serializers import validate_input
from plinth.core.viewsets import StudioViewSet
from plinth.projects import services
from plinth.projects.access import lock_project
from plinth.projects.models import Project
from plinth.projects.selectors import select_projects
from plinth.projects.serializers import NameConfirmationSerializer, ProjectSerializer
from plinth.studios.permissions import IsMember, IsOwner
from plinth.studios.services import lock_studio


class ProjectViewSet(mixins.ListModelMixin, mixins.RetrieveModelMixin, StudioViewSet):
    queryset = select_projects()
    serializer_class = ProjectSerializer

    def get_permissions(self) -> list[Any]:
        return [IsMember()] if self.action in ("list", "retrieve", "partial_update") else [IsOwner()]

    def change_project(self, change: Callable[[Project], None]) -> Response:
        def write_change() -> UUID:
            change(lock_project(lock_studio(self.member.studio_id), self.kwargs["id"]))
            return self.kwargs["id"]

        return self.write_record(write_change)

    def create(self, request: Request) -> Response:
        def write_new_project() -> UUID:
            project = Project(**self.validate_body().validated_data)
            services.create_project(self.member, project)
            return project.id

        return self.write_record(write_new_project, status.HTTP_201_CREATED)

    def partial_update(self, request: Request, id: UUID) -> Response:
        return self.change_project(
            lambda project: services.update_project(
                self.member, project, self.validate_body(project).validated_data
            )
        )

    @extend_schema(parameters=[NameConfirmationSerializer])
    def destroy(self, request: Request, id: UUID) -> Response:
        def delete_after_confirmation(project: Project) -> None:
            services.delete_project(
                project, validate_input(NameConfirmationSerializer, request.query_params)["name"]
            )

        return self.change_project(delete_after_confirmation)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def archive(self, request: Request, id: UUID) -> Response:
        return self.change_project(services.archive_project)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def restore(self, request: Request, id: UUID) -> Response:
        return self.change_project(services.restore_project)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="enable-link")
    def enable_link(self, request: Request, id: UUID) -> Response:
        return self.change_project(services.enable_link)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="regenerate-link")
    def regenerate_link(self, request: Request, id: UUID) -> Response:
        return self.change_project(services.regenerate_link)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="disable-link")
    def disable_link(self, request: Request, id: UUID) -> Response:
        return self.change_project(services.disable_link)
