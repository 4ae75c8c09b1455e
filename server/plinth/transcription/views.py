from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from plinth.billing.entitlements import require_feature
from plinth.billing.plans import Feature
from plinth.core.serializers import validate_input
from plinth.projects.record_views import ProjectRecordViewSet
from plinth.transcription.models import VoiceNote
from plinth.transcription.serializers import RecordingSerializer, VoiceNoteSerializer
from plinth.transcription.services import delete_voice_note, retry_transcription, store_recording


class VoiceNoteViewSet(ProjectRecordViewSet):
    queryset = VoiceNote.objects.all()
    serializer_class = VoiceNoteSerializer

    @extend_schema(request=RecordingSerializer, responses={201: VoiceNoteSerializer})
    def create(self, request: Request) -> Response:
        def write_recording() -> UUID:
            require_feature(self.member.studio, Feature.VOICE_NOTES)
            values = validate_input(RecordingSerializer, request.data)
            project = self.lock_parent_project(values)
            self.require_access(project)
            store_recording(self.member, project, values["id"], values.get("visit_id"), values["file"])
            return values["id"]

        return self.write_record(write_recording, status.HTTP_201_CREATED)

    @extend_schema(request=None)
    def retry(self, request: Request, id: UUID) -> Response:
        return self.change_record(lambda voice_note: retry_transcription(self.member, voice_note))

    def delete_record(self, voice_note: VoiceNote) -> None:
        delete_voice_note(self.member, voice_note)
