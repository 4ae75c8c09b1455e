from contextlib import suppress
from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.db import transaction
from django.utils import timezone

from plinth.core import jobs
from plinth.core.jobs import RetryLaterError, claim_job, define_job, requeue_due_jobs, run_job
from plinth.core.models import Job

TIMEOUT = timedelta(minutes=2)


@pytest.fixture
def job_type(db, monkeypatch, time_machine):
    """A job type whose `run` and `on_failure` are mocks. The clock stands still."""
    time_machine.move_to(timezone.now(), tick=False)
    monkeypatch.setattr(jobs, "type_by_name", {})
    return define_job("test.job", timeout=TIMEOUT, max_attempts=4, on_failure=Mock())(Mock())


@pytest.fixture
def job(job_type):
    """A stored job that has not been published."""
    job_type.enqueue(photo_id="photo-1")
    return Job.objects.get()


@pytest.fixture
def run_next_attempt(time_machine):
    def requeue_when_due():
        time_machine.move_to(Job.objects.get().run_at, tick=False)
        requeue_due_jobs()

    return requeue_when_due


def get_retry_delay():
    return Job.objects.get().run_at - timezone.now()


def test_job_runs_after_the_commit(job_type, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        job_type.enqueue(photo_id="photo-1")
        job_type.run.assert_not_called()

    job_type.run.assert_called_once_with(photo_id="photo-1")


def test_rollback_discards_the_job(job_type):
    with suppress(RuntimeError), transaction.atomic():
        job_type.enqueue()
        raise RuntimeError

    assert not Job.objects.exists()


def test_requeue_runs_and_deletes_a_job_whose_message_was_lost(job_type, job):
    requeue_due_jobs()

    job_type.run.assert_called_once()
    assert not Job.objects.exists()


def test_requeue_passes_over_a_job_type_of_a_newer_release(job_type, job):
    Job.objects.create(name="unknown", arguments={}, run_at=job.run_at - timedelta(seconds=1))

    requeue_due_jobs()

    job_type.run.assert_called_once()


def test_delayed_job_does_not_run_early(job_type):
    job_type.enqueue(delay=timedelta(seconds=30))

    run_job(Job.objects.get().id)

    job_type.run.assert_not_called()


def test_retry_delay_doubles(job_type, job, run_next_attempt):
    job_type.run.side_effect = OSError
    delays = []

    for _ in range(3):
        run_next_attempt()
        delays.append(get_retry_delay().total_seconds())

    assert delays == [5, 10, 20]


def test_provider_can_set_the_retry_delay(job_type, job):
    job_type.run.side_effect = RetryLaterError("Status 429.", timedelta(seconds=90))

    requeue_due_jobs()

    assert get_retry_delay() == timedelta(seconds=90)


def test_duplicate_message_does_not_run_a_job_that_is_running(job_type, job):
    claim_job(job.id)

    run_job(job.id)

    job_type.run.assert_not_called()


def test_job_of_a_killed_worker_runs_again_after_its_timeout(job_type, job, time_machine):
    claim_job(job.id)
    time_machine.shift(TIMEOUT)

    requeue_due_jobs()

    job_type.run.assert_called_once()


def test_job_that_kills_every_worker_fails(job_type, job, time_machine):
    for _ in range(job_type.max_attempts):
        claim_job(job.id)
        time_machine.shift(TIMEOUT)

    requeue_due_jobs()

    job_type.on_failure.assert_called_once()
    assert Job.objects.get().status == Job.Status.FAILED


def test_failure_hook_runs_once_after_the_last_attempt(job_type, job, run_next_attempt):
    job_type.run.side_effect = OSError

    for _ in range(job_type.max_attempts + 1):
        run_next_attempt()

    assert job_type.run.call_count == job_type.max_attempts
    job_type.on_failure.assert_called_once_with(photo_id="photo-1")


def test_late_failure_does_not_restore_a_job_that_another_worker_finished(job):
    slow_attempt = claim_job(job.id)
    Job.objects.all().delete()

    jobs.record_failed_attempt(slow_attempt, OSError())

    assert not Job.objects.exists()
