from rest_framework.request import Request
from rest_framework.views import APIView

from plinth.core.throttling import RateLimit


class AccountRateLimit(RateLimit):
    def get_subject(self, request: Request, view: APIView) -> str:
        return str(request.user.pk)


class InviteMailRateLimit(AccountRateLimit):
    rate = "60/hour"


class JoinAccountRateLimit(AccountRateLimit):
    rate = "10/minute"


class JoinAddressRateLimit(RateLimit):
    rate = "100/hour"
