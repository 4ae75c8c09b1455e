"""Writes to voice notes. Callers hold the project's lock."""

from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404

from plinth.billing.entitlements import require_feature
from plinth.billing.plans import Feature
from plinth.core.errors import ConflictError, ForbiddenError, PayloadTooLargeError
from plinth.core.limits import MAX_VOICE_NOTE_BYTES
from plinth.media.models import Media
from plinth.media.services import delete_media, store_upload
from plinth.projects.access import notify_change, save_record
from plinth.projects.models import Project
from plinth.studios.models import Member
from plinth.transcription.audio import inspect_audio
from plinth.transcription.models import VoiceNote
from plinth.transcription.tasks import transcribe_voice_note
from plinth.visits.models import Visit
from plinth.visits.services import require_visit_editor


def require_voice_note_editor(member: Member, voice_note: VoiceNote) -> None:
    if voice_note.visit:
        require_visit_editor(member, voice_note.visit)
    elif voice_note.author_id != member.id:
        raise ForbiddenError("author_only", f"Only its author changes voice note {voice_note.id}.")


def start_transcription(member: Member, voice_note: VoiceNote) -> None:
    voice_note.status = VoiceNote.Status.PROCESSING
    voice_note.failure_code = ""
    save_record(voice_note, member.name)
    transcribe_voice_note.enqueue(voice_note_id=str(voice_note.id))


def create_voice_note(member: Member, voice_note: VoiceNote, file: Any) -> None:
    if VoiceNote.objects.filter(id=voice_note.id).exists():
        raise ConflictError("id_in_use", f"A voice note with id {voice_note.id} exists.")
    if file.size > MAX_VOICE_NOTE_BYTES:
        raise PayloadTooLargeError("voice_note_too_large", f"file exceeds {MAX_VOICE_NOTE_BYTES} bytes.")
    audio_info = inspect_audio(file)
    voice_note.duration_seconds = audio_info.duration_seconds
    voice_note.audio = Media(
        studio=member.studio,
        project=voice_note.project,
        kind=Media.Kind.VOICE_NOTE,
        parent_type=Media.ParentType.VISIT,
        # Deleting a visit deletes the media whose `parent_id` is the visit's id.
        parent_id=voice_note.visit_id or voice_note.id,
        uploader_name=member.name,
        content_type=audio_info.content_type,
        status=Media.Status.READY,
    )
    store_upload(voice_note.audio, file)
    start_transcription(member, voice_note)


def attach_voice_note(member: Member, voice_note: VoiceNote, visit: Visit) -> None:
    voice_note.visit = visit
    save_record(voice_note, member.name)
    Media.objects.filter(id=voice_note.audio_id).update(parent_id=visit.id)


def store_recording(
    member: Member, project: Project, voice_note_id: UUID, visit_id: UUID | None, file: Any
) -> None:
    """Create a voice note, or attach the one that `member` posted under this id while the form was open."""
    voice_note = VoiceNote(id=voice_note_id, project=project, author=member)
    if visit_id:
        voice_note.visit = get_object_or_404(Visit, id=visit_id, project=project)
        require_visit_editor(member, voice_note.visit)
        unattached_notes = VoiceNote.objects.select_for_update().filter(project=project, visit=None)
        if unattached_note := unattached_notes.filter(id=voice_note_id, author=member).first():
            attach_voice_note(member, unattached_note, voice_note.visit)
            return
    create_voice_note(member, voice_note, file)


def retry_transcription(member: Member, voice_note: VoiceNote) -> None:
    require_feature(member.studio, Feature.VOICE_NOTES)
    require_voice_note_editor(member, voice_note)
    if voice_note.status == VoiceNote.Status.FAILED:
        start_transcription(member, voice_note)


def delete_voice_note(member: Member, voice_note: VoiceNote) -> None:
    """Delete the audio, and with it `voice_note`."""
    require_voice_note_editor(member, voice_note)
    delete_media(Media.objects.filter(id=voice_note.audio_id))
    notify_change(voice_note.project, voice_note.resource)
