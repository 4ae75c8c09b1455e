from django.db import models

from plinth.core.limits import MAX_NAME_LENGTH
from plinth.core.models import Record
from plinth.projects.models import Project
from plinth.studios.models import Studio


class Media(Record):
    """An upload or an export. It and the copies made from it share one storage directory."""

    class Kind(models.TextChoices):
        PHOTO = "photo"
        DRAWING = "drawing"
        VOICE_NOTE = "voice_note"
        EXPORT = "export"

    class ParentType(models.TextChoices):
        VISIT = "visit"
        SNAG = "snag"
        SPEC = "spec"
        QUERY = "query"
        EXTRA = "extra"
        STAGE = "stage"
        DRAWING_COMMENT = "drawing_comment"
        REVISION = "revision"
        DRAWING = "drawing"
        STUDIO = "studio"
        PROJECT = "project"

    class Side(models.TextChoices):
        BEFORE = "before"
        AFTER = "after"
        GENERAL = "general"

    class Uploader(models.TextChoices):
        STUDIO = "studio"
        CLIENT = "client"

    class Status(models.TextChoices):
        PROCESSING = "processing"
        READY = "ready"
        FAILED = "failed"

    studio = models.ForeignKey(Studio, on_delete=models.CASCADE, related_name="media")
    project = models.ForeignKey(Project, null=True, on_delete=models.CASCADE, related_name="media")
    kind = models.CharField(max_length=20, choices=Kind, default=Kind.PHOTO)
    parent_type = models.CharField(max_length=20, choices=ParentType)
    parent_id = models.UUIDField()
    side = models.CharField(max_length=10, choices=Side, default=Side.GENERAL)
    uploaded_by = models.CharField(max_length=10, choices=Uploader, default=Uploader.STUDIO)
    uploader_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    file_name = models.CharField(max_length=255, blank=True)
    content_type = models.CharField(max_length=100, blank=True)
    byte_count = models.BigIntegerField(default=0)
    sha256 = models.CharField(max_length=64, blank=True)
    status = models.CharField(max_length=20, choices=Status, default=Status.PROCESSING)
    failure_code = models.CharField(max_length=50, blank=True)
    width = models.PositiveIntegerField(null=True)
    height = models.PositiveIntegerField(null=True)
    # A photo removed from a decided item stays stored, because a decision's snapshot refers to it.
    is_removed = models.BooleanField(default=False)

    class Meta:
        indexes = [models.Index(fields=["parent_id", "created_at"])]

    @property
    def directory(self) -> str:
        return f"{self.studio_id}/{self.id}"

    def get_path(self, variant: str) -> str:
        """Return the storage path of `variant`: "original", or the name of a copy such as "thumbnail"."""
        return f"{self.directory}/{variant}"
