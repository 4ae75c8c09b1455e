"""Sign in with Apple: identity tokens, and the refresh token that account deletion must revoke."""

from datetime import timedelta
from functools import cache
from typing import Any

import httpx
import jwt
from django.conf import settings
from django.utils import timezone

from plinth.accounts.challenges import consume_challenge
from plinth.accounts.models import Challenge
from plinth.accounts.verification import (
    CLOCK_SKEW_SECONDS,
    PROVIDER_TIMEOUT_SECONDS,
    InvalidIdentityTokenError,
    ProviderUnreachableError,
    VerifiedIdentity,
)
from plinth.core.tls import get_ssl_context

ISSUER = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


@cache
def get_key_client(url: str) -> jwt.PyJWKClient:
    return jwt.PyJWKClient(url, timeout=PROVIDER_TIMEOUT_SECONDS)


def decode_identity_token(token: str) -> dict[str, Any]:
    try:
        return jwt.decode(
            token,
            get_key_client(f"{settings.APPLE_ID_URL}/auth/keys").get_signing_key_from_jwt(token),
            algorithms=["RS256"],
            audience=settings.APPLE_SIGN_IN_CLIENT_ID,
            issuer=ISSUER,
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp", "nonce", "sub"]},
        )
    except jwt.PyJWKClientConnectionError as error:
        raise ProviderUnreachableError("apple") from error
    except jwt.PyJWTError as error:
        raise InvalidIdentityTokenError(error) from error


def verify_identity(values: dict[str, Any]) -> VerifiedIdentity:
    claims = decode_identity_token(values["identity_token"])
    consume_challenge(claims["nonce"], Challenge.Purpose.APPLE_NONCE)
    return VerifiedIdentity(
        subject=claims["sub"],
        email=claims.get("email", "").lower(),
        # Apple sends this claim as a boolean or as a string.
        is_email_verified=claims.get("email_verified") in (True, "true"),
        name=values.get("name", ""),
        apple_authorization_code=values["authorization_code"],
    )


def post_form(path: str, fields: dict[str, str]) -> httpx.Response:
    now = timezone.now()
    secret_claims = {
        "iss": settings.APPLE_SIGN_IN_TEAM_ID,
        "sub": settings.APPLE_SIGN_IN_CLIENT_ID,
        "aud": ISSUER,
        "iat": now,
        "exp": now + CLIENT_SECRET_LIFETIME,
    }
    key = jwt.Key.load(settings.APPLE_SIGN_IN_PRIVATE_KEY, "ES256")
    client_secret = jwt.encode(secret_claims, key, "ES256", {"kid": settings.APPLE_SIGN_IN_KEY_ID})
    return httpx.post(
        f"{settings.APPLE_ID_URL}{path}",
        data={"client_id": settings.APPLE_SIGN_IN_CLIENT_ID, "client_secret": client_secret, **fields},
        timeout=PROVIDER_TIMEOUT_SECONDS,
        verify=get_ssl_context(),
    )


def fetch_refresh_token(authorization_code: str) -> str | None:
    """Return the refresh token for `authorization_code`, or None if the code is used or expired."""
    response = post_form("/auth/token", {"grant_type": "authorization_code", "code": authorization_code})
    if response.status_code == httpx.codes.BAD_REQUEST and response.json()["error"] == "invalid_grant":
        return None
    return response.raise_for_status().json()["refresh_token"]


def revoke_refresh_token(refresh_token: str) -> None:
    post_form("/auth/revoke", {"token": refresh_token, "token_type_hint": "refresh_token"}).raise_for_status()
