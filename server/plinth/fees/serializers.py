from datetime import date
from decimal import Decimal
from functools import cached_property

from rest_framework import serializers

from plinth.core.limits import MAX_TEXT_LENGTH
from plinth.core.serializers import CamelCaseSerializer, MoneyField
from plinth.fees.models import FeeStage, Payment
from plinth.fees.selectors import get_overdue_days
from plinth.projects.record_views import RECORD_FIELDS, ProjectRecordSerializer
from plinth.studios.permissions import get_member

MIN_AMOUNT = Decimal("0.01")


class FeeStageSerializer(ProjectRecordSerializer):
    amount = MoneyField(min_value=MIN_AMOUNT)
    paid_amount = MoneyField(read_only=True)
    balance = MoneyField(read_only=True)
    is_overdue = serializers.SerializerMethodField()
    overdue_days = serializers.SerializerMethodField()

    class Meta:
        model = FeeStage
        fields = [
            *RECORD_FIELDS,
            "title",
            "amount",
            "due_date",
            "paid_amount",
            "balance",
            "is_overdue",
            "overdue_days",
        ]

    @cached_property
    def today(self) -> date:
        return get_member(self.context["request"]).studio.get_today()

    def get_overdue_days(self, fee_stage: FeeStage) -> int:
        return get_overdue_days(fee_stage.due_date, fee_stage.balance, self.today)

    def get_is_overdue(self, fee_stage: FeeStage) -> bool:
        return self.get_overdue_days(fee_stage) > 0


class PaymentSerializer(ProjectRecordSerializer):
    project_id = serializers.UUIDField(read_only=True)
    fee_stage_id = serializers.UUIDField()
    amount = MoneyField(min_value=MIN_AMOUNT)
    receipt_no = serializers.CharField(read_only=True)
    void_reason = serializers.CharField(read_only=True)

    class Meta:
        model = Payment
        fields = [
            *RECORD_FIELDS,
            "fee_stage_id",
            "amount",
            "paid_on",
            "method",
            "reference",
            "receipt_no",
            "voided_at",
            "void_reason",
        ]


class VoidPaymentSerializer(CamelCaseSerializer):
    reason = serializers.CharField(max_length=MAX_TEXT_LENGTH)


class FeeSummaryQuerySerializer(CamelCaseSerializer):
    project_id = serializers.UUIDField()


class FeeSummarySerializer(CamelCaseSerializer):
    """Sums over fee stages. They can have more digits than one amount."""

    total = serializers.DecimalField(max_digits=None, decimal_places=2)
    paid = serializers.DecimalField(max_digits=None, decimal_places=2)
    balance = serializers.DecimalField(max_digits=None, decimal_places=2)
    overdue = serializers.DecimalField(max_digits=None, decimal_places=2)
