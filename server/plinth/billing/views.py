from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plinth.accounts.authentication import get_session
from plinth.billing.serializers import PurchaseSerializer
from plinth.billing.services import apply_purchase
from plinth.core.serializers import validate_input
from plinth.studios.permissions import IsOwner, get_member
from plinth.studios.serializers import MeSerializer, serialize_me


class PurchaseView(APIView):
    permission_classes = [IsOwner]

    @extend_schema(request=PurchaseSerializer, responses=MeSerializer)
    def post(self, request: Request) -> Response:
        apply_purchase(get_member(request).studio, **validate_input(PurchaseSerializer, request.data))
        return Response(serialize_me(get_session(request).user))
