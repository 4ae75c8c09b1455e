from datetime import timedelta
from functools import partial

import pytest

from plinth.fees.models import Payment
from plinth.studios.models import Member
from tests.api_client import create_client
from tests.concurrency import run_concurrently
from tests.factories import MemberFactory, ProjectFactory
from tests.fees.factories import FeeStageFactory, build_payment_body


def post_payment(client, fee_stage, **fields):
    return client.post("/payments", build_payment_body(fee_stage, **fields))


def get_balance(client, fee_stage):
    return client.get(f"/fees/{fee_stage.id}").json()["balance"]


def pay_concurrently(owner, fee_stages, amount):
    return run_concurrently(
        [partial(post_payment, create_client(owner), fee_stage, amount=amount) for fee_stage in fee_stages]
    )


def get_receipt_numbers():
    return sorted(Payment.objects.values_list("receipt_number", flat=True))


@pytest.fixture
def payment_path(owner_client, fee_stage):
    return f"/payments/{post_payment(owner_client, fee_stage).json()['id']}"


def test_part_payment_reduces_the_balance(owner_client, fee_stage):
    post_payment(owner_client, fee_stage, amount="4000")

    assert get_balance(owner_client, fee_stage) == "6000.00"


def test_tax_deducted_at_source_settles_the_balance(owner_client, fee_stage):
    post_payment(owner_client, fee_stage, amount="9000")

    post_payment(owner_client, fee_stage, amount="1000", method="tax_deducted")

    assert get_balance(owner_client, fee_stage) == "0.00"


def test_payment_above_the_balance_returns_400(owner_client, fee_stage):
    response = post_payment(owner_client, fee_stage, amount="10000.01")

    assert response.json()["fieldErrors"] == {"amount": ["exceeds_balance"]}


def test_payment_dated_tomorrow_returns_400(owner_client, studio, fee_stage):
    response = post_payment(owner_client, fee_stage, paidOn=studio.get_today() + timedelta(days=1))

    assert response.json()["fieldErrors"] == {"paidOn": ["date_in_future"]}


def test_replayed_payment_keeps_one_receipt(owner_client, fee_stage):
    send = partial(
        owner_client.post, "/payments", build_payment_body(fee_stage), headers={"Idempotency-Key": "payment"}
    )

    assert [send().json()["receiptNo"], send().json()["receiptNo"]] == ["R-0001", "R-0001"]
    assert Payment.objects.count() == 1


def test_each_studio_numbers_its_own_receipts(owner_client, fee_stage):
    other_owner = MemberFactory(role=Member.Role.OWNER)
    post_payment(create_client(other_owner), FeeStageFactory(project__studio=other_owner.studio))

    assert post_payment(owner_client, fee_stage).json()["receiptNo"] == "R-0001"


def test_receipt_number_of_a_deleted_project_is_not_reused(owner_client, project, fee_stage):
    post_payment(owner_client, fee_stage)
    owner_client.delete(f"/projects/{project.id}", query_params={"name": project.name})

    post_payment(owner_client, FeeStageFactory(project__studio=project.studio))

    assert get_receipt_numbers() == [2]


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_payment_cannot_be_edited_or_deleted(owner_client, payment_path, method):
    assert getattr(owner_client, method)(payment_path, {"amount": "1"}).status_code == 405


def test_voiding_restores_the_balance(owner_client, fee_stage, payment_path):
    owner_client.post(f"{payment_path}/void", {"reason": "Cheque bounced"})

    assert get_balance(owner_client, fee_stage) == "10000.00"


def test_voided_payment_stays_listed_with_its_receipt_and_reason(owner_client, payment_path):
    owner_client.post(f"{payment_path}/void", {"reason": "Cheque bounced"})

    [payment] = owner_client.get("/payments").json()["results"]

    assert (payment["receiptNo"], payment["voidReason"]) == ("R-0001", "Cheque bounced")
    assert payment["voidedAt"] is not None


def test_voiding_without_a_reason_returns_400(owner_client, payment_path):
    response = owner_client.post(f"{payment_path}/void", {"reason": " "})

    assert response.json()["fieldErrors"] == {"reason": ["blank"]}


def test_voiding_twice_returns_409(owner_client, payment_path):
    owner_client.post(f"{payment_path}/void", {"reason": "Cheque bounced"})

    response = owner_client.post(f"{payment_path}/void", {"reason": "Entered twice"})

    assert (response.status_code, response.json()["code"]) == (409, "payment_already_voided")


@pytest.mark.django_db(transaction=True)
def test_twenty_concurrent_payments_never_exceed_the_balance(owner, owner_client, fee_stage):
    responses = pay_concurrently(owner, [fee_stage] * 20, amount="1500")

    assert sorted(response.status_code for response in responses) == [201] * 6 + [400] * 14
    assert get_balance(owner_client, fee_stage) == "1000.00"
    assert get_receipt_numbers() == [1, 2, 3, 4, 5, 6]


@pytest.mark.django_db(transaction=True)
def test_twenty_concurrent_payments_on_different_projects_get_consecutive_receipts(owner, studio):
    projects = ProjectFactory.create_batch(20, studio=studio)

    pay_concurrently(owner, [FeeStageFactory(project=project) for project in projects], amount="100")

    assert get_receipt_numbers() == list(range(1, 21))
