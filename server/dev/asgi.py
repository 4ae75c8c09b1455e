"""The production ASGI application, plus a scheduler thread when no Celery worker runs."""

import threading
import time

from django.conf import settings
from django.db import close_old_connections

from config.asgi import application
from plinth.core.jobs import requeue_due_jobs

__all__ = ["application"]

REQUEUE_INTERVAL_SECONDS = 2


def run_scheduler() -> None:
    while True:
        time.sleep(REQUEUE_INTERVAL_SECONDS)
        requeue_due_jobs.delay()
        close_old_connections()


if not settings.HAS_REDIS:
    threading.Thread(target=run_scheduler, daemon=True).start()
