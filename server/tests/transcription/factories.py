import factory

from plinth.media.models import Media
from plinth.transcription.models import VoiceNote
from tests.factories import VisitFactory


class AudioFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Media

    studio = factory.SelfAttribute("project.studio")
    kind = Media.Kind.VOICE_NOTE
    parent_type = Media.ParentType.VISIT


class VoiceNoteFactory(factory.django.DjangoModelFactory):
    """A transcribed voice note whose audio has no stored file."""

    class Meta:
        model = VoiceNote

    visit = factory.SubFactory(VisitFactory)
    project = factory.SelfAttribute("visit.project")
    author = factory.SelfAttribute("visit.author")
    audio = factory.SubFactory(
        AudioFactory,
        project=factory.SelfAttribute("..project"),
        parent_id=factory.SelfAttribute("..visit.id"),
    )
    duration_seconds = 4
    status = VoiceNote.Status.READY
    transcript = "Plaster is dry."
