from rest_framework import serializers

from plinth.core.serializers import CamelCaseSerializer
from plinth.media.serializers import MediaUrlField
from plinth.transcription.models import VoiceNote


class VoiceNoteSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    project_id = serializers.UUIDField()
    visit_id = serializers.UUIDField(allow_null=True)
    status = serializers.ChoiceField(VoiceNote.Status.choices)
    failure_code = serializers.ChoiceField(VoiceNote.FailureCode.choices, allow_blank=True)
    transcript = serializers.CharField(allow_blank=True)
    audio_url = MediaUrlField("original", source="audio_id", allow_null=False)
    duration_seconds = serializers.IntegerField()


class RecordingSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    project_id = serializers.UUIDField()
    visit_id = serializers.UUIDField(required=False, allow_null=True)
    file = serializers.FileField(max_length=255)
