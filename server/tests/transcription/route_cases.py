from uuid import uuid4

from tests.route_case import RouteCase
from tests.transcription.factories import VoiceNoteFactory
from tests.uploads import create_upload


def build_cases(project):
    voice_note = VoiceNoteFactory(visit__project=project)
    body = {"id": uuid4(), "projectId": project.id, "file": create_upload()}
    return [
        RouteCase("POST /transcribe", body=body, body_format="multipart"),
        RouteCase("GET /voice-notes/{id}", record_id=voice_note.id),
        RouteCase("DELETE /voice-notes/{id}", record_id=voice_note.id),
        RouteCase("POST /voice-notes/{id}/retry", record_id=voice_note.id),
    ]
