from functools import cached_property
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from plinth.approvals.models import ApprovalStatus
from plinth.billing.entitlements import get_project_ids_over_limit, is_member_read_only
from plinth.core.errors import InvalidFieldError
from plinth.core.serializers import CamelCaseSerializer, RecordSerializer
from plinth.media.serializers import MediaUrlField
from plinth.projects.models import Project
from plinth.projects.phone_numbers import normalize_whatsapp_number
from plinth.studios.models import Member
from plinth.studios.permissions import get_member

READ_ONLY_REASONS = ["project_archived", "project_over_limit", "member_over_limit"]


class CurrentStageSerializer(CamelCaseSerializer):
    """The first stage that is not signed off, or the last one when `isComplete`. `number` starts at 1."""

    title = serializers.CharField()
    number = serializers.IntegerField()
    stage_count = serializers.IntegerField()
    is_complete = serializers.BooleanField()


def describe_current_stage(stages: list[list[str]]) -> dict[str, Any] | None:
    """Return the `CurrentStageSerializer` data for the `select_stage_summaries` annotation."""
    if not stages:
        return None
    open_indexes = [index for index, (_, status) in enumerate(stages) if status != ApprovalStatus.APPROVED]
    index = open_indexes[0] if open_indexes else len(stages) - 1
    title, _ = stages[index]
    return {
        "title": title,
        "number": index + 1,
        "stageCount": len(stages),
        "isComplete": not open_indexes,
    }


class ProjectSerializer(RecordSerializer):
    client_whatsapp = serializers.CharField(max_length=40, allow_blank=True, allow_null=True, required=False)
    pin_lat = serializers.FloatField(min_value=-90, max_value=90, allow_null=True, required=False)
    pin_lng = serializers.FloatField(min_value=-180, max_value=180, allow_null=True, required=False)
    client_link_url = serializers.SerializerMethodField()
    read_only_reason = serializers.SerializerMethodField()
    current_stage = serializers.SerializerMethodField()
    last_visit_date = serializers.DateField(read_only=True, allow_null=True)
    waiting_count = serializers.IntegerField(read_only=True)
    cover_url = MediaUrlField("medium", source="cover_photo_id")
    cover_thumbnail_url = MediaUrlField("thumbnail", source="cover_photo_id")

    class Meta:
        model = Project
        fields = [
            "id",
            "name",
            "client_name",
            "client_whatsapp",
            "address",
            "pin_lat",
            "pin_lng",
            "status",
            "link_enabled",
            "client_token",
            "client_link_url",
            "read_only_reason",
            "current_stage",
            "last_visit_date",
            "waiting_count",
            "cover_url",
            "cover_thumbnail_url",
            "created_at",
            "updated_at",
        ]
        read_only_fields = ["status", "link_enabled", "client_token"]

    @cached_property
    def member(self) -> Member:
        return get_member(self.context["request"])

    @cached_property
    def project_ids_over_limit(self) -> set[UUID]:
        return get_project_ids_over_limit(self.member.studio)

    @cached_property
    def is_member_over_limit(self) -> bool:
        return is_member_read_only(self.member)

    @cached_property
    def link_prefix(self) -> str:
        return self.context["request"].build_absolute_uri("/c/")

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        pin_values = [values[name] for name in ("pin_lat", "pin_lng") if name in values]
        if len(pin_values) == 1 or pin_values.count(None) == 1:
            raise InvalidFieldError("pinLat", "incomplete_pin", "pinLat and pinLng must be sent together.")
        if "client_whatsapp" in values:
            text = values["client_whatsapp"]
            country_code = self.member.studio.country_code
            values["client_whatsapp"] = normalize_whatsapp_number(text, country_code) if text else ""
        return values

    def get_client_link_url(self, project: Project) -> str | None:
        if not project.link_enabled:
            return None
        return f"{self.link_prefix}{project.client_token}"

    @extend_schema_field(serializers.ChoiceField(READ_ONLY_REASONS, allow_null=True))
    def get_read_only_reason(self, project: Project) -> str | None:
        if self.is_member_over_limit:
            return "member_over_limit"
        if project.status == Project.Status.ARCHIVED:
            return "project_archived"
        return "project_over_limit" if project.id in self.project_ids_over_limit else None

    @extend_schema_field(CurrentStageSerializer(allow_null=True))
    def get_current_stage(self, project: Any) -> dict[str, Any] | None:
        return describe_current_stage(project.stage_summaries)


class NameConfirmationSerializer(CamelCaseSerializer):
    name = serializers.CharField(help_text="The name as the owner typed it to confirm the deletion.")
