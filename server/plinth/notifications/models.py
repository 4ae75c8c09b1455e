from django.db import models

from plinth.core.limits import MAX_NAME_LENGTH
from plinth.core.models import Record
from plinth.projects.models import Project
from plinth.studios.models import Member, Studio


class Event(Record):
    """Something that a client did on their link."""

    class Type(models.TextChoices):
        APPROVED = "approved"
        CHANGE_REQUESTED = "change_requested"
        COMMENT_ADDED = "comment_added"
        PHOTO_ADDED = "photo_added"
        TODO_DONE = "todo_done"

    class RefType(models.TextChoices):
        REVISION = "revision"
        SPEC = "spec"
        EXTRA_WORK = "extra_work"
        STAGE = "stage"
        VISIT = "visit"

    studio = models.ForeignKey(Studio, on_delete=models.CASCADE, related_name="events")
    project = models.ForeignKey(Project, on_delete=models.CASCADE, related_name="events")
    type = models.CharField(max_length=20, choices=Type)
    ref_type = models.CharField(max_length=20, choices=RefType)
    ref_id = models.UUIDField()
    ref_title = models.TextField(blank=True)
    actor = models.CharField(max_length=MAX_NAME_LENGTH)
    text = models.TextField(blank=True)
    read_by = models.ManyToManyField(Member, related_name="read_events")

    class Meta:
        indexes = [models.Index(fields=["studio", "-created_at"])]
