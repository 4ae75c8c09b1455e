from datetime import date, datetime
from zoneinfo import ZoneInfo

import pytest
from django.utils import timezone

from plinth.fees.models import FeeStage
from tests.factories import ProjectFactory
from tests.fees.factories import FeeStageFactory, PaymentFactory

KOLKATA = ZoneInfo("Asia/Kolkata")


def build_fee_body(project, **fields):
    return {
        "projectId": project.id,
        "title": "Handover",
        "amount": "10000",
        "dueDate": "2999-01-01",
        **fields,
    }


def test_new_fee_has_its_amount_as_balance(owner_client, project):
    fee = owner_client.post("/fees", build_fee_body(project, amount="125000.5")).json()

    assert (fee["amount"], fee["paidAmount"], fee["balance"]) == ("125000.50", "0.00", "125000.50")


@pytest.mark.parametrize("amount", ["0", "-5", "1e5", "NaN", "86,40", "1.005", "1" * 13])
def test_fee_with_invalid_amount_returns_400(owner_client, project, amount):
    response = owner_client.post("/fees", build_fee_body(project, amount=amount))

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, ["amount"])


@pytest.mark.parametrize(
    ("now", "paid_amount", "expected"),
    [
        (datetime(2025, 1, 9, 23, 30, tzinfo=KOLKATA), 4000, (False, 0, "6000.00")),
        (datetime(2025, 1, 10, 0, 30, tzinfo=KOLKATA), 4000, (True, 1, "6000.00")),
        (datetime(2025, 1, 10, 0, 30, tzinfo=KOLKATA), 10000, (False, 0, "0.00")),
    ],
)
def test_fee_with_a_balance_is_overdue_after_midnight_in_the_studio(
    owner_client, project, time_machine, now, paid_amount, expected
):
    fee_stage = FeeStageFactory(project=project, due_date=date(2025, 1, 9))
    PaymentFactory(fee_stage=fee_stage, amount=paid_amount)
    time_machine.move_to(now)

    fee = owner_client.get(f"/fees/{fee_stage.id}").json()

    assert (fee["isOverdue"], fee["overdueDays"], fee["balance"]) == expected


def test_fee_cannot_drop_below_what_is_paid(owner_client, fee_stage):
    PaymentFactory(fee_stage=fee_stage, amount=4000)

    response = owner_client.patch(f"/fees/{fee_stage.id}", {"amount": "3999.99"})

    assert response.json()["fieldErrors"] == {"amount": ["below_paid_amount"]}


def test_fee_can_drop_to_what_is_paid(owner_client, fee_stage):
    PaymentFactory(fee_stage=fee_stage, amount=4000)

    assert owner_client.patch(f"/fees/{fee_stage.id}", {"amount": "4000"}).json()["balance"] == "0.00"


def test_fee_without_payments_is_deleted(owner_client, fee_stage):
    owner_client.delete(f"/fees/{fee_stage.id}")

    assert not FeeStage.objects.exists()


@pytest.mark.parametrize("is_voided", [False, True])
def test_fee_with_a_payment_is_not_deleted(owner_client, fee_stage, is_voided):
    PaymentFactory(fee_stage=fee_stage, voided_at=timezone.now() if is_voided else None)

    response = owner_client.delete(f"/fees/{fee_stage.id}")

    assert (response.status_code, response.json()["code"]) == (409, "fee_has_payments")


def test_summary_sums_the_fees_of_one_project(owner_client, project):
    overdue_fee = FeeStageFactory(project=project, amount=10000, due_date=date(2020, 1, 1))
    PaymentFactory.create_batch(2, fee_stage=overdue_fee, amount=2000)
    PaymentFactory(fee_stage=overdue_fee, amount=500, voided_at=timezone.now())
    FeeStageFactory(project=project, amount=5000, due_date=date(2999, 1, 1))
    FeeStageFactory(project=ProjectFactory(studio=project.studio))

    summary = owner_client.get("/fees/summary", {"projectId": project.id}).json()

    assert summary == {"total": "15000.00", "paid": "4000.00", "balance": "11000.00", "overdue": "6000.00"}


def test_summary_of_a_project_without_fees_is_zero(owner_client, project):
    assert set(owner_client.get("/fees/summary", {"projectId": project.id}).json().values()) == {"0.00"}


@pytest.mark.parametrize(("path", "query_count"), [("/fees", 2), ("/payments", 2), ("/fees/summary", 3)])
def test_query_count_does_not_grow_with_rows(
    owner_client, project, django_assert_num_queries, path, query_count
):
    PaymentFactory.create_batch(5, fee_stage__project=project)

    with django_assert_num_queries(query_count):
        owner_client.get(path, {"projectId": project.id})
