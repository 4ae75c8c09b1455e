from datetime import timedelta
from uuid import uuid4

import pytest
from django.contrib.sessions.backends.db import SessionStore
from django.contrib.sessions.models import Session
from django.core.cache import cache
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import connection
from django.utils import timezone

from config import celery_app
from plinth.media.models import Media
from plinth.studios.models import Invite
from tests.drawings.factories import DrawingFactory, RevisionFactory
from tests.drawings.uploads import encode_pdf, upload_file
from tests.factories import VisitFactory
from tests.studios.invites import invite_teammate
from tests.uploads import upload_photo


@pytest.fixture
def run_schedule(db, settings, time_machine, django_capture_on_commit_callbacks):
    """Runs every periodic task, `days` from now."""

    def run_tasks(days):
        time_machine.move_to(timezone.now() + timedelta(days=days))
        for entry in settings.CELERY_BEAT_SCHEDULE.values():
            with django_capture_on_commit_callbacks(execute=True):
                celery_app.tasks[entry["task"]]()

    return run_tasks


def store_file_without_row(studio_id):
    return default_storage.save(f"{studio_id}/{uuid4()}/original", ContentFile(b"photo"))


@pytest.mark.parametrize(("days", "is_kept"), [(6, True), (8, False)])
def test_drawing_file_without_a_revision_is_kept_for_a_week(
    owner_client, project, run_schedule, days, is_kept
):
    upload_file(owner_client, DrawingFactory(project=project))
    path = Media.objects.get().get_path("original")

    run_schedule(days)

    assert (Media.objects.exists(), default_storage.exists(path)) == (is_kept, is_kept)


def test_drawing_file_of_a_revision_is_kept(project, run_schedule):
    revision = RevisionFactory(drawing__project=project)

    run_schedule(days=8)

    assert Media.objects.get().revision == revision


def test_replay_uploads_a_purged_drawing_file_again(owner_client, project, run_schedule):
    drawing = DrawingFactory(project=project)
    options = {"content": encode_pdf(), "headers": {"Idempotency-Key": "upload-1"}, "id": uuid4()}
    upload_photo(owner_client, "drawing", drawing, **options)
    run_schedule(days=8)

    assert upload_photo(owner_client, "drawing", drawing, **options).status_code == 201


@pytest.mark.parametrize(("days", "is_kept"), [(6, True), (8, False)])
def test_file_without_a_row_is_kept_for_a_week(studio, run_schedule, days, is_kept):
    path = store_file_without_row(studio.id)

    run_schedule(days)

    assert default_storage.exists(path) == is_kept


def test_file_of_a_photo_is_kept(owner_client, project, run_schedule):
    photo = upload_photo(owner_client, "visit", VisitFactory(project=project)).json()

    run_schedule(days=8)

    assert owner_client.get(photo["url"]).status_code == 200


def test_file_of_an_unknown_studio_is_kept(studio, run_schedule):
    path = store_file_without_row(uuid4())

    run_schedule(days=8)

    assert default_storage.exists(path)


@pytest.mark.parametrize(("days", "invite_count"), [(36, 1), (38, 0)])
def test_invite_is_kept_for_30_days_after_it_expires(owner_client, studio, run_schedule, days, invite_count):
    invite_teammate(owner_client)

    run_schedule(days)

    assert (Invite.objects.count(), studio.members.count()) == (invite_count, 1 + invite_count)


def test_only_expired_cache_rows_are_purged(run_schedule):
    cache.set("expired", 1, timeout=60)
    cache.set("current", 1, timeout=None)

    run_schedule(days=1)

    with connection.cursor() as cursor:
        cursor.execute("SELECT cache_key FROM core_cache")
        assert cursor.fetchall() == [(cache.make_key("current"),)]


def test_expired_admin_session_is_purged(run_schedule):
    SessionStore().create()

    run_schedule(days=15)

    assert not Session.objects.exists()
