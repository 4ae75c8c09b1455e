"""What a studio's plan permits. Every plan check is here."""

from uuid import UUID

from django.db.models import QuerySet

from plinth.billing.plans import PLANS, Feature, Plan
from plinth.core.errors import ForbiddenError
from plinth.projects.models import Project
from plinth.studios.models import Member, Studio


def get_plan(studio: Studio) -> Plan:
    return PLANS[studio.plan]


def has_feature(studio: Studio, feature: Feature) -> bool:
    return feature in get_plan(studio).features


def require_feature(studio: Studio, feature: Feature) -> None:
    if not has_feature(studio, feature):
        raise ForbiddenError(f"plan_lacks_{feature}", f"Plan {studio.plan} lacks the feature {feature}.")


def select_active_projects(studio: Studio) -> QuerySet[Project]:
    return studio.projects.filter(status=Project.Status.ACTIVE).order_by("created_at", "id")


def select_teammates(studio: Studio) -> QuerySet[Member]:
    """Return the members that count against the teammate limit, open invites included."""
    teammates = studio.members.filter(role=Member.Role.TEAMMATE).exclude(status=Member.Status.REMOVED)
    return teammates.order_by("created_at", "id")


def require_project_capacity(studio: Studio) -> None:
    """Refuse one more active project. The caller holds the studio's lock."""
    limit = get_plan(studio).project_limit
    if limit is not None and select_active_projects(studio).count() >= limit:
        raise ForbiddenError("project_limit_reached", f"Plan {studio.plan} permits {limit} active projects.")


def get_project_ids_over_limit(studio: Studio) -> set[UUID]:
    """Return the active projects that a downgrade has made read-only: all but the oldest."""
    limit = get_plan(studio).project_limit
    if limit is None:
        return set()
    return set(select_active_projects(studio).values_list("id", flat=True)[limit:])


def is_member_read_only(member: Member) -> bool:
    """Return whether `member` is a teammate beyond the plan's limit. The oldest stay writable."""
    if member.is_owner:
        return False
    active_teammates = select_teammates(member.studio).filter(status=Member.Status.ACTIVE)
    return (
        member.id
        not in active_teammates.values_list("id", flat=True)[: get_plan(member.studio).teammate_limit]
    )
