"""Sends alerts through the HTTP v1 API of Firebase Cloud Messaging."""

import json
from datetime import timedelta
from functools import cache
from http import HTTPStatus

import httpx
from django.conf import settings
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials
from urllib3.util import Retry

from plinth.core.jobs import RetryLaterError
from plinth.core.tls import get_ssl_context
from plinth.push.alerts import Alert
from plinth.push.errors import AlertRejectedError, UnregisteredTokenError

OAUTH_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
ANDROID_CHANNEL_ID = "client-activity"
QUOTA_DELAY = timedelta(minutes=1)


@cache
def load_credentials(service_account_json: str) -> Credentials:
    return Credentials.from_service_account_info(json.loads(service_account_json), scopes=[OAUTH_SCOPE])


def list_error_codes(response: httpx.Response) -> list[str]:
    return [detail.get("errorCode") for detail in response.json()["error"].get("details", [])]


def raise_for_failure(response: httpx.Response) -> None:
    if response.is_success:
        return
    message = f"FCM answered {response.status_code}: {response.text}"
    if retry_after := response.headers.get("Retry-After"):
        raise RetryLaterError(message, timedelta(seconds=Retry().parse_retry_after(retry_after)))
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        raise RetryLaterError(message, QUOTA_DELAY)
    if response.is_server_error:
        raise ConnectionError(message)
    if response.status_code == HTTPStatus.UNAUTHORIZED:
        load_credentials.cache_clear()
        raise ConnectionError(message)
    if "UNREGISTERED" in list_error_codes(response):
        raise UnregisteredTokenError(message)
    raise AlertRejectedError(message)


def send_alert(device_token: str, alert: Alert) -> None:
    credentials = load_credentials(settings.FCM_SERVICE_ACCOUNT)
    if not credentials.valid:
        credentials.refresh(Request())
    message = {
        "token": device_token,
        "notification": {"title": alert.title, "body": alert.body},
        # expo-notifications parses this JSON string into the notification's data.
        "data": {"body": json.dumps(alert.tap_data)},
        "android": {
            "priority": "HIGH",
            # With `tag`, a retry after a lost response replaces the first alert instead of adding a second.
            "notification": {"channel_id": ANDROID_CHANNEL_ID, "tag": alert.tap_data["eventId"]},
        },
    }
    response = httpx.post(
        f"{settings.FCM_URL}/v1/projects/{credentials.project_id}/messages:send",
        json={"message": message},
        headers={"Authorization": f"Bearer {credentials.token}"},
        timeout=20,
        verify=get_ssl_context(),
    )
    raise_for_failure(response)
