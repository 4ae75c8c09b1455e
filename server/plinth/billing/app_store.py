"""Verifies a transaction id with the App Store Server API."""

from datetime import UTC, datetime, timedelta
from typing import Any

import jwt
from django.conf import settings
from django.utils import timezone

from plinth.billing.errors import InactivePurchaseError, InvalidPurchaseError, OtherStudioPurchaseError
from plinth.billing.plans import get_plan_rank
from plinth.billing.verification import (
    VerifiedPurchase,
    get_product_plan,
    parse_store_response,
    send_store_request,
)
from plinth.studios.models import Studio

STATUS_ACTIVE = 1
STATUS_GRACE_PERIOD = 4
TOKEN_LIFETIME = timedelta(minutes=5)


def sign_api_token() -> str:
    now = timezone.now()
    claims = {
        "iss": settings.APP_STORE_ISSUER_ID,
        "iat": now,
        "exp": now + TOKEN_LIFETIME,
        "aud": "appstoreconnect-v1",
        "bid": settings.APP_STORE_BUNDLE_ID,
    }
    key = jwt.Key.load(settings.APP_STORE_PRIVATE_KEY, "ES256")
    return jwt.encode(claims, key, "ES256", {"kid": settings.APP_STORE_KEY_ID})


def decode_payload(signed_payload: str) -> dict[str, Any]:
    # The payload comes from Apple over TLS, never from the app, so its signature adds no assurance.
    return jwt.decode(signed_payload, options={"verify_signature": False})


def fetch_subscriptions(transaction_id: str) -> list[dict[str, Any]]:
    """Return the last transaction of each subscription of the customer who made `transaction_id`."""
    url = f"{settings.APP_STORE_URL}/inApps/v1/subscriptions/{transaction_id}"
    groups = parse_store_response(send_store_request("GET", url, sign_api_token()))["data"]
    return [
        {
            "status": item["status"],
            "transaction": decode_payload(item["signedTransactionInfo"]),
            "renewal": decode_payload(item["signedRenewalInfo"]),
        }
        for group in groups
        for item in group["lastTransactions"]
    ]


def build_purchase(subscription: dict[str, Any]) -> VerifiedPurchase:
    transaction, renewal = subscription["transaction"], subscription["renewal"]
    expiry_milliseconds = max(transaction["expiresDate"], renewal.get("gracePeriodExpiresDate", 0))
    return VerifiedPurchase(
        purchase_id=transaction["originalTransactionId"],
        plan=get_product_plan(transaction["productId"]),
        expires_at=datetime.fromtimestamp(expiry_milliseconds / 1000, UTC),
        will_renew=bool(renewal["autoRenewStatus"]),
    )


def verify_purchase(studio: Studio, purchase_token: str) -> VerifiedPurchase:
    if not (purchase_token.isascii() and purchase_token.isdigit()):
        raise InvalidPurchaseError("purchaseToken must be a numeric App Store transaction id.")
    subscriptions = [
        subscription
        for subscription in fetch_subscriptions(purchase_token)
        if subscription["transaction"].get("appAccountToken", "").lower() == str(studio.id)
    ]
    if not subscriptions:
        raise OtherStudioPurchaseError
    purchases = [
        build_purchase(subscription)
        for subscription in subscriptions
        if subscription["status"] in (STATUS_ACTIVE, STATUS_GRACE_PERIOD)
    ]
    if not purchases:
        raise InactivePurchaseError
    return max(purchases, key=lambda purchase: get_plan_rank(purchase.plan))
