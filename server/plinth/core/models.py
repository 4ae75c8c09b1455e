import uuid

from django.db import models
from django.utils import timezone


class Record(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        abstract = True


class IdempotencyKey(models.Model):
    """A write that has committed. Keys never expire, because a phone can stay offline for any time."""

    member = models.ForeignKey("studios.Member", on_delete=models.CASCADE, related_name="+")
    key = models.CharField(max_length=200)
    record_id = models.UUIDField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["member", "key"], name="unique_idempotency_key")]


class Job(Record):
    """Background work that has not succeeded yet. The row is deleted on success."""

    class Status(models.TextChoices):
        PENDING = "pending"
        FAILED = "failed"

    name = models.CharField(max_length=100)
    arguments = models.JSONField()
    status = models.CharField(max_length=10, choices=Status, default=Status.PENDING)
    attempt_count = models.PositiveIntegerField(default=0)
    run_at = models.DateTimeField(default=timezone.now)
    # Whether the scheduler has published the job since its last attempt began.
    is_requeued = models.BooleanField(db_default=False, default=False)
    last_error = models.TextField(blank=True)

    class Meta:
        indexes = [models.Index(fields=["status", "run_at"])]
