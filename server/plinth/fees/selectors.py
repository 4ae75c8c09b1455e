from datetime import date
from decimal import Decimal

from django.db.models import Q, QuerySet, Sum

from plinth.fees.models import FeeStage, Payment


def select_valid_payments() -> QuerySet[Payment]:
    return Payment.objects.filter(voided_at__isnull=True)


def build_overdue_filter(today: date) -> Q:
    """Match the overdue fee stages. `today` is the studio's date."""
    return Q(due_date__lt=today, balance__gt=0)


def get_overdue_days(due_date: date, balance: Decimal, today: date) -> int:
    """Return for how many days a fee stage has been overdue, or 0 if it is not."""
    return max((today - due_date).days, 0) if balance > 0 else 0


def sum_fee_stages(fee_stages: QuerySet[FeeStage], today: date) -> dict[str, Decimal]:
    """Return the `total`, `paid`, `balance` and `overdue` sums of `fee_stages`."""
    sums = fee_stages.aggregate(
        total=Sum("amount", default=0),
        paid=Sum("paid_amount", default=0),
        overdue=Sum("balance", filter=build_overdue_filter(today), default=0),
    )
    return {**sums, "balance": sums["total"] - sums["paid"]}
