from contextlib import contextmanager
from datetime import timedelta
from threading import Thread

import pytest
from django.test import TestCase
from django.utils import timezone
from werkzeug.serving import make_server

from plinth.billing.tasks import enqueue_due_rechecks
from tests.billing.stores import AppStore, PlayStore


@contextmanager
def serve_store(store, settings):
    """Serve `store` on loopback, and point the production verifier at it."""
    server = make_server("127.0.0.1", 0, store.app)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    for name, value in store.build_settings(f"http://127.0.0.1:{server.port}").items():
        setattr(settings, name, value)
    settings.PURCHASE_VERIFIERS = {store.name: f"plinth.billing.{store.name}.verify_purchase"}
    store.stop = lambda: (server.shutdown(), server.server_close())
    try:
        yield store
    finally:
        store.stop()


@pytest.fixture(params=[AppStore, PlayStore])
def store(request, settings, set_plan):
    """Each store in turn, with the studio on the free plan."""
    set_plan("free")
    with serve_store(request.param(), settings) as running_store:
        yield running_store


@pytest.fixture
def play_store(settings):
    with serve_store(PlayStore(), settings) as running_store:
        yield running_store


@pytest.fixture
def run_rechecks(time_machine):
    """Return a function that advances the clock and runs the periodic task with the jobs that it queues."""

    def advance_and_run(hours=7):
        time_machine.move_to(timezone.now() + timedelta(hours=hours))
        with TestCase.captureOnCommitCallbacks(execute=True):
            enqueue_due_rechecks()

    return advance_and_run
