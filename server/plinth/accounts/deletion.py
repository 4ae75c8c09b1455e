from django.db import transaction

from plinth.accounts.identities import delete_identities
from plinth.accounts.models import Session, User
from plinth.accounts.services import lock_user
from plinth.accounts.sessions import end_sessions
from plinth.core.errors import InvalidFieldError
from plinth.media.services import delete_media
from plinth.projects.services import normalize_name
from plinth.studios.models import Member, Studio
from plinth.studios.services import lock_studio
from plinth.studios.team import remove_member


def delete_studio(studio: Studio, typed_name: str) -> None:
    """Delete `studio` with its records and files. Its teammates are signed out and keep their accounts."""
    if normalize_name(typed_name) != normalize_name(studio.name):
        raise InvalidFieldError("studioName", "name_mismatch", "studioName must equal the studio's name.")
    # The project locks wait for uploads in progress, whose files would otherwise be left behind.
    list(studio.projects.select_for_update().values_list("id"))
    end_sessions(Session.objects.filter(user__member__studio=studio))
    delete_media(studio.media.all())
    studio.delete()


def end_membership(member: Member, typed_studio_name: str) -> None:
    studio = lock_studio(member.studio_id)
    # A concurrent transfer of ownership may have changed the role.
    member.refresh_from_db()
    if member.is_owner:
        delete_studio(studio, typed_studio_name)
    else:
        remove_member(member)


@transaction.atomic
def delete_account(user: User, typed_studio_name: str) -> None:
    user = lock_user(user)
    if member := Member.objects.filter(user=user).first():
        end_membership(member, typed_studio_name)
    # Each studio that the user has left keeps only their name, for the records that they wrote.
    Member.objects.filter(email=user.email, status=Member.Status.REMOVED).update(email="")
    delete_identities(user.identities.all())
    end_sessions(user.sessions.all())
    user.delete()
