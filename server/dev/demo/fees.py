from decimal import Decimal
from typing import NamedTuple

from dev.demo.clock import backdate, get_date
from dev.demo.projects import Projects
from plinth.fees.models import FeeStage, Payment
from plinth.fees.services import record_payment, void_payment
from plinth.projects.access import save_record
from plinth.projects.models import Project
from plinth.studios.models import Member


class PaymentData(NamedTuple):
    day_offset: int
    amount: int
    method: str = Payment.Method.BANK_TRANSFER
    void_reason: str = ""


class FeeData(NamedTuple):
    title: str
    amount: int
    due_offset: int
    payments: tuple[PaymentData, ...] = ()


BANER_FEES = (
    FeeData("Concept design", 100_000, -280, (PaymentData(-283, 100_000),)),
    FeeData(
        "Working drawings",
        150_000,
        -150,
        (PaymentData(-147, 135_000), PaymentData(-146, 15_000, "tax_deducted")),
    ),
    FeeData(
        "Site supervision",
        100_000,
        -6,
        (
            PaymentData(-18, 40_000, "cheque", "The cheque was returned unsigned."),
            PaymentData(-12, 40_000, "upi"),
        ),
    ),
    FeeData("Handover", 150_000, 79),
)
LAKEVIEW_FEES = (
    FeeData("Design", 120_000, -170, (PaymentData(-172, 120_000),)),
    FeeData("Execution", 90_000, -60, (PaymentData(-57, 90_000, "upi"),)),
    FeeData("Styling", 45_000, 9),
)
HILLSIDE_FEES = (
    FeeData("Concept and sanction", 180_000, -120, (PaymentData(-116, 180_000, "cheque"),)),
    FeeData("Frame", 160_000, 25, (PaymentData(-24, 80_000),)),
    FeeData("Interiors", 240_000, 220),
)
SHARMA_FEES = (
    FeeData("डिज़ाइन", 60_000, -90, (PaymentData(-86, 60_000, "upi"),)),
    FeeData("साइट की देखरेख", 50_000, 30, (PaymentData(-4, 20_000, "cash"),)),
)
CLINIC_FEES = (
    FeeData("Design", 85_000, -345, (PaymentData(-341, 85_000),)),
    FeeData("Fit-out", 110_000, -210, (PaymentData(-244, 50_000), PaymentData(-202, 60_000))),
)


def add_fee_stage(owner: Member, project: Project, data: FeeData) -> FeeStage:
    fee_stage = FeeStage(
        project=project,
        title=data.title,
        amount=Decimal(data.amount),
        due_date=get_date(data.due_offset),
        created_at=project.created_at,
    )
    save_record(fee_stage, owner.name)
    return fee_stage


def add_payment(owner: Member, fee_stage: FeeStage, data: PaymentData) -> None:
    with backdate(data.day_offset):
        payment = Payment(
            project=fee_stage.project,
            fee_stage=fee_stage,
            amount=Decimal(data.amount),
            paid_on=get_date(0),
            method=data.method,
        )
        record_payment(payment, owner.name)
    if data.void_reason:
        with backdate(data.day_offset + 3):
            void_payment(payment, data.void_reason, owner.name)


def seed_fees(owner: Member, projects: Projects) -> None:
    payments: list[tuple[FeeStage, PaymentData]] = []
    for project, fees in (
        (projects.baner, BANER_FEES),
        (projects.lakeview, LAKEVIEW_FEES),
        (projects.hillside, HILLSIDE_FEES),
        (projects.sharma, SHARMA_FEES),
        (projects.clinic, CLINIC_FEES),
    ):
        for data in fees:
            fee_stage = add_fee_stage(owner, project, data)
            payments += [(fee_stage, payment) for payment in data.payments]
    # Receipt numbers follow the order of recording across all projects.
    for fee_stage, payment in sorted(payments, key=lambda pair: pair[1].day_offset):
        add_payment(owner, fee_stage, payment)
