"""The `/live` WebSocket, which forwards a studio's change notifications to one signed-in app."""

import asyncio
import json
import logging
from contextlib import suppress
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from redis import RedisError

from plinth.accounts.models import Session
from plinth.accounts.sessions import find_session, get_session_group
from plinth.core.live import OWNER_ONLY_RESOURCES, get_studio_group
from plinth.studios.models import Member

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SECONDS = 10

# Only CLOSE_SESSION_INVALID means that the token is unusable. The app reconnects after any other code.
CLOSE_TRY_AGAIN_LATER = 1013
CLOSE_BAD_MESSAGE = 4400
CLOSE_SESSION_INVALID = 4401
CLOSE_STUDIO_REQUIRED = 4403
CLOSE_AUTHENTICATION_TIMEOUT = 4408


@database_sync_to_async
def is_session_stored(session: Session) -> bool:
    return Session.objects.filter(id=session.id).exists()


@database_sync_to_async
def is_current_owner(member: Member) -> bool:
    """Read the role from the database: ownership can be transferred while a socket is open."""
    return Member.objects.filter(id=member.id, role=Member.Role.OWNER, status=Member.Status.ACTIVE).exists()


class LiveConsumer(AsyncJsonWebsocketConsumer):
    member: Member | None = None
    is_closed = False

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        timeout_task = asyncio.create_task(self.close_after_timeout())
        try:
            await super().__call__(scope, receive, send)
        except RedisError as error:
            # Notifications are lost during an outage. The app refetches when it has reconnected.
            logger.warning("Closing a live socket because Redis failed: %r", error)
            await self.close(CLOSE_TRY_AGAIN_LATER)
        finally:
            timeout_task.cancel()

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        if self.member is None:
            await self.close(CLOSE_AUTHENTICATION_TIMEOUT)

    async def close(self, code: int | None = None, reason: str | None = None) -> None:
        if not self.is_closed:
            self.is_closed = True
            await super().close(code, reason)

    async def send_json(self, content: dict[str, Any], close: bool = False) -> None:
        # Notifications can arrive during the closing handshake, when ASGI forbids sending.
        if not self.is_closed:
            await super().send_json(content, close)

    async def websocket_disconnect(self, message: dict[str, Any]) -> None:
        self.is_closed = True
        await super().websocket_disconnect(message)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None, **_: Any) -> None:
        message = None
        with suppress(ValueError):
            message = json.loads(text_data or "")
        match message:
            case {"type": "authenticate", "token": str(token)} if self.member is None:
                await self.authenticate(token)
            case {"type": "ping"}:
                # Group membership expires after a day, and is lost when Redis restarts.
                await self.join_groups()
                await self.send_json({"type": "pong"})
            case _:
                await self.close(CLOSE_BAD_MESSAGE)

    async def authenticate(self, token: str) -> None:
        session = await database_sync_to_async(find_session)(token)
        if session is None:
            await self.close(CLOSE_SESSION_INVALID)
            return
        self.member = getattr(session.user, "member", None)
        if self.member is None:
            await self.close(CLOSE_STUDIO_REQUIRED)
            return
        self.groups = [get_session_group(session), get_studio_group(self.member.studio_id)]
        await self.join_groups()
        # A session that ended before its group was joined has sent its `end_session` to nobody.
        if await is_session_stored(session):
            await self.send_json({"type": "ready"})
        else:
            await self.close(CLOSE_SESSION_INVALID)

    async def join_groups(self) -> None:
        for group in self.groups:
            await self.channel_layer.group_add(group, self.channel_name)

    async def send_change(self, message: dict[str, Any]) -> None:
        is_unrestricted = message["resource"] not in OWNER_ONLY_RESOURCES
        if is_unrestricted or (self.member and await is_current_owner(self.member)):
            await self.send_json({**message, "type": "change"})

    async def end_session(self, message: dict[str, Any]) -> None:
        await self.close(CLOSE_SESSION_INVALID)
