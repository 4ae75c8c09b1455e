from django.urls import path
from rest_framework.parsers import MultiPartParser

from plinth.transcription.views import VoiceNoteViewSet

urlpatterns = [
    path("transcribe", VoiceNoteViewSet.as_view({"post": "create"}, parser_classes=[MultiPartParser])),
    path("voice-notes/<uuid:id>", VoiceNoteViewSet.as_view({"get": "retrieve", "delete": "destroy"})),
    path("voice-notes/<uuid:id>/retry", VoiceNoteViewSet.as_view({"post": "retry"})),
]
