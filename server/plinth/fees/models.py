from django.db import models

from plinth.core.limits import MAX_NAME_LENGTH
from plinth.projects.models import ProjectRecord
from plinth.studios.models import Studio


class FeeStage(ProjectRecord):
    resource = "fees"

    title = models.CharField(max_length=MAX_NAME_LENGTH)
    amount = models.DecimalField(max_digits=14, decimal_places=2)
    due_date = models.DateField()
    # The sum of the payments that are not voided. Only `services.update_paid_amount` sets it.
    paid_amount = models.DecimalField(max_digits=14, decimal_places=2, default=0, editable=False)
    balance = models.GeneratedField(
        expression=models.F("amount") - models.F("paid_amount"),
        output_field=models.DecimalField(max_digits=14, decimal_places=2),
        db_persist=True,
    )

    class Meta:
        indexes = [
            models.Index(fields=["project", "due_date"]),
            models.Index(
                fields=["project"],
                include=["due_date", "balance"],
                condition=models.Q(balance__gt=0),
                name="unpaid_fees",
            ),
        ]
        constraints = [models.CheckConstraint(condition=models.Q(amount__gt=0), name="positive_fee_amount")]


class Payment(ProjectRecord):
    """Money received for a fee stage. It is never edited or deleted; a voided one counts for nothing."""

    class Method(models.TextChoices):
        BANK_TRANSFER = "bank_transfer"
        UPI = "upi"
        CHEQUE = "cheque"
        CASH = "cash"
        CARD = "card"
        TAX_DEDUCTED = "tax_deducted"
        OTHER = "other"

    resource = "payments"

    # RESTRICT keeps a fee stage that has payments, yet lets both go with their project.
    fee_stage = models.ForeignKey(FeeStage, on_delete=models.RESTRICT, related_name="payments")
    amount = models.DecimalField(max_digits=14, decimal_places=2)
    paid_on = models.DateField()
    method = models.CharField(max_length=20, choices=Method)
    reference = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    receipt_number = models.PositiveIntegerField(editable=False)
    voided_at = models.DateTimeField(null=True, blank=True, editable=False)
    void_reason = models.TextField(blank=True, editable=False)

    class Meta:
        constraints = [
            models.CheckConstraint(condition=models.Q(amount__gt=0), name="positive_payment_amount")
        ]

    @property
    def receipt_no(self) -> str:
        """The receipt number as it is printed, such as `R-0042`."""
        return f"R-{self.receipt_number:04d}"


class ReceiptCounter(models.Model):
    """A studio's last receipt number. It outlives deleted projects, so that no number is reused.

    It has its own row because a payment holds its project's lock, which must not precede the studio's.
    """

    studio = models.OneToOneField(Studio, primary_key=True, on_delete=models.CASCADE, related_name="+")
    last_number = models.PositiveIntegerField(default=0)
