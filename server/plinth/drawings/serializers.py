from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from plinth.approvals.models import ApprovalStatus
from plinth.approvals.serializers import APPROVABLE_FIELDS, ItemVersionSerializer
from plinth.core.limits import MAX_NAME_LENGTH
from plinth.core.serializers import CamelCaseSerializer
from plinth.drawings.models import Drawing, PinComment, RegisterEntry, Revision
from plinth.drawings.pages import get_preview_variant, get_zoom_variant
from plinth.media.links import get_media_url
from plinth.media.models import Media
from plinth.media.serializers import MediaUrlField, PhotosField
from plinth.projects.record_views import RECORD_FIELDS, ProjectRecordSerializer

MAX_RECIPIENTS_PER_RELEASE = 50


class DrawingSerializer(ProjectRecordSerializer):
    current_revision_id = serializers.UUIDField(read_only=True, allow_null=True)

    class Meta:
        model = Drawing
        fields = [*RECORD_FIELDS, "title", "number", "current_revision_id"]


class RevisionPageSerializer(CamelCaseSerializer):
    width = serializers.IntegerField(help_text="Of the zoom image, in pixels.")
    height = serializers.IntegerField(help_text="Of the zoom image, in pixels.")
    preview_url = serializers.CharField()
    zoom_url = serializers.CharField()


class RevisionSerializer(ProjectRecordSerializer):
    create_only_fields = ("drawing_id", "media_id")

    project_id = serializers.UUIDField(read_only=True)
    drawing_id = serializers.UUIDField()
    media_id = serializers.UUIDField()
    status = serializers.ChoiceField(ApprovalStatus.choices, read_only=True)
    processing_status = serializers.ChoiceField(Media.Status.choices, read_only=True)
    failure_code = serializers.CharField(read_only=True, help_text="Empty unless processing has failed.")
    file_name = serializers.CharField(read_only=True)
    content_type = serializers.CharField(read_only=True)
    byte_count = serializers.IntegerField(read_only=True)
    sha256 = serializers.CharField(read_only=True)
    file_url = MediaUrlField("original", source="media_id", allow_null=False)
    thumbnail_url = serializers.SerializerMethodField()
    pages = serializers.SerializerMethodField()
    is_on_site = serializers.BooleanField(read_only=True)
    can_release = serializers.BooleanField(read_only=True)
    photos = PhotosField()

    class Meta:
        model = Revision
        fields = [
            *APPROVABLE_FIELDS,
            "drawing_id",
            "media_id",
            "label",
            "note",
            "processing_status",
            "failure_code",
            "file_name",
            "content_type",
            "byte_count",
            "sha256",
            "file_url",
            "thumbnail_url",
            "pages",
            "released_at",
            "is_on_site",
            "can_release",
            "photos",
        ]

    def get_thumbnail_url(self, revision: Revision) -> str | None:
        return get_media_url(revision.media_id, "thumbnail") if revision.pages else None

    @extend_schema_field(RevisionPageSerializer(many=True))
    def get_pages(self, revision: Revision) -> list[dict[str, Any]]:
        return [
            {
                **page_size,
                "previewUrl": get_media_url(revision.media_id, get_preview_variant(page_index)),
                "zoomUrl": get_media_url(revision.media_id, get_zoom_variant(page_index)),
            }
            for page_index, page_size in enumerate(revision.pages)
        ]


class RecipientSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    company = serializers.CharField(max_length=MAX_NAME_LENGTH, allow_blank=True, default="")


class ReleaseSerializer(ItemVersionSerializer):
    recipients = serializers.ListField(
        child=RecipientSerializer(), min_length=1, max_length=MAX_RECIPIENTS_PER_RELEASE
    )
    issued_on = serializers.DateField(
        required=False, help_text="Defaults to today in the studio's time zone."
    )


class PinCommentSerializer(ProjectRecordSerializer):
    project_id = serializers.UUIDField(read_only=True)
    revision_id = serializers.UUIDField(read_only=True)
    drawing_id = serializers.UUIDField(read_only=True)
    photos = PhotosField()

    class Meta:
        model = PinComment
        read_only_fields = ["number", "page_index", "x", "y", "text", "author"]
        fields = [*RECORD_FIELDS, *read_only_fields, "revision_id", "drawing_id", "answer", "photos"]


class RegisterEntrySerializer(ProjectRecordSerializer):
    revision_id = serializers.UUIDField()
    revision_label = serializers.CharField()
    drawing_id = serializers.UUIDField()
    drawing_number = serializers.CharField()
    drawing_title = serializers.CharField()
    newer_label = serializers.CharField(
        allow_null=True, help_text="The label of the revision on site, if that is a later one."
    )
    is_outdated = serializers.BooleanField(
        help_text="A later revision is released, and this is the last one that the recipient was issued."
    )

    class Meta:
        model = RegisterEntry
        fields = [
            *RECORD_FIELDS,
            "revision_id",
            "revision_label",
            "drawing_id",
            "drawing_number",
            "drawing_title",
            "recipient",
            "company",
            "issued_on",
            "newer_label",
            "is_outdated",
        ]
