from django.db import transaction

from dev.demo.projects import finish_projects, seed_projects
from dev.demo.team import OWNER_EMAIL, seed_team
from dev.demo.visits import seed_visits
from plinth.accounts.models import User


@transaction.atomic
def seed_demo_studio() -> None:
    """Create the demo studio, unless its owner's account exists."""
    if User.objects.filter(email=OWNER_EMAIL).exists():
        return
    team = seed_team()
    projects = seed_projects(team.owner)
    seed_visits(team, projects)
    finish_projects(projects)
