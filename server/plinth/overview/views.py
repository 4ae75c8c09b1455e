from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plinth.overview.sections import Section, build_overview, build_rows
from plinth.overview.serializers import OverviewRowSerializer, OverviewSerializer
from plinth.overview.summary_cache import get_or_build_summary
from plinth.studios.permissions import get_member


class OverviewView(APIView):
    @extend_schema(responses=OverviewSerializer)
    def get(self, request: Request) -> Response:
        member = get_member(request)
        return Response(get_or_build_summary(member, lambda: OverviewSerializer(build_overview(member)).data))


class SectionView(ListAPIView[Any]):
    """All rows of one Overview section."""

    serializer_class = OverviewRowSerializer
    section: Section = None  # type: ignore[assignment]  # `as_view` accepts only declared attributes.

    @property
    def ordering(self) -> tuple[str, ...]:
        return self.section.ordering

    def list(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        studio = get_member(request).studio
        records = self.paginate_queryset(self.section.select_records(studio)) or []
        rows = build_rows(studio, {self.section: list(records)})[self.section]
        return self.get_paginated_response(self.get_serializer(rows, many=True).data)
