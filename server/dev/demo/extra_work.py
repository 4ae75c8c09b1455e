from decimal import Decimal

from dev.demo.approvals import KETAN, ROHAN, Approval, apply_approval
from dev.demo.clock import backdate
from dev.demo.projects import Projects
from plinth.extra_work.models import ExtraWork
from plinth.projects.access import save_record
from plinth.projects.models import Project
from plinth.studios.models import Member


def add_extra_work(
    member: Member,
    project: Project,
    description: str,
    *,
    cost: int,
    days: int,
    approval: Approval | None = None,
) -> None:
    with backdate(approval.sent_offset if approval else -1):
        item = ExtraWork(project=project, description=description, cost=Decimal(cost), days=days)
        save_record(item, member.name)
    apply_approval(member, item, approval)


def seed_extra_work(member: Member, projects: Projects) -> None:
    add_extra_work(
        member,
        projects.baner,
        "Teak slat wall\nFloor to ceiling, behind the living room sideboard.",
        cost=64_000,
        days=5,
        approval=Approval(-47, -44, ROHAN),
    )
    add_extra_work(
        member,
        projects.baner,
        "Terrace pergola\nSteel frame with bamboo shading, 4 × 3 m.",
        cost=145_000,
        days=12,
        approval=Approval(-15, -11, ROHAN, "Please price it at half the size.", "change"),
    )
    add_extra_work(
        member,
        projects.baner,
        "Pantry shelving\nFive oak shelves along the widened pantry wall.",
        cost=18_500,
        days=3,
        approval=Approval(-1),
    )
    add_extra_work(
        member, projects.baner, "Step lights\nSix recessed lights along the garden path.", cost=12_600, days=1
    )
    add_extra_work(
        member,
        projects.hillside,
        "Rainwater tank\n20,000 litres, below the driveway.",
        cost=210_000,
        days=10,
        approval=Approval(-110, -103, KETAN),
    )
