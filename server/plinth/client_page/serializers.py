"""Every value that leaves through a client link. The HTML is rendered from this data and nothing else."""

from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from plinth.approvals.models import ApprovableRecord, ApprovalStatus, Decision, ItemType
from plinth.approvals.services import serialize_snapshot_values
from plinth.client_page.access import get_visible_logo, is_link_read_only
from plinth.core.serializers import CamelCaseSerializer
from plinth.drawings.models import Revision
from plinth.drawings.pages import get_preview_variant, get_zoom_variant
from plinth.media.links import get_media_url
from plinth.media.models import Media
from plinth.projects.models import Project
from plinth.projects.serializers import CurrentStageSerializer
from plinth.stages.models import Stage
from plinth.studios.models import Studio


class LinkSerializer(CamelCaseSerializer):
    """Needs the link's path, `/c/<token>`, as `link_path` in its context."""

    def build_media_url(self, media_id: UUID | str, variant: str) -> str:
        return self.context["link_path"] + get_media_url(media_id, variant)

    def describe_photo(self, photo: dict[str, Any]) -> dict[str, str]:
        """Describe a row of `load_photos`, or an entry of a snapshot, which has only an id."""
        is_from_client = photo.get("uploaded_by") == Media.Uploader.CLIENT
        photo_id = str(photo["id"])
        return {
            "id": photo_id,
            "status": photo.get("status", Media.Status.READY),
            "clientName": photo["uploader_name"] if is_from_client else "",
            "url": self.build_media_url(photo_id, "display"),
            "mediumUrl": self.build_media_url(photo_id, "medium"),
            "thumbnailUrl": self.build_media_url(photo_id, "thumbnail"),
        }


class ClientPhotoSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(Media.Status.choices)
    client_name = serializers.CharField(help_text="Who added the photo on the link; empty for the studio's.")
    url = serializers.CharField()
    medium_url = serializers.CharField()
    thumbnail_url = serializers.CharField()


class RecordWithPhotosSerializer(LinkSerializer):
    id = serializers.UUIDField()
    photos = serializers.SerializerMethodField()

    @extend_schema_field(ClientPhotoSerializer(many=True))
    def get_photos(self, record: Any) -> list[dict[str, str]]:
        return [
            self.describe_photo(photo)
            for photo in record.photos
            if photo["status"] == Media.Status.READY or photo["uploaded_by"] == Media.Uploader.CLIENT
        ]


class ClientStudioSerializer(LinkSerializer):
    name = serializers.CharField()
    logo_url = serializers.SerializerMethodField()
    language = serializers.ChoiceField(Studio.Language.choices)
    time_zone = serializers.CharField()

    def get_logo_url(self, studio: Studio) -> str | None:
        logo = get_visible_logo(studio)
        return self.build_media_url(logo.id, "thumbnail") if logo else None


class ClientProjectSerializer(CamelCaseSerializer):
    name = serializers.CharField()
    is_read_only = serializers.SerializerMethodField()

    def get_is_read_only(self, project: Project) -> bool:
        return is_link_read_only(project)


class ClientItemSerializer(RecordWithPhotosSerializer):
    item_type = serializers.ChoiceField(ItemType.choices)
    item_version = serializers.IntegerField()
    item_title = serializers.CharField(source="get_title")
    approval_status = serializers.ChoiceField(ApprovalStatus.choices)
    sent_at = serializers.DateTimeField(allow_null=True)
    content = serializers.SerializerMethodField(help_text="The values that a decision's snapshot stores.")
    preview_url = serializers.SerializerMethodField()

    def get_content(self, item: ApprovableRecord) -> dict[str, Any]:
        return serialize_snapshot_values(item)

    def get_preview_url(self, item: ApprovableRecord) -> str | None:
        return (
            self.build_media_url(item.media_id, get_preview_variant(0))
            if isinstance(item, Revision)
            else None
        )


class ClientStageSerializer(RecordWithPhotosSerializer):
    title = serializers.CharField()
    area = serializers.CharField()
    start_date = serializers.DateField(allow_null=True)
    end_date = serializers.DateField(allow_null=True)
    status = serializers.ChoiceField(Stage.Status.choices)


class ClientLinkTodoSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    stage_title = serializers.CharField()
    text = serializers.CharField()
    done = serializers.BooleanField()


class ClientVisitSerializer(RecordWithPhotosSerializer):
    date = serializers.DateField()
    note = serializers.CharField()
    verified = serializers.BooleanField()
    author_name = serializers.CharField(source="created_by_name")


class ClientDecisionSerializer(LinkSerializer):
    id = serializers.UUIDField()
    item_type = serializers.ChoiceField(ItemType.choices)
    item_id = serializers.UUIDField()
    item_version = serializers.IntegerField()
    item_title = serializers.CharField()
    outcome = serializers.ChoiceField(Decision.Outcome.choices)
    comment = serializers.CharField()
    responder_name = serializers.CharField()
    channel = serializers.ChoiceField(Decision.Channel.choices)
    recorded_by_name = serializers.CharField()
    created_at = serializers.DateTimeField()
    content = serializers.SerializerMethodField(help_text="The item as it was when the decision was made.")
    photos = serializers.SerializerMethodField()

    def get_content(self, decision: Decision) -> dict[str, Any]:
        return {name: value for name, value in decision.snapshot.items() if name != "photos"}

    @extend_schema_field(ClientPhotoSerializer(many=True))
    def get_photos(self, decision: Decision) -> list[dict[str, str]]:
        return [self.describe_photo(photo) for photo in decision.snapshot["photos"]]


class ClientRevisionSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    label = serializers.CharField()  # type: ignore[assignment]
    approval_status = serializers.ChoiceField(ApprovalStatus.choices)


class ClientDrawingPageSerializer(LinkSerializer):
    width = serializers.IntegerField()
    height = serializers.IntegerField()
    preview_url = serializers.SerializerMethodField()
    zoom_url = serializers.SerializerMethodField()

    def get_preview_url(self, page: dict[str, Any]) -> str:
        return self.build_media_url(page["media_id"], get_preview_variant(page["index"]))

    def get_zoom_url(self, page: dict[str, Any]) -> str:
        return self.build_media_url(page["media_id"], get_zoom_variant(page["index"]))


class ClientPinCommentSerializer(RecordWithPhotosSerializer):
    number = serializers.IntegerField()
    page_index = serializers.IntegerField()
    x = serializers.FloatField()
    y = serializers.FloatField()
    text = serializers.CharField()
    author = serializers.CharField()
    answer = serializers.CharField()
    created_at = serializers.DateTimeField()


class PageSerializer(LinkSerializer):
    studio = ClientStudioSerializer(source="project.studio")
    project = ClientProjectSerializer()


class ClientHomePageSerializer(PageSerializer):
    cover_url = serializers.SerializerMethodField(help_text="A small crop for phones.")
    large_cover_url = serializers.SerializerMethodField()
    current_stage = serializers.SerializerMethodField()
    pending_items = ClientItemSerializer(many=True)
    stages = ClientStageSerializer(many=True)
    todos = ClientLinkTodoSerializer(many=True)
    visits = ClientVisitSerializer(many=True)
    next_visit_page = serializers.IntegerField(allow_null=True)
    decisions = ClientDecisionSerializer(many=True)
    next_decision_page = serializers.IntegerField(allow_null=True)

    def get_cover_url(self, page: dict[str, Any]) -> str | None:
        return page["cover_photo_id"] and self.build_media_url(page["cover_photo_id"], "cover")

    def get_large_cover_url(self, page: dict[str, Any]) -> str | None:
        return page["cover_photo_id"] and self.build_media_url(page["cover_photo_id"], "display")

    @extend_schema_field(CurrentStageSerializer(allow_null=True))
    def get_current_stage(self, page: dict[str, Any]) -> dict[str, Any] | None:
        return page["current_stage"]


class ClientItemPageSerializer(PageSerializer):
    item = ClientItemSerializer()
    decisions = ClientDecisionSerializer(many=True)
    revisions = ClientRevisionSerializer(many=True, help_text="The drawing's sent revisions, newest first.")
    pages = ClientDrawingPageSerializer(many=True)
    pin_comments = ClientPinCommentSerializer(many=True)


class ClientVisitPageSerializer(PageSerializer):
    visit = ClientVisitSerializer()
