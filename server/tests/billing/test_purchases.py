from datetime import datetime

import pytest

from plinth.billing.models import Subscription
from tests.factories import StudioFactory


def get_plan_name(client):
    return client.get("/me").json()["plan"]["name"]


def get_refusal(response):
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize("state", ["active", "grace_period", "cancelled"])
def test_purchase_grants_its_plan_on_every_device(owner_client, teammate_client, studio, store, state):
    store.add_purchase(studio, state=state)

    store.submit_purchase(owner_client)

    assert get_plan_name(teammate_client) == "pro"


@pytest.mark.parametrize(("state", "will_renew"), [("grace_period", True), ("cancelled", False)])
def test_plan_table_shows_when_the_subscription_ends(owner_client, studio, store, state, will_renew):
    purchase = store.add_purchase(studio, state=state)
    store.submit_purchase(owner_client)

    subscription = owner_client.get("/billing/plans").json()["subscription"]

    assert datetime.fromisoformat(subscription["expiresAt"]) == purchase.expires_at
    assert subscription["willRenew"] is will_renew


@pytest.mark.parametrize(
    ("state", "remaining_days"), [("expired", -1), ("on_hold", -1), ("cancelled", -1), ("refunded", 20)]
)
def test_inactive_purchase_grants_nothing(owner_client, studio, store, state, remaining_days):
    store.add_purchase(studio, state=state, remaining_days=remaining_days)

    assert get_refusal(store.submit_purchase(owner_client)) == (400, "purchase_inactive")
    assert get_plan_name(owner_client) == "free"


def test_purchase_of_another_studio_grants_nothing(owner_client, store):
    store.add_purchase(StudioFactory())

    assert get_refusal(store.submit_purchase(owner_client)) == (409, "purchase_of_other_studio")
    assert get_plan_name(owner_client) == "free"


@pytest.mark.parametrize("token", ["404", "firm", "1?status=1"])
def test_unknown_token_returns_400(owner_client, studio, store, token):
    store.add_purchase(studio, token="1")

    assert get_refusal(store.submit_purchase(owner_client, token)) == (400, "purchase_invalid")


def test_product_that_is_not_a_plan_returns_400(owner_client, studio, store):
    store.add_purchase(studio, plan="stickers")

    assert get_refusal(store.submit_purchase(owner_client)) == (400, "purchase_invalid")


@pytest.mark.parametrize("failure", [("", 500), ("", 503), ("", 429), ("", 401), ("<html>", 200)])
def test_store_failure_returns_503(owner_client, studio, store, failure):
    store.add_purchase(studio)
    store.failure = failure

    assert get_refusal(store.submit_purchase(owner_client)) == (503, "store_unreachable")


def test_refused_connection_returns_503(owner_client, store):
    store.stop()

    assert get_refusal(store.submit_purchase(owner_client)) == (503, "store_unreachable")


def test_restoring_a_purchase_keeps_one_subscription(owner_client, studio, store):
    store.add_purchase(studio)
    store.submit_purchase(owner_client)

    assert store.submit_purchase(owner_client).json()["plan"]["name"] == "pro"
    assert Subscription.objects.count() == 1


def test_store_without_credentials_sells_no_plan(owner_client, settings):
    settings.PURCHASE_VERIFIERS = {}

    response = owner_client.post("/billing/purchases", {"store": "app_store", "purchaseToken": "firm"})

    assert get_refusal(response) == (400, "store_unavailable")


def test_play_purchase_is_acknowledged(owner_client, studio, play_store):
    purchase = play_store.add_purchase(studio)

    play_store.submit_purchase(owner_client)

    assert purchase.is_acknowledged


def test_failed_acknowledgement_is_repeated_by_the_recheck(owner_client, studio, play_store, run_rechecks):
    purchase = play_store.add_purchase(studio)
    play_store.acknowledgement_status = 503
    play_store.submit_purchase(owner_client)
    play_store.acknowledgement_status = 200

    run_rechecks()

    assert purchase.is_acknowledged
