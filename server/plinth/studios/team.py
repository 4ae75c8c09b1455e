"""Changes to a studio's members. Each runs under the studio's lock."""

from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from plinth.accounts.models import Session, User
from plinth.accounts.sessions import end_sessions
from plinth.billing.entitlements import (
    require_feature,
    require_teammate_capacity,
    select_active_teammates,
    select_teammates,
)
from plinth.billing.plans import Feature
from plinth.core.errors import ConflictError, InvalidFieldError
from plinth.core.live import publish_change
from plinth.studios.invite_codes import hash_invite_code
from plinth.studios.models import Invite, Member, Studio
from plinth.studios.permissions import require_owner
from plinth.studios.services import lock_studio, require_no_membership
from plinth.studios.tasks import send_invite_mail

INVITE_LIFETIME = timedelta(days=7)


def lock_studio_as_owner(owner: Member) -> Studio:
    """Take the studio's lock and check the role again, which a concurrent transfer may have changed."""
    studio = lock_studio(owner.studio_id)
    owner.refresh_from_db(fields=["role"])
    require_owner(owner)
    return studio


def send_invite(member: Member) -> None:
    """Queue the mail with a new code. Any earlier code stops working now."""
    Invite(member=member, expires_at=timezone.now() + INVITE_LIFETIME).save()
    send_invite_mail.enqueue(member_id=str(member.id))
    publish_change(member.studio_id, "members")


def invite_teammate(studio: Studio, member: Member) -> None:
    if studio.members.exclude(status=Member.Status.REMOVED).filter(email=member.email).exists():
        raise InvalidFieldError("email", "already_member", "email belongs to a member or an open invite.")
    require_teammate_capacity(studio, select_teammates(studio))
    member.studio = studio
    member.status = Member.Status.INVITED
    member.save()
    send_invite(member)


def resend_invite(member: Member) -> None:
    if member.status != Member.Status.INVITED:
        raise ConflictError("invite_already_accepted", f"Member {member.id} has joined the studio.")
    require_feature(member.studio, Feature.TEAMMATES)
    send_invite(member)


def find_valid_invite(code: str) -> Invite:
    invite = Invite.objects.select_related("member").filter(code_hash=hash_invite_code(code)).first()
    if invite is None:
        raise InvalidFieldError("code", "invite_invalid", "code matches no open invite.")
    if invite.is_expired:
        raise InvalidFieldError("code", "invite_expired", f"code expired at {invite.expires_at}.")
    return invite


@transaction.atomic
def join_studio(user: User, code: str) -> None:
    require_no_membership(user)
    studio = lock_studio(find_valid_invite(code).member.studio_id)
    # Another request may have used or cancelled the invite while this one waited for the lock.
    invite = find_valid_invite(code)
    require_teammate_capacity(studio, select_active_teammates(studio))
    member = invite.member
    member.user = user
    member.name = user.name
    member.email = user.email
    member.status = Member.Status.ACTIVE
    member.save()
    invite.delete()
    publish_change(studio.id, "members")


def remove_member(member: Member) -> None:
    """Cancel an invite, or end a teammate's access. A teammate's row stays, as the author of their visits."""
    if member.is_owner:
        raise ConflictError("owner_not_removable", "The owner must transfer ownership before leaving.")
    if member.status == Member.Status.INVITED:
        member.delete()
    else:
        end_sessions(Session.objects.filter(user__member=member))
        member.user = None
        member.status = Member.Status.REMOVED
        member.save()
        # A read-only teammate may have moved within the plan's limit.
        publish_change(member.studio_id, "studio")
    publish_change(member.studio_id, "members")


def transfer_ownership(owner: Member, teammate: Member) -> None:
    if teammate.is_owner or teammate.status != Member.Status.ACTIVE:
        raise ConflictError("not_active_teammate", f"Member {teammate.id} is not an active teammate.")
    owner.role = Member.Role.TEAMMATE
    owner.save(update_fields=["role", "updated_at"])
    teammate.role = Member.Role.OWNER
    teammate.save(update_fields=["role", "updated_at"])
    publish_change(owner.studio_id, "studio")
    publish_change(owner.studio_id, "members")
