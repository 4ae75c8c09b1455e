from datetime import date
from functools import cached_property

from rest_framework import serializers

from plinth.media.serializers import PhotosField
from plinth.projects.record_views import RECORD_FIELDS, ProjectRecordSerializer
from plinth.site_queries.models import SiteQuery
from plinth.studios.permissions import get_member


class SiteQuerySerializer(ProjectRecordSerializer):
    status = serializers.ChoiceField(SiteQuery.Status.choices, read_only=True)
    is_overdue = serializers.SerializerMethodField()
    photos = PhotosField()

    class Meta:
        model = SiteQuery
        fields = [
            *RECORD_FIELDS,
            "question",
            "needed_by",
            "answer",
            "answered_by_name",
            "answered_at",
            "status",
            "is_overdue",
            "photos",
        ]

    @cached_property
    def studio_today(self) -> date:
        return get_member(self.context["request"]).studio.get_today()

    def get_is_overdue(self, query: SiteQuery) -> bool:
        return query.status == SiteQuery.Status.OPEN and query.needed_by < self.studio_today
