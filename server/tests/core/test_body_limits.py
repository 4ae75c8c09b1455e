import json
from unittest.mock import AsyncMock

import pytest
from asgiref.sync import async_to_sync
from asgiref.testing import ApplicationCommunicator
from django.core.files.uploadedfile import SimpleUploadedFile

from config.asgi import application
from plinth.accounts.sessions import create_session
from plinth.core.limits import MAX_JSON_BYTES, MEGABYTE


def build_scope(method, path, headers):
    encoded_headers = [(name.encode(), str(value).encode()) for name, value in headers.items()]
    return {"type": "http", "method": method, "path": path, "headers": encoded_headers}


async def post_endless_body(path, headers):
    """Return the response's status and code, and the megabytes that the application read."""
    receive = AsyncMock(return_value={"type": "http.request", "body": bytes(MEGABYTE), "more_body": True})
    send = AsyncMock()
    await application(build_scope("POST", path, headers), receive, send)
    start, body = (call.args[0] for call in send.call_args_list)
    return start["status"], json.loads(body["body"])["code"], receive.call_count


@async_to_sync
async def patch_in_chunks(path, token, chunks):
    headers = {"host": "testserver", "authorization": f"Bearer {token}", "content-type": "application/json"}
    communicator = ApplicationCommunicator(application, build_scope("PATCH", path, headers))
    for chunk in chunks:
        await communicator.send_input({"type": "http.request", "body": chunk, "more_body": True})
    await communicator.send_input({"type": "http.request"})
    await communicator.wait(timeout=30)


@pytest.mark.parametrize(
    ("path", "megabytes", "code"),
    [
        ("/visits", 2, "body_too_large"),
        ("/media", 102, "drawing_too_large"),
        ("/transcribe", 32, "voice_note_too_large"),
        ("/c/token/photos", 32, "photo_too_large"),
        ("/c/token/pin-comments", 32, "photo_too_large"),
    ],
)
async def test_declared_length_past_the_limit_is_refused_without_reading(path, megabytes, code):
    assert await post_endless_body(path, {"content-length": megabytes * MEGABYTE}) == (413, code, 0)


async def test_chunked_body_is_refused_at_the_limit():
    assert await post_endless_body("/visits", {"transfer-encoding": "chunked"}) == (413, "body_too_large", 2)


def test_chunked_body_within_the_limit_is_saved(transactional_db, owner, project):
    patch_in_chunks(f"/projects/{project.id}", create_session(owner.user), [b'{"name": ', b'"Loft"}'])

    project.refresh_from_db()
    assert project.name == "Loft"


def test_deeply_nested_json_is_refused(owner_client):
    response = owner_client.post("/visits", "[" * 100_000, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


def test_oversized_multipart_field_is_refused(owner_client):
    response = owner_client.post("/media", {"side": "x" * 3 * MAX_JSON_BYTES}, format="multipart")

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_too_many_multipart_files_are_refused(owner_client):
    files = [SimpleUploadedFile("photo.jpg", b"x") for _ in range(101)]

    response = owner_client.post("/media", {"file": files}, format="multipart")

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")
