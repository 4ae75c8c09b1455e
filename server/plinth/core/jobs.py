"""Durable background jobs.

A job is a `Job` row, written in the caller's transaction. Celery only carries the row's id, so a lost
message, a Redis outage or a killed worker delays a job until `requeue_due_jobs` publishes it again.
"""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from celery import current_app, shared_task
from django.db import transaction
from django.db.models import F
from django.utils import timezone

from plinth.core.models import Job

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(hours=1)
REQUEUE_BATCH_SIZE = 500

type_by_name: dict[str, "JobType"] = {}


class RetryLaterError(Exception):
    """Raised by a job whose provider states how long to wait before the next attempt."""

    def __init__(self, message: str, delay: timedelta) -> None:
        super().__init__(message)
        self.delay = delay


@dataclass(frozen=True)
class JobType:
    name: str
    run: Callable[..., None]
    queue: str
    timeout: timedelta
    max_attempts: int
    on_failure: Callable[..., None] | None

    def enqueue(self, *, delay: timedelta = timedelta(), **arguments: Any) -> None:
        """Store the job, and publish it when the transaction commits. `arguments` must be JSON values."""
        job = Job.objects.create(name=self.name, arguments=arguments, run_at=timezone.now() + delay)
        transaction.on_commit(lambda: publish_job(job), robust=True)


def define_job(
    name: str,
    *,
    queue: str = "celery",
    timeout: timedelta = timedelta(minutes=2),
    max_attempts: int = 12,
    on_failure: Callable[..., None] | None = None,
) -> Callable[[Callable[..., None]], JobType]:
    """Register an idempotent function of an app's `tasks` module as a job type.

    `name` is stored in job rows and must not change. An attempt that exceeds `timeout` is presumed dead.
    `on_failure` receives the job's arguments after the last attempt has failed.
    """

    def register_function(run: Callable[..., None]) -> JobType:
        type_by_name[name] = JobType(name, run, queue, timeout, max_attempts, on_failure)
        return type_by_name[name]

    return register_function


def publish_job(job: Job) -> None:
    job_type = type_by_name[job.name]
    run_job.apply_async(
        [str(job.id)],
        queue=job_type.queue,
        countdown=max(0, (job.run_at - timezone.now()).total_seconds()) or None,
        time_limit=job_type.timeout.total_seconds(),
    )


def claim_job(job_id: str) -> Job | None:
    """Start an attempt and return the job, unless it is finished, not due or running on another worker."""
    now = timezone.now()
    due_jobs = Job.objects.filter(id=job_id, status=Job.Status.PENDING, run_at__lte=now)
    job = due_jobs.first()
    if job is None:
        return None
    deadline = now + type_by_name[job.name].timeout
    if not due_jobs.update(run_at=deadline, attempt_count=F("attempt_count") + 1, is_requeued=False):
        return None
    job.attempt_count += 1
    return job


def record_failed_attempt(job: Job, error: Exception) -> None:
    job_type = type_by_name[job.name]
    backoff = min(FIRST_RETRY_DELAY * 2 ** min(job.attempt_count - 1, 20), MAX_RETRY_DELAY)
    job.run_at = timezone.now() + (error.delay if isinstance(error, RetryLaterError) else backoff)
    job.last_error = repr(error)
    if job.attempt_count >= job_type.max_attempts:
        job.status = Job.Status.FAILED
        if job_type.on_failure:
            job_type.on_failure(**job.arguments)
    # `save` would insert the row again if another worker has finished the job meanwhile.
    Job.objects.filter(id=job.id).update(
        status=job.status, run_at=job.run_at, last_error=job.last_error, updated_at=timezone.now()
    )


@shared_task
def run_job(job_id: str) -> None:
    job = claim_job(job_id)
    if job is None:
        return
    job_type = type_by_name[job.name]
    if job.attempt_count > job_type.max_attempts:
        record_failed_attempt(job, TimeoutError(f"The last attempt did not end within {job_type.timeout}."))
        return
    try:
        job_type.run(**job.arguments)
    except Exception as error:
        logger.exception("Job %s (%s) failed in attempt %d.", job.id, job.name, job.attempt_count)
        record_failed_attempt(job, error)
    else:
        job.delete()


def count_waiting_messages(queue: str) -> int:
    with current_app.connection_for_write() as connection:
        return connection.default_channel.queue_declare(queue).message_count


def requeue_jobs_of_queue(queue: str) -> None:
    """Publish each due job once. Publish it again only if `queue` is empty, which shows a lost message."""
    # During a deployment, a newer web process can store a job type that this worker does not have.
    names = [job_type.name for job_type in type_by_name.values() if job_type.queue == queue]
    due_jobs = Job.objects.filter(status=Job.Status.PENDING, run_at__lte=timezone.now(), name__in=names)
    if count_waiting_messages(queue):
        due_jobs = due_jobs.filter(is_requeued=False)
    batch = list(due_jobs.order_by("run_at")[:REQUEUE_BATCH_SIZE])
    due_jobs.filter(id__in=[job.id for job in batch]).update(is_requeued=True)
    for job in batch:
        publish_job(job)


@shared_task
def requeue_due_jobs() -> None:
    for queue in sorted({job_type.queue for job_type in type_by_name.values()}):
        requeue_jobs_of_queue(queue)
