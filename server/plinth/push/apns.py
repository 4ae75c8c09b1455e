"""Sends alerts through the Apple Push Notification service."""

from datetime import timedelta
from functools import cache
from http import HTTPStatus
from typing import cast

import httpx
import jwt
from django.conf import settings
from django.core.cache import cache as shared_cache
from django.utils import timezone

from plinth.core.jobs import RetryLaterError
from plinth.push.alerts import Alert
from plinth.push.errors import AlertRejectedError, UnregisteredTokenError

# APNs refuses a provider token that is replaced within 20 minutes or is older than 60.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)
SERVER_ERROR_DELAY = timedelta(minutes=15)


@cache
def get_http_client() -> httpx.Client:
    """Return the process's one client: APNs treats a connection per alert as an attack."""
    return httpx.Client(http1=False, http2=True, timeout=20, limits=httpx.Limits(keepalive_expiry=60 * 60))


def sign_provider_token() -> str:
    claims = {"iss": settings.APNS_TEAM_ID, "iat": timezone.now()}
    key = jwt.Key.load(settings.APNS_PRIVATE_KEY, "ES256")
    return jwt.encode(claims, key, "ES256", headers={"kid": settings.APNS_KEY_ID})


def get_token_cache_key() -> str:
    return f"apns_provider_token:{settings.APNS_KEY_ID}"


def get_provider_token() -> str:
    lifetime_seconds = int(PROVIDER_TOKEN_LIFETIME.total_seconds())
    return cast(str, shared_cache.get_or_set(get_token_cache_key(), sign_provider_token, lifetime_seconds))


def raise_for_failure(response: httpx.Response) -> None:
    if response.is_success:
        return
    message = f"APNs answered {response.status_code}: {response.text}"
    if response.status_code == HTTPStatus.GONE:
        raise UnregisteredTokenError(message)
    if response.is_server_error:
        raise RetryLaterError(message, SERVER_ERROR_DELAY)
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        raise ConnectionError(message)
    if response.json()["reason"] == "ExpiredProviderToken":
        shared_cache.delete(get_token_cache_key())
        raise ConnectionError(message)
    raise AlertRejectedError(message)


def send_alert(device_token: str, alert: Alert) -> None:
    payload = {
        "aps": {
            "alert": {"title": alert.title, "body": alert.body},
            "sound": "default",
            "thread-id": alert.tap_data["projectId"],
        },
        # expo-notifications reads a remote notification's data from this key only.
        "body": alert.tap_data,
    }
    headers = {
        "authorization": f"bearer {get_provider_token()}",
        "apns-topic": settings.APNS_TOPIC,
        "apns-push-type": "alert",
        # A retry after a lost response replaces the first alert instead of adding a second.
        "apns-collapse-id": alert.tap_data["eventId"],
    }
    url = f"{settings.APNS_URL}/3/device/{device_token}"
    raise_for_failure(get_http_client().post(url, json=payload, headers=headers))
