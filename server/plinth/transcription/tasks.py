from datetime import timedelta

import av
from celery import shared_task
from django.conf import settings
from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone
from django.utils.module_loading import import_string

from plinth.core.jobs import define_job
from plinth.media.models import Media
from plinth.media.services import delete_media
from plinth.media.tasks import read_original
from plinth.projects.access import notify_change
from plinth.transcription.audio import decode_audio
from plinth.transcription.models import VoiceNote

UNATTACHED_LIFETIME = timedelta(days=1)


def select_unprocessed_note(voice_note_id: str) -> QuerySet[VoiceNote]:
    """Match the voice note if it waits for its job, or if its job has failed and is retried in the admin."""
    has_failed_job = Q(failure_code=VoiceNote.FailureCode.TRANSCRIPTION_FAILED)
    return VoiceNote.objects.filter(Q(status=VoiceNote.Status.PROCESSING) | has_failed_job, id=voice_note_id)


@transaction.atomic
def finish_transcription(voice_note_id: str, **values: str) -> None:
    """Store the result, unless the voice note was deleted meanwhile."""
    for voice_note in select_unprocessed_note(voice_note_id).select_related("project"):
        # The project's row is locked before the voice note's, in the same order as in a request.
        notify_change(voice_note.project, voice_note.resource)
        select_unprocessed_note(voice_note_id).update(updated_at=timezone.now(), **values)


def mark_transcription_failed(
    voice_note_id: str, failure_code: str = VoiceNote.FailureCode.TRANSCRIPTION_FAILED
) -> None:
    finish_transcription(voice_note_id, status=VoiceNote.Status.FAILED, failure_code=failure_code)


@define_job(
    "transcription.transcribe_voice_note",
    queue="transcription",
    timeout=timedelta(minutes=45),
    max_attempts=3,
    on_failure=mark_transcription_failed,
)
def transcribe_voice_note(voice_note_id: str) -> None:
    voice_note = select_unprocessed_note(voice_note_id).select_related("audio", "project__studio").first()
    if voice_note is None:
        return
    recording = read_original(voice_note.audio)
    try:
        samples = decode_audio(recording)
    except av.FFmpegError:
        mark_transcription_failed(voice_note_id, VoiceNote.FailureCode.AUDIO_DAMAGED)
        return
    recognise_speech = import_string(settings.SPEECH_RECOGNISER)
    # Recognisers invent words for the all-zero samples of a muted microphone.
    transcript = recognise_speech(samples, voice_note.project.studio.language).strip() if any(samples) else ""
    if transcript:
        finish_transcription(
            voice_note_id, status=VoiceNote.Status.READY, transcript=transcript, failure_code=""
        )
    else:
        mark_transcription_failed(voice_note_id, VoiceNote.FailureCode.NO_SPEECH)


@shared_task
@transaction.atomic
def purge_unattached_voice_notes() -> None:
    """Delete the recordings that an abandoned form has left. Deleting the audio deletes its voice note."""
    expired_notes = VoiceNote.objects.filter(visit=None, created_at__lt=timezone.now() - UNATTACHED_LIFETIME)
    audio_ids = list(expired_notes.select_for_update(skip_locked=True).values_list("audio_id", flat=True))
    delete_media(Media.objects.filter(id__in=audio_ids))
