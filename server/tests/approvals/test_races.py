from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest
from django.db import connection, transaction

from plinth.approvals.models import Decision
from plinth.drawings.models import Revision
from plinth.drawings.services import create_revision
from plinth.notifications.models import Event
from plinth.projects.access import lock_project
from tests.approvals.decisions import get_status, post_action, respond_as_client
from tests.concurrency import run_concurrently
from tests.drawings.factories import DrawingFileFactory, RevisionFactory

pytestmark = pytest.mark.django_db(transaction=True)


def is_lock_awaited():
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
        return cursor.fetchone() is not None


def run_behind_write(project, write, competing_request):
    """Commit `write` while `competing_request` waits for the project's lock, and return its result."""
    with ThreadPoolExecutor(1) as executor:
        with transaction.atomic():
            lock_project(project.studio, project.id)
            future = executor.submit(run_concurrently, [competing_request])
            while not is_lock_awaited():
                assert not future.done(), "The request did not wait for the project's lock."
            write()
        return future.result()[0]


@pytest.fixture
def revision(owner_client, project):
    revision = RevisionFactory(drawing__project=project)
    post_action(owner_client, revision, "send")
    return revision


@pytest.fixture
def add_revision(owner, revision):
    media = DrawingFileFactory(drawing=revision.drawing)
    new_revision = Revision(project=revision.project, drawing=revision.drawing, media=media)
    return partial(create_revision, owner, new_revision)


def test_two_simultaneous_responses_give_one_decision(sent_item):
    refusals = run_concurrently(
        [partial(respond_as_client, sent_item), partial(respond_as_client, sent_item, "change", comment="No")]
    )

    assert set(refusals) == {None, "already_decided"}
    assert (Decision.objects.count(), Event.objects.count()) == (1, 1)


def test_response_that_races_a_new_revision_is_refused(project, revision, add_revision):
    refusal = run_behind_write(project, add_revision, partial(respond_as_client, revision))

    assert refusal == "newer_version_exists"
    assert not Decision.objects.exists()


def test_new_revision_supersedes_a_response_that_won_the_race(owner_client, project, revision):
    body = {"drawingId": revision.drawing_id, "mediaId": DrawingFileFactory(drawing=revision.drawing).id}

    run_behind_write(
        project, partial(respond_as_client, revision), partial(owner_client.post, "/revisions", body)
    )

    assert get_status(revision) == "superseded"
    assert Decision.objects.get().snapshot["label"] == "A"
