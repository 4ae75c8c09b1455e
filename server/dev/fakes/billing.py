from datetime import timedelta

from django.utils import timezone

from plinth.billing.errors import InvalidPurchaseError
from plinth.billing.plans import PLANS
from plinth.billing.verification import VerifiedPurchase
from plinth.studios.models import Studio


def verify_purchase(studio: Studio, purchase_token: str) -> VerifiedPurchase:
    """Accept a plan name as `purchase_token`. Each purchase replaces the studio's previous one."""
    if purchase_token not in PLANS:
        raise InvalidPurchaseError(f"purchaseToken must be one of {list(PLANS)}.")
    return VerifiedPurchase(
        purchase_id=str(studio.id),
        plan=purchase_token,
        expires_at=timezone.now() + timedelta(days=30),
        will_renew=purchase_token != "free",
    )
