from typing import Any

from django.db import models

from plinth.approvals.models import ApprovableRecord, ItemType
from plinth.core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from plinth.media.models import Media
from plinth.projects.models import ProjectRecord


class Drawing(ProjectRecord):
    resource = "drawings"

    title = models.CharField(max_length=MAX_NAME_LENGTH)
    number = models.CharField(max_length=50, blank=True)
    current_revision = models.ForeignKey("Revision", null=True, on_delete=models.SET_NULL, related_name="+")


class Revision(ApprovableRecord):
    resource = "revisions"
    item_type = ItemType.REVISION
    snapshot_fields = ("note",)

    drawing = models.ForeignKey(Drawing, on_delete=models.CASCADE, related_name="revisions")
    label = models.CharField(max_length=5, editable=False)
    note = models.TextField(max_length=MAX_TEXT_LENGTH, blank=True)
    media = models.OneToOneField(Media, on_delete=models.CASCADE, related_name="revision")
    # The `width` and `height` in pixels of each page's zoom image; empty until the file is rendered.
    # Page N, counted from 0, has the media variants `page-N-preview` and `page-N-zoom`.
    pages = models.JSONField(default=list, editable=False)
    released_at = models.DateTimeField(null=True, editable=False)

    @property
    def status(self) -> str:
        return self.approval_status

    def get_title(self) -> str:
        return f"{self.drawing.number} {self.drawing.title} · Rev {self.label}".strip()

    def get_snapshot_values(self) -> dict[str, Any]:
        return {
            **super().get_snapshot_values(),
            "number": self.drawing.number,
            "title": self.drawing.title,
            "label": self.label,
            "file_name": self.media.file_name,
            "file_sha256": self.media.sha256,
            "page_count": len(self.pages),
        }


class PinComment(ProjectRecord):
    """A client's comment at `x`, `y`: fractions of the displayed page, from its top left corner."""

    resource = "pin-comments"

    revision = models.ForeignKey(Revision, on_delete=models.CASCADE, related_name="pin_comments")
    number = models.PositiveIntegerField(editable=False)
    page_index = models.PositiveIntegerField()
    x = models.FloatField()
    y = models.FloatField()
    text = models.TextField(max_length=MAX_TEXT_LENGTH)
    author = models.CharField(max_length=MAX_NAME_LENGTH)
    answer = models.TextField(max_length=MAX_TEXT_LENGTH, blank=True)


class RegisterEntry(ProjectRecord):
    resource = "register-entries"

    revision = models.ForeignKey(Revision, on_delete=models.CASCADE, related_name="register_entries")
    recipient = models.CharField(max_length=MAX_NAME_LENGTH)
    company = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    issued_on = models.DateField()
