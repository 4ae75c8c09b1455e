from django.db import models

from plinth.media.models import Media
from plinth.projects.models import ProjectRecord
from plinth.studios.models import Member
from plinth.visits.models import Visit


class VoiceNote(ProjectRecord):
    """A recording and its transcript. It has no `visit` while it serves a form that is still open."""

    class Status(models.TextChoices):
        PROCESSING = "processing"
        READY = "ready"
        FAILED = "failed"

    class FailureCode(models.TextChoices):
        NO_SPEECH = "no_speech"
        AUDIO_DAMAGED = "audio_damaged"
        TRANSCRIPTION_FAILED = "transcription_failed"

    # The app caches voice notes inside their visits.
    resource = "visits"

    visit = models.ForeignKey(Visit, null=True, on_delete=models.CASCADE, related_name="+")
    author = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="+")
    audio = models.OneToOneField(Media, on_delete=models.CASCADE, related_name="voice_note")
    duration_seconds = models.PositiveIntegerField()
    status = models.CharField(max_length=20, choices=Status, default=Status.PROCESSING)
    failure_code = models.CharField(max_length=30, choices=FailureCode, blank=True)
    transcript = models.TextField(blank=True)
