"""The two WebAuthn ceremonies. Options and credentials are in WebAuthn's own JSON format."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import webauthn
from django.conf import settings
from django.db import transaction
from django.utils import timezone
from webauthn import helpers
from webauthn.helpers import structs
from webauthn.helpers.cose import COSEAlgorithmIdentifier
from webauthn.helpers.exceptions import WebAuthnException

from plinth.accounts.challenges import CHALLENGE_LIFETIME, consume_challenge, issue_challenge
from plinth.accounts.models import Challenge, Passkey, User
from plinth.accounts.services import require_other_sign_in_method
from plinth.accounts.verification import MethodUnavailableError
from plinth.core.errors import ConflictError, InvalidRequestError

ALGORITHMS = [COSEAlgorithmIdentifier.ECDSA_SHA_256, COSEAlgorithmIdentifier.RSASSA_PKCS1_v1_5_SHA_256]
MAX_CREDENTIAL_ID_BYTES = 1023
TIMEOUT_MS = int(CHALLENGE_LIFETIME.total_seconds() * 1000)


def issue_passkey_challenge(purpose: Challenge.Purpose, user: User | None = None) -> bytes:
    if not settings.PASSKEY_ORIGIN_PATTERNS:
        raise MethodUnavailableError("passkey")
    return helpers.base64url_to_bytes(issue_challenge(purpose, user))


def create_registration_options(user: User) -> dict[str, Any]:
    options = webauthn.generate_registration_options(
        rp_id=settings.PASSKEY_RP_ID,
        rp_name="Plinth",
        user_id=user.id.bytes,
        user_name=user.email,
        user_display_name=user.name,
        challenge=issue_passkey_challenge(Challenge.Purpose.PASSKEY_REGISTRATION, user),
        timeout=TIMEOUT_MS,
        authenticator_selection=structs.AuthenticatorSelectionCriteria(
            resident_key=structs.ResidentKeyRequirement.REQUIRED,
            user_verification=structs.UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            structs.PublicKeyCredentialDescriptor(id=bytes(passkey.credential_id))
            for passkey in user.passkeys.all()
        ],
        supported_pub_key_algs=ALGORITHMS,
    )
    return helpers.options_to_json_dict(options)


def create_sign_in_options() -> dict[str, Any]:
    options = webauthn.generate_authentication_options(
        rp_id=settings.PASSKEY_RP_ID,
        challenge=issue_passkey_challenge(Challenge.Purpose.PASSKEY_SIGN_IN),
        timeout=TIMEOUT_MS,
        user_verification=structs.UserVerificationRequirement.REQUIRED,
    )
    return helpers.options_to_json_dict(options)


@contextmanager
def refuse_invalid_credential() -> Iterator[None]:
    try:
        yield
    except (WebAuthnException, ValueError) as error:
        raise InvalidRequestError("passkey_invalid", f"credential is invalid: {error}") from error


def consume_client_data(
    client_data_json: bytes, purpose: Challenge.Purpose, user: User | None = None
) -> dict[str, Any]:
    """Consume the challenge, check the origin, and return the arguments that both verifications take."""
    client_data = helpers.parse_client_data_json(client_data_json)
    consume_challenge(helpers.bytes_to_base64url(client_data.challenge), purpose, user)
    if not any(re.fullmatch(pattern, client_data.origin) for pattern in settings.PASSKEY_ORIGIN_PATTERNS):
        raise ValueError(f"The origin {client_data.origin!r} is not allowed.")
    return {
        "expected_challenge": client_data.challenge,
        "expected_origin": client_data.origin,
        "expected_rp_id": settings.PASSKEY_RP_ID,
        "require_user_verification": True,
    }


def register_passkey(user: User, credential_json: dict[str, Any], name: str) -> None:
    with refuse_invalid_credential():
        credential = helpers.parse_registration_credential_json(credential_json)
        expectations = consume_client_data(
            credential.response.client_data_json, Challenge.Purpose.PASSKEY_REGISTRATION, user
        )
        verified = webauthn.verify_registration_response(
            credential=credential, supported_pub_key_algs=ALGORITHMS, **expectations
        )
        if len(verified.credential_id) > MAX_CREDENTIAL_ID_BYTES:
            raise ValueError(f"The credential id exceeds {MAX_CREDENTIAL_ID_BYTES} bytes.")
    _, is_new = Passkey.objects.get_or_create(
        credential_id=verified.credential_id,
        defaults={
            "user": user,
            "name": name,
            "public_key": verified.credential_public_key,
            "sign_count": verified.sign_count,
        },
    )
    if not is_new:
        raise ConflictError("passkey_in_use", "A passkey with this credential id exists.")


def authenticate_with_passkey(credential_json: dict[str, Any]) -> User:
    with refuse_invalid_credential():
        credential = helpers.parse_authentication_credential_json(credential_json)
        expectations = consume_client_data(
            credential.response.client_data_json, Challenge.Purpose.PASSKEY_SIGN_IN
        )
        passkey = Passkey.objects.select_related("user").filter(credential_id=credential.raw_id).first()
        if passkey is None:
            raise InvalidRequestError("passkey_unknown", "The credential id matches no passkey.")
        if credential.response.user_handle not in (None, passkey.user.id.bytes):
            raise ValueError("userHandle is not the id of the passkey's account.")
        verified = webauthn.verify_authentication_response(
            credential=credential,
            credential_public_key=bytes(passkey.public_key),
            credential_current_sign_count=passkey.sign_count,
            **expectations,
        )
    Passkey.objects.filter(id=passkey.id).update(
        sign_count=verified.new_sign_count, last_used_at=timezone.now()
    )
    return passkey.user


@transaction.atomic
def remove_passkey(passkey: Passkey) -> None:
    require_other_sign_in_method(passkey.user)
    passkey.delete()
