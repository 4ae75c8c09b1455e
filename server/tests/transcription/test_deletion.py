from datetime import timedelta

import pytest
import time_machine
from django.test import TestCase
from django.utils import timezone

from config.celery import app as celery_app
from plinth.transcription.models import VoiceNote
from tests.transcription.recordings import post_recording

pytestmark = pytest.mark.usefixtures("recogniser")


@pytest.fixture
def count_stored_data(media_root):
    """Return a function that counts the voice notes and the stored files."""
    return lambda: (VoiceNote.objects.count(), len(list(media_root.rglob("original"))))


def run_scheduled_purge(elapsed_time):
    entry = celery_app.conf.beat_schedule["plinth.transcription.tasks.purge_unattached_voice_notes"]
    task = celery_app.tasks[entry["task"]]
    with time_machine.travel(timezone.now() + elapsed_time), TestCase.captureOnCommitCallbacks(execute=True):
        task()


def test_delete_removes_the_voice_note_and_its_audio(owner_client, project, count_stored_data):
    voice_note_id = post_recording(owner_client, project).json()["id"]

    response = owner_client.delete(f"/voice-notes/{voice_note_id}")

    assert response.json() == {"id": voice_note_id, "isDeleted": True}
    assert count_stored_data() == (0, 0)


def test_delete_works_after_a_downgrade(owner_client, project, set_plan):
    voice_note_id = post_recording(owner_client, project).json()["id"]
    set_plan("pro")

    assert owner_client.delete(f"/voice-notes/{voice_note_id}").status_code == 200


@pytest.mark.parametrize("is_attached", [True, False])
def test_teammate_cannot_delete_the_voice_note_of_another_author(
    owner_client, teammate_client, project, visit, is_attached
):
    fields = {"visitId": visit.id} if is_attached else {}
    voice_note_id = post_recording(owner_client, project, **fields).json()["id"]

    assert teammate_client.delete(f"/voice-notes/{voice_note_id}").status_code == 403


def test_deleting_the_visit_removes_the_audio(owner_client, project, visit, count_stored_data):
    post_recording(owner_client, project, visitId=visit.id)
    assert count_stored_data() == (1, 1)

    owner_client.delete(f"/visits/{visit.id}")

    assert count_stored_data() == (0, 0)


@pytest.mark.parametrize(("elapsed_hours", "expected_counts"), [(23, (1, 1)), (25, (0, 0))])
def test_purge_removes_an_unattached_voice_note_after_a_day(
    owner_client, project, count_stored_data, elapsed_hours, expected_counts
):
    post_recording(owner_client, project)

    run_scheduled_purge(timedelta(hours=elapsed_hours))

    assert count_stored_data() == expected_counts


def test_purge_keeps_the_voice_note_of_a_visit(owner_client, project, visit, count_stored_data):
    post_recording(owner_client, project, visitId=visit.id)

    run_scheduled_purge(timedelta(days=30))

    assert count_stored_data() == (1, 1)
