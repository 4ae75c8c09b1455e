from plinth.billing.verification import verify_purchase
from plinth.core.live import publish_change
from plinth.studios.models import Studio


def apply_purchase(studio: Studio, store: str, purchase_token: str) -> None:
    purchase = verify_purchase(studio, store, purchase_token)
    studio.plan = purchase.plan
    studio.plan_renews_at = purchase.renews_at
    studio.save(update_fields=["plan", "plan_renews_at", "updated_at"])
    publish_change(studio.id, "studio")
