from uuid import uuid4

import pytest

from plinth.media.models import Media
from plinth.transcription.models import VoiceNote
from tests.factories import MemberFactory, ProjectFactory, VisitFactory
from tests.transcription.factories import VoiceNoteFactory
from tests.transcription.recordings import create_tone, create_wav, encode_audio, post_recording
from tests.uploads import encode_image

pytestmark = pytest.mark.usefixtures("recogniser")


def get_refusal(response):
    return response.status_code, response.json()["code"]


def test_upload_returns_the_voice_note(owner_client, project):
    voice_note_id = str(uuid4())

    response = post_recording(owner_client, project, id=voice_note_id)

    assert response.status_code == 201
    assert response.json() == {
        "id": voice_note_id,
        "projectId": str(project.id),
        "visitId": None,
        "status": "processing",
        "failureCode": "",
        "transcript": "",
        "audioUrl": f"/media/{Media.objects.get().id}/original",
        "durationSeconds": 2,
    }


@pytest.mark.parametrize("plan", ["free", "solo", "pro"])
def test_plan_without_voice_notes_returns_403(owner_client, project, set_plan, plan):
    set_plan(plan)

    assert get_refusal(post_recording(owner_client, project)) == (403, "plan_lacks_voice_notes")


def test_studio_plan_accepts_a_recording(owner_client, project, set_plan):
    set_plan("studio")

    assert post_recording(owner_client, project).status_code == 201


def test_replay_stores_and_transcribes_once(owner_client, project, recogniser):
    request = {"id": uuid4(), "headers": {"Idempotency-Key": "upload-1"}}
    post_recording(owner_client, project, **request)

    response = post_recording(owner_client, project, **request)

    assert (response.status_code, Media.objects.count(), recogniser.call_count) == (201, 1, 1)


def test_id_of_another_studio_returns_409(owner_client, project):
    other_note = VoiceNoteFactory(visit__project__studio=MemberFactory().studio)

    assert get_refusal(post_recording(owner_client, project, id=other_note.id)) == (409, "id_in_use")


def test_second_upload_with_a_visit_attaches_the_first(owner_client, project, visit, recogniser):
    voice_note_id = post_recording(owner_client, project).json()["id"]

    voice_note = post_recording(owner_client, project, id=voice_note_id, visitId=visit.id).json()

    assert (voice_note["visitId"], voice_note["transcript"]) == (str(visit.id), "Plaster is dry.")
    assert (Media.objects.get().parent_id, recogniser.call_count) == (visit.id, 1)


def test_visit_of_another_project_returns_404(owner_client, project, studio):
    other_visit = VisitFactory(project=ProjectFactory(studio=studio))

    assert post_recording(owner_client, project, visitId=other_visit.id).status_code == 404


def test_visit_of_another_author_returns_403_to_a_teammate(teammate_client, project, visit):
    response = post_recording(teammate_client, project, visitId=visit.id)

    assert get_refusal(response) == (403, "author_or_owner_only")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"Plaster is dry.", id="text"),
        pytest.param(encode_image(), id="photo"),
        pytest.param(create_tone()[:2000], id="truncated"),
        pytest.param(create_wav(duration_seconds=0), id="no samples"),
        pytest.param(b"ffconcat version 1.0\nfile missing.m4a\n", id="playlist"),
    ],
)
def test_file_that_is_not_audio_returns_400_and_stores_nothing(owner_client, project, media_root, content):
    response = post_recording(owner_client, project, content)

    assert get_refusal(response) == (400, "not_audio")
    assert (VoiceNote.objects.count(), media_root.exists()) == (0, False)


@pytest.mark.parametrize(
    ("container_format", "codec", "expected_content_type"),
    [
        ("ipod", "aac", "audio/mp4"),
        ("adts", "aac", "audio/aac"),
        ("mp3", "mp3", "audio/mpeg"),
        ("ogg", "libopus", "audio/ogg"),
        ("wav", "pcm_s16le", "audio/wav"),
        ("webm", "libopus", "audio/webm"),
    ],
)
def test_format_is_read_from_the_content(
    owner_client, project, container_format, codec, expected_content_type
):
    content = encode_audio(create_wav(duration_seconds=2.5), container_format, codec, sample_rate=48_000)

    post_recording(owner_client, project, content)

    voice_note = VoiceNote.objects.get()
    assert (voice_note.audio.content_type, voice_note.duration_seconds) == (expected_content_type, 2)


def test_recording_that_stopped_at_ten_minutes_is_accepted(owner_client, project):
    response = post_recording(owner_client, project, create_wav(duration_seconds=600.3))

    assert response.json()["durationSeconds"] == 600


def test_recording_over_ten_minutes_returns_413(owner_client, project):
    response = post_recording(owner_client, project, create_wav(duration_seconds=602))

    assert get_refusal(response) == (413, "voice_note_too_long")


def test_file_over_30_megabytes_returns_413(owner_client, project):
    response = post_recording(owner_client, project, bytes(30 * 1024 * 1024 + 1))

    assert get_refusal(response) == (413, "voice_note_too_large")
