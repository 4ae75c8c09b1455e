from collections.abc import Callable
from typing import Any

from django.db import connection
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from whitenoise.middleware import WhiteNoiseMiddleware

from plinth.core.views import HealthView

Handler = Callable[[HttpRequest], HttpResponseBase]


def serve_health_check(get_response: Handler) -> Handler:
    """Serve `/health` before the host check and the HTTPS redirect: a load balancer calls an IP address."""
    health_view: Any = HealthView.as_view()

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        return health_view(request).render() if request.path == "/health" else get_response(request)

    return handle_request


def release_connection_before_streaming(get_response: Handler) -> Handler:
    """Django keeps a connection until the last byte is sent, so slow downloads would exhaust the pool."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        response = get_response(request)
        if response.streaming and not connection.in_atomic_block:
            connection.close()
        return response

    return handle_request


class StaticFileMiddleware(WhiteNoiseMiddleware):
    """Sends a static file in one piece. WhiteNoise streams from a synchronous iterator, which ASGI cannot."""

    @staticmethod
    def serve(static_file: Any, request: HttpRequest) -> HttpResponse:
        file_response = static_file.get_response(request.method, request.META)
        # `HttpResponse` reads and closes the file.
        response = HttpResponse(file_response.file or b"", status=file_response.status)
        del response["Content-Type"]
        for name, value in file_response.headers:
            response[name] = value
        return response
