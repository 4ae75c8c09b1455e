import pytest
from channels.db import database_sync_to_async
from drf_spectacular.generators import EndpointEnumerator

from plinth.core.live import publish_change
from tests.fees.factories import build_payment_body
from tests.notifications.sockets import open_socket, receive_message


def write_fees(owner_client, project):
    fee_body = {"projectId": project.id, "title": "Retainer", "amount": "10000", "dueDate": "2025-01-09"}
    fee_id = owner_client.post("/fees", fee_body).json()["id"]
    fee_stage = project.feestage_set.get(id=fee_id)
    payment_ids = [
        owner_client.post("/payments", build_payment_body(fee_stage)).json()["id"] for _ in range(2)
    ]
    owner_client.post(f"/payments/{payment_ids[0]}/void", {"reason": "Entered twice"})
    owner_client.patch(f"/fees/{fee_id}", {"amount": "12000"})


def read_every_route(client, project):
    """Return the response of each GET route that names no record other than the project."""
    endpoints = EndpointEnumerator().get_api_endpoints()
    paths = [path for path, _, method, _ in endpoints if method == "GET" and "{" not in path]
    query = {"projectId": project.id, "q": "Retainer"}
    responses = {path: client.get(path, query) for path in [*paths, f"/projects/{project.id}"]}
    return {path: (response.status_code, response.content) for path, response in responses.items()}


def test_fees_change_no_response_to_a_teammate(owner_client, teammate_client, project):
    expected = read_every_route(teammate_client, project)

    write_fees(owner_client, project)

    assert read_every_route(teammate_client, project) == expected


@pytest.mark.django_db(transaction=True)
async def test_fees_send_no_socket_message_to_a_teammate(owner_client, teammate, project):
    socket = await open_socket(teammate)

    await database_sync_to_async(write_fees)(owner_client, project)
    await database_sync_to_async(publish_change)(project.studio_id, "visits")

    assert (await receive_message(socket))["resource"] == "visits"
