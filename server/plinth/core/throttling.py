from django.conf import settings
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle
from rest_framework.views import APIView

from plinth.core.tokens import hash_token


class RateLimit(SimpleRateThrottle):
    """Limits requests to `rate` per client address. Subclasses count by another key in `get_subject`."""

    def get_subject(self, request: Request, view: APIView) -> str:
        return self.get_ident(request) or ""

    def get_cache_key(self, request: Request, view: APIView) -> str | None:
        if not settings.RATE_LIMITS_ENABLED:
            return None
        return f"{type(self).__name__}:{hash_token(self.get_subject(request, view))}"


class AccountRateLimit(RateLimit):
    def get_subject(self, request: Request, view: APIView) -> str:
        return str(request.user.pk)
