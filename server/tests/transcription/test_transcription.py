from unittest.mock import Mock

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from plinth.core.jobs import requeue_due_jobs
from plinth.core.models import Job
from plinth.transcription.models import VoiceNote
from tests.factories import UserFactory
from tests.job_attempts import run_next_attempt
from tests.transcription.factories import VoiceNoteFactory
from tests.transcription.recordings import create_tone, create_wav, post_recording, synthesise_speech


def transcribe_recording(client, project, content=None, **fields):
    voice_note_id = post_recording(client, project, content, **fields).json()["id"]
    return client.get(f"/voice-notes/{voice_note_id}").json()


@pytest.fixture
def failed_note(owner_client, project, visit, recogniser):
    recogniser.side_effect = RuntimeError
    post_recording(owner_client, project, visitId=visit.id)
    run_next_attempt()
    run_next_attempt()
    recogniser.side_effect = None
    return VoiceNote.objects.get()


def test_spoken_m4a_becomes_a_transcript_through_pocketsphinx(owner_client, project):
    speech = synthesise_speech("the second floor is ready")

    voice_note = transcribe_recording(owner_client, project, speech)

    assert voice_note["status"] == "ready"
    assert "second floor" in voice_note["transcript"]


def test_transcript_shows_on_the_visit_and_leaves_its_note(owner_client, project, visit, recogniser):
    voice_note = transcribe_recording(owner_client, project, visitId=visit.id)

    stored_visit = owner_client.get(f"/visits/{visit.id}").json()

    assert voice_note["transcript"] == "Plaster is dry."
    assert (stored_visit["voiceNotes"], stored_visit["note"]) == ([voice_note], visit.note)


def test_recogniser_gets_16_khz_mono_samples_and_the_studio_language(
    owner_client, project, studio, recogniser
):
    studio.language = "hi"
    studio.save()

    post_recording(owner_client, project)

    samples, language = recogniser.call_args.args
    assert (len(samples), language) == (pytest.approx(2 * 16_000 * 2, rel=0.03), "hi")


def test_job_is_published_to_the_transcription_queue(owner_client, project, monkeypatch):
    apply_async = Mock()
    monkeypatch.setattr("plinth.core.jobs.run_job.apply_async", apply_async)

    post_recording(owner_client, project)

    assert apply_async.call_args.kwargs["queue"] == "transcription"


def test_finished_transcription_announces_a_change_of_visits(
    owner_client, project, visit, recogniser, monkeypatch
):
    recogniser.side_effect = [RuntimeError, "Plaster is dry."]
    post_recording(owner_client, project, visitId=visit.id)
    publish_change = Mock()
    monkeypatch.setattr("plinth.projects.access.publish_change", publish_change)

    run_next_attempt()

    publish_change.assert_called_once_with(project.studio_id, "visits", project.id)


def test_empty_transcript_fails_with_no_speech(owner_client, project, recogniser):
    recogniser.return_value = " "

    voice_note = transcribe_recording(owner_client, project)

    assert (voice_note["status"], voice_note["failureCode"]) == ("failed", "no_speech")


def test_muted_recording_fails_with_no_speech(owner_client, project, recogniser):
    voice_note = transcribe_recording(owner_client, project, create_wav(2, is_silent=True))

    assert (voice_note["failureCode"], voice_note["transcript"]) == ("no_speech", "")


def test_undecodable_audio_fails_with_audio_damaged(owner_client, visit, recogniser):
    voice_note = VoiceNoteFactory(visit=visit, status="failed")
    default_storage.save(voice_note.audio.get_path("original"), ContentFile(create_tone()[:2000]))

    owner_client.post(f"/voice-notes/{voice_note.id}/retry")

    assert VoiceNote.objects.get().failure_code == "audio_damaged"


def test_third_failed_attempt_marks_the_voice_note_failed(failed_note):
    assert (failed_note.status, failed_note.failure_code) == ("failed", "transcription_failed")


@pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume")
def test_failed_transcription_keeps_the_audio(owner_client, failed_note):
    audio_url = owner_client.get(f"/voice-notes/{failed_note.id}").json()["audioUrl"]

    response = owner_client.get(audio_url)

    assert (response["Content-Type"], b"".join(response)) == ("audio/mp4", create_tone())


def test_retry_transcribes_a_failed_voice_note(owner_client, failed_note):
    owner_client.post(f"/voice-notes/{failed_note.id}/retry")

    voice_note = VoiceNote.objects.get()
    assert (voice_note.status, voice_note.failure_code) == ("ready", "")


def test_retry_of_the_job_in_the_admin_transcribes_a_failed_voice_note(client, failed_note):
    client.force_login(UserFactory(is_staff=True, is_superuser=True))
    client.post("/admin/core/job/", {"action": "retry_failed_jobs", "_selected_action": Job.objects.get().id})

    requeue_due_jobs()

    voice_note = VoiceNote.objects.get()
    assert (voice_note.status, voice_note.failure_code) == ("ready", "")


def test_retry_after_a_downgrade_returns_403(owner_client, failed_note, set_plan):
    set_plan("pro")

    assert owner_client.post(f"/voice-notes/{failed_note.id}/retry").status_code == 403


def test_retry_leaves_a_transcribed_voice_note(owner_client, visit):
    voice_note = VoiceNoteFactory(visit=visit)

    response = owner_client.post(f"/voice-notes/{voice_note.id}/retry")

    assert (response.json()["status"], Job.objects.count()) == ("ready", 0)


def test_voice_note_deleted_during_recognition_stays_deleted(owner_client, project, recogniser):
    def delete_and_recognise(samples, language):
        VoiceNote.objects.all().delete()
        return "Plaster is dry."

    recogniser.side_effect = delete_and_recognise

    post_recording(owner_client, project)

    assert (recogniser.call_count, VoiceNote.objects.count(), Job.objects.count()) == (1, 0, 0)


@pytest.mark.parametrize("visit_count", [1, 5])
def test_visit_list_reads_voice_notes_without_more_queries(
    owner_client, project, django_assert_num_queries, visit_count
):
    VoiceNoteFactory.create_batch(visit_count, visit__project=project)

    with django_assert_num_queries(2):
        visits = owner_client.get("/visits", {"projectId": project.id}).json()["results"]

    assert [len(visit["voiceNotes"]) for visit in visits] == [1] * visit_count
