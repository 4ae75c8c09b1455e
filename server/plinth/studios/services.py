from uuid import UUID

from django.db import transaction

from plinth.accounts.models import User
from plinth.core.errors import ConflictError
from plinth.studios.models import Member, Studio


def lock_studio(studio_id: UUID) -> Studio:
    """Serialise the writes that count against a plan limit. Take this lock before a project's."""
    return Studio.objects.select_for_update(no_key=True).get(id=studio_id)


def require_no_membership(user: User) -> None:
    """Lock the account until the transaction ends, and refuse it if it belongs to a studio."""
    User.objects.select_for_update(no_key=True).get(id=user.id)
    if Member.objects.filter(user=user).exists():
        raise ConflictError("already_in_studio", "The account already belongs to a studio.")


@transaction.atomic
def create_studio(user: User, studio: Studio) -> Member:
    require_no_membership(user)
    studio.save()
    return Member.objects.create(
        studio=studio, user=user, name=user.name, email=user.email, role=Member.Role.OWNER
    )
