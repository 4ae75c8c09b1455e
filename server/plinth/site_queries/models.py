from django.db import models

from plinth.core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from plinth.projects.models import ProjectRecord


class SiteQuery(ProjectRecord):
    class Status(models.TextChoices):
        OPEN = "open"
        ANSWERED = "answered"

    resource = "queries"

    question = models.TextField(max_length=MAX_TEXT_LENGTH)
    needed_by = models.DateField()
    answer = models.TextField(max_length=MAX_TEXT_LENGTH, blank=True)
    answered_by_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True, editable=False)
    answered_at = models.DateTimeField(null=True, editable=False)

    @property
    def status(self) -> str:
        return self.Status.ANSWERED if self.answer else self.Status.OPEN
