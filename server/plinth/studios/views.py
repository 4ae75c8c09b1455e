from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plinth.accounts.authentication import get_session
from plinth.core.serializers import validate_input
from plinth.studios.models import Studio
from plinth.studios.serializers import MeSerializer, StudioSerializer, serialize_me
from plinth.studios.services import create_studio


class MeView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(responses=MeSerializer)
    def get(self, request: Request) -> Response:
        return Response(serialize_me(get_session(request).user))


class StudioView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(request=StudioSerializer, responses={201: MeSerializer})
    def post(self, request: Request) -> Response:
        user = get_session(request).user
        create_studio(user, Studio(**validate_input(StudioSerializer, request.data)))
        return Response(serialize_me(user), status.HTTP_201_CREATED)
