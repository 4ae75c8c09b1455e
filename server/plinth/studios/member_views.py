from collections.abc import Callable
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plinth.accounts.authentication import get_session
from plinth.core.serializers import validate_input
from plinth.core.viewsets import StudioViewSet
from plinth.studios import team
from plinth.studios.member_serializers import JoinStudioSerializer, MemberSerializer
from plinth.studios.models import Member
from plinth.studios.permissions import IsOwner
from plinth.studios.serializers import MeSerializer, serialize_me
from plinth.studios.throttling import InviteMailRateLimit, JoinAccountRateLimit, JoinAddressRateLimit


class MemberViewSet(mixins.ListModelMixin, StudioViewSet):
    permission_classes = [IsOwner]
    queryset = Member.objects.exclude(status=Member.Status.REMOVED).select_related("invite")
    serializer_class = MemberSerializer

    def get_throttles(self) -> list[Any]:
        return [InviteMailRateLimit()] if self.action in ("create", "resend_invite") else []

    def change_member(self, change: Callable[[Member], None]) -> Response:
        def write_change() -> UUID:
            team.lock_studio_as_owner(self.member)
            change(self.get_object())
            return self.kwargs["id"]

        return self.write_record(write_change)

    def create(self, request: Request) -> Response:
        """Invite a teammate by mail."""

        def write_invited_member() -> UUID:
            member = Member(**self.validate_body().validated_data)
            team.invite_teammate(team.lock_studio_as_owner(self.member), member)
            return member.id

        return self.write_record(write_invited_member, status.HTTP_201_CREATED)

    def destroy(self, request: Request, id: UUID) -> Response:
        """Cancel an invite or remove a teammate."""
        return self.change_member(team.remove_member)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="resend-invite")
    def resend_invite(self, request: Request, id: UUID) -> Response:
        return self.change_member(team.resend_invite)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="transfer-ownership")
    def transfer_ownership(self, request: Request, id: UUID) -> Response:
        """Make this teammate the owner, and the caller a teammate."""
        return self.change_member(lambda teammate: team.transfer_ownership(self.member, teammate))


class JoinStudioView(APIView):
    permission_classes = [IsAuthenticated]
    throttle_classes = [JoinAccountRateLimit, JoinAddressRateLimit]

    @extend_schema(request=JoinStudioSerializer, responses=MeSerializer)
    def post(self, request: Request) -> Response:
        user = get_session(request).user
        team.join_studio(user, **validate_input(JoinStudioSerializer, request.data))
        return Response(serialize_me(user))
