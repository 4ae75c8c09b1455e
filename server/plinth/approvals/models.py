from datetime import datetime
from typing import Any, ClassVar

from django.db import models
from django.db.models.functions import Extract

from plinth.core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from plinth.core.models import Record
from plinth.projects.models import Project, ProjectRecord


class ItemType(models.TextChoices):
    REVISION = "revision"
    SPEC = "spec"
    EXTRA_WORK = "extra_work"
    STAGE = "stage"


class ApprovalStatus(models.TextChoices):
    DRAFT = "draft"
    SENT = "sent"
    APPROVED = "approved"
    CHANGE_REQUESTED = "change_requested"
    SUPERSEDED = "superseded"


class ApprovableRecord(ProjectRecord):
    """An item that a client decides on. Each `item_version` gets at most one decision."""

    item_type: ClassVar[ItemType]
    # The fields that a decision covers. Changing one starts a new version.
    snapshot_fields: ClassVar[tuple[str, ...]]

    approval_status = models.CharField(
        max_length=20, choices=ApprovalStatus, default=ApprovalStatus.DRAFT, editable=False
    )
    item_version = models.PositiveIntegerField(default=1, editable=False)
    sent_at = models.DateTimeField(null=True, editable=False)

    class Meta:
        abstract = True
        indexes = [
            models.Index(
                fields=["project", "sent_at"],
                condition=models.Q(approval_status="sent"),
                name="%(class)s_waiting",
            )
        ]

    def get_title(self) -> str:
        """Return the item's name in events and decisions. It holds only the studio's own text."""
        raise NotImplementedError

    def mark_sent(self, sent_at: datetime) -> None:
        self.sent_at = sent_at

    def get_snapshot_values(self) -> dict[str, Any]:
        """Return what the client is shown, apart from photos, keyed in snake_case."""
        return {name: getattr(self, name) for name in self.snapshot_fields}


class Decision(Record):
    """Append-only: no code updates a decision, and only deleting its project deletes it."""

    class Outcome(models.TextChoices):
        APPROVE = "approve"
        CHANGE = "change"

    class Channel(models.TextChoices):
        CLIENT_LINK = "client_link"
        IN_PERSON = "in_person"
        WHATSAPP = "whatsapp"

    project = models.ForeignKey(Project, on_delete=models.CASCADE, related_name="decisions")
    item_type = models.CharField(max_length=20, choices=ItemType)
    item_id = models.UUIDField()
    item_version = models.PositiveIntegerField()
    item_title = models.TextField()
    outcome = models.CharField(max_length=10, choices=Outcome)
    comment = models.TextField(max_length=MAX_TEXT_LENGTH, blank=True)
    responder_name = models.CharField(max_length=MAX_NAME_LENGTH)
    channel = models.CharField(max_length=20, choices=Channel, default=Channel.CLIENT_LINK)
    # The member who entered a decision that was given outside the client link.
    recorded_by_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    sent_at = models.DateTimeField(null=True)
    # Null for a decision that the studio recorded on an unsent item.
    response_seconds = models.GeneratedField(
        expression=Extract(models.F("created_at") - models.F("sent_at"), "epoch"),
        output_field=models.BigIntegerField(),
        db_persist=True,
    )
    snapshot = models.JSONField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["item_id", "item_type", "item_version"], name="one_decision_per_version"
            )
        ]
        indexes = [
            models.Index(
                fields=["project", "created_at"], include=["response_seconds"], name="decision_times"
            )
        ]
