from django.db import models

from plinth.core.limits import MAX_NAME_LENGTH
from plinth.projects.models import Project, ProjectRecord


class Snag(ProjectRecord):
    class Status(models.TextChoices):
        OPEN = "open"
        FIXED = "fixed"
        CLOSED = "closed"

    resource = "snags"

    number = models.PositiveIntegerField(editable=False)
    title = models.CharField(max_length=500)
    assignee = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    status = models.CharField(max_length=10, choices=Status, default=Status.OPEN, editable=False)
    closed_at = models.DateTimeField(null=True, editable=False)


class SnagCounter(models.Model):
    """The last number given to a project's snag, so that a deleted snag's number is never reused."""

    project = models.OneToOneField(Project, primary_key=True, on_delete=models.CASCADE, related_name="+")
    last_number = models.PositiveIntegerField(default=0)
