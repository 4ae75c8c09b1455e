import pytest
from django.test import TestCase

from plinth.notifications.services import create_event
from tests.push.factories import ClientEventFactory


@pytest.fixture
def record_event(project):
    """Return a function that saves a client's event and runs the jobs that it queues."""

    def save_event(**fields):
        event = ClientEventFactory.build(project=project, **fields)
        with TestCase.captureOnCommitCallbacks(execute=True):
            create_event(event)
        return event

    return save_event
