from uuid import uuid4

import pytest

from plinth.visits.models import Visit
from tests.api_client import create_client
from tests.concurrency import run_concurrently

HEADERS = {"Idempotency-Key": "operation-1"}


@pytest.fixture
def body(project):
    return {"id": str(uuid4()), "projectId": str(project.id), "date": "2025-01-10"}


def test_replayed_create_returns_the_first_record(owner_client, body):
    first_response = owner_client.post("/visits", body, headers=HEADERS)

    replay = owner_client.post("/visits", body, headers=HEADERS)

    assert (replay.status_code, replay.json()) == (201, first_response.json())
    assert Visit.objects.count() == 1


def test_replayed_create_does_not_recreate_a_deleted_record(owner_client, body):
    owner_client.post("/visits", body, headers=HEADERS)
    owner_client.delete(f"/visits/{body['id']}")

    replay = owner_client.post("/visits", body, headers=HEADERS)

    assert (replay.status_code, replay.json()) == (208, {"id": body["id"], "isDeleted": True})
    assert not Visit.objects.exists()


def test_replayed_update_does_not_overwrite_a_later_edit(owner_client, body):
    path = f"/visits/{owner_client.post('/visits', body).json()['id']}"
    owner_client.patch(path, {"note": "First"}, headers=HEADERS)
    owner_client.patch(path, {"note": "Second"})

    assert owner_client.patch(path, {"note": "First"}, headers=HEADERS).json()["note"] == "Second"


def test_refused_write_stores_no_key(owner_client, body):
    owner_client.post("/visits", {**body, "date": "tomorrow"}, headers=HEADERS)

    assert owner_client.post("/visits", body, headers=HEADERS).status_code == 201


def test_key_is_scoped_to_the_member(owner_client, teammate_client, body):
    owner_client.post("/visits", body, headers=HEADERS)

    teammate_client.post("/visits", {**body, "id": str(uuid4())}, headers=HEADERS)

    assert Visit.objects.count() == 2


@pytest.mark.django_db(transaction=True)
def test_concurrent_replays_write_once(owner, body):
    clients = [create_client(owner) for _ in range(5)]

    responses = run_concurrently(
        [lambda c=client: c.post("/visits", body, headers=HEADERS) for client in clients]
    )

    assert [response.status_code for response in responses] == [201] * 5
    assert Visit.objects.count() == 1
