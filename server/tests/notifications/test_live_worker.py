"""Runs the server and a prefork Celery worker as processes, on real Redis."""

import json
import os
import socket
import subprocess
import sys
import uuid
from contextlib import contextmanager

import httpx
import pytest
from django.conf import settings
from django.db import connection
from redis import Redis
from websockets.sync.client import connect

from plinth.accounts.sessions import create_session
from tests.drawings.factories import DrawingFactory
from tests.drawings.uploads import encode_pdf

REDIS_URL = os.environ.get("REDIS_URL") or "redis://localhost:6379"
TIMEOUT_SECONDS = 60
WORKER_ARGUMENTS = "celery -A config worker --pool prefork --concurrency 1 --without-mingle --without-gossip"

pytestmark = pytest.mark.django_db(transaction=True)


@contextmanager
def run_module(arguments, environment, **options):
    command = [sys.executable, "-m", *arguments.split()]
    with subprocess.Popen(command, cwd=settings.BASE_DIR, env=environment, **options) as process:
        try:
            yield
        finally:
            process.terminate()


@pytest.fixture
def environment(media_root):
    key_prefix = f"plinth-test-{uuid.uuid4().hex}"
    with Redis.from_url(REDIS_URL) as redis:
        redis.ping()
        yield {
            **os.environ,
            "DJANGO_SETTINGS_MODULE": "tests.notifications.redis_settings",
            "MEDIA_ROOT": str(media_root),
            "REDIS_URL": REDIS_URL,
            "TEST_DATABASE_NAME": connection.settings_dict["NAME"],
            "TEST_KEY_PREFIX": key_prefix,
        }
        for key in redis.scan_iter(f"{key_prefix}*"):
            redis.delete(key)


@pytest.fixture
def server_address(transactional_db, environment):
    # The socket listens before the server starts, so the first request waits instead of failing.
    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        run_module(
            f"uvicorn config.asgi:application --fd {listener.fileno()}",
            environment,
            pass_fds=[listener.fileno()],
        ),
    ):
        yield f"127.0.0.1:{listener.getsockname()[1]}"


@pytest.fixture
def token(owner):
    return create_session(owner.user)


@pytest.fixture
def api(server_address, token):
    headers = {"Authorization": f"Bearer {token}"}
    options = {"timeout": TIMEOUT_SECONDS, "trust_env": False}
    with httpx.Client(base_url=f"http://{server_address}", headers=headers, **options) as client:
        yield client


@contextmanager
def open_socket(server_address, token):
    with connect(f"ws://{server_address}/live", proxy=None, open_timeout=TIMEOUT_SECONDS) as live_socket:
        live_socket.send(json.dumps({"type": "authenticate", "token": token}))
        assert json.loads(live_socket.recv(TIMEOUT_SECONDS)) == {"type": "ready"}
        yield live_socket


def test_processed_upload_reaches_an_open_socket(project, environment, server_address, token, api):
    drawing_id = str(DrawingFactory(project=project).id)
    upload = {"parentType": "drawing", "parentId": drawing_id}
    media = api.post("/media", data=upload, files={"file": ("plan.pdf", encode_pdf())}).json()
    revision = api.post("/revisions", json={"drawingId": drawing_id, "mediaId": media["id"]}).json()
    assert revision["processingStatus"] == "processing"

    # The socket opens after the requests and before the worker, so its first message is the worker's.
    with open_socket(server_address, token) as live_socket, run_module(WORKER_ARGUMENTS, environment):
        message = json.loads(live_socket.recv(TIMEOUT_SECONDS))
        processed_revision = api.get(f"/revisions/{revision['id']}").json()

    assert message == {"type": "change", "resource": "revisions", "projectId": str(project.id)}
    assert (processed_revision["processingStatus"], len(processed_revision["pages"])) == ("ready", 1)
