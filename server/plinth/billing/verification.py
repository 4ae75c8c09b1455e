from dataclasses import dataclass
from datetime import datetime

from django.conf import settings
from django.utils.module_loading import import_string

from plinth.core.errors import InvalidRequestError
from plinth.studios.models import Studio


@dataclass(frozen=True)
class VerifiedPurchase:
    plan: str
    renews_at: datetime | None


def verify_purchase(studio: Studio, store: str, purchase_token: str) -> VerifiedPurchase:
    verifier_path = settings.PURCHASE_VERIFIERS.get(store)
    if verifier_path is None:
        raise InvalidRequestError("store_unavailable", f"No verifier is configured for the store {store}.")
    return import_string(verifier_path)(studio, purchase_token)
