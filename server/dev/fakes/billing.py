from datetime import timedelta

from django.utils import timezone

from plinth.billing.plans import PLANS
from plinth.billing.verification import VerifiedPurchase
from plinth.core.errors import InvalidRequestError
from plinth.studios.models import Studio


def verify_purchase(studio: Studio, purchase_token: str) -> VerifiedPurchase:
    """Accept a plan name as `purchase_token`."""
    if purchase_token not in PLANS:
        raise InvalidRequestError("purchase_invalid", f"purchaseToken must be one of {list(PLANS)}.")
    return VerifiedPurchase(plan=purchase_token, renews_at=timezone.now() + timedelta(days=30))
