"""Verifies a purchase token with the Google Play Developer API."""

import json
import logging
from datetime import datetime
from functools import partial
from typing import Any
from urllib.parse import quote

import httpx
from django.conf import settings
from django.utils import timezone
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials

from plinth.billing.errors import (
    InactivePurchaseError,
    InvalidPurchaseError,
    OtherStudioPurchaseError,
    StoreUnreachableError,
)
from plinth.billing.verification import (
    STORE_TIMEOUT_SECONDS,
    VerifiedPurchase,
    get_product_plan,
    parse_store_response,
    require_store_success,
    send_store_request,
)
from plinth.studios.models import Studio

logger = logging.getLogger(__name__)

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
STATE_CANCELED = "SUBSCRIPTION_STATE_CANCELED"
RENEWING_STATES = ("SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD")


def fetch_access_token() -> str:
    service_account = json.loads(settings.PLAY_STORE_SERVICE_ACCOUNT)
    credentials = Credentials.from_service_account_info(service_account, scopes=[OAUTH_SCOPE])
    try:
        credentials.refresh(partial(Request(), timeout=STORE_TIMEOUT_SECONDS))
    except GoogleAuthError as error:
        raise StoreUnreachableError(f"Google issued no access token: {error!r}") from error
    return credentials.token


def build_token_url(collection: str, purchase_token: str) -> str:
    app_url = f"{settings.PLAY_STORE_URL}/androidpublisher/v3/applications/{settings.PLAY_STORE_PACKAGE_NAME}"
    return f"{app_url}/purchases/{collection}/tokens/{quote(purchase_token, safe='')}"


def fetch_subscription(purchase_token: str, access_token: str) -> dict[str, Any]:
    response = send_store_request("GET", build_token_url("subscriptionsv2", purchase_token), access_token)
    # Google stops reporting a subscription some time after it has expired.
    if response.status_code == httpx.codes.GONE:
        raise InactivePurchaseError
    return parse_store_response(response)


def acknowledge_purchase(product_id: str, purchase_token: str, access_token: str) -> None:
    """Keep Google from refunding the purchase after three days. Each recheck repeats a failed attempt."""
    url = f"{build_token_url(f'subscriptions/{product_id}', purchase_token)}:acknowledge"
    try:
        require_store_success(send_store_request("POST", url, access_token, body={}))
    except (InvalidPurchaseError, StoreUnreachableError):
        logger.exception("Acknowledging a purchase of %s failed.", product_id)


def parse_expiry_time(line_item: dict[str, Any]) -> datetime:
    return datetime.fromisoformat(line_item["expiryTime"])


def verify_purchase(studio: Studio, purchase_token: str) -> VerifiedPurchase:
    access_token = fetch_access_token()
    subscription = fetch_subscription(purchase_token, access_token)
    state = subscription["subscriptionState"]
    if state not in (*RENEWING_STATES, STATE_CANCELED):
        raise InactivePurchaseError
    account_id = subscription.get("externalAccountIdentifiers", {}).get("obfuscatedExternalAccountId")
    if account_id != str(studio.id):
        raise OtherStudioPurchaseError
    # A deferred plan change adds a line item, which has no expiry time until it starts.
    line_item = max(
        (item for item in subscription["lineItems"] if "expiryTime" in item), key=parse_expiry_time
    )
    expires_at = parse_expiry_time(line_item)
    if state == STATE_CANCELED and expires_at <= timezone.now():
        raise InactivePurchaseError
    plan = get_product_plan(line_item["productId"])
    if subscription["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_PENDING":
        acknowledge_purchase(line_item["productId"], purchase_token, access_token)
    return VerifiedPurchase(purchase_token, plan, expires_at, will_renew=state in RENEWING_STATES)
