from django.db import models

from plinth.accounts.models import Session
from plinth.core.models import Record

MAX_TOKEN_LENGTH = 1024


class Device(Record):
    """The push token of one session. Ending the session deletes it."""

    class Platform(models.TextChoices):
        IOS = "ios"
        ANDROID = "android"

    session = models.OneToOneField(Session, on_delete=models.CASCADE, related_name="device")
    platform = models.CharField(max_length=10, choices=Platform)
    token = models.CharField(max_length=MAX_TOKEN_LENGTH, unique=True)
    alerts_on = models.BooleanField()
