"""Requeues to an in-memory broker that no worker consumes."""

from unittest.mock import Mock

import pytest
from celery import Celery

from config import celery_app
from plinth.core import jobs
from plinth.core.jobs import claim_job, count_waiting_messages, define_job, requeue_due_jobs
from plinth.core.models import Job


def purge_queues(app):
    with app.connection_for_write() as connection:
        for queue in ("first", "second"):
            connection.default_channel.queue_purge(queue)


@pytest.fixture(autouse=True)
def broker(db, settings, monkeypatch):
    monkeypatch.setattr(jobs, "type_by_name", {})
    settings.CELERY_TASK_ALWAYS_EAGER = False
    with Celery(set_as_current=True) as app:
        app.config_from_object("django.conf:settings", namespace="CELERY")
        yield app
        purge_queues(app)
    celery_app.set_current()


def store_job(queue):
    define_job(f"test.{queue}", queue=queue)(Mock()).enqueue()


def test_waiting_job_is_published_once():
    store_job("first")

    requeue_due_jobs()
    requeue_due_jobs()

    assert count_waiting_messages("first") == 1


def test_job_is_published_again_after_the_broker_lost_its_message(broker):
    store_job("first")
    requeue_due_jobs()
    purge_queues(broker)

    requeue_due_jobs()

    assert count_waiting_messages("first") == 1


def test_next_attempt_is_published_to_a_queue_with_a_backlog(time_machine):
    store_job("first")
    requeue_due_jobs()
    claim_job(Job.objects.get().id)
    time_machine.move_to(Job.objects.get().run_at)

    requeue_due_jobs()

    assert count_waiting_messages("first") == 2


def test_full_batch_of_one_queue_does_not_starve_another(monkeypatch):
    monkeypatch.setattr(jobs, "REQUEUE_BATCH_SIZE", 1)
    store_job("first")
    store_job("second")

    requeue_due_jobs()

    assert count_waiting_messages("second") == 1
