from django.db import transaction

from plinth.accounts.identities import delete_identities
from plinth.accounts.models import Session, User
from plinth.accounts.services import lock_user
from plinth.accounts.sessions import end_sessions
from plinth.core.errors import InvalidFieldError
from plinth.core.live import publish_change
from plinth.media.services import delete_media
from plinth.projects.services import normalize_name
from plinth.studios.models import Member, Studio
from plinth.studios.services import lock_studio


def delete_studio(studio: Studio, typed_name: str) -> None:
    """Delete `studio` with its records and files. Its teammates are signed out and keep their accounts."""
    if normalize_name(typed_name) != normalize_name(studio.name):
        raise InvalidFieldError("studioName", "name_mismatch", "studioName must equal the studio's name.")
    # The project locks wait for uploads in progress, whose files would otherwise be left behind.
    list(studio.projects.select_for_update().values_list("id"))
    end_sessions(Session.objects.filter(user__member__studio=studio))
    delete_media(studio.media.all())
    studio.delete()


def leave_studio(member: Member) -> None:
    """Keep only the name of `member`, for the records that they wrote."""
    member.status = Member.Status.REMOVED
    member.user = None
    member.email = ""
    member.save()
    publish_change(member.studio_id, "members")


@transaction.atomic
def delete_account(user: User, typed_studio_name: str) -> None:
    user = lock_user(user)
    member = Member.objects.filter(user=user).first()
    if member is not None and member.is_owner:
        delete_studio(lock_studio(member.studio_id), typed_studio_name)
    elif member is not None:
        leave_studio(member)
    delete_identities(user.identities.all())
    end_sessions(user.sessions.all())
    user.delete()
