from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from plinth.billing.models import Subscription
from plinth.billing.subscriptions import RECHECK_INTERVAL, recheck_subscription
from plinth.core.jobs import define_job

# Both stores can recover an unpaid subscription for this long after its expiry.
RECOVERY_PERIOD = timedelta(days=60)


@define_job("billing.recheck_subscription")
def run_subscription_recheck(subscription_id: str) -> None:
    if subscription := Subscription.objects.select_related("studio").filter(id=subscription_id).first():
        recheck_subscription(subscription)


@shared_task
def enqueue_due_rechecks() -> None:
    now = timezone.now()
    Subscription.objects.filter(is_active=False, expires_at__lt=now - RECOVERY_PERIOD).delete()
    for subscription_id in Subscription.objects.filter(next_check_at__lte=now).values_list("id", flat=True):
        with transaction.atomic():
            # While the job retries, later runs must not queue another.
            Subscription.objects.filter(id=subscription_id).update(next_check_at=now + RECHECK_INTERVAL)
            run_subscription_recheck.enqueue(subscription_id=str(subscription_id))
