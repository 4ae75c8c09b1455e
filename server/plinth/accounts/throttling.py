from rest_framework.request import Request
from rest_framework.views import APIView

from plinth.core.throttling import AccountRateLimit, RateLimit


class EmailRateLimit(RateLimit):
    """Counts requests per `email` in the body. A request without one is not counted."""

    def get_subject(self, request: Request, view: APIView) -> str:
        return str(request.data.get("email") or "").strip().lower()

    def get_cache_key(self, request: Request, view: APIView) -> str | None:
        return super().get_cache_key(request, view) if self.get_subject(request, view) else None


class SignUpRateLimit(RateLimit):
    rate = "30/hour"


class SignInAddressRateLimit(RateLimit):
    rate = "30/minute"


class SignInEmailRateLimit(EmailRateLimit):
    rate = "10/minute"


class ChallengeRateLimit(RateLimit):
    rate = "60/minute"


class PasswordResetAddressRateLimit(RateLimit):
    rate = "30/hour"


class PasswordResetEmailRateLimit(EmailRateLimit):
    rate = "5/hour"


class PasswordChangeRateLimit(AccountRateLimit):
    rate = "10/minute"
