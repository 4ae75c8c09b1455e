from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plinth.accounts.authentication import get_session
from plinth.core.serializers import validate_input
from plinth.studios.logo import remove_logo
from plinth.studios.models import Studio
from plinth.studios.permissions import IsOwner, get_member
from plinth.studios.serializers import MeSerializer, StudioSerializer, serialize_me
from plinth.studios.services import create_studio, update_studio


class MeView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(responses=MeSerializer)
    def get(self, request: Request) -> Response:
        return Response(serialize_me(get_session(request).user))


class StudioView(APIView):
    def get_permissions(self) -> list[Any]:
        return [IsAuthenticated()] if self.request.method == "POST" else [IsOwner()]

    @extend_schema(request=StudioSerializer, responses={201: MeSerializer})
    def post(self, request: Request) -> Response:
        user = get_session(request).user
        create_studio(user, Studio(**validate_input(StudioSerializer, request.data)))
        return Response(serialize_me(user), status.HTTP_201_CREATED)

    @extend_schema(request=StudioSerializer, responses=MeSerializer)
    def patch(self, request: Request) -> Response:
        member = get_member(request)
        serializer = StudioSerializer(data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        member.studio = update_studio(member.studio_id, serializer.validated_data)
        return Response(serialize_me(get_session(request).user))


class StudioLogoView(APIView):
    permission_classes = [IsOwner]

    @extend_schema(responses={200: MeSerializer})
    def delete(self, request: Request) -> Response:
        """Remove the logo. To set one, send `POST /media` with the `parentType` studio."""
        member = get_member(request)
        member.studio = remove_logo(member.studio_id)
        return Response(serialize_me(get_session(request).user))
