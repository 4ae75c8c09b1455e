"""What the verifiers of all stores share."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any

import httpx
from django.conf import settings
from django.utils.module_loading import import_string

from plinth.billing.errors import InvalidPurchaseError, StoreUnreachableError
from plinth.billing.plans import PLAN_BY_PRODUCT_ID
from plinth.core.errors import InvalidRequestError
from plinth.core.tls import get_ssl_context
from plinth.studios.models import Studio

STORE_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class VerifiedPurchase:
    purchase_id: str
    plan: str
    expires_at: datetime
    will_renew: bool


def verify_purchase(studio: Studio, store: str, purchase_token: str) -> VerifiedPurchase:
    """Return the purchase if it grants `studio` a plan now, or raise one of `plinth.billing.errors`."""
    verifier_path = settings.PURCHASE_VERIFIERS.get(store)
    if verifier_path is None:
        raise InvalidRequestError("store_unavailable", f"No verifier is configured for the store {store}.")
    return import_string(verifier_path)(studio, purchase_token)


def get_product_plan(product_id: str) -> str:
    if product_id not in PLAN_BY_PRODUCT_ID:
        raise InvalidPurchaseError(f"Product {product_id} is not a plan.")
    return PLAN_BY_PRODUCT_ID[product_id]


def send_store_request(method: str, url: str, bearer_token: str, body: Any = None) -> httpx.Response:
    headers = {"Authorization": f"Bearer {bearer_token}"}
    try:
        return httpx.request(
            method, url, headers=headers, json=body, timeout=STORE_TIMEOUT_SECONDS, verify=get_ssl_context()
        )
    except httpx.RequestError as error:
        raise StoreUnreachableError(f"The request to the store failed: {error!r}") from error


def require_store_success(response: httpx.Response) -> None:
    if response.status_code in (httpx.codes.BAD_REQUEST, httpx.codes.NOT_FOUND):
        raise InvalidPurchaseError("The store does not know purchaseToken.")
    if not response.is_success:
        raise StoreUnreachableError(f"The store responded with status {response.status_code}.")


def parse_store_response(response: httpx.Response) -> dict[str, Any]:
    require_store_success(response)
    try:
        return response.json()
    except ValueError as error:
        raise StoreUnreachableError("The store's response is not JSON.") from error
