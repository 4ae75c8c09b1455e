from typing import ClassVar

from django.db import models

from plinth.core.limits import MAX_NAME_LENGTH
from plinth.core.models import Record
from plinth.studios.models import Studio


class Project(Record):
    """`updated_at` also moves when one of the project's records changes, fees excepted."""

    class Status(models.TextChoices):
        ACTIVE = "active"
        ARCHIVED = "archived"

    studio = models.ForeignKey(Studio, on_delete=models.CASCADE, related_name="projects")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    client_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    client_whatsapp = models.CharField(max_length=16, blank=True)
    address = models.TextField(max_length=1000, blank=True)
    pin_lat = models.FloatField(null=True, blank=True)
    pin_lng = models.FloatField(null=True, blank=True)
    client_token = models.CharField(max_length=32, null=True, blank=True, unique=True)
    link_enabled = models.BooleanField(default=False)
    status = models.CharField(max_length=10, choices=Status, default=Status.ACTIVE)
    # When a record that only the owner sees, such as a fee, last changed. No response includes it.
    owner_records_updated_at = models.DateTimeField(null=True, editable=False)

    class Meta:
        indexes = [
            models.Index(fields=["studio", "created_at"]),
            models.Index(fields=["studio", "-updated_at"]),
        ]


class ProjectRecord(Record):
    """Anything that belongs to a project. Names are copied, so that they outlive a member's account."""

    # The collection's name in routes and change notifications, such as "extra-work".
    resource: ClassVar[str]

    project = models.ForeignKey(Project, on_delete=models.CASCADE, related_name="%(class)s_set")
    created_by_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True, editable=False)
    updated_by_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True, editable=False)

    class Meta:
        abstract = True
