from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plinth.accounts.authentication import get_session
from plinth.billing.entitlements import select_active_projects, select_teammates
from plinth.billing.plans import PLANS
from plinth.billing.serializers import PlanTableSerializer, PurchaseSerializer
from plinth.billing.services import apply_purchase
from plinth.billing.subscriptions import find_current_subscription
from plinth.core.serializers import ErrorSerializer, validate_input
from plinth.core.throttling import AccountRateLimit
from plinth.studios.permissions import IsOwner, get_member
from plinth.studios.serializers import MeSerializer, serialize_me


class PurchaseRateLimit(AccountRateLimit):
    """Protects the request quota at the stores, which all studios share."""

    rate = "20/minute"


class PlanTableView(APIView):
    permission_classes = [IsOwner]

    @extend_schema(responses=PlanTableSerializer)
    def get(self, request: Request) -> Response:
        studio = get_member(request).studio
        plan_table = {
            "plans": list(PLANS.values()),
            "current_plan": studio.plan,
            "usage": {
                "project_count": select_active_projects(studio).count(),
                "teammate_count": select_teammates(studio).count(),
            },
            "subscription": find_current_subscription(studio),
            "available_stores": list(settings.PURCHASE_VERIFIERS),
        }
        return Response(PlanTableSerializer(plan_table).data)


class PurchaseView(APIView):
    permission_classes = [IsOwner]
    throttle_classes = [PurchaseRateLimit]

    @extend_schema(request=PurchaseSerializer, responses={200: MeSerializer, 503: ErrorSerializer})
    def post(self, request: Request) -> Response:
        member = get_member(request)
        member.studio = apply_purchase(member.studio, **validate_input(PurchaseSerializer, request.data))
        return Response(serialize_me(get_session(request).user))
