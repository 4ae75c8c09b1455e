from concurrent.futures import ThreadPoolExecutor

from django.db import transaction

from dev.demo.client_activity import seed_client_activity
from dev.demo.drawing_files import encode_drawing
from dev.demo.drawings import seed_drawings
from dev.demo.extra_work import seed_extra_work
from dev.demo.fees import seed_fees
from dev.demo.photos import ARTWORK_DIRECTORY, encode_photo
from dev.demo.projects import finish_projects, seed_projects
from dev.demo.site_queries import seed_queries
from dev.demo.snags import seed_snags
from dev.demo.specs import seed_specs
from dev.demo.stages import seed_stages
from dev.demo.team import OWNER_EMAIL, seed_team
from dev.demo.visits import seed_visits
from plinth.accounts.models import User


def encode_artwork() -> None:
    """Fill the encoders' caches on several cores: Pillow releases the GIL."""
    with ThreadPoolExecutor() as executor:
        executor.map(encode_drawing, [path.name for path in ARTWORK_DIRECTORY.glob("*.pdf")])
        executor.map(encode_photo, [path.stem for path in ARTWORK_DIRECTORY.glob("*.jpg")])


@transaction.atomic
def seed_demo_studio() -> None:
    """Create the demo studio, unless its owner's account exists."""
    if User.objects.filter(email=OWNER_EMAIL).exists():
        return
    encode_artwork()
    team = seed_team()
    projects = seed_projects(team.owner)
    seed_visits(team, projects)
    seed_stages(team.owner, projects)
    seed_drawings(team.owner, projects)
    seed_specs(team.owner, projects)
    seed_snags(team.teammate, projects)
    seed_queries(team, projects)
    seed_extra_work(team.owner, projects)
    seed_fees(team.owner, projects)
    seed_client_activity(team, projects)
    finish_projects(projects)
