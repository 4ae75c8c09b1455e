from rest_framework import serializers

from plinth.approvals.models import Decision
from plinth.core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from plinth.core.serializers import CamelCaseModelSerializer, CamelCaseSerializer
from plinth.media.serializers import MediaUrlField
from plinth.projects.record_views import RECORD_FIELDS

APPROVABLE_FIELDS = [*RECORD_FIELDS, "status", "approval_status", "item_version", "sent_at"]


class ItemVersionSerializer(CamelCaseSerializer):
    item_version = serializers.IntegerField(min_value=1, max_value=2**31 - 1)


class DecisionInputSerializer(ItemVersionSerializer):
    decision = serializers.ChoiceField(Decision.Outcome.choices, source="outcome")
    comment = serializers.CharField(max_length=MAX_TEXT_LENGTH, allow_blank=True, required=False)
    responder_name = serializers.CharField(max_length=MAX_NAME_LENGTH)


class RecordedDecisionSerializer(DecisionInputSerializer):
    channel = serializers.ChoiceField([Decision.Channel.IN_PERSON.value, Decision.Channel.WHATSAPP.value])


class SnapshotPhotoSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    url = MediaUrlField("display", source="id", allow_null=False)
    medium_url = MediaUrlField("medium", source="id", allow_null=False)
    thumbnail_url = MediaUrlField("thumbnail", source="id", allow_null=False)


class DecisionSerializer(CamelCaseModelSerializer):
    project_id = serializers.UUIDField()
    snapshot = serializers.DictField()
    photos = SnapshotPhotoSerializer(source="snapshot.photos", many=True, default=list)

    class Meta:
        model = Decision
        fields = [
            "id",
            "project_id",
            "item_type",
            "item_id",
            "item_version",
            "item_title",
            "outcome",
            "comment",
            "responder_name",
            "channel",
            "recorded_by_name",
            "sent_at",
            "snapshot",
            "photos",
            "created_at",
        ]
