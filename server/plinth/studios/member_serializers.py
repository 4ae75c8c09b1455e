from functools import cached_property
from uuid import UUID

from rest_framework import serializers

from plinth.billing.entitlements import get_member_ids_over_limit
from plinth.core.serializers import (
    CamelCaseModelSerializer,
    CamelCaseSerializer,
    EmailField,
    RecordSerializer,
)
from plinth.studios.models import Invite, Member
from plinth.studios.permissions import get_member


class InviteSerializer(CamelCaseModelSerializer):
    is_expired = serializers.BooleanField()

    class Meta:
        model = Invite
        fields = ["expires_at", "is_expired", "mail_status"]


class MemberSerializer(RecordSerializer):
    """A member of the studio. Until an invite is accepted, `name` is empty and `invite` is not null."""

    email = EmailField()
    invite = InviteSerializer(read_only=True, allow_null=True)
    is_read_only = serializers.SerializerMethodField()

    class Meta:
        model = Member
        fields = [
            "id",
            "name",
            "email",
            "role",
            "status",
            "invite",
            "is_read_only",
            "created_at",
            "updated_at",
        ]
        read_only_fields = ["name", "role", "status"]

    @cached_property
    def member_ids_over_limit(self) -> set[UUID]:
        return get_member_ids_over_limit(get_member(self.context["request"]).studio)

    def get_is_read_only(self, member: Member) -> bool:
        return member.id in self.member_ids_over_limit


class JoinStudioSerializer(CamelCaseSerializer):
    code = serializers.CharField(max_length=100)
