"""The routes under `/account`, with which a signed-in user manages their own account."""

from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plinth.accounts import passkey_schema, serializers, throttling
from plinth.accounts.authentication import get_session
from plinth.accounts.deletion import delete_account
from plinth.accounts.identities import link_identity, unlink_identity
from plinth.accounts.models import Session, User
from plinth.accounts.passkeys import create_registration_options, register_passkey, remove_passkey
from plinth.accounts.passwords import change_password
from plinth.accounts.serializers import SignInMethodsSerializer
from plinth.accounts.sessions import end_sessions
from plinth.accounts.verification import verify_identity
from plinth.core.serializers import validate_input


class AccountView(APIView):
    permission_classes = [IsAuthenticated]

    @property
    def session(self) -> Session:
        return get_session(self.request)

    @property
    def user(self) -> User:
        return self.session.user

    def respond_with_methods(self, status_code: int = status.HTTP_200_OK) -> Response:
        return Response(SignInMethodsSerializer(self.user).data, status_code)


class SignInMethodsView(AccountView):
    @extend_schema(responses=SignInMethodsSerializer)
    def get(self, request: Request) -> Response:
        return self.respond_with_methods()


class PasswordView(AccountView):
    throttle_classes = [throttling.PasswordChangeRateLimit]

    @extend_schema(request=serializers.PasswordChangeSerializer, responses=SignInMethodsSerializer)
    def post(self, request: Request) -> Response:
        """Change the password or set a first one, and end the account's other sessions."""
        values = validate_input(serializers.PasswordChangeSerializer, request.data)
        change_password(self.session, values.get("current_password", ""), values["new_password"])
        self.user.refresh_from_db(fields=["password"])
        return self.respond_with_methods()


class IdentitiesView(AccountView):
    @extend_schema(
        request=serializers.describe_by_method("NewIdentity", serializers.IDENTITY_SERIALIZERS),
        responses={201: SignInMethodsSerializer},
    )
    def post(self, request: Request) -> Response:
        values = serializers.validate_by_method(serializers.IDENTITY_SERIALIZERS, request.data)
        link_identity(self.user, values["method"], verify_identity(values))
        return self.respond_with_methods(status.HTTP_201_CREATED)


class IdentityView(AccountView):
    @extend_schema(responses={200: SignInMethodsSerializer})
    def delete(self, request: Request, id: UUID) -> Response:
        unlink_identity(get_object_or_404(self.user.identities, id=id))
        return self.respond_with_methods()


class PasskeyRegistrationOptionsView(AccountView):
    throttle_classes = [throttling.ChallengeRateLimit]

    @extend_schema(request=None, responses={201: passkey_schema.REGISTRATION_OPTIONS})
    def post(self, request: Request) -> Response:
        """Issue the options of a new passkey, with a single-use challenge."""
        return Response(create_registration_options(self.user), status.HTTP_201_CREATED)


class PasskeysView(AccountView):
    @extend_schema(request=serializers.NewPasskeySerializer, responses={201: SignInMethodsSerializer})
    def post(self, request: Request) -> Response:
        values = validate_input(serializers.NewPasskeySerializer, request.data)
        register_passkey(self.user, values["credential"], values.get("name") or self.session.device_name)
        return self.respond_with_methods(status.HTTP_201_CREATED)


class PasskeyView(AccountView):
    @extend_schema(responses={200: SignInMethodsSerializer})
    def delete(self, request: Request, id: UUID) -> Response:
        remove_passkey(get_object_or_404(self.user.passkeys, id=id))
        return self.respond_with_methods()


class SessionsView(AccountView, ListAPIView[Session]):
    # Schema generation reads the model from here, because it has no user for `get_queryset`.
    queryset = Session.objects.none()
    serializer_class = serializers.SessionSerializer
    ordering = ("-last_used_at", "id")

    def get_queryset(self) -> QuerySet[Session]:
        return self.user.sessions.all()


class SessionView(AccountView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        session = get_object_or_404(self.user.sessions, id=id)
        end_sessions(Session.objects.filter(id=session.id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountDeletionView(AccountView):
    @extend_schema(request=serializers.AccountDeletionSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        values = validate_input(serializers.AccountDeletionSerializer, request.data)
        delete_account(self.user, values.get("studio_name", ""))
        return Response(status=status.HTTP_204_NO_CONTENT)
