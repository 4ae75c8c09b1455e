from datetime import date
from decimal import Decimal

import factory
from factory.django import DjangoModelFactory

from plinth.fees.models import FeeStage, Payment
from plinth.fees.services import update_paid_amount
from tests.factories import ProjectFactory


class FeeStageFactory(DjangoModelFactory):
    class Meta:
        model = FeeStage

    project = factory.SubFactory(ProjectFactory)
    title = "Concept design"
    amount = Decimal("10000.00")
    due_date = date(2027, 1, 9)


class PaymentFactory(DjangoModelFactory):
    class Meta:
        model = Payment
        skip_postgeneration_save = True

    fee_stage = factory.SubFactory(FeeStageFactory)
    project = factory.SelfAttribute("fee_stage.project")
    amount = Decimal("4000.00")
    paid_on = date(2027, 1, 5)
    method = Payment.Method.UPI
    receipt_number = factory.Sequence(lambda index: index + 1)
    update_fee_stage = factory.PostGeneration(lambda payment, *_: update_paid_amount(payment.fee_stage_id))


def build_payment_body(fee_stage, **fields):
    return {"feeStageId": fee_stage.id, "amount": "4000", "paidOn": "2025-01-05", "method": "upi", **fields}
