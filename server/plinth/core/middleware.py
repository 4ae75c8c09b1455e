from collections.abc import Callable
from threading import Semaphore
from typing import Any

from django.conf import settings
from django.db import connection
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.middleware.gzip import GZipMiddleware
from whitenoise.middleware import WhiteNoiseMiddleware

from plinth.core.views import HealthView

Handler = Callable[[HttpRequest], HttpResponseBase]


def serve_health_check(get_response: Handler) -> Handler:
    """Serve `/health` before the host check and the HTTPS redirect: a load balancer calls an IP address."""
    health_view: Any = HealthView.as_view()

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        return health_view(request).render() if request.path == "/health" else get_response(request)

    return handle_request


def limit_concurrent_requests(get_response: Handler) -> Handler:
    """Queue the requests past `MAX_CONCURRENT_REQUESTS`, so that a pool timeout means an outage, not load."""
    semaphore = Semaphore(settings.MAX_CONCURRENT_REQUESTS)

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        with semaphore:
            response = get_response(request)
            # Django would keep the connection out of the pool until a slow client has the last byte.
            if not connection.in_atomic_block:
                connection.close()
        return response

    return handle_request


class JsonGzipMiddleware(GZipMiddleware):
    """Compresses JSON for phones on a weak signal. Images and archives are compressed already."""

    def process_response(self, request: HttpRequest, response: HttpResponseBase) -> HttpResponseBase:
        is_json = response.get("Content-Type") == "application/json"
        return super().process_response(request, response) if is_json else response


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
