"""The routes under `/auth`, which start and end sessions."""

from typing import Any

from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plinth.accounts import passkey_schema, serializers, throttling
from plinth.accounts.authentication import get_session
from plinth.accounts.challenges import issue_challenge
from plinth.accounts.identities import authenticate_with_identity
from plinth.accounts.models import Challenge, Session, User
from plinth.accounts.passkeys import authenticate_with_passkey, create_sign_in_options
from plinth.accounts.passwords import reset_password
from plinth.accounts.services import authenticate_with_password, create_account
from plinth.accounts.sessions import create_session, end_sessions
from plinth.accounts.tasks import send_reset_code
from plinth.accounts.verification import verify_identity
from plinth.core.serializers import validate_input
from plinth.core.views import PublicView


def respond_with_session(user: User, values: dict[str, Any]) -> Response:
    return Response({"token": create_session(user, values.get("device_name", ""))}, status.HTTP_201_CREATED)


def authenticate_by_method(values: dict[str, Any]) -> User:
    match values["method"]:
        case "password":
            return authenticate_with_password(values["email"], values["password"])
        case "passkey":
            return authenticate_with_passkey(values["credential"])
        case provider:
            return authenticate_with_identity(provider, verify_identity(values))


class ProvidersView(PublicView):
    @extend_schema(responses=serializers.ProvidersSerializer)
    def get(self, request: Request) -> Response:
        providers = {
            **settings.SIGN_IN_METHODS_BY_PLATFORM,
            "google_web_client_id": settings.GOOGLE_WEB_CLIENT_ID,
            "google_ios_client_id": settings.GOOGLE_IOS_CLIENT_ID,
        }
        return Response(serializers.ProvidersSerializer(providers).data)


class NonceView(PublicView):
    throttle_classes = [throttling.ChallengeRateLimit]

    @extend_schema(request=None, responses={201: serializers.NonceSerializer})
    def post(self, request: Request) -> Response:
        """Issue the single-use nonce of a Sign in with Apple request."""
        return Response({"nonce": issue_challenge(Challenge.Purpose.APPLE_NONCE)}, status.HTTP_201_CREATED)


class PasskeySignInOptionsView(PublicView):
    throttle_classes = [throttling.ChallengeRateLimit]

    @extend_schema(request=None, responses={201: passkey_schema.SIGN_IN_OPTIONS})
    def post(self, request: Request) -> Response:
        """Issue the options of a passkey sign-in, with a single-use challenge."""
        return Response(create_sign_in_options(), status.HTTP_201_CREATED)


class SignUpView(PublicView):
    throttle_classes = [throttling.SignUpRateLimit]

    @extend_schema(request=serializers.AccountSerializer, responses={201: serializers.TokenSerializer})
    def post(self, request: Request) -> Response:
        values = validate_input(serializers.AccountSerializer, request.data)
        return respond_with_session(
            create_account(values["name"], values["email"], values["password"]), values
        )


class SignInView(PublicView):
    throttle_classes = [throttling.SignInAddressRateLimit, throttling.SignInEmailRateLimit]

    @extend_schema(
        request=serializers.describe_by_method("SignIn", serializers.SIGN_IN_SERIALIZERS),
        responses={201: serializers.TokenSerializer},
    )
    def post(self, request: Request) -> Response:
        values = serializers.validate_by_method(serializers.SIGN_IN_SERIALIZERS, request.data)
        return respond_with_session(authenticate_by_method(values), values)


class SignOutView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        end_sessions(Session.objects.filter(id=get_session(request).id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ResetCodeView(PublicView):
    throttle_classes = [throttling.PasswordResetAddressRateLimit, throttling.PasswordResetEmailRateLimit]

    @extend_schema(request=serializers.ResetCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Mail a password reset code. The response is the same whether or not the account exists."""
        values = validate_input(serializers.ResetCodeSerializer, request.data)
        send_reset_code.enqueue(
            email=values["email"], default_language=values.get("language", settings.LANGUAGE_CODE)
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetView(PublicView):
    throttle_classes = [throttling.SignInAddressRateLimit]

    @extend_schema(request=serializers.PasswordResetSerializer, responses={201: serializers.TokenSerializer})
    def post(self, request: Request) -> Response:
        """Set a new password with a mailed code, end every session, and start a new one."""
        values = validate_input(serializers.PasswordResetSerializer, request.data)
        return respond_with_session(
            reset_password(values["email"], values["code"], values["password"]), values
        )
