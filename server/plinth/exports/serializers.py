from datetime import datetime

from rest_framework import serializers

from plinth.core.serializers import CamelCaseModelSerializer
from plinth.exports.selectors import RETENTION_PERIOD
from plinth.media.models import Media


class ExportSerializer(CamelCaseModelSerializer):
    project_id = serializers.UUIDField()
    download_url = serializers.SerializerMethodField(help_text="Null until `status` is `ready`.")
    expires_at = serializers.SerializerMethodField()

    class Meta:
        model = Media
        read_only_fields = ["id", "status", "file_name", "byte_count", "created_at"]
        fields = [*read_only_fields, "project_id", "download_url", "expires_at"]

    def get_download_url(self, export: Media) -> str | None:
        return f"/exports/{export.id}/download" if export.status == Media.Status.READY else None

    def get_expires_at(self, export: Media) -> datetime:
        return export.created_at + RETENTION_PERIOD
