from dataclasses import dataclass

from dev.demo.clock import TIME_ZONE, backdate
from dev.demo.photos import store_processed_photo
from plinth.accounts.models import User
from plinth.media.models import Media
from plinth.studios.models import Member, Studio
from plinth.studios.services import create_studio

OWNER_EMAIL = "owner@example.com"
TEAMMATE_EMAIL = "teammate@example.com"
PASSWORD = "plinth-demo"


@dataclass(frozen=True)
class Team:
    owner: Member
    teammate: Member


def add_logo(studio: Studio) -> None:
    logo = Media(studio=studio, parent_type=Media.ParentType.STUDIO, parent_id=studio.id)
    store_processed_photo(logo, "logo")
    studio.logo = logo
    studio.save()


def seed_team() -> Team:
    studio = Studio(
        name="Northlight Design", currency="INR", time_zone=TIME_ZONE.key, country_code="IN", plan="firm"
    )
    with backdate(-380):
        owner = create_studio(User.objects.create_user(OWNER_EMAIL, "Meera Joshi", PASSWORD), studio)
        add_logo(studio)
    with backdate(-370):
        user = User.objects.create_user(TEAMMATE_EMAIL, "Arjun Rao", PASSWORD)
        teammate = Member.objects.create(studio=studio, user=user, name=user.name, email=user.email)
    return Team(owner, teammate)
