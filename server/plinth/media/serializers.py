from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from plinth.core.serializers import CamelCaseSerializer, RecordSerializer
from plinth.media.links import get_media_url
from plinth.media.models import Media


class MediaUrlField(serializers.CharField):
    """The URL of one copy of the media whose id `source` holds."""

    def __init__(self, variant: str, **kwargs: Any) -> None:
        self.variant = variant
        super().__init__(**{"read_only": True, "allow_null": True, **kwargs})

    def to_representation(self, media_id: UUID | str) -> str:
        return get_media_url(media_id, self.variant)


class PhotoSerializer(RecordSerializer):
    url = MediaUrlField("display", source="id", allow_null=False)
    medium_url = MediaUrlField("medium", source="id", allow_null=False)
    thumbnail_url = MediaUrlField("thumbnail", source="id", allow_null=False)

    class Meta:
        model = Media
        fields = [
            "id",
            "side",
            "status",
            "uploaded_by",
            "uploader_name",
            "url",
            "medium_url",
            "thumbnail_url",
        ]


@extend_schema_field(PhotoSerializer(many=True))
class PhotosField(serializers.ReadOnlyField):
    """Writes the `select_photos` annotation. A nested serializer would double the time of a list."""

    def to_representation(self, photos: list[dict[str, str]]) -> list[dict[str, str]]:
        return [
            {
                **photo,
                "url": get_media_url(photo["id"], "display"),
                "mediumUrl": get_media_url(photo["id"], "medium"),
                "thumbnailUrl": get_media_url(photo["id"], "thumbnail"),
            }
            for photo in photos
        ]


class UploadSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(required=False)
    parent_type = serializers.ChoiceField(
        [parent_type for parent_type in Media.ParentType.values if parent_type != Media.ParentType.PROJECT]
    )
    parent_id = serializers.UUIDField()
    side = serializers.ChoiceField(Media.Side.choices, default=Media.Side.GENERAL.value)
    file = serializers.FileField(max_length=255)
