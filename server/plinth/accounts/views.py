from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plinth.accounts.authentication import get_session
from plinth.accounts.models import Session, User
from plinth.accounts.serializers import AccountSerializer, PasswordSignInSerializer, TokenSerializer
from plinth.accounts.services import authenticate_with_password, create_account
from plinth.accounts.sessions import create_session, end_sessions
from plinth.accounts.throttling import SignInAddressRateLimit, SignInEmailRateLimit, SignUpRateLimit
from plinth.core.serializers import validate_input
from plinth.core.views import PublicView


def respond_with_session(user: User, values: dict[str, Any]) -> Response:
    return Response({"token": create_session(user, values.get("device_name", ""))}, status.HTTP_201_CREATED)


class SignUpView(PublicView):
    throttle_classes = [SignUpRateLimit]

    @extend_schema(request=AccountSerializer, responses={201: TokenSerializer})
    def post(self, request: Request) -> Response:
        values = validate_input(AccountSerializer, request.data)
        return respond_with_session(
            create_account(values["name"], values["email"], values["password"]), values
        )


class SignInView(PublicView):
    throttle_classes = [SignInAddressRateLimit, SignInEmailRateLimit]

    @extend_schema(request=PasswordSignInSerializer, responses={201: TokenSerializer})
    def post(self, request: Request) -> Response:
        values = validate_input(PasswordSignInSerializer, request.data)
        return respond_with_session(authenticate_with_password(values["email"], values["password"]), values)


class SignOutView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        end_sessions(Session.objects.filter(id=get_session(request).id))
        return Response(status=status.HTTP_204_NO_CONTENT)
