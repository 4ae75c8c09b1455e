from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from plinth.approvals.views import ApprovableViewSet
from plinth.media.models import Media
from plinth.media.selectors import select_photos
from plinth.projects.access import lock_record, notify_change
from plinth.projects.models import Project
from plinth.projects.record_views import ProjectRecordViewSet
from plinth.stages.models import ClientTodo, Stage
from plinth.stages.serializers import StageSerializer, TodoSerializer
from plinth.stages.services import get_next_order, start_stage


class StageViewSet(ApprovableViewSet):
    queryset = Stage.objects.annotate(photos=select_photos(Media.ParentType.STAGE))
    serializer_class = StageSerializer
    ordering = ("order", "created_at", "id")

    def create_record(self, stage: Stage) -> None:
        if "order" not in self.request.data:
            stage.order = get_next_order(stage.project)
        super().create_record(stage)

    def delete_record(self, stage: Stage) -> None:
        super().delete_record(stage)
        notify_change(stage.project, ClientTodo.resource)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def start(self, request: Request, id: UUID) -> Response:
        return self.change_record(lambda stage: start_stage(self.member, stage))


class TodoViewSet(ProjectRecordViewSet):
    queryset = ClientTodo.objects.all()
    serializer_class = TodoSerializer

    def lock_parent_project(self, values: dict[str, Any]) -> Project:
        return lock_record(self.member.studio, Stage, values["stage_id"]).project
