from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plinth.core.serializers import validate_input
from plinth.search.selectors import search_studio
from plinth.search.serializers import SearchQuerySerializer, SearchResultsSerializer
from plinth.studios.permissions import get_member


class SearchView(APIView):
    @extend_schema(parameters=[SearchQuerySerializer], responses=SearchResultsSerializer)
    def get(self, request: Request) -> Response:
        values = validate_input(SearchQuerySerializer, request.query_params)
        results = search_studio(get_member(request).studio, values["q"], values.get("project_id"))
        return Response(SearchResultsSerializer(results).data)
