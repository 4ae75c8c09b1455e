from collections.abc import AsyncIterator
from typing import IO, Any

from asgiref.sync import sync_to_async
from django.core.files.storage import default_storage
from django.http import Http404, HttpResponse, StreamingHttpResponse
from django.utils.http import content_disposition_header
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.request import Request

from plinth.media.models import Media

CHUNK_BYTES = 256 * 1024
CACHE_CONTROL = "private, max-age=31536000, immutable"


class FileNegotiation(DefaultContentNegotiation):
    """Ignores `Accept`: image loaders send `image/*`, which DRF would refuse with 406."""

    def select_renderer(self, request: Request, renderers: Any, format_suffix: str | None = None) -> Any:
        return renderers[0], renderers[0].media_type


def open_stored_file(path: str) -> IO[bytes]:
    try:
        return default_storage.open(path)
    except FileNotFoundError as error:
        raise Http404 from error


def respond_with_image(media: Media, variant: str) -> HttpResponse:
    """Respond with a copy that a job has made. An original never leaves through this function."""
    if variant == "original" or media.status != Media.Status.READY:
        raise Http404
    with open_stored_file(media.get_path(variant)) as file:
        content = file.read()
    content_type = "image/webp" if content.startswith(b"RIFF") else "image/jpeg"
    return HttpResponse(content, content_type=content_type, headers={"Cache-Control": CACHE_CONTROL})


async def read_chunks(file: IO[bytes]) -> AsyncIterator[bytes]:
    # Under ASGI, Django reads a synchronous iterator into memory before it sends the first byte.
    with file:
        while chunk := await sync_to_async(file.read)(CHUNK_BYTES):
            yield chunk


def respond_with_download(path: str, file_name: str, content_type: str) -> StreamingHttpResponse:
    """Stream a stored file of any size as an attachment."""
    file = open_stored_file(path)
    headers = {
        "Content-Disposition": content_disposition_header(True, file_name),
        "Content-Length": default_storage.size(path),
    }
    return StreamingHttpResponse(read_chunks(file), content_type=content_type, headers=headers)
