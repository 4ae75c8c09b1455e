from django.core.management import call_command
from django.db import connection
from django.utils import timezone

from tests.fees.factories import FeeStageFactory, PaymentFactory


def test_upgrade_stores_the_sum_of_the_payments_that_are_not_voided(project):
    fee_stage = FeeStageFactory(project=project, amount=10_000)
    for amount, voided_at in [(4_000, None), (500, None), (70, timezone.now())]:
        PaymentFactory(fee_stage=fee_stage, amount=amount, voided_at=voided_at)
    # PostgreSQL alters no table that has deferred constraint checks.
    connection.check_constraints()
    call_command("migrate", "fees", "0001", verbosity=0)

    call_command("migrate", "fees", verbosity=0)

    fee_stage.refresh_from_db()
    assert (fee_stage.paid_amount, fee_stage.balance) == (4_500, 5_500)
