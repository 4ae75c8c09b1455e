"""Deriving a studio's plan from what the stores report. Only a store's explicit answer ends a plan."""

from datetime import datetime, timedelta

from django.db import transaction
from django.utils import timezone

from plinth.billing.errors import InactivePurchaseError, OtherStudioPurchaseError
from plinth.billing.models import Subscription
from plinth.billing.plans import get_plan_rank
from plinth.billing.verification import VerifiedPurchase, verify_purchase
from plinth.core.live import publish_change
from plinth.studios.models import Studio
from plinth.studios.services import lock_studio

RECHECK_INTERVAL = timedelta(hours=6)


def find_current_subscription(studio: Studio) -> Subscription | None:
    """Return the active subscription with the highest plan, unless the granted plan is higher."""
    subscriptions = [
        subscription
        for subscription in studio.subscriptions.filter(is_active=True).order_by("-expires_at")
        if get_plan_rank(subscription.plan) >= get_plan_rank(studio.granted_plan)
    ]
    return max(subscriptions, key=lambda subscription: get_plan_rank(subscription.plan), default=None)


def refresh_plan(studio: Studio) -> None:
    """Save the plan in force, and announce a change. The caller holds the studio's lock."""
    subscription = find_current_subscription(studio)
    plan = subscription.plan if subscription else studio.granted_plan
    renews_at = subscription.expires_at if subscription and subscription.will_renew else None
    if (plan, renews_at) != (studio.plan, studio.plan_renews_at):
        studio.plan, studio.plan_renews_at = plan, renews_at
        studio.save(update_fields=["plan", "plan_renews_at", "updated_at"])
        publish_change(studio.id, "studio")
        # The plan decides which projects and members are read-only.
        publish_change(studio.id, "projects")
        publish_change(studio.id, "members")


def save_check_result(
    subscription: Subscription, purchase: VerifiedPurchase | None, checked_at: datetime
) -> None:
    """Store what the store reported at `checked_at`. `purchase` is None if it grants no plan."""
    subscription.is_active = purchase is not None
    subscription.checked_at = checked_at
    subscription.next_check_at = checked_at + RECHECK_INTERVAL
    if purchase:
        subscription.plan = purchase.plan
        subscription.will_renew = purchase.will_renew
        subscription.expires_at = purchase.expires_at
        subscription.next_check_at = min(subscription.next_check_at, purchase.expires_at)
    subscription.save()


def recheck_subscription(subscription: Subscription) -> None:
    checked_at = timezone.now()
    try:
        purchase = verify_purchase(subscription.studio, subscription.store, subscription.purchase_token)
    except (InactivePurchaseError, OtherStudioPurchaseError):
        purchase = None
    with transaction.atomic():
        studio = lock_studio(subscription.studio_id)
        # A check that started later may have finished while this one waited for the store.
        if studio.subscriptions.filter(id=subscription.id, checked_at__lte=checked_at).exists():
            save_check_result(subscription, purchase, checked_at)
            refresh_plan(studio)
