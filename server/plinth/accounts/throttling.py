from rest_framework.request import Request
from rest_framework.views import APIView

from plinth.core.throttling import RateLimit


class SignUpRateLimit(RateLimit):
    rate = "30/hour"


class SignInAddressRateLimit(RateLimit):
    rate = "30/minute"


class SignInEmailRateLimit(RateLimit):
    rate = "10/minute"

    def get_subject(self, request: Request, view: APIView) -> str:
        return str(request.data.get("email", "")).strip().lower()
