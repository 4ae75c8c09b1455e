import pytest
from django.test import TestCase

from plinth.notifications.services import create_event
from tests.notifications.factories import EventFactory

SPEC_APPROVAL = {"type": "approved", "ref_type": "spec", "ref_title": "Teak veneer", "actor": "Asha"}


@pytest.fixture
def record_event(project):
    """Return a function that saves a client's event and runs the jobs that it queues."""

    def save_event(**fields):
        event = EventFactory.build(project=project, **(SPEC_APPROVAL | fields))
        with TestCase.captureOnCommitCallbacks(execute=True):
            create_event(event)
        return event

    return save_event
