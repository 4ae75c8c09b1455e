from django.db import models

from plinth.core.limits import MAX_TEXT_LENGTH
from plinth.projects.models import ProjectRecord


class SiteQuery(ProjectRecord):
    class Status(models.TextChoices):
        OPEN = "open"
        ANSWERED = "answered"

    resource = "queries"

    question = models.TextField(max_length=MAX_TEXT_LENGTH)
    needed_by = models.DateField()
    answer = models.TextField(max_length=MAX_TEXT_LENGTH, blank=True)

    @property
    def status(self) -> str:
        return self.Status.ANSWERED if self.answer else self.Status.OPEN
