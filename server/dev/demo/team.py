from dataclasses import dataclass

from django.utils import timezone

from dev.demo.clock import TIME_ZONE, backdate
from dev.demo.photos import read_artwork
from plinth.accounts.models import User
from plinth.media.models import Media
from plinth.studios.logo import store_logo
from plinth.studios.models import Invite, Member, Studio
from plinth.studios.services import create_studio
from plinth.studios.tasks import process_logo
from plinth.studios.team import INVITE_LIFETIME

OWNER_EMAIL = "owner@example.com"
TEAMMATE_EMAIL = "teammate@example.com"
PASSWORD = "plinth-demo"


@dataclass(frozen=True)
class Team:
    owner: Member
    teammate: Member


def add_logo(owner: Member) -> None:
    logo = Media(studio=owner.studio, parent_type=Media.ParentType.STUDIO, parent_id=owner.studio_id)
    store_logo(owner, logo, read_artwork("logo.png"))
    # Seeding needs no worker. The queued job then finds the logo ready.
    process_logo.run(media_id=str(logo.id))


def add_invite(studio: Studio) -> None:
    """Store an open invite directly, because the service would send a mail."""
    member = Member.objects.create(studio=studio, email="kavya@example.com", status=Member.Status.INVITED)
    expires_at = timezone.now() + INVITE_LIFETIME
    Invite.objects.create(member=member, expires_at=expires_at, mail_status=Invite.MailStatus.SENT)


def seed_team() -> Team:
    studio = Studio(
        name="Northlight Design",
        currency="INR",
        time_zone=TIME_ZONE.key,
        country_code="IN",
        plan="firm",
        granted_plan="firm",
    )
    with backdate(-380):
        owner = create_studio(User.objects.create_user(OWNER_EMAIL, "Meera Joshi", PASSWORD), studio)
        add_logo(owner)
    with backdate(-370):
        user = User.objects.create_user(TEAMMATE_EMAIL, "Arjun Rao", PASSWORD)
        teammate = Member.objects.create(studio=studio, user=user, name=user.name, email=user.email)
    with backdate(-1):
        add_invite(studio)
    return Team(owner, teammate)
