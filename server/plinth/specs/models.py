from django.db import models

from plinth.approvals.models import ApprovableRecord, ApprovalStatus, ItemType
from plinth.core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH


class Spec(ApprovableRecord):
    class Status(models.TextChoices):
        PROPOSED = "proposed"
        APPROVED = "approved"
        CHANGE_REQUESTED = "change_requested"

    resource = "specs"
    item_type = ItemType.SPEC
    snapshot_fields = ("code", "title", "description", "location")

    code = models.CharField(max_length=50, blank=True)
    title = models.CharField(max_length=MAX_NAME_LENGTH)
    description = models.TextField(max_length=MAX_TEXT_LENGTH, blank=True)
    location = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)

    @property
    def status(self) -> str:
        is_undecided = self.approval_status in (ApprovalStatus.DRAFT, ApprovalStatus.SENT)
        return self.Status.PROPOSED if is_undecided else self.approval_status

    def get_title(self) -> str:
        return f"{self.code} {self.title}".strip()
