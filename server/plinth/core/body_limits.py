"""Limits the size of a request body. Django's ASGI handler spools a whole body before any view sees it."""

import json
import re
from dataclasses import dataclass
from typing import Any

from plinth.core.errors import build_error_body
from plinth.core.limits import MAX_DRAWING_BYTES, MAX_JSON_BYTES, MAX_PHOTO_BYTES, MAX_VOICE_NOTE_BYTES

# For the boundaries and text fields of a multipart body. The view checks the file's exact size.
MULTIPART_OVERHEAD_BYTES = MAX_JSON_BYTES


@dataclass(frozen=True)
class BodyLimit:
    code: str
    max_bytes: int


DEFAULT_LIMIT = BodyLimit("body_too_large", MAX_JSON_BYTES)
UPLOAD_LIMIT_BY_PATH_PATTERN = {
    "/media": BodyLimit("drawing_too_large", MAX_DRAWING_BYTES + MULTIPART_OVERHEAD_BYTES),
    "/transcribe": BodyLimit("voice_note_too_large", MAX_VOICE_NOTE_BYTES + MULTIPART_OVERHEAD_BYTES),
    "/c/[^/]+/(photos|pin-comments)": BodyLimit(
        "photo_too_large", MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES
    ),
}


class BodyTooLargeError(Exception):
    pass


def get_body_limit(path: str) -> BodyLimit:
    for pattern, limit in UPLOAD_LIMIT_BY_PATH_PATTERN.items():
        if re.fullmatch(pattern, path):
            return limit
    return DEFAULT_LIMIT


async def send_refusal(send: Any, limit: BodyLimit) -> None:
    body = json.dumps(build_error_body(limit.code, f"The body exceeds {limit.max_bytes} bytes.")).encode()
    headers = [(b"content-type", b"application/json"), (b"content-length", b"%d" % len(body))]
    await send({"type": "http.response.start", "status": 413, "headers": headers})
    await send({"type": "http.response.body", "body": body})


class BodyLimitMiddleware:
    """Refuses a body by its `Content-Length` without reading it, and a chunked body at the limit."""

    def __init__(self, application: Any) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Any, send: Any) -> None:
        limit = get_body_limit(scope["path"])
        headers = list(scope["headers"])
        content_length = dict(headers).get(b"content-length")
        byte_count = 0

        async def receive_chunk() -> Any:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > limit.max_bytes:
                raise BodyTooLargeError
            if byte_count and message["type"] == "http.request" and not message.get("more_body"):
                # DRF takes a body without this header as empty. Django reads the headers after the body.
                headers.append((b"content-length", b"%d" % byte_count))
            return message

        if content_length is None:
            try:
                await self.application({**scope, "headers": headers}, receive_chunk, send)
            except BodyTooLargeError:
                await send_refusal(send, limit)
        elif int(content_length) > limit.max_bytes:
            await send_refusal(send, limit)
        else:
            await self.application(scope, receive, send)
