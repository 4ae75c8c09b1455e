"""OpenAPI descriptions of the options that py_webauthn generates and the app passes on unchanged."""

from drf_spectacular.utils import inline_serializer
from rest_framework.serializers import BooleanField, CharField, DictField, IntegerField, ListField

REGISTRATION_OPTIONS = inline_serializer(
    "PasskeyRegistrationOptions",
    {
        "challenge": CharField(),
        "rp": inline_serializer("PasskeyRelyingParty", {"id": CharField(), "name": CharField()}),
        "user": inline_serializer(
            "PasskeyUser", {"id": CharField(), "name": CharField(), "displayName": CharField()}
        ),
        "pubKeyCredParams": inline_serializer(
            "PasskeyAlgorithm", {"type": CharField(), "alg": IntegerField()}, many=True
        ),
        "excludeCredentials": inline_serializer(
            "PasskeyDescriptor", {"type": CharField(), "id": CharField()}, many=True
        ),
        "authenticatorSelection": inline_serializer(
            "PasskeySelection",
            {
                "residentKey": CharField(),
                "requireResidentKey": BooleanField(),
                "userVerification": CharField(),
            },
        ),
        "attestation": CharField(),
        "timeout": IntegerField(),
    },
)

SIGN_IN_OPTIONS = inline_serializer(
    "PasskeySignInOptions",
    {
        "challenge": CharField(),
        "rpId": CharField(),
        "allowCredentials": ListField(child=DictField(), max_length=0),
        "userVerification": CharField(),
        "timeout": IntegerField(),
    },
)
