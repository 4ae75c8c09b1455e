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


def select_active_teammates(studio: Studio) -> QuerySet[Member]:
    return select_teammates(studio).filter(status=Member.Status.ACTIVE)


def get_member_ids_over_limit(studio: Studio) -> set[UUID]:
    """Return the active teammates that a downgrade has made read-only: all but the oldest."""
    teammate_ids = select_active_teammates(studio).values_list("id", flat=True)
    return set(teammate_ids[get_plan(studio).teammate_limit :])


def is_member_read_only(member: Member) -> bool:
    return not member.is_owner and member.id in get_member_ids_over_limit(member.studio)


def require_teammate_capacity(studio: Studio, teammates: QuerySet[Member]) -> None:
    """Refuse one more teammate beside `teammates`. The caller holds the studio's lock."""
    require_feature(studio, Feature.TEAMMATES)
    limit = get_plan(studio).teammate_limit
    if teammates.count() >= limit:
        raise ForbiddenError("teammate_limit_reached", f"Plan {studio.plan} permits {limit} teammates.")
