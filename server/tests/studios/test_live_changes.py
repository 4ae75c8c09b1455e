import pytest
from channels.db import database_sync_to_async

from tests.notifications.sockets import open_socket, receive_close_code, receive_message

pytestmark = pytest.mark.django_db(transaction=True)


async def receive_resource(socket):
    return (await receive_message(socket))["resource"]


async def test_removal_closes_the_open_socket_of_the_teammate(owner_client, teammate):
    socket = await open_socket(teammate)

    await database_sync_to_async(owner_client.delete)(f"/members/{teammate.id}")

    assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize(
    ("method", "path", "body", "expected_resource"),
    [
        ("patch", "/studio", {"name": "Atelier"}, "studio"),
        ("post", "/billing/purchases", {"store": "app_store", "purchaseToken": "studio"}, "studio"),
        ("post", "/members/{id}/transfer-ownership", {}, "studio"),
        ("post", "/members", {"email": "asha@example.com"}, "members"),
    ],
)
async def test_change_reaches_an_open_app(owner_client, teammate, method, path, body, expected_resource):
    socket = await open_socket(teammate)

    await database_sync_to_async(getattr(owner_client, method))(path.format(id=teammate.id), body)

    assert await receive_resource(socket) == expected_resource
