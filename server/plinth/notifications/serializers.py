from rest_framework import serializers

from plinth.core.serializers import CamelCaseModelSerializer, CamelCaseSerializer
from plinth.notifications.models import Event


class EventSerializer(CamelCaseModelSerializer):
    project_id = serializers.UUIDField()
    project_name = serializers.CharField()
    drawing_id = serializers.UUIDField(
        allow_null=True, help_text="The drawing of the revision that `refId` names; null for other items."
    )
    read = serializers.BooleanField()

    class Meta:
        model = Event
        fields = [
            "id",
            "project_id",
            "project_name",
            "type",
            "ref_type",
            "ref_id",
            "ref_title",
            "drawing_id",
            "actor",
            "text",
            "read",
            "created_at",
        ]


class UnreadCountSerializer(CamelCaseSerializer):
    unread_count = serializers.IntegerField()
