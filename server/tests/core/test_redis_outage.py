import socket
from unittest.mock import Mock

import pytest
from celery import Celery

from config import celery_app
from plinth.core.models import Job
from tests.factories import VisitFactory
from tests.uploads import upload_photo


@pytest.fixture
def closed_port():
    """A loopback port that is reserved and refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture(autouse=True)
def unreachable_redis(settings, closed_port):
    url = f"redis://127.0.0.1:{closed_port}/0"
    settings.CHANNEL_LAYERS = {
        "default": {"BACKEND": "channels_redis.core.RedisChannelLayer", "CONFIG": {"hosts": [url]}}
    }
    settings.CELERY_BROKER_URL = url
    settings.CELERY_TASK_ALWAYS_EAGER = False
    with Celery(set_as_current=True) as app:
        app.config_from_object("django.conf:settings", namespace="CELERY")
        yield
    celery_app.set_current()


def test_upload_succeeds_and_keeps_its_job(owner_client, project):
    response = upload_photo(owner_client, "visit", VisitFactory(project=project))

    assert (response.status_code, response.json()["status"]) == (201, "processing")
    assert Job.objects.get().attempt_count == 0


def test_request_tries_to_connect_to_the_broker_once(owner_client, project, monkeypatch):
    connect = Mock(side_effect=ConnectionRefusedError)
    monkeypatch.setattr("redis.connection.Connection._connect", connect)

    upload_photo(owner_client, "visit", VisitFactory(project=project))

    assert connect.call_count == 1
