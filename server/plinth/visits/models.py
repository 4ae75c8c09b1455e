from django.db import models

from plinth.core.limits import MAX_TEXT_LENGTH
from plinth.projects.models import ProjectRecord
from plinth.studios.models import Member


class Visit(ProjectRecord):
    class UnverifiedReason(models.TextChoices):
        NO_PIN = "no_pin"
        NO_FIX = "no_fix"
        MOCKED = "mocked"
        INACCURATE = "inaccurate"
        STALE_FIX = "stale_fix"
        OTHER_DAY = "other_day"
        TOO_FAR = "too_far"

    resource = "visits"

    author = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="visits")
    date = models.DateField()
    note = models.TextField(max_length=MAX_TEXT_LENGTH, blank=True)
    show_to_client = models.BooleanField(default=True)
    lat = models.FloatField(null=True, blank=True)
    lng = models.FloatField(null=True, blank=True)
    accuracy_m = models.FloatField(null=True, blank=True)
    located_at = models.DateTimeField(null=True, blank=True)
    saved_at = models.DateTimeField(null=True, blank=True)
    is_mocked = models.BooleanField(default=False)
    verified = models.BooleanField(default=False, editable=False)
    unverified_reason = models.CharField(max_length=20, choices=UnverifiedReason, blank=True, editable=False)
    distance_m = models.PositiveIntegerField(null=True, editable=False)

    class Meta:
        indexes = [models.Index(fields=["project", "-date", "-created_at"])]
