from typing import Any

from rest_framework import serializers

from plinth.accounts.models import User
from plinth.billing.entitlements import get_plan, is_member_read_only
from plinth.billing.serializers import PlanSerializer
from plinth.core.serializers import CamelCaseModelSerializer, CamelCaseSerializer
from plinth.media.links import get_media_url
from plinth.studios.models import Member, Studio
from plinth.studios.selectors import is_currency_fixed
from plinth.studios.validators import validate_country_code, validate_currency, validate_time_zone


class StudioSerializer(CamelCaseModelSerializer):
    logo_url = serializers.SerializerMethodField()
    is_currency_fixed = serializers.SerializerMethodField(help_text="Always true for a teammate.")

    class Meta:
        model = Studio
        fields = [
            "id",
            "name",
            "currency",
            "is_currency_fixed",
            "language",
            "time_zone",
            "country_code",
            "logo_url",
            "plan",
            "plan_renews_at",
        ]
        read_only_fields = ["id", "plan", "plan_renews_at"]
        extra_kwargs = {
            "currency": {"validators": [validate_currency]},
            "time_zone": {"validators": [validate_time_zone]},
            "country_code": {"validators": [validate_country_code]},
        }

    def get_logo_url(self, studio: Studio) -> str | None:
        return get_media_url(studio.logo_id, "thumbnail") if studio.logo_id else None

    def get_is_currency_fixed(self, studio: Studio) -> bool:
        # The actual value would tell a teammate whether a payment exists.
        return not self.context["member"].is_owner or is_currency_fixed(studio)


class UserSerializer(CamelCaseModelSerializer):
    class Meta:
        model = User
        fields = ["id", "name", "email"]


class MeSerializer(CamelCaseSerializer):
    """The signed-in account. All but `user` and `isReadOnly` are null until it creates or joins a studio."""

    user = UserSerializer()
    member_id = serializers.UUIDField(allow_null=True)
    role = serializers.ChoiceField(Member.Role.choices, allow_null=True)
    studio = StudioSerializer(allow_null=True)
    plan = PlanSerializer(allow_null=True)
    is_read_only = serializers.BooleanField()


def serialize_me(user: User) -> dict[str, Any]:
    member: Member | None = getattr(user, "member", None)
    if member is None:
        return MeSerializer({"user": user, "is_read_only": False}).data
    values = {
        "user": user,
        "member_id": member.id,
        "role": member.role,
        "studio": member.studio,
        "plan": get_plan(member.studio),
        "is_read_only": is_member_read_only(member),
    }
    return MeSerializer(values, context={"member": member}).data
