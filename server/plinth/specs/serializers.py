from rest_framework import serializers

from plinth.approvals.serializers import APPROVABLE_FIELDS
from plinth.media.serializers import PhotosField
from plinth.projects.record_views import ProjectRecordSerializer
from plinth.specs.models import Spec


class SpecSerializer(ProjectRecordSerializer):
    status = serializers.ChoiceField(Spec.Status.choices, read_only=True)
    photos = PhotosField()

    class Meta:
        model = Spec
        fields = [*APPROVABLE_FIELDS, "code", "title", "description", "location", "photos"]
