from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plinth.core.serializers import validate_input
from plinth.insights.selectors import build_insights
from plinth.insights.serializers import InsightsQuerySerializer, InsightsSerializer
from plinth.studios.permissions import get_member


class InsightsView(APIView):
    @extend_schema(parameters=[InsightsQuerySerializer], responses=InsightsSerializer)
    def get(self, request: Request) -> Response:
        member = get_member(request)
        days = validate_input(InsightsQuerySerializer, request.query_params)["days"]
        return Response(InsightsSerializer(build_insights(member, days)).data)
