from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from plinth.billing.models import Subscription
from plinth.billing.subscriptions import refresh_plan, save_check_result
from plinth.billing.tasks import run_subscription_recheck
from plinth.billing.verification import verify_purchase
from plinth.studios.models import Studio
from plinth.studios.services import lock_studio


def enqueue_rechecks_of_replaced(subscription: Subscription) -> None:
    """Recheck what a purchase may have ended: the studio's previous plan, or another studio's use of it."""
    candidates = Subscription.objects.filter(
        Q(studio_id=subscription.studio_id) | Q(purchase_id=subscription.purchase_id), is_active=True
    )
    for candidate in candidates.exclude(id=subscription.id):
        run_subscription_recheck.enqueue(subscription_id=str(candidate.id))


def apply_purchase(studio: Studio, store: str, purchase_token: str) -> Studio:
    """Verify a purchase with its store, and return the studio with the resulting plan."""
    checked_at = timezone.now()
    purchase = verify_purchase(studio, store, purchase_token)
    with transaction.atomic():
        studio = lock_studio(studio.id)
        subscription = studio.subscriptions.filter(purchase_id=purchase.purchase_id).first()
        if subscription is None:
            subscription = Subscription(studio=studio, purchase_id=purchase.purchase_id)
        subscription.store = store
        subscription.purchase_token = purchase_token
        save_check_result(subscription, purchase, checked_at)
        refresh_plan(studio)
        enqueue_rechecks_of_replaced(subscription)
    return studio


@transaction.atomic
def grant_plan(studio_id: UUID, plan_name: str) -> None:
    studio = lock_studio(studio_id)
    studio.granted_plan = plan_name
    studio.save(update_fields=["granted_plan", "updated_at"])
    refresh_plan(studio)
