from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from plinth.approvals.views import ApprovableViewSet
from plinth.core.serializers import validate_input
from plinth.extra_work.models import ExtraWork
from plinth.extra_work.selectors import compute_totals, select_client_comment
from plinth.extra_work.serializers import (
    ExtraWorkSerializer,
    ExtraWorkSummarySerializer,
    SummaryParametersSerializer,
)
from plinth.media.models import Media
from plinth.media.selectors import select_photos


class ExtraWorkViewSet(ApprovableViewSet):
    """Changes to a project's cost and time that the client approves."""

    queryset = ExtraWork.objects.annotate(
        photos=select_photos(Media.ParentType.EXTRA), client_comment=select_client_comment()
    )
    serializer_class = ExtraWorkSerializer

    @extend_schema(parameters=[SummaryParametersSerializer], responses=ExtraWorkSummarySerializer)
    @action(detail=False)
    def summary(self, request: Request) -> Response:
        project_id = validate_input(SummaryParametersSerializer, request.query_params)["project_id"]
        project = get_object_or_404(self.member.studio.projects, id=project_id)
        totals = {"project_id": project.id, **compute_totals(project)}
        return Response(ExtraWorkSummarySerializer(totals).data)
