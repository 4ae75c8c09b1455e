from plinth.media.serializers import PhotosField
from plinth.projects.record_views import RECORD_FIELDS, ProjectRecordSerializer
from plinth.snags.models import Snag


class SnagSerializer(ProjectRecordSerializer):
    photos = PhotosField()

    class Meta:
        model = Snag
        fields = [*RECORD_FIELDS, "number", "title", "assignee", "status", "closed_at", "photos"]
