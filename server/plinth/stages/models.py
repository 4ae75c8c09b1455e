from datetime import datetime

from django.db import models

from plinth.approvals.models import ApprovableRecord, ApprovalStatus, ItemType
from plinth.core.limits import MAX_NAME_LENGTH
from plinth.projects.models import ProjectRecord


class Stage(ApprovableRecord):
    class Status(models.TextChoices):
        PLANNED = "planned"
        IN_PROGRESS = "in_progress"
        AWAITING_SIGNOFF = "awaiting_signoff"
        SIGNED_OFF = "signed_off"

    resource = "stages"
    item_type = ItemType.STAGE
    snapshot_fields = ("title", "area", "start_date", "end_date")

    order = models.IntegerField(default=0)
    title = models.CharField(max_length=MAX_NAME_LENGTH)
    area = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    start_date = models.DateField(null=True, blank=True)
    end_date = models.DateField(null=True, blank=True)
    is_started = models.BooleanField(default=False, editable=False)

    class Meta(ApprovableRecord.Meta):
        indexes = [
            *ApprovableRecord.Meta.indexes,
            models.Index(
                fields=["project", "order", "created_at"],
                include=["title", "approval_status"],
                name="stage_summary",
            ),
        ]

    @property
    def status(self) -> str:
        if self.approval_status == ApprovalStatus.APPROVED:
            return self.Status.SIGNED_OFF
        if self.approval_status == ApprovalStatus.SENT:
            return self.Status.AWAITING_SIGNOFF
        return self.Status.IN_PROGRESS if self.is_started else self.Status.PLANNED

    def get_title(self) -> str:
        return self.title

    def mark_sent(self, sent_at: datetime) -> None:
        super().mark_sent(sent_at)
        # The work has begun, also if the request for sign-off is later withdrawn.
        self.is_started = True


class ClientTodo(ProjectRecord):
    resource = "todos"

    stage = models.ForeignKey(Stage, on_delete=models.CASCADE, related_name="todos")
    text = models.CharField(max_length=500)
    done = models.BooleanField(default=False)
