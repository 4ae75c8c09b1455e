"""Writes to fees and payments. Each caller holds the project's lock."""

from decimal import Decimal
from uuid import UUID

from django.db.models import Sum
from django.utils import timezone

from plinth.core.errors import ConflictError, InvalidFieldError
from plinth.fees.models import FeeStage, Payment, ReceiptCounter
from plinth.fees.selectors import select_valid_payments
from plinth.projects.access import notify_change, save_record


def allocate_receipt_number(studio_id: UUID) -> int:
    """Return the studio's next receipt number. A rollback of the caller's transaction returns it unused."""
    counter, _ = ReceiptCounter.objects.select_for_update().get_or_create(studio_id=studio_id)
    counter.last_number += 1
    counter.save(update_fields=["last_number"])
    return counter.last_number


def require_amount_covers_payments(fee_stage: FeeStage, amount: Decimal) -> None:
    paid_amount = fee_stage.paid_amount
    if amount < paid_amount:
        raise InvalidFieldError("amount", "below_paid_amount", f"amount is below the {paid_amount} paid.")


def require_no_payments(fee_stage: FeeStage) -> None:
    """Refuse a fee stage with any payment. A voided one counts, because its receipt stays on record."""
    if fee_stage.payments.exists():
        raise ConflictError("fee_has_payments", f"Fee stage {fee_stage.id} has payments.")


def update_paid_amount(fee_stage_id: UUID) -> None:
    payments = select_valid_payments().filter(fee_stage_id=fee_stage_id)
    sums = payments.aggregate(paid_amount=Sum("amount", default=0))
    FeeStage.objects.filter(id=fee_stage_id).update(**sums)


def save_payment(payment: Payment, author_name: str) -> None:
    save_record(payment, author_name)
    update_paid_amount(payment.fee_stage_id)
    notify_change(payment.project, FeeStage.resource)


def record_payment(payment: Payment, author_name: str) -> None:
    studio = payment.project.studio
    if payment.paid_on > studio.get_today():
        raise InvalidFieldError(
            "paidOn", "date_in_future", "paidOn is after today in the studio's time zone."
        )
    balance = FeeStage.objects.get(id=payment.fee_stage_id).balance
    if payment.amount > balance:
        raise InvalidFieldError("amount", "exceeds_balance", f"amount exceeds the balance of {balance}.")
    payment.receipt_number = allocate_receipt_number(studio.id)
    save_payment(payment, author_name)


def void_payment(payment: Payment, reason: str, author_name: str) -> None:
    if payment.voided_at is not None:
        raise ConflictError("payment_already_voided", f"Payment {payment.id} is already voided.")
    payment.voided_at = timezone.now()
    payment.void_reason = reason
    save_payment(payment, author_name)
