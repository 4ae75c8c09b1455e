from django.db import models

from plinth.billing.plans import PLAN_CHOICES
from plinth.core.models import Record
from plinth.studios.models import Studio


class Subscription(Record):
    """A studio's verified purchase, as its store last reported it."""

    class Store(models.TextChoices):
        APP_STORE = "app_store"
        PLAY_STORE = "play_store"

    studio = models.ForeignKey(Studio, on_delete=models.CASCADE, related_name="subscriptions")
    store = models.CharField(max_length=20, choices=Store)
    # The store's id of the subscription, which stays the same across renewals.
    purchase_id = models.TextField(db_index=True)
    purchase_token = models.TextField()
    plan = models.CharField(max_length=10, choices=PLAN_CHOICES)
    is_active = models.BooleanField(default=True)
    will_renew = models.BooleanField()
    expires_at = models.DateTimeField()
    checked_at = models.DateTimeField()
    next_check_at = models.DateTimeField(db_index=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["studio", "purchase_id"], name="unique_subscription")]
