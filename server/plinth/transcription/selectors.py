from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef
from django.db.models.functions import JSONObject

from plinth.transcription.models import VoiceNote

VOICE_NOTE_COLUMNS = (
    "id",
    "project_id",
    "visit_id",
    "audio_id",
    "duration_seconds",
    "status",
    "failure_code",
    "transcript",
)


def select_voice_notes() -> ArraySubquery:
    """Select each visit's voice notes in the visit's own query, as input for `VoiceNoteSerializer`."""
    voice_notes = VoiceNote.objects.filter(visit_id=OuterRef("id")).order_by("created_at")
    return ArraySubquery(voice_notes.values(json=JSONObject(**{name: name for name in VOICE_NOTE_COLUMNS})))
