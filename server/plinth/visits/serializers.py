from rest_framework import serializers

from plinth.media.serializers import PhotosField
from plinth.projects.record_views import RECORD_FIELDS, ProjectRecordSerializer
from plinth.transcription.serializers import VoiceNoteSerializer
from plinth.visits.models import Visit

FIX_FIELDS = ("lat", "lng", "accuracy_m", "located_at", "saved_at", "is_mocked")


class VisitSerializer(ProjectRecordSerializer):
    create_only_fields = ("project_id", *FIX_FIELDS)

    author_id = serializers.UUIDField(read_only=True)
    unverified_reason = serializers.ChoiceField(
        Visit.UnverifiedReason.choices, read_only=True, allow_blank=True
    )
    photos = PhotosField()
    voice_notes = VoiceNoteSerializer(many=True, read_only=True)

    class Meta:
        model = Visit
        fields = [
            *RECORD_FIELDS,
            *FIX_FIELDS,
            "author_id",
            "date",
            "note",
            "show_to_client",
            "verified",
            "unverified_reason",
            "distance_m",
            "photos",
            "voice_notes",
        ]
        extra_kwargs = {
            "lat": {"write_only": True, "min_value": -90, "max_value": 90},
            "lng": {"write_only": True, "min_value": -180, "max_value": 180},
            "accuracy_m": {"write_only": True},
            "located_at": {"write_only": True},
            "is_mocked": {"write_only": True},
        }
