"""Google ID tokens. The app's Google module cannot put a nonce in them, so none is checked."""

from typing import Any

import httpx
from django.conf import settings
from django.core.cache import cache
from google.auth import jwt

from plinth.accounts.verification import (
    CLOCK_SKEW_SECONDS,
    PROVIDER_TIMEOUT_SECONDS,
    InvalidIdentityTokenError,
    ProviderUnreachableError,
    VerifiedIdentity,
)
from plinth.core.tls import get_ssl_context

ISSUERS = ("accounts.google.com", "https://accounts.google.com")
CERTIFICATE_CACHE_SECONDS = 15 * 60


def fetch_certificates() -> dict[str, str]:
    try:
        response = httpx.get(
            settings.GOOGLE_CERTIFICATES_URL, timeout=PROVIDER_TIMEOUT_SECONDS, verify=get_ssl_context()
        )
        return response.raise_for_status().json()
    except httpx.HTTPError as error:
        raise ProviderUnreachableError("google") from error


def verify_identity(values: dict[str, Any]) -> VerifiedIdentity:
    certificates = cache.get_or_set("google_certificates", fetch_certificates, CERTIFICATE_CACHE_SECONDS)
    client_ids = [settings.GOOGLE_WEB_CLIENT_ID, settings.GOOGLE_IOS_CLIENT_ID]
    try:
        claims = jwt.decode(
            values["identity_token"],
            certs=certificates,
            audience=[client_id for client_id in client_ids if client_id],
            clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
        )
    except ValueError as error:
        raise InvalidIdentityTokenError(error) from error
    if claims.get("iss") not in ISSUERS:
        raise InvalidIdentityTokenError(f"iss must be one of {ISSUERS}.")
    return VerifiedIdentity(
        subject=claims["sub"],
        email=claims.get("email", "").lower(),
        is_email_verified=claims.get("email_verified") is True,
        name=claims.get("name", ""),
    )
