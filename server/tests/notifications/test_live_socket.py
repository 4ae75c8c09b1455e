import pytest
from asgiref.sync import sync_to_async
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from django.db import connection

from plinth.accounts.sessions import create_session, end_sessions
from plinth.core.live import publish_change
from plinth.notifications import consumers
from plinth.studios.models import Member
from tests.factories import StudioFactory, UserFactory
from tests.notifications.sockets import (
    connect_socket,
    open_socket,
    receive_close_code,
    receive_message,
    send_message,
)

pytestmark = pytest.mark.django_db(transaction=True)


async def publish_changes(studio, *resources):
    for resource in resources:
        await database_sync_to_async(publish_change)(studio.id, resource)


async def test_change_names_its_resource_and_project(teammate, project):
    socket = await open_socket(teammate)

    await database_sync_to_async(publish_change)(project.studio_id, "visits", project.id)

    expected = {"type": "change", "resource": "visits", "projectId": str(project.id)}
    assert await receive_message(socket) == expected


async def test_change_of_another_studio_is_not_forwarded(owner, studio):
    socket = await open_socket(owner)

    await publish_changes(await database_sync_to_async(StudioFactory)(), "snags")
    await publish_changes(studio, "visits")

    assert (await receive_message(socket))["resource"] == "visits"


async def test_fee_change_reaches_only_the_owner(owner, teammate, studio):
    owner_socket, teammate_socket = await open_socket(owner), await open_socket(teammate)

    await publish_changes(studio, "fees", "visits")

    assert (await receive_message(owner_socket))["resource"] == "fees"
    assert (await receive_message(teammate_socket))["resource"] == "visits"


async def test_fee_change_follows_an_ownership_transfer(owner, teammate, studio):
    previous_owner_socket, new_owner_socket = await open_socket(owner), await open_socket(teammate)
    await Member.objects.filter(id=owner.id).aupdate(role=Member.Role.TEAMMATE)
    await Member.objects.filter(id=teammate.id).aupdate(role=Member.Role.OWNER)

    await publish_changes(studio, "fees", "visits")

    assert (await receive_message(new_owner_socket))["resource"] == "fees"
    assert (await receive_message(previous_owner_socket))["resource"] == "visits"


async def test_ping_is_answered(owner):
    socket = await open_socket(owner)

    await send_message(socket, {"type": "ping"})

    assert await receive_message(socket) == {"type": "pong"}


async def test_ping_restores_a_lost_subscription(owner, studio):
    socket = await open_socket(owner)
    get_channel_layer().groups.clear()
    await send_message(socket, {"type": "ping"})
    await receive_message(socket)

    await publish_changes(studio, "visits")

    assert (await receive_message(socket))["resource"] == "visits"


async def test_ended_session_closes_with_4401(owner):
    socket = await open_socket(owner)

    await database_sync_to_async(end_sessions)(owner.user.sessions.all())

    assert await receive_close_code(socket) == 4401


async def test_unknown_token_closes_with_4401():
    socket = await connect_socket()

    await send_message(socket, {"type": "authenticate", "token": "unknown"})

    assert await receive_close_code(socket) == 4401


async def test_account_without_a_studio_closes_with_4403():
    token = await database_sync_to_async(lambda: create_session(UserFactory()))()
    socket = await connect_socket()

    await send_message(socket, {"type": "authenticate", "token": token})

    assert await receive_close_code(socket) == 4403


@pytest.mark.parametrize("text", ["hello", "[]", '{"type": "authenticate", "token": 5}'])
async def test_malformed_message_closes_with_4400(text):
    socket = await connect_socket()

    await socket.send_input({"type": "websocket.receive", "text": text})

    assert await receive_close_code(socket) == 4400


async def test_unauthenticated_socket_times_out(monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.2)

    assert await receive_close_code(await connect_socket()) == 4408


async def test_unreachable_redis_closes_with_1013(settings, unused_tcp_port):
    settings.CHANNEL_LAYERS = {
        "default": {
            "BACKEND": "channels_redis.core.RedisChannelLayer",
            "CONFIG": {"hosts": [f"redis://127.0.0.1:{unused_tcp_port}"]},
        }
    }

    assert await receive_close_code(await connect_socket()) == 1013


async def test_idle_socket_holds_no_database_connection(owner):
    await open_socket(owner)

    assert await sync_to_async(lambda: connection.connection)() is None
