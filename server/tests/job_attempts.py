"""Inspects and runs the retries of a test's one pending job."""

from datetime import timedelta

import time_machine
from django.test import TestCase
from django.utils import timezone

from plinth.core.jobs import requeue_due_jobs
from plinth.core.models import Job


def get_retry_delay_seconds():
    return round((Job.objects.get().run_at - timezone.now()).total_seconds())


def run_next_attempt():
    run_at = Job.objects.get().run_at + timedelta(milliseconds=1)
    with time_machine.travel(run_at, tick=False), TestCase.captureOnCommitCallbacks(execute=True):
        requeue_due_jobs()
