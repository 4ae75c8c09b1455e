from typing import Any
from uuid import UUID

from django.db import transaction

from plinth.accounts.models import User
from plinth.core.errors import ConflictError, InvalidFieldError
from plinth.core.live import publish_change
from plinth.studios.models import Member, Studio
from plinth.studios.selectors import is_currency_fixed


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


@transaction.atomic
def update_studio(studio_id: UUID, changes: dict[str, Any]) -> Studio:
    studio = lock_studio(studio_id)
    if changes.get("currency", studio.currency) != studio.currency and is_currency_fixed(studio):
        raise InvalidFieldError(
            "currency", "currency_fixed", "currency cannot change once a payment or sent extra work exists."
        )
    for name, value in changes.items():
        setattr(studio, name, value)
    studio.save()
    publish_change(studio.id, "studio")
    return studio
