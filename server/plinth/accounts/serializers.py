import unicodedata
from typing import Any

from django.conf import settings
from django.contrib.auth.password_validation import validate_password
from drf_spectacular.utils import PolymorphicProxySerializer
from rest_framework import serializers

from plinth.accounts.models import Identity, Passkey, Session
from plinth.core.errors import InvalidFieldError
from plinth.core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from plinth.core.serializers import CamelCaseModelSerializer, CamelCaseSerializer, EmailField, validate_input

MAX_PASSWORD_LENGTH = 256

SerializerByMethod = dict[str, type[CamelCaseSerializer]]


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False, **kwargs)


class OptionalNameField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_NAME_LENGTH, allow_blank=True, required=False, **kwargs)


class DigitsField(serializers.CharField):
    """Keeps only the digits, of any script, as ASCII: a pasted code may hold spaces or Devanagari."""

    def to_internal_value(self, data: Any) -> str:
        text = super().to_internal_value(data)
        return "".join(str(unicodedata.decimal(character)) for character in text if character.isdecimal())


class NewSessionSerializer(CamelCaseSerializer):
    device_name = OptionalNameField()


class AccountSerializer(NewSessionSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    email = EmailField()
    password = PasswordField(validators=[validate_password])


class PasswordSignInSerializer(NewSessionSerializer):
    method = serializers.ChoiceField(["password"])
    email = EmailField()
    password = PasswordField()


class AppleSignInSerializer(NewSessionSerializer):
    method = serializers.ChoiceField(["apple"])
    identity_token = serializers.CharField(
        max_length=MAX_TEXT_LENGTH, help_text="Requested with a nonce from `POST /auth/nonce`, unhashed."
    )
    authorization_code = serializers.CharField(max_length=MAX_TEXT_LENGTH)
    name = OptionalNameField(help_text="The full name, which Apple returns at the first authorization only.")


class GoogleSignInSerializer(NewSessionSerializer):
    method = serializers.ChoiceField(["google"])
    identity_token = serializers.CharField(max_length=MAX_TEXT_LENGTH, help_text="Google's `idToken`.")


class PasskeySignInSerializer(NewSessionSerializer):
    method = serializers.ChoiceField(["passkey"])
    credential = serializers.DictField(help_text="WebAuthn's AuthenticationResponseJSON, unchanged.")


IDENTITY_SERIALIZERS: SerializerByMethod = {"apple": AppleSignInSerializer, "google": GoogleSignInSerializer}
SIGN_IN_SERIALIZERS: SerializerByMethod = {
    "password": PasswordSignInSerializer,
    **IDENTITY_SERIALIZERS,
    "passkey": PasskeySignInSerializer,
}


def describe_by_method(name: str, serializer_by_method: SerializerByMethod) -> PolymorphicProxySerializer:
    return PolymorphicProxySerializer(name, dict(serializer_by_method), resource_type_field_name="method")


def validate_by_method(serializer_by_method: SerializerByMethod, data: dict[str, Any]) -> dict[str, Any]:
    serializer_class = serializer_by_method.get(str(data.get("method")))
    if serializer_class is None:
        raise InvalidFieldError(
            "method", "invalid_choice", f"method must be in {list(serializer_by_method)}."
        )
    return validate_input(serializer_class, data)


class TokenSerializer(CamelCaseSerializer):
    token = serializers.CharField()


class NonceSerializer(CamelCaseSerializer):
    nonce = serializers.CharField()


class ProvidersSerializer(CamelCaseSerializer):
    """The sign-in methods to offer on each platform. A client id that is not configured is empty."""

    ios = serializers.ListField(child=serializers.ChoiceField(list(SIGN_IN_SERIALIZERS)))
    android = serializers.ListField(child=serializers.ChoiceField(list(SIGN_IN_SERIALIZERS)))
    google_web_client_id = serializers.CharField()
    google_ios_client_id = serializers.CharField()


class ResetCodeSerializer(CamelCaseSerializer):
    email = EmailField()
    language = serializers.ChoiceField(
        settings.LANGUAGES, required=False, help_text="The mail's language if the account has no studio."
    )


class PasswordResetSerializer(NewSessionSerializer):
    email = EmailField()
    code = DigitsField(max_length=MAX_NAME_LENGTH, help_text="The eight digits from the mail.")
    password = PasswordField(validators=[validate_password])


class PasswordChangeSerializer(CamelCaseSerializer):
    current_password = PasswordField(required=False, allow_blank=True, help_text="Required if `hasPassword`.")
    new_password = PasswordField(validators=[validate_password])


class NewPasskeySerializer(CamelCaseSerializer):
    credential = serializers.DictField(help_text="WebAuthn's RegistrationResponseJSON, unchanged.")
    name = OptionalNameField(help_text="Defaults to the session's device name.")


class IdentitySerializer(CamelCaseModelSerializer):
    class Meta:
        model = Identity
        fields = ["id", "provider", "email", "created_at"]


class PasskeySerializer(CamelCaseModelSerializer):
    class Meta:
        model = Passkey
        fields = ["id", "name", "created_at", "last_used_at"]


class SignInMethodsSerializer(CamelCaseSerializer):
    has_password = serializers.BooleanField(source="has_usable_password")
    identities = IdentitySerializer(many=True)
    passkeys = PasskeySerializer(many=True)


class SessionSerializer(CamelCaseModelSerializer):
    is_current = serializers.SerializerMethodField()

    class Meta:
        model = Session
        fields = ["id", "device_name", "created_at", "last_used_at", "is_current"]

    def get_is_current(self, session: Session) -> bool:
        return session == self.context["request"].auth


class AccountDeletionSerializer(CamelCaseSerializer):
    studio_name = OptionalNameField(help_text="Required of an owner, whose studio is deleted too.")
