from typing import Any

from django.db.models import Count, OuterRef, Q, Subquery, Sum, TextField, Value
from django.db.models.functions import Coalesce

from plinth.approvals.models import ApprovalStatus, Decision
from plinth.extra_work.models import ExtraWork
from plinth.projects.models import Project


def select_client_comment() -> Coalesce:
    """Select the comment of the decision on each item's current version."""
    decisions = Decision.objects.filter(
        item_type=ExtraWork.item_type, item_id=OuterRef("id"), item_version=OuterRef("item_version")
    )
    return Coalesce(Subquery(decisions.values("comment")), Value(""), output_field=TextField())


def compute_totals(project: Project) -> dict[str, Any]:
    is_approved = Q(approval_status=ApprovalStatus.APPROVED)
    is_waiting = Q(approval_status=ApprovalStatus.SENT)
    return ExtraWork.objects.filter(project=project).aggregate(
        approved_count=Count("id", filter=is_approved),
        approved_cost=Sum("cost", filter=is_approved, default=0),
        approved_days=Sum("days", filter=is_approved, default=0),
        waiting_count=Count("id", filter=is_waiting),
        waiting_cost=Sum("cost", filter=is_waiting, default=0),
        waiting_days=Sum("days", filter=is_waiting, default=0),
    )
