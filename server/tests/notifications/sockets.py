"""A WebSocket client of the ASGI application. Its tests need `django_db(transaction=True)`."""

import json

from asgiref.testing import ApplicationCommunicator
from channels.db import database_sync_to_async

from config.asgi import application
from plinth.accounts.sessions import create_session

RECEIVE_TIMEOUT_SECONDS = 20


async def connect_socket():
    # Channels' own communicator disables the closing of database connections, which is under test.
    socket = ApplicationCommunicator(application, {"type": "websocket", "path": "/live"})
    await socket.send_input({"type": "websocket.connect"})
    assert (await socket.receive_output(RECEIVE_TIMEOUT_SECONDS))["type"] == "websocket.accept"
    return socket


async def open_socket(member):
    """Return a socket that is authenticated as `member`."""
    token = await database_sync_to_async(create_session)(member.user)
    socket = await connect_socket()
    await send_message(socket, {"type": "authenticate", "token": token})
    assert await receive_message(socket) == {"type": "ready"}
    return socket


async def send_message(socket, message):
    await socket.send_input({"type": "websocket.receive", "text": json.dumps(message)})


async def receive_message(socket):
    return json.loads((await socket.receive_output(RECEIVE_TIMEOUT_SECONDS))["text"])


async def receive_close_code(socket):
    return (await socket.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"]
