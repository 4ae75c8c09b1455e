import pytest

from plinth.billing.models import Subscription
from plinth.billing.services import grant_plan
from plinth.core.models import Job
from plinth.studios.models import Member
from tests.api_client import create_client
from tests.factories import MemberFactory


@pytest.fixture
def purchase(owner_client, studio, store):
    stored_purchase = store.add_purchase(studio, plan="pro")
    store.submit_purchase(owner_client)
    return stored_purchase


def reload_studio(studio):
    studio.refresh_from_db()
    return studio


def test_renewal_moves_the_renewal_date(studio, store, purchase, run_rechecks):
    renewed_purchase = store.add_purchase(studio, remaining_days=60)

    run_rechecks()

    assert reload_studio(studio).plan_renews_at == renewed_purchase.expires_at


@pytest.mark.parametrize(
    ("state", "expected_plan"),
    [("grace_period", "pro"), ("cancelled", "pro"), ("expired", "free"), ("refunded", "free")],
)
def test_recheck_follows_the_state_in_the_store(studio, purchase, run_rechecks, state, expected_plan):
    purchase.state = state

    run_rechecks()

    assert reload_studio(studio).plan == expected_plan


def test_recovered_payment_restores_the_plan(studio, purchase, run_rechecks):
    purchase.state = "on_hold"
    run_rechecks()
    purchase.state = "active"

    run_rechecks()

    assert reload_studio(studio).plan == "pro"


@pytest.mark.parametrize("status", [500, 401, 404])
def test_store_failure_after_the_expiry_date_keeps_the_plan(studio, store, purchase, run_rechecks, status):
    store.failure = ("", status)

    run_rechecks(hours=40 * 24)

    assert reload_studio(studio).plan == "pro"
    assert Job.objects.get().status == Job.Status.PENDING


def test_outage_queues_one_job_per_interval(store, purchase, run_rechecks):
    store.failure = ("", 500)
    run_rechecks()

    run_rechecks(hours=1)

    assert Job.objects.count() == 1


def test_expiry_falls_back_to_the_granted_plan(studio, purchase, run_rechecks):
    grant_plan(studio.id, "solo")
    purchase.state = "expired"

    run_rechecks()

    assert reload_studio(studio).plan == "solo"


def test_recheck_keeps_a_higher_granted_plan(studio, purchase, run_rechecks):
    grant_plan(studio.id, "firm")

    run_rechecks()

    assert reload_studio(studio).plan == "firm"


def test_purchase_that_replaces_a_higher_one_applies_at_once(owner_client, studio, store, purchase):
    purchase.state = "expired"
    store.add_purchase(studio, token="2", plan="solo")

    store.submit_purchase(owner_client, "2")

    assert reload_studio(studio).plan == "solo"


def test_subscription_bought_again_for_another_studio_leaves_the_first(studio, store, purchase):
    other_owner = MemberFactory(role=Member.Role.OWNER, studio__plan="free")
    purchase.studio_id = other_owner.studio_id

    store.submit_purchase(create_client(other_owner))

    assert (reload_studio(studio).plan, reload_studio(other_owner.studio).plan) == ("free", "pro")


def test_subscription_is_deleted_sixty_days_after_its_expiry(purchase, run_rechecks):
    purchase.state = "expired"
    run_rechecks()

    run_rechecks(hours=91 * 24)

    assert not Subscription.objects.exists()


def test_play_token_that_google_has_discarded_ends_the_plan(owner_client, studio, play_store, run_rechecks):
    play_store.add_purchase(studio)
    play_store.submit_purchase(owner_client)
    play_store.failure = ({"error": {"code": 410}}, 410)

    run_rechecks()

    assert reload_studio(studio).plan == "free"
