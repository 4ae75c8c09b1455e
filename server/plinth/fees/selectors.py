from datetime import date
from decimal import Decimal
from typing import Any

from django.db.models import DecimalField, F, Func, OuterRef, Q, QuerySet, Subquery, Sum
from django.db.models.functions import Coalesce

from plinth.fees.models import FeeStage, Payment

MONEY_FIELD: DecimalField = DecimalField(max_digits=14, decimal_places=2)


def select_valid_payments() -> QuerySet[Payment]:
    return Payment.objects.filter(voided_at__isnull=True)


def get_paid_amount(fee_stage: FeeStage) -> Decimal:
    return (
        select_valid_payments().filter(fee_stage=fee_stage).aggregate(total=Sum("amount", default=0))["total"]
    )


def select_fee_stages() -> QuerySet[FeeStage]:
    """Return fee stages with `paid_amount`, which omits voided payments, and `balance`."""
    payments = select_valid_payments().filter(fee_stage=OuterRef("id"))
    payment_sum = Subquery(payments.values(total=Func(F("amount"), function="sum", output_field=MONEY_FIELD)))
    return FeeStage.objects.annotate(
        paid_amount=Coalesce(payment_sum, Decimal("0.00"), output_field=MONEY_FIELD),
        balance=F("amount") - F("paid_amount"),
    )


def select_fee_balances() -> QuerySet[Any]:
    """Return the `balance` of `select_fee_stages()` by a join: faster for a sum, slower for one page."""
    paid_amount = Sum("payments__amount", filter=Q(payments__voided_at__isnull=True), default=0)
    return FeeStage.objects.annotate(balance=F("amount") - paid_amount)


def build_overdue_filter(today: date) -> Q:
    """Match the overdue rows of `select_fee_stages()`. `today` is the studio's date."""
    return Q(due_date__lt=today, balance__gt=0)


def get_overdue_days(due_date: date, balance: Decimal, today: date) -> int:
    """Return for how many days a fee stage has been overdue, or 0 if it is not."""
    return max((today - due_date).days, 0) if balance > 0 else 0


def sum_fee_stages(fee_stages: QuerySet[FeeStage], today: date) -> dict[str, Decimal]:
    """Return the `total`, `paid`, `balance` and `overdue` sums of rows of `select_fee_stages()`."""
    sums = fee_stages.aggregate(
        total=Sum("amount", default=0),
        paid=Sum("paid_amount", default=0),
        overdue=Sum("balance", filter=build_overdue_filter(today), default=0),
    )
    return {**sums, "balance": sums["total"] - sums["paid"]}
